import { impactAsync } from 'expo-haptics';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';

import { PromptCard } from '@/components/shared/PromptCard';
import { Button, IconButton } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Copy } from '@/components/ui/Copy';
import { Note } from '@/components/ui/Note';
import { Body, Screen } from '@/components/ui/Screen';
import { useAnswer, type AnswerSession } from '@/hooks/useAnswerSession';
import { useReadAloud } from '@/hooks/useReadAloud';
import { useOnline } from '@/hooks/useRecords';
import { askedText, type InputMode, type Prompt } from '@/rules/records';
import { speakingLimitMs } from '@/rules/speech';
import { formatClock } from '@/utils/format';

import { ClockPill } from './ClockPill';
import { Editor } from './Editor';
import { LastAdvice } from './LastAdvice';
import { LiveCard } from './LiveCard';
import { RecordControls } from './RecordControls';
import { StopNote } from './StopNote';
import { StoryDrawer } from './StoryDrawer';
import { SubmitControls } from './SubmitControls';

interface AnswerScreenProps {
  session: AnswerSession;
  prompt: Prompt;
  title: string;
  leading?: ReactNode;
  onSaved?(attemptId: string): void;
  /** Shown above the question. */
  children?: ReactNode;
}

export function AnswerScreen({
  session,
  prompt,
  title,
  leading,
  onSaved,
  children,
}: AnswerScreenProps): ReactNode {
  const { targetSeconds } = session.settings;
  const online = useOnline();
  const idle = useAnswer(session, (state) => state.phase === 'idle');
  const input = useAnswer(session, ({ work }): InputMode => (online ? work.input : 'typed'));
  const begun = useAnswer(session, ({ work }) => work.answerText !== '' || work.spokenText !== '');
  const timeLeft = useAnswer(session, ({ work }) => work.spokenMs < speakingLimitMs(targetSeconds));
  const stopCause = useAnswer(session, (state) => state.stopCause);
  const [hidden, setHidden] = useState(false);
  const [storiesOpen, setStoriesOpen] = useState(false);
  const voice = useReadAloud(askedText(prompt));
  const body = useRef<ScrollView>(null);
  const questionHeight = useRef(0);
  const editing = idle && (input === 'typed' || begun);

  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', () => body.current?.scrollToEnd());
    return () => keyboard.remove();
  }, []);

  // On a small phone a long question fills the screen, so the transcript is brought up at Record and at Stop.
  useEffect(
    () =>
      session.store.subscribe(({ phase }, before) => {
        if (phase !== before.phase)
          requestAnimationFrame(() => body.current?.scrollTo({ y: questionHeight.current }));
      }),
    [session],
  );

  async function record(): Promise<void> {
    void impactAsync();
    await voice.silence();
    session.record();
  }

  return (
    <Screen
      title={title}
      leading={leading}
      trailing={
        <>
          {(idle || !hidden) && <ClockPill session={session} input={input} />}
          <IconButton icon="book-outline" label="Your stories" onPress={() => setStoriesOpen(true)} />
        </>
      }
      footer={
        editing ? (
          <SubmitControls session={session} onSaved={onSaved} />
        ) : (
          <RecordControls session={session} onRecord={record} hidden={hidden} onHide={setHidden} />
        )
      }
    >
      <Body ref={body}>
        <View
          className="gap-4"
          onLayout={({ nativeEvent }) => (questionHeight.current = nativeEvent.layout.height)}
        >
          {children}
          <PromptCard
            prompt={prompt}
            action={
              <IconButton
                ink="primary"
                icon={voice.reading ? 'stop-circle-outline' : 'volume-high-outline'}
                label={voice.reading ? 'Stop reading' : 'Read the question aloud'}
                disabled={!idle}
                onPress={voice.reading ? voice.silence : voice.read}
              />
            }
          />
        </View>
        {idle ? (
          <>
            <Choices
              even
              label="Answer by"
              value={input}
              onChange={session.switchTo}
              options={[
                { value: 'voice', label: 'Voice', icon: 'mic-outline', disabled: !online },
                { value: 'typed', label: 'Type', icon: 'create-outline' },
              ]}
            />
            {stopCause && <StopNote cause={stopCause} />}
            {!online && <Note text="Voice needs a connection; type instead." />}
            {input === 'voice' && begun && timeLeft && (
              <Button look="tinted" icon="mic" label="Continue recording" onPress={record} />
            )}
            <LastAdvice key={String(editing)} prompt={prompt} startOpen={!editing} />
            {editing ? (
              <Editor session={session} />
            ) : (
              <View className="grow justify-center px-4">
                <Copy ink="muted" className="text-center">
                  Take a breath, tap Record and answer as you would in the room. Aim for{' '}
                  {formatClock(targetSeconds)}. It is fine to stop and think.
                </Copy>
              </View>
            )}
          </>
        ) : (
          <LiveCard session={session} hidden={hidden} />
        )}
      </Body>
      {storiesOpen && <StoryDrawer onClose={() => setStoriesOpen(false)} />}
    </Screen>
  );
}

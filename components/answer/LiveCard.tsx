import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Copy } from '@/components/ui/Copy';
import { Empty } from '@/components/ui/Empty';
import { useAnswer, type AnswerSession } from '@/hooks/useAnswerSession';

import { LiveFigures } from './LiveFigures';
import { LiveTranscript } from './LiveTranscript';

const STATUS = {
  idle: '',
  starting: 'Opening the microphone',
  recording: 'Listening',
  stopping: 'Catching your last words',
};

/** Shown for as long as a recording lasts. */
export function LiveCard({ session, hidden }: { session: AnswerSession; hidden: boolean }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const phase = useAnswer(session, (state) => state.phase);
  if (hidden) {
    return (
      <View className="grow justify-center rounded-xl bg-card px-4">
        <Empty
          icon="people-outline"
          title={STATUS[phase]}
          hint="No clock and no transcript, as in the real room."
        />
      </View>
    );
  }
  return (
    <View className="grow rounded-xl bg-card">
      <LiveFigures session={session} />
      <View className="flex-row items-center gap-2 px-4 py-2">
        <View className={`h-2 w-2 rounded-full ${phase === 'recording' ? 'bg-success' : 'bg-outline'}`} />
        <Copy kind="tag" ink={phase === 'recording' ? 'success' : 'muted'}>
          {STATUS[phase]}
        </Copy>
      </View>
      <LiveTranscript session={session} />
    </View>
  );
}

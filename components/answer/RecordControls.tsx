import { impactAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { useAnswer, type AnswerSession } from '@/hooks/useAnswerSession';
import { STOP_WARNING_MS } from '@/rules/speech';

import { LevelMeter } from './LevelMeter';
import { MicButton } from './MicButton';

const LABELS = { idle: 'Record', starting: 'Cancel', recording: 'Stop', stopping: 'Finishing' };

interface RecordControlsProps {
  session: AnswerSession;
  onRecord(): void;
  hidden: boolean;
  onHide(hidden: boolean): void;
}

export function RecordControls({ session, onRecord, hidden, onHide }: RecordControlsProps): ReactNode {
  const phase = useAnswer(session, (state) => state.phase);
  const nearLimit = useAnswer(session, (state) => state.nearLimit);

  function stop(): void {
    session.pause();
    void impactAsync();
  }

  return (
    <>
      {nearLimit && (
        <Note
          tone="accent"
          text={`Recording stops in ${STOP_WARNING_MS / 1000} seconds. Close your answer.`}
        />
      )}
      <View className="flex-row items-start">
        <View className="min-h-16 flex-1 items-center justify-center">
          <LevelMeter session={session} />
        </View>
        <MicButton
          label={LABELS[phase]}
          recording={phase === 'recording'}
          disabled={phase === 'stopping'}
          onPress={phase === 'idle' ? onRecord : stop}
        />
        <View className="min-h-16 flex-1 items-center justify-center">
          {phase !== 'idle' && (
            <Button
              look="link"
              icon={hidden ? 'eye-outline' : 'eye-off-outline'}
              label={hidden ? 'Show' : 'Hide'}
              onPress={() => onHide(!hidden)}
            />
          )}
        </View>
      </View>
    </>
  );
}

import type { ReactNode } from 'react';

import { Note } from '@/components/ui/Note';
import type { StopCause } from '@/rules/speech';

import { PermissionLink } from './PermissionLink';

const KEPT = 'Everything heard so far is kept.';

const MESSAGES: Record<StopCause, { title: string; text: string }> = {
  denied: {
    title: 'Microphone access is off',
    text: 'To answer aloud, allow the microphone and speech recognition in settings. You can type your answer now.',
  },
  'dictation-off': {
    title: 'Dictation is switched off',
    text: 'Turn on Dictation or voice typing in your phone’s keyboard settings to answer aloud. You can type your answer now.',
  },
  unavailable: {
    title: 'No speech recognizer here',
    text: 'This device has no speech service for US English. You can type your answer instead.',
  },
  network: { title: 'The speech service lost its connection', text: `${KEPT} You can finish by typing.` },
  error: { title: 'Speech recognition stopped working', text: `${KEPT} You can finish by typing.` },
  interrupted: { title: 'Recording was interrupted', text: `${KEPT} Continue this answer or start over.` },
  'time-limit': { title: 'Time is up', text: `Recording stops at twice your target time. ${KEPT}` },
};

export function StopNote({ cause }: { cause: StopCause }): ReactNode {
  return (
    <Note tone="accent" {...MESSAGES[cause]}>
      {cause === 'denied' && <PermissionLink />}
    </Note>
  );
}

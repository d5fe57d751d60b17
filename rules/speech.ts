/** Why a recording ended without being asked to. Only `interrupted` can be continued by voice at once. */
export type SpeechFailure = 'interrupted' | 'dictation-off' | 'unavailable' | 'network' | 'error';

export type RecordingEnd =
  { outcome: 'stopped' } | { outcome: 'denied' } | { outcome: 'failed'; reason: SpeechFailure };

/** Why a recording ended without being asked to. Only `interrupted` can be continued by voice at once. */
export type SpeechFailure = 'interrupted' | 'dictation-off' | 'unavailable' | 'network' | 'error';

export type RecordingEnd =
  { outcome: 'stopped' } | { outcome: 'denied' } | { outcome: 'failed'; reason: SpeechFailure };

/** Why a recording ended, when the user did not press Stop. */
export type StopCause = SpeechFailure | 'denied' | 'time-limit';

export function leadsToTyping(cause: StopCause): boolean {
  return cause !== 'interrupted' && cause !== 'time-limit';
}

export const STOP_WARNING_MS = 10_000;

/** Recording stops by itself when an answer has been spoken for this long. */
export function speakingLimitMs(targetSeconds: number): number {
  return 2 * targetSeconds * 1000;
}

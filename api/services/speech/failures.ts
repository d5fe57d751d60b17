import type { RecordingEnd, SpeechFailure } from '@/rules/speech';

import type { Dialect } from './dialect';
import type { RunReport } from './run';

const SILENT_OR_BUSY = ['no-speech', 'speech-timeout', 'busy', 'too-many-requests'];
// Android can answer a restart with these while it is still letting go of the last run.
const HASTY_RESTART = ['client', 'network'];

const REASONS: Partial<Record<string, SpeechFailure>> = {
  interrupted: 'interrupted',
  network: 'network',
  'service-not-allowed': 'dictation-off',
  'language-not-supported': 'unavailable',
};

export function failed(reason: SpeechFailure): RecordingEnd {
  return { outcome: 'failed', reason };
}

export function failureOf(code = 'unknown'): RecordingEnd {
  return failed(REASONS[code] ?? 'error');
}

/** How a closed run ends the recording, or null where another run is worth trying. */
export function judgeRun(report: RunReport, dialect: Dialect, hasListened: boolean): RecordingEnd | null {
  const passes = (code: string): boolean =>
    SILENT_OR_BUSY.includes(code) ||
    (hasListened && !report.opened && HASTY_RESTART.includes(code)) ||
    (hasListened && dialect.busyLooksDenied && code === 'not-allowed');

  const code = report.errors.find((error) => !passes(error));
  if (code === undefined) return null;
  if (code !== 'not-allowed') return failureOf(code);
  // With no `end`, this is iOS failing to build a recognizer.
  return report.abandoned ? failed('unavailable') : { outcome: 'denied' };
}

import { lengthFault } from './limits';
import type { Attempt } from './records';

/** Puts a draft or a failed attempt in line for grading. Anything else is returned as it is. */
export function queueAttempt(attempt: Attempt): Attempt {
  const mayQueue =
    (attempt.status === 'draft' || attempt.status === 'failed') && !lengthFault(attempt.answerText);
  return mayQueue ? backInLine(attempt) : attempt;
}

export function backInLine(attempt: Attempt): Attempt {
  return { ...attempt, status: 'draft', queued: true, failure: null };
}

export function markGrading(attempt: Attempt): Attempt {
  return { ...attempt, status: 'grading', queued: false };
}

export function markGraded(attempt: Attempt): Attempt {
  return { ...attempt, status: 'graded', queued: false, failure: null };
}

export function markFailed(attempt: Attempt, failure: string): Attempt {
  return { ...attempt, status: 'failed', queued: false, failure };
}

/** An attempt's state as the user sees it. A `sealed` one belongs to a panel that has not ended. */
export type Standing = 'ungraded' | 'queued' | 'grading' | 'failed' | 'graded' | 'sealed';

export function standingOf(attempt: Attempt, online: boolean, inOpenPanel: boolean): Standing {
  if (attempt.status === 'graded' && inOpenPanel) return 'sealed';
  if (attempt.status !== 'draft') return attempt.status;
  if (!attempt.queued) return 'ungraded';
  return online ? 'grading' : 'queued';
}

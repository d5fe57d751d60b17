import type { StoreApi } from 'zustand/vanilla';

import type { Passage } from '@/rules/passages';
import type { Work } from '@/rules/records';
import type { StopCause } from '@/rules/speech';

export interface LiveSpeech {
  /** The answer as it stood when this recording began. */
  earlierText: string;
  passages: Passage[];
  answerWords: number;
  spokenWords: number;
  fillers: number;
}

export interface AnswerState {
  work: Work;
  phase: 'idle' | 'starting' | 'recording' | 'stopping';
  /** The total that is running, and since when. */
  clock: { total: 'spokenMs' | 'typedMs'; since: number } | null;
  live: LiveSpeech;
  /** Null until the platform reports a level. */
  level: number | null;
  nearLimit: boolean;
  stopCause: StopCause | null;
  trouble: 'not-kept' | 'too-large' | null;
}
export type AnswerStore = StoreApi<AnswerState>;

export function restingState(work: Work): AnswerState {
  const live = { earlierText: '', passages: [], answerWords: 0, spokenWords: 0, fillers: 0 };
  return {
    work,
    phase: 'idle',
    clock: null,
    live,
    level: null,
    nearLimit: false,
    stopCause: null,
    trouble: null,
  };
}

/** The answer with the running clock's time added. */
export function workNow({ work, clock }: AnswerState): Work {
  return clock
    ? { ...work, [clock.total]: work[clock.total] + Math.round(performance.now() - clock.since) }
    : work;
}

export function startClock(store: AnswerStore, total: 'spokenMs' | 'typedMs'): void {
  if (!store.getState().clock) store.setState({ clock: { total, since: performance.now() } });
}

export function stopClock(store: AnswerStore): void {
  store.setState((state) => ({ work: workNow(state), clock: null }));
}

export function editWork(store: AnswerStore, edit: Partial<Work>, also: Partial<AnswerState> = {}): void {
  store.setState(({ work }) => ({ work: { ...work, ...edit }, ...also }));
}

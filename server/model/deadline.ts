import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { ModelFault } from './faults';

/** A grade that starts later than this would likely pay for calls that it cannot finish. */
const SHARE_FOR_WAITING = 2 / 3;

export interface Deadline {
  /** Aborts when time is up, when the caller hangs up, and at `end`. */
  signal: AbortSignal;
  /** Settles as `promise` does, or rejects with the signal's reason once that has aborted. */
  race<T>(promise: Promise<T>): Promise<T>;
  /** Resolves false, at once, when the wait would pass the deadline. */
  waitIfItFits(ms: number): Promise<boolean>;
  /** Says that the grade has reached the model, so it may use all of its time. */
  markStarted(): void;
  end(): void;
}

/** The one clock of a grade, over its wait in line, its calls and their retries. */
export function startDeadline(totalMs: number, hangUp?: AbortSignal): Deadline {
  const controller = new AbortController();
  const { signal } = controller;
  const endsAt = performance.now() + totalMs;
  // Every call of the grade listens to this signal.
  setMaxListeners(0, signal);

  const aborted = new Promise<void>((resolve) => signal.addEventListener('abort', () => resolve()));
  const race = <T>(promise: Promise<T>): Promise<T> =>
    Promise.race([promise, aborted.then<never>(() => Promise.reject(signal.reason))]).catch(
      (error: unknown) => {
        signal.throwIfAborted();
        throw error;
      },
    );

  const totalTimer = setTimeout(() => controller.abort(new ModelFault('deadline')), totalMs);
  const waitingTimer = setTimeout(
    () => controller.abort(new ModelFault('no_turn', { retryAfterMs: totalMs })),
    totalMs * SHARE_FOR_WAITING,
  );

  function end(): void {
    clearTimeout(totalTimer);
    clearTimeout(waitingTimer);
    controller.abort();
  }
  if (hangUp?.aborted) end();
  hangUp?.addEventListener('abort', end);

  return {
    signal,
    race,
    waitIfItFits: async (ms) => performance.now() + ms < endsAt && race(sleep(ms, true, { signal })),
    markStarted: () => clearTimeout(waitingTimer),
    end,
  };
}

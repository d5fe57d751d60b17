import { Semaphore } from 'async-mutex';

import type { Settings } from '../settings';
import { createDailyBudget } from './budget';
import { toChatRequest } from './chatRequest';
import { startDeadline } from './deadline';
import { createEndpoint, type Completion } from './endpoint';
import { readReply } from './readReply';
import { withRetries } from './retries';
import type { AskModel } from './types';

/** What a grade cost. Tokens are as the model server reports them, or 0. */
export interface Usage {
  calls: number;
  promptTokens: number;
  replyTokens: number;
}

export const noUsage = (): Usage => ({ calls: 0, promptTokens: 0, replyTokens: 0 });

interface GradeOptions {
  /** Aborts when nobody is waiting for the grade any more. */
  hangUp?: AbortSignal;
  /** Added to as calls are made, so it is known for a failed grade too. */
  usage?: Usage;
}

export interface ModelClient {
  /** Runs one grade with its own `ask`. Calls still open when it ends are stopped. */
  run<T>(grade: (ask: AskModel) => Promise<T>, options?: GradeOptions): Promise<T>;
}

/** One per server: its grades share the cap on concurrent calls and the daily budget. */
export function createModelClient(settings: Settings): ModelClient {
  const endpoint = createEndpoint(settings);
  const slots = new Semaphore(settings.MAX_CONCURRENT_CALLS);
  // No more grades start than there are slots, so one that starts is not starved by those behind it.
  const turns = new Semaphore(settings.MAX_CONCURRENT_CALLS);
  const budget = createDailyBudget(settings.DAILY_CALL_BUDGET);

  return {
    async run(grade, { hangUp, usage = noUsage() } = {}) {
      const deadline = startDeadline(settings.GRADE_DEADLINE_MS, hangUp);
      // Older grades go first, so a later call does not rejoin the back of the line.
      const priority = -performance.now();

      const askOnce: AskModel = async (call) => {
        const request = toChatRequest(call, settings);
        const send = (): Promise<Completion> => {
          deadline.signal.throwIfAborted();
          budget.spend();
          deadline.markStarted();
          usage.calls += 1;
          return endpoint(request, deadline.signal);
        };
        const completion = await deadline.race(slots.runExclusive(send, { priority }));
        usage.promptTokens += completion.usage.prompt_tokens;
        usage.replyTokens += completion.usage.completion_tokens;
        return readReply(completion, call);
      };

      try {
        budget.check();
        const start = (): ReturnType<typeof grade> => {
          deadline.signal.throwIfAborted();
          return grade(withRetries(askOnce, deadline.waitIfItFits));
        };
        return await deadline.race(turns.runExclusive(start));
      } finally {
        deadline.end();
      }
    },
  };
}

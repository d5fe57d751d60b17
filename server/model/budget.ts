import { ModelFault } from './faults';

const DAY_MS = 86_400_000;

export interface DailyBudget {
  /** Throws when today's calls are used up. */
  check(): void;
  /** Counts one call, or throws as `check` does. */
  spend(): void;
}

/** Counts model calls per UTC day. */
export function createDailyBudget(limit: number): DailyBudget {
  let spent = 0;
  let resetsAt = 0;

  function check(): void {
    const now = Date.now();
    if (now >= resetsAt) {
      spent = 0;
      resetsAt = now - (now % DAY_MS) + DAY_MS;
    }
    if (spent >= limit) throw new ModelFault('budget_spent', { retryAfterMs: resetsAt - now });
  }

  return {
    check,
    spend() {
      check();
      spent += 1;
    },
  };
}

import { ModelFault, type FaultKind } from './faults';
import type { AskModel, ModelCall } from './types';

const INVALID_REPLIES: FaultKind[] = ['not_a_completion', 'cut_off', 'declined', 'malformed'];

/** At temperature 0 the same call tends to fail the same way, so the second one differs. */
const withReminder = <T>(call: ModelCall<T>): ModelCall<T> => ({
  ...call,
  text: `${call.text} ${call.reminder}`,
});

/**
 * The only place where a model call is repeated: once after an invalid reply, and once after a 429 or 503.
 * `waitIfItFits` resolves false, at once, for a wait that would pass the deadline.
 */
export function withRetries(askOnce: AskModel, waitIfItFits: (ms: number) => Promise<boolean>): AskModel {
  return async (call) => {
    let [reminded, waited] = [false, false];
    for (;;) {
      try {
        return await askOnce(reminded ? withReminder(call) : call);
      } catch (error) {
        if (!(error instanceof ModelFault)) throw error;
        if (INVALID_REPLIES.includes(error.kind) && !reminded) reminded = true;
        else if (error.kind === 'overloaded' && !waited && (await waitIfItFits(error.retryAfterMs ?? 0)))
          waited = true;
        else throw error;
      }
    }
  };
}

import { withInstruction } from './chatRequest';
import { ModelFault, type FaultKind } from './faults';
import type { AskModel, ModelCall } from './types';

const INVALID_REPLIES: FaultKind[] = ['not_a_completion', 'cut_off', 'declined', 'malformed'];
const REMINDER = 'Reply with one complete JSON object in the requested form, and nothing else.';

/** At temperature 0 the same call tends to fail the same way, so the second one differs. */
function secondTry<T>(call: ModelCall<T>, kind: FaultKind): ModelCall<T> {
  return kind === 'cut_off' ? { ...call, maxTokens: call.maxTokens * 2 } : withInstruction(call, REMINDER);
}

/**
 * The only place where a model call is repeated: once per grade after an invalid reply, and once per call
 * after a 429 or 503. `waitIfItFits` resolves false, at once, for a wait that would pass the deadline.
 */
export function withRetries(askOnce: AskModel, waitIfItFits: (ms: number) => Promise<boolean>): AskModel {
  let retried = false;

  async function ask<T>(call: ModelCall<T>, waited: boolean): Promise<T> {
    try {
      return await askOnce(call);
    } catch (error) {
      if (!(error instanceof ModelFault)) throw error;
      if (INVALID_REPLIES.includes(error.kind) && !retried) {
        retried = true;
        return ask(secondTry(call, error.kind), waited);
      }
      if (error.kind === 'overloaded' && !waited && (await waitIfItFits(error.retryAfterMs ?? 0))) {
        return ask(call, true);
      }
      throw error;
    }
  }

  return (call) => ask(call, false);
}

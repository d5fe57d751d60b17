import type { Completion } from './endpoint';
import { ModelFault } from './faults';
import type { ModelCall, Prompt } from './types';

// Some chat templates open the thinking block in the prompt, so the reply holds only its closing tag.
const THINKING = /^.*?<\/think>|^\s*<think>.*/s;

/** No context is smaller than this, so a lower count is not the size of a context. */
const SMALLEST_CONTEXT = 1000;

/** Ollama drops the start of a prompt that does not fit, with no error. A whole one has more tokens than words. */
function promptWasCut(promptTokens: number, { instructions, text }: Prompt): boolean {
  return promptTokens >= SMALLEST_CONTEXT && promptTokens < `${instructions} ${text}`.split(/\s+/).length;
}

/** What the call reads in a completion. Throws a `ModelFault` when there is nothing to read. */
export function readReply<T>(completion: Completion, call: ModelCall<T>): T {
  const [{ finish_reason: finishReason, message }] = completion.choices;
  if (promptWasCut(completion.usage.prompt_tokens, call)) throw new ModelFault('context_too_small');
  if (message.refusal || finishReason === 'content_filter') throw new ModelFault('declined');

  const reply = message.content ?? '';
  const meaning = call.read(reply.replace(THINKING, ''));
  if (meaning !== undefined) return meaning;
  throw new ModelFault(finishReason === 'length' ? 'cut_off' : 'malformed', { cause: new Error(reply) });
}

import type { Completion } from './endpoint';
import { ModelFault } from './faults';
import { parseJson } from './parseJson';
import type { ModelCall } from './types';

// Some chat templates open the thinking block in the prompt, so the reply holds only its closing tag.
const THINKING = /^(?![{`]).*?<\/think>/s;
const CODE_FENCE = /^```(?:json)?|```$/gi;

/** No context is smaller than this, so a lower count is not the size of a context. */
const SMALLEST_CONTEXT = 1000;

/** Ollama drops what does not fit, rubric first, with no error. A whole prompt has more tokens than words. */
function promptWasCut(promptTokens: number, { messages }: ModelCall<unknown>): boolean {
  if (promptTokens < SMALLEST_CONTEXT) return false;
  return promptTokens < messages.reduce((words, { content }) => words + content.split(/\s+/).length, 0);
}

/** The validated reply inside a completion. Throws a `ModelFault` when there is none. */
export function readReply<T>({ choices, usage }: Completion, call: ModelCall<T>): T {
  const [{ finish_reason: finishReason, message }] = choices;
  if (promptWasCut(usage.prompt_tokens, call)) throw new ModelFault('context_too_small');
  if (message.refusal || finishReason === 'content_filter') throw new ModelFault('declined');
  if (finishReason === 'length') throw new ModelFault('cut_off');

  const json = (message.content ?? '').trim().replace(THINKING, '').trim().replace(CODE_FENCE, '');
  return parseJson(json, call.schema, 'malformed');
}

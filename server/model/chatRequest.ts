import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';

import type { Settings } from '../settings';
import type { Prompt } from './types';

export type ChatRequest = ChatCompletionCreateParamsNonStreaming;

/** The body of a chat completion request, in the dialect that the operator's settings describe. */
export function toChatRequest({ instructions, text, maxTokens }: Prompt, settings: Settings): ChatRequest {
  return {
    model: settings.MODEL_NAME,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: text },
    ],
    [settings.MODEL_TOKEN_FIELD]: maxTokens + settings.MODEL_THINKING_TOKENS,
    temperature: settings.MODEL_TEMPERATURE === 'none' ? undefined : settings.MODEL_TEMPERATURE,
    reasoning_effort: settings.MODEL_REASONING_EFFORT,
  };
}

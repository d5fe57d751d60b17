import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';
import type { ResponseFormatJSONSchema } from 'openai/resources/shared';
import type { z } from 'zod';

import type { Settings } from '../settings';
import type { ModelCall } from './types';

export type ChatRequest = ChatCompletionCreateParamsNonStreaming;

const formats = new WeakMap<z.ZodType, ResponseFormatJSONSchema>();

/** Converting a schema is the slowest part of building a request, so each is converted once. */
function formatOf(schema: z.ZodType): ResponseFormatJSONSchema {
  const format = formats.get(schema) ?? zodResponseFormat(schema, 'reply');
  formats.set(schema, format);
  return format;
}

/** Adds to the first message, which holds the instructions. Later ones hold the answer, which is data. */
export function withInstruction<T>(call: ModelCall<T>, instruction: string): ModelCall<T> {
  const messages = call.messages.map((message, index) =>
    index === 0 ? { ...message, content: `${message.content}\n\n${instruction}` } : message,
  );
  return { ...call, messages };
}

/** The body of a chat completion request, in the dialect that the operator's settings describe. */
export function toChatRequest<T>(call: ModelCall<T>, settings: Settings): ChatRequest {
  const schemaFormat = formatOf(call.schema);
  const request: ChatRequest = {
    model: settings.MODEL_NAME,
    messages: call.messages,
    [settings.MODEL_TOKEN_FIELD]: call.maxTokens + settings.MODEL_THINKING_TOKENS,
    temperature: settings.MODEL_TEMPERATURE === 'none' ? undefined : settings.MODEL_TEMPERATURE,
    reasoning_effort: settings.MODEL_REASONING_EFFORT,
  };
  if (settings.MODEL_RESPONSE_FORMAT === 'json_schema') return { ...request, response_format: schemaFormat };

  const schemaText = JSON.stringify(schemaFormat.json_schema.schema);
  return {
    ...request,
    messages: withInstruction(call, `Reply with one JSON object that fits this schema: ${schemaText}`)
      .messages,
    response_format: settings.MODEL_RESPONSE_FORMAT === 'json_object' ? { type: 'json_object' } : undefined,
  };
}

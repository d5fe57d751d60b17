import { APIError, OpenAI } from 'openai';
import { z } from 'zod';

import type { Settings } from '../settings';
import type { ChatRequest } from './chatRequest';
import { ModelFault, type FaultKind } from './faults';

/** llama-server and Ollama answer 503 without saying how long to wait. */
const DEFAULT_RETRY_AFTER_MS = 1000;
const CONTEXT_ERROR = /context[ _](size|length|window)|maximum model length|prompt is too long/i;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
  usage: z
    .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
    .catch({ prompt_tokens: 0, completion_tokens: 0 }),
});
export type Completion = z.infer<typeof completionSchema>;

/** Makes exactly one HTTP request. Rejects only with a `ModelFault`. */
export type Endpoint = (request: ChatRequest, signal: AbortSignal) => Promise<Completion>;

function kindOfStatus(status: number, { code, type, message }: APIError): FaultKind {
  if (status === 402 || code === 'insufficient_quota') return 'out_of_credit';
  if (status === 401 || status === 403) return 'unauthorized';
  if (status === 404 || status === 405) return 'unknown_model';
  if (status === 429 || status === 503) return 'overloaded';
  if (CONTEXT_ERROR.test(`${code} ${type} ${message}`)) return 'context_too_small';
  return status < 500 ? 'rejected' : 'server_error';
}

/** Retry-After holds either seconds or a date. */
function retryAfterMs(headers: Headers | undefined): number {
  const value = headers?.get('retry-after');
  if (!value) return DEFAULT_RETRY_AFTER_MS;
  const waitMs = Number.isNaN(Number(value)) ? Date.parse(value) - Date.now() : Number(value) * 1000;
  return Number.isFinite(waitMs) ? Math.max(waitMs, 0) : DEFAULT_RETRY_AFTER_MS;
}

function toFault(cause: unknown): ModelFault {
  if (!(cause instanceof APIError) || !cause.status) return new ModelFault('unreachable', { cause });
  const kind = kindOfStatus(cause.status, cause);
  return new ModelFault(kind, {
    cause,
    modelStatus: cause.status,
    retryAfterMs: kind === 'overloaded' ? retryAfterMs(cause.headers) : undefined,
  });
}

/** Parse errors quote their input, so they travel only as the cause of a fault. */
function parseCompletion(body: string): Completion {
  try {
    return completionSchema.parse(JSON.parse(body));
  } catch (cause) {
    throw new ModelFault('not_a_completion', { cause });
  }
}

export function createEndpoint(settings: Settings): Endpoint {
  // Each option is spelled out because the SDK fills a missing one from an OPENAI_* variable.
  const client = new OpenAI({
    baseURL: settings.MODEL_BASE_URL,
    // The SDK insists on a key. With none set, the header is left out.
    apiKey: settings.MODEL_API_KEY ?? 'none',
    defaultHeaders: settings.MODEL_API_KEY ? {} : { Authorization: null },
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });

  return async (request, signal) => {
    const body = await client.chat.completions
      .create(request, { signal })
      .asResponse()
      .then((response) => response.text())
      .catch((error: unknown) => {
        throw toFault(error);
      });
    return parseCompletion(body);
  };
}

import type { z } from 'zod';

export interface ModelCall<T> {
  messages: { role: 'system' | 'user' | 'assistant'; content: string }[];
  /** Sent as the response format, and checked against the reply. Its root must be an object. */
  schema: z.ZodType<T>;
  maxTokens: number;
}

/** Asks the model on behalf of one grade. Resolves only with a reply that fits the call's schema. */
export type AskModel = <T>(call: ModelCall<T>) => Promise<T>;

import type { Refusal, RefusalCode } from '@/rules/gradeApi';

const STATUSES: Record<RefusalCode, number> = {
  invalid_request: 400,
  origin_not_allowed: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  model_failed: 502,
  busy: 503,
  budget_spent: 503,
  model_timeout: 504,
};

export interface RefusalOptions extends ErrorOptions {
  retryAfterMs?: number;
}

/** An error that becomes the reply. Its message is sent, so it holds no text from the caller or the model. */
export class RefusalError extends Error {
  readonly status: number;
  readonly body: Refusal;
  readonly retryAfterMs: number | undefined;

  constructor(code: RefusalCode, message: string, options: RefusalOptions = {}) {
    super(message, options);
    this.status = STATUSES[code];
    this.body = { code, message };
    this.retryAfterMs = options.retryAfterMs;
  }
}

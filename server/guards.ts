import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { RefusalError } from './refusals';

const HOUR_MS = 3_600_000;
const REMEMBERED_ADDRESSES = 50_000;
const PREFLIGHT_CACHE_SECONDS = 7200;
const RESTART_MS = 5000;
const LAST_REPLY_MS = 1000;

/** CORS alone only hides the reply from a page, so a request from an unlisted origin is also refused. */
export async function allowOrigins(app: FastifyInstance, origins: string[]): Promise<void> {
  app.addHook('onRequest', async ({ headers: { origin } }) => {
    if (origin !== undefined && !origins.includes(origin)) {
      throw new RefusalError('origin_not_allowed', "This web origin is not in the server's ALLOWED_ORIGINS.");
    }
  });
  await app.register(cors, {
    origin: origins,
    methods: ['GET', 'POST'],
    exposedHeaders: ['Retry-After'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
    // The strict check answers in plain text, not with a refusal.
    strictPreflight: false,
  });
}

export async function limitEachAddress(app: FastifyInstance, perHour: number): Promise<void> {
  await app.register(rateLimit, {
    max: perHour,
    timeWindow: HOUR_MS,
    cache: REMEMBERED_ADDRESSES,
    errorResponseBuilder: (_request, { ttl }) =>
      new RefusalError('rate_limited', `This address has used its ${perHour} requests for the hour.`, {
        retryAfterMs: ttl,
      }),
  });
}

/** While the server closes, running grades finish, new ones are refused, and no connection is kept alive. */
export function drainOnClose(app: FastifyInstance, deadlineMs: number): void {
  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
    // Node stops timing out requests once it is closing, so a stalled upload would hold it open for good.
    setTimeout(() => app.server.closeAllConnections(), deadlineMs + LAST_REPLY_MS).unref();
  });
  app.addHook('onRequest', async () => {
    if (closing) throw new RefusalError('busy', 'The server is shutting down.', { retryAfterMs: RESTART_MS });
  });
  app.addHook('onSend', async (_request, reply) => {
    if (closing) reply.header('connection', 'close');
  });
}

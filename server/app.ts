import { fastify, type FastifyInstance, type FastifyReply } from 'fastify';

import { GRADE_TIMEOUT_MS, gradeSchema, type Grade } from '@/rules/gradeApi';

import { replyToClientError, replyToError } from './errorReplies';
import { gradeAnswer } from './grading/gradeAnswer';
import { allowOrigins, drainOnClose, limitEachAddress } from './guards';
import { logOptions, logOutcome } from './log';
import { createModelClient, noUsage } from './model/client';
import { BODY_LIMIT_BYTES, readRequest } from './readRequest';
import { RefusalError } from './refusals';
import type { Settings } from './settings';

/** Not `request.signal`, which follows the request's stream, and that closes once the body is read. */
function hangUpSignal({ raw: response }: FastifyReply): AbortSignal {
  if (response.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
}

export async function buildServer(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    ...logOptions(settings),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: GRADE_TIMEOUT_MS,
    http: { headersTimeout: GRADE_TIMEOUT_MS },
    trustProxy: settings.TRUSTED_PROXIES,
    return503OnClosing: false,
    frameworkErrors: replyToError,
    clientErrorHandler: replyToClientError,
  });
  const model = createModelClient(settings);

  app.decorateRequest('modelUsage');
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(replyToError);
  await allowOrigins(app, settings.ALLOWED_ORIGINS);
  await limitEachAddress(app, settings.RATE_LIMIT_PER_HOUR);
  drainOnClose(app, settings.GRADE_DEADLINE_MS);

  app.get('/health', { config: { rateLimit: false } }, async () => ({ status: 'ok' }));

  app.post('/grade', async (request, reply): Promise<Grade> => {
    const answer = readRequest(request.body);
    request.modelUsage = noUsage();
    const options = { hangUp: hangUpSignal(reply), usage: request.modelUsage };
    const grade = gradeSchema.parse(await model.run((ask) => gradeAnswer(answer, ask), options));
    logOutcome(reply, 'graded');
    return grade;
  });

  app.setNotFoundHandler(async () => {
    throw new RefusalError('not_found', 'This server has only POST /grade and GET /health.');
  });

  return app;
}

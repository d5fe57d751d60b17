import { LogController, type FastifyReply, type FastifyServerOptions } from 'fastify';

import type { Usage } from './model/client';
import { ModelFault } from './model/faults';
import type { RefusalError } from './refusals';
import type { Settings } from './settings';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set once the request has passed validation. */
    modelUsage?: Usage;
  }
}

/** An error's message can quote an answer or the model's output. Where it was thrown cannot. */
export function withoutText(error: Error): { type: string; message: string; stack: string } {
  const frames = error.stack?.replace(error.message, '').match(/^ {4}at .+$/gm) ?? [];
  return { type: error.name, message: '', stack: frames.join('\n') };
}

/** Fastify's own request log is off, since it holds callers' addresses, URLs and error messages. */
export function logOptions(settings: Settings): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { level: settings.LOG_LEVEL, serializers: { err: withoutText } },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

function costOf({ elapsedTime, request }: FastifyReply): Partial<Usage> & { ms: number } {
  return { ms: Math.round(elapsedTime), ...request.modelUsage };
}

export function logOutcome(reply: FastifyReply, outcome: 'graded' | 'caller hung up'): void {
  reply.log.info(costOf(reply), outcome);
}

export function logRefusal(reply: FastifyReply, refusal: RefusalError): void {
  const line = { status: refusal.status, code: refusal.body.code, ...costOf(reply) };
  if (refusal instanceof ModelFault) {
    const { kind: fault, modelStatus, advice } = refusal;
    reply.log.warn({ ...line, fault, modelStatus, advice }, 'not graded');
  } else if (refusal.body.code === 'internal') {
    reply.log.error({ ...line, err: refusal.cause }, 'internal error');
  } else {
    reply.log.info(line, 'refused');
  }
}

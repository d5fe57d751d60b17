import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { RefusalCode } from '@/rules/gradeApi';

import { logOutcome, logRefusal } from './log';
import { BODY_LIMIT_BYTES } from './readRequest';
import { RefusalError } from './refusals';

/** Fastify's and Node's own messages can quote the request, so their errors are reworded by code. */
const REQUEST_ERRORS: Record<string, [RefusalCode, string]> = {
  FST_ERR_CTP_BODY_TOO_LARGE: ['too_large', `The body is over ${BODY_LIMIT_BYTES / 1024} KiB.`],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['invalid_request', 'Content-Type must be application/json.'],
  FST_ERR_CTP_EMPTY_JSON_BODY: ['invalid_request', 'The body is empty.'],
  FST_ERR_CTP_INVALID_JSON_BODY: ['invalid_request', 'The body is not valid JSON in UTF-8.'],
  FST_ERR_CTP_INVALID_CONTENT_LENGTH: [
    'invalid_request',
    'The body is not UTF-8, or does not match Content-Length.',
  ],
  FST_ERR_BAD_URL: ['invalid_request', 'The path is not a valid URL.'],
  ERR_HTTP_REQUEST_TIMEOUT: ['invalid_request', 'The request took too long to arrive.'],
  HPE_HEADER_OVERFLOW: ['too_large', 'The headers are too large.'],
};

function unreadableRequest(errorCode: string): RefusalError {
  const [code, message] = REQUEST_ERRORS[errorCode] ?? ['invalid_request', 'The request is not valid HTTP.'];
  return new RefusalError(code, message);
}

function toRefusal(error: FastifyError | RefusalError): RefusalError {
  if (error instanceof RefusalError) return error;
  if (error.statusCode && error.statusCode < 500) return unreadableRequest(error.code);
  return new RefusalError('internal', 'The server had an unexpected error.', { cause: error });
}

export function replyToError(
  error: FastifyError | RefusalError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error);
  if (reply.raw.destroyed) logOutcome(reply, 'caller hung up');
  else logRefusal(reply, refusal);

  if (refusal.retryAfterMs !== undefined) {
    reply.header('retry-after', Math.max(1, Math.ceil(refusal.retryAfterMs / 1000)));
  }
  reply.code(refusal.status).send(refusal.body);
}

/** Node rejected the request before Fastify saw it, so the reply is written on the socket. */
export function replyToClientError(error: { code: string }, socket: Socket): void {
  if (socket.writable) {
    const { status, body } = unreadableRequest(error.code);
    const json = JSON.stringify(body);
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Type: application/json\r\n` +
        `Content-Length: ${Buffer.byteLength(json)}\r\n\r\n${json}`,
    );
  }
  socket.destroy();
}

import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ChatRequest } from '@/server/model/chatRequest';

import { afterTest } from './afterTest';

export interface ReceivedCall {
  body: ChatRequest;
  headers: IncomingHttpHeaders;
  response: ServerResponse;
  closed: Promise<unknown>;
}
export type Behavior = (call: ReceivedCall) => unknown;

export interface MockModel {
  url: string;
  calls: ReceivedCall[];
  /** Waits for the call with this index to arrive. */
  call(index: number): Promise<ReceivedCall>;
}

export const sends =
  (status: number, body: unknown, headers: Record<string, string> = {}): Behavior =>
  ({ response }) =>
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));

export const says = (content: string | null, { finish = 'stop', message = {}, usage = {} } = {}): Behavior =>
  sends(200, { choices: [{ finish_reason: finish, message: { content, ...message } }], usage });

export const fails = (status: number, error: object = {}, headers: Record<string, string> = {}): Behavior =>
  sends(status, { error }, headers);

export const hangs: Behavior = () => undefined;

export const dropsConnection: Behavior = ({ response }) => response.destroy();

/** A model server that answers each call with the next behavior, and repeats the last one. */
export async function startMockModel(behaviors: Behavior[]): Promise<MockModel> {
  const calls: ReceivedCall[] = [];
  const server = createServer(async (request, response) => {
    const closed = once(response, 'close');
    const body = await text(request).catch(() => null);
    if (body === null) return;
    const call = { body: JSON.parse(body), headers: request.headers, response, closed };
    calls.push(call);
    await behaviors[Math.min(calls.length, behaviors.length) - 1]?.(call);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => server.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    calls,
    async call(index) {
      while (!calls[index]) await sleep(5, null, { ref: false });
      return calls[index];
    },
  };
}

import type { FastifyInstance } from 'fastify';

import { startStandInModel } from '@/dev/model/standIn';
import { refusalSchema, type Refusal } from '@/rules/gradeApi';
import { buildServer } from '@/server/app';
import { SAMPLES } from '@/server/samples';
import { readSettings } from '@/server/settings';

import { afterTest } from './afterTest';
import { sends, startMockModel, type Behavior, type MockModel } from './mockModel';

const JSON_TYPE = { 'content-type': 'application/json' };

let standIn: Awaited<ReturnType<typeof startStandInModel>>;
beforeAll(async () => {
  standIn = await startStandInModel({ port: 0, delayMs: 0 });
});
afterAll(() => standIn.close());

/** Passes the call on to the stand-in model, and changes these fields of its completion. */
export const gradesWith =
  (changes: object): Behavior =>
  async (call) => {
    const request = { method: 'POST', headers: JSON_TYPE, body: JSON.stringify(call.body) };
    const completion = await (await fetch(`${standIn.url}/chat/completions`, request)).json();
    sends(200, { ...completion, ...changes })(call);
  };
export const grades = gradesWith({});

export const envFor = ({ url }: MockModel): Record<string, string> => ({
  MODEL_BASE_URL: url,
  MODEL_NAME: 'mock',
  PORT: '0',
});

export async function startServer(
  behaviors: Behavior[] = [grades],
  env: Record<string, string> = {},
): Promise<{ app: FastifyInstance; url: string; mock: MockModel }> {
  const mock = await startMockModel(behaviors);
  const app = await buildServer(readSettings({ ...envFor(mock), LOG_LEVEL: 'silent', ...env }));
  afterTest(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  return { app, mock, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

interface PostOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** A string is sent as it is. */
export function postGrade(
  url: string,
  body: unknown = SAMPLES.sound,
  { headers, signal }: PostOptions = {},
): Promise<Response> {
  return fetch(`${url}/grade`, {
    method: 'POST',
    headers: { ...JSON_TYPE, ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    signal,
  });
}

/** Fails unless the body is exactly a refusal. */
export async function refusalOf(response: Response): Promise<Refusal & { status: number }> {
  return { status: response.status, ...refusalSchema.strict().parse(await response.json()) };
}

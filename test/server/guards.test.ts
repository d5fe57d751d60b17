import { once } from 'node:events';
import { request as httpRequest } from 'node:http';

import { SAMPLES } from '@/server/samples';

import { hangs, says } from './support/mockModel';
import { grades, postGrade, refusalOf, startServer } from './support/wholeServer';

const LISTED = 'https://app.example.org';
const from = (url: string, headers: Record<string, string>) => postGrade(url, SAMPLES.sound, { headers });
const preflight = (url: string, origin: string) =>
  fetch(`${url}/grade`, {
    method: 'OPTIONS',
    headers: {
      origin,
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'content-type',
    },
  });

describe('browser origins', () => {
  test('a listed origin can grade, and can read a refusal and its wait', async () => {
    const { url } = await startServer([grades], { ALLOWED_ORIGINS: LISTED, RATE_LIMIT_PER_HOUR: '1' });
    const responses = [
      await preflight(url, LISTED),
      await from(url, { origin: LISTED }),
      await from(url, { origin: LISTED }),
    ];
    expect(responses.map(({ status }) => status)).toEqual([204, 200, 429]);
    for (const { headers } of responses) {
      expect(headers.get('access-control-allow-origin')).toBe(LISTED);
      expect(headers.get('access-control-expose-headers')).toBe('Retry-After');
    }
  });

  test.each([
    ['https://other.example.org', LISTED],
    [`${LISTED}.example.com`, LISTED],
    ['null', LISTED],
    [LISTED, ''],
  ])('%s is refused at no cost when the list is "%s"', async (origin, list) => {
    const { url, mock } = await startServer([grades], { ALLOWED_ORIGINS: list });
    for (const response of [await preflight(url, origin), await from(url, { origin })]) {
      expect(await refusalOf(response)).toMatchObject({ status: 403, code: 'origin_not_allowed' });
      expect(response.headers.has('access-control-allow-origin')).toBe(false);
    }
    expect(mock.calls).toHaveLength(0);
  });
});

describe('the rate limit', () => {
  test('refuses at no cost, says how long to wait, and leaves /health alone', async () => {
    const { url, mock } = await startServer([grades], { RATE_LIMIT_PER_HOUR: '1' });
    await postGrade(url);
    const callsSoFar = mock.calls.length;

    const response = await postGrade(url);
    expect(await refusalOf(response)).toMatchObject({ status: 429, code: 'rate_limited' });
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(3000);
    expect(mock.calls).toHaveLength(callsSoFar);
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  test.each([
    ['no proxy is trusted', '', [200, 429, 429]],
    ['another proxy is trusted', '192.0.2.0/24', [200, 429, 429]],
    ['this proxy is trusted', '127.0.0.1', [200, 200, 429]],
  ])('counts the right address when %s', async (_name, proxies, expected) => {
    const { url } = await startServer([grades], { RATE_LIMIT_PER_HOUR: '1', TRUSTED_PROXIES: proxies });
    const statuses = [];
    // The last caller wrote an address of its own, and the proxy added the real one after it.
    for (const forwarded of ['203.0.113.1', '203.0.113.2', '203.0.113.3, 203.0.113.1']) {
      statuses.push((await from(url, { 'x-forwarded-for': forwarded })).status);
    }
    expect(statuses).toEqual(expected);
  });
});

test('a 16-answer panel sent at once is graded whole under the default limits', async () => {
  const { url } = await startServer();
  const responses = await Promise.all(Array.from({ length: 16 }, () => postGrade(url)));
  expect(responses.map(({ status }) => status)).toEqual(Array(16).fill(200));
});

test('a spent budget is refused with the time until it starts again', async () => {
  const { url, mock } = await startServer([says('?')], { DAILY_CALL_BUDGET: '1' });
  await postGrade(url);
  const response = await postGrade(url);
  expect(await refusalOf(response)).toMatchObject({ status: 503, code: 'budget_spent' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(mock.calls.length).toBeLessThanOrEqual(1);
});

test('the model call stops when the caller hangs up', async () => {
  const { url, mock } = await startServer([hangs], { GRADE_DEADLINE_MS: '600000' });
  const caller = new AbortController();
  const outcome = postGrade(url, SAMPLES.sound, { signal: caller.signal }).catch(() => 'hung up');
  const { closed, response } = await mock.call(0);
  expect(response.destroyed).toBe(false);

  caller.abort();
  await closed;
  expect(await outcome).toBe('hung up');
});

test('an upload that stalls does not keep the server from stopping', async () => {
  const { app, url } = await startServer([grades], { GRADE_DEADLINE_MS: '100' });
  const upload = httpRequest(`${url}/grade`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  const failure = once(upload, 'error');
  upload.write('{');
  await once(app.server, 'request');

  await app.close();
  expect(await failure).toEqual([expect.objectContaining({ code: 'ECONNRESET' })]);
});

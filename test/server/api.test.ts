import { gradeFields, gradeSchema } from '@/rules/gradeApi';
import { MAX_WORDS, MIN_WORDS, REQUEST_LIMITS } from '@/rules/limits';
import { BODY_LIMIT_BYTES } from '@/server/readRequest';
import { SAMPLES } from '@/server/samples';

import { fails, hangs, says, type Behavior } from './support/mockModel';
import { grades, postGrade, refusalOf, startServer } from './support/wholeServer';

const request = SAMPLES.sound;
const withWords = (count: number) => ({ ...request, answerText: 'ladder '.repeat(count) });

test('GET /health answers without calling the model', async () => {
  const { url, mock } = await startServer();
  expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
  expect(mock.calls).toHaveLength(0);
});

test.each([
  ['an ordinary answer', request],
  ['a spoken follow-up', { ...request, followUpText: 'What if he refuses?', wpm: 142.5, fillerCount: 3 }],
  ['the shortest answer', withWords(MIN_WORDS)],
  ['the longest answer', withWords(MAX_WORDS)],
])('%s gets exactly the fields of a grade', async (_name, body) => {
  const { url } = await startServer();
  const grade = await (await postGrade(url, body)).json();
  expect(Object.keys(grade).sort()).toEqual(Object.keys(gradeFields).sort());
  expect(gradeSchema.safeParse(grade).success).toBe(true);
});

test('the body limit admits every text at its own limit, all in escapes', () => {
  const escaped = (length: number) => '\u0001'.repeat(length);
  const largest = {
    ...request,
    questionText: escaped(REQUEST_LIMITS.questionText),
    followUpText: escaped(REQUEST_LIMITS.questionText),
    storyTitles: Array(REQUEST_LIMITS.storyTitles).fill(escaped(REQUEST_LIMITS.storyTitle)),
    answerText: escaped(REQUEST_LIMITS.answerText),
  };
  expect(JSON.stringify(largest).length).toBeLessThan(BODY_LIMIT_BYTES);
});

test.each<[string, unknown, string]>([
  ...Object.keys(request).map((field): [string, unknown, string] => [
    `no ${field}`,
    { ...request, [field]: undefined },
    `${field} is missing`,
  ]),
  ['an extra field', { ...request, XYZ123: 'XYZ123' }, 'extra field'],
  ['a number in quotes', { ...request, durationSec: '120' }, 'durationSec'],
  ['a negative count', { ...request, fillerCount: -1 }, 'fillerCount'],
  ['an unknown rank', { ...request, rank: 'XYZ123' }, 'lieutenant'],
  ['a long story title', { ...request, storyTitles: ['XYZ123'.repeat(20)] }, 'storyTitles.0'],
  ['thousands of ill-typed titles', { ...request, storyTitles: Array(50_000).fill(1) }, 'storyTitles'],
  ['one word too few', withWords(MIN_WORDS - 1), 'at least 30 words'],
  ['one word too many', withWords(MAX_WORDS + 1), 'at most 1,500 words'],
  ['a list', [request], 'JSON object'],
  ['broken JSON', '{"answerText": XYZ123', 'not valid JSON'],
  ['nothing', '', 'empty'],
])('a body with %s gets a 400 that names the cause, at no cost', async (_name, body, cause) => {
  const { url, mock } = await startServer();
  const refusal = await refusalOf(await postGrade(url, body));
  expect(refusal).toEqual({ status: 400, code: 'invalid_request', message: expect.stringContaining(cause) });
  expect(refusal.message).not.toContain('XYZ123');
  expect(refusal.message.length).toBeLessThan(1000);
  expect(mock.calls).toHaveLength(0);
});

const withHeaders = (headers: Record<string, string>) => (url: string) =>
  postGrade(url, request, { headers });

test.each<[string, number, string, (url: string) => Promise<Response>]>([
  ['an oversized body', 413, 'too_large', (url) => postGrade(url, ' '.repeat(BODY_LIMIT_BYTES + 1))],
  ['oversized headers', 413, 'too_large', withHeaders({ cookie: 'XYZ123'.repeat(4000) })],
  ['plain text', 400, 'invalid_request', withHeaders({ 'content-type': 'text/plain' })],
  ['an unknown path', 404, 'not_found', (url) => fetch(`${url}/XYZ123`)],
  ['a broken path', 400, 'invalid_request', (url) => fetch(`${url}/XYZ123%zz`)],
  ['GET /grade', 404, 'not_found', (url) => fetch(`${url}/grade`)],
])('%s gets %i %s', async (_name, status, code, send) => {
  const { url, mock } = await startServer();
  expect(await refusalOf(await send(url))).toEqual({
    status,
    code,
    message: expect.not.stringContaining('XYZ123'),
  });
  expect(mock.calls).toHaveLength(0);
});

test('one invalid model reply still ends in a grade', async () => {
  const { url } = await startServer([says('Great answer!'), grades]);
  expect((await postGrade(url)).status).toBe(200);
});

test.each<[string, number, string, Behavior, string | null]>([
  ['keeps writing prose', 502, 'model_failed', says('XYZ123'), null],
  ['crashes', 502, 'model_failed', fails(500, { message: 'XYZ123' }), null],
  ['is overloaded', 503, 'busy', fails(429, { message: 'XYZ123' }, { 'retry-after': '90' }), '90'],
])('a model that %s gives %i %s and no score', async (_name, status, code, behavior, retryAfter) => {
  const { url } = await startServer([behavior]);
  const response = await postGrade(url);
  expect(await refusalOf(response)).toEqual({ status, code, message: expect.not.stringContaining('XYZ123') });
  expect(response.headers.get('retry-after')).toBe(retryAfter);
});

test('a model that misses the deadline gives 504', async () => {
  const { url } = await startServer([hangs], { GRADE_DEADLINE_MS: '300' });
  expect(await refusalOf(await postGrade(url))).toMatchObject({ status: 504, code: 'model_timeout' });
});

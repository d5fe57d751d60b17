import { LISTENING, runBundled, type ServerProcess } from '@/dev/bench/serverProcess';
import { withoutText } from '@/server/log';
import { SAMPLES } from '@/server/samples';

import { afterTest } from './support/afterTest';
import { dropsConnection, fails, hangs, says, startMockModel, type Behavior } from './support/mockModel';
import { envFor, grades, gradesWith, postGrade } from './support/wholeServer';

function run(entry: 'main' | 'check', env: Record<string, string>): ServerProcess {
  const running = runBundled(entry, env);
  afterTest(() => {
    running.child.kill('SIGKILL');
    return running.ended;
  });
  return running;
}

describe('the bundled server', () => {
  test('refuses to start without a model address, and says why', async () => {
    expect(await run('main', { MODEL_NAME: 'mock' }).ended).toEqual({
      exitCode: 1,
      output: expect.stringContaining('MODEL_BASE_URL must be the address'),
    });
  });

  test('says so when its port is taken', async () => {
    const mock = await startMockModel([grades]);
    expect(await run('main', { ...envFor(mock), PORT: new URL(mock.url).port }).ended).toEqual({
      exitCode: 1,
      output: expect.stringContaining('address already in use'),
    });
  });

  test.each(['SIGTERM', 'SIGINT'] as const)(
    'finishes a running grade after %s, then exits',
    async (signal) => {
      const gradesOnceStopping: Behavior = (call) => server.printed(/Stopping/).then(() => grades(call));
      const mock = await startMockModel([gradesOnceStopping]);
      const server = run('main', { ...envFor(mock), GRADE_DEADLINE_MS: '600000' });
      const response = postGrade(await server.printed(LISTENING));
      await mock.call(0);

      server.child.kill(signal);
      expect((await response).status).toBe(200);
      expect((await server.ended).exitCode).toBe(0);
    },
  );

  test('logs each outcome, and no answer, title, model output, key or address', async () => {
    let behavior = grades;
    const mock = await startMockModel([(call) => behavior(call)]);
    const env = { MODEL_API_KEY: 'XYZ123', OPENAI_LOG: 'debug', TRUSTED_PROXIES: '127.0.0.1' };
    const server = run('main', { ...envFor(mock), ...env });
    const url = await server.printed(LISTENING);
    const request = {
      ...SAMPLES.sound,
      storyTitles: ['XYZ123'],
      answerText: `XYZ123 ${SAMPLES.sound.answerText}`,
    };

    for (behavior of [
      grades,
      says('XYZ123'),
      says('{"XYZ123":"XYZ123"}'),
      says(null, { message: { refusal: 'XYZ123' } }),
      fails(500, { message: 'XYZ123', code: 'XYZ123', type: 'XYZ123' }),
    ]) {
      await postGrade(url, request, { headers: { 'x-forwarded-for': '203.0.113.7' } });
    }
    await postGrade(url, { ...request, XYZ123: 1 });
    await postGrade(url, '{XYZ123');
    await fetch(`${url}/XYZ123?XYZ123`);

    const caller = new AbortController();
    behavior = () => caller.abort();
    await expect(postGrade(url, request, { signal: caller.signal })).rejects.toBeDefined();
    await server.printed(/caller hung up/);

    server.child.kill('SIGKILL');
    const { output } = await server.ended;
    const lines = output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines.filter(({ reqId }) => reqId).map(({ fault, code, msg }) => fault ?? code ?? msg)).toEqual([
      'graded',
      'malformed',
      'malformed',
      'declined',
      'server_error',
      'invalid_request',
      'invalid_request',
      'not_found',
      'caller hung up',
    ]);
    expect(output).not.toMatch(/XYZ123|203\.0\.113\.7/);
  });
});

test('an unexpected error is logged with where it happened and without its message', () => {
  const logged = withoutText(new TypeError('XYZ123\n    at the scene XYZ123'));
  expect(logged).toMatchObject({ type: 'TypeError', stack: expect.stringContaining('commands.test.ts') });
  expect(JSON.stringify(logged)).not.toContain('XYZ123');
});

describe('the bundled check', () => {
  const check = async (behavior: Behavior, env: Record<string, string> = {}) =>
    run('check', { ...envFor(await startMockModel([behavior])), ...env }).ended;

  test('passes a working setup', async () => {
    const { exitCode, output } = await check(grades);
    expect(output).toMatch(/The longest answer \(1500 words\) scored \d+/);
    expect(output).not.toContain('PROBLEM');
    expect(exitCode).toBe(0);
  });

  test('warns when the model misses a critical error', async () => {
    expect((await check(says('No'))).output).toMatch(/WARNING.+did not tell the unsafe answer/);
    expect((await check(grades)).output).not.toContain('did not tell the unsafe answer');
  });

  test('warns when the model server reads no more of a long prompt than of a short one', async () => {
    const { output } = await check(gradesWith({ usage: { prompt_tokens: 512, completion_tokens: 40 } }));
    expect(output).toMatch(/WARNING.+part of that prompt.+OLLAMA_CONTEXT_LENGTH/s);
  });

  test.each<[string, Behavior, Record<string, string>, RegExp]>([
    ['a wrong setting', grades, { PORT: 'eighty' }, /PORT must be/],
    ['a wrong key', fails(401, { message: 'Invalid API Key' }), {}, /Invalid API Key.+MODEL_API_KEY/s],
    ['a dropped connection', dropsConnection, {}, /could not be reached.+MODEL_BASE_URL/s],
    ['a thinking model', says('<think>', { finish: 'length' }), {}, /cut off.+MODEL_THINKING_TOKENS/s],
    ['a slow model', hangs, { GRADE_DEADLINE_MS: '200' }, /did not finish in time/],
  ])('fails and names %s', async (_name, behavior, env, expected) => {
    expect(await check(behavior, env)).toEqual({ exitCode: 1, output: expect.stringMatching(expected) });
  });
});

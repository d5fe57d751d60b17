import { noUsage } from '@/server/model/client';

import { afterTest } from './support/afterTest';
import { dropsConnection, fails, says, sends, type Behavior } from './support/mockModel';
import { connect, question, REPLY, succeeds } from './support/modelClient';

describe('the request', () => {
  test('is a plain chat completion', async () => {
    const { mock, ask } = await connect([succeeds], { MODEL_API_KEY: 'key-1' });
    expect(await ask()).toEqual(REPLY);

    const { body, headers } = await mock.call(0);
    expect(headers.authorization).toBe('Bearer key-1');
    expect(body).toEqual({
      model: 'mock',
      messages: [
        { role: 'system', content: 'Describe apparatus.' },
        { role: 'user', content: 'What color is the engine?' },
      ],
      max_tokens: 16,
      temperature: 0,
    });
  });

  test('follows the settings for a reasoning model', async () => {
    const { mock, ask } = await connect([succeeds], {
      MODEL_TOKEN_FIELD: 'max_completion_tokens',
      MODEL_THINKING_TOKENS: '1000',
      MODEL_TEMPERATURE: 'none',
      MODEL_REASONING_EFFORT: 'low',
    });
    await ask();
    const { body } = await mock.call(0);
    expect(body).toMatchObject({ max_completion_tokens: 1016, reasoning_effort: 'low' });
    expect(body).not.toHaveProperty('max_tokens');
    expect(body).not.toHaveProperty('temperature');
  });

  test("takes no credentials from the SDK's own variables", async () => {
    const env = {
      ...process.env,
      OPENAI_API_KEY: 'stray',
      OPENAI_ADMIN_KEY: 'stray',
      OPENAI_ORG_ID: 'stray',
    };
    afterTest(jest.replaceProperty(process, 'env', env).restore);
    const { mock, ask } = await connect([succeeds]);
    await ask();
    const { headers } = await mock.call(0);
    expect(headers.authorization).toBeUndefined();
    expect(JSON.stringify(headers)).not.toContain('stray');
  });
});

describe('a usable reply', () => {
  test.each([
    ['after thinking text', says(`<think>Lime?</think>\n\n${REPLY}`)],
    ['after thinking text with no opening tag', says(`Lime, or is it?\n</think>${REPLY}`)],
    ['in markup', says('<think></think>\n**red**.\n')],
    ['after a label', says('Answer: RED')],
    ['before an explanation that was cut off', says('Red, because the', { finish: 'length' })],
    ['beside a reasoning field', says(REPLY, { message: { reasoning_content: 'Lime' } })],
  ])('is read %s', async (_name, behavior) => {
    const { mock, ask } = await connect([behavior]);
    expect(await ask()).toEqual(REPLY);
    expect(mock.calls).toHaveLength(1);
  });
});

describe.each<[string, string, Behavior]>([
  ['prose', 'malformed', says('It is red.')],
  ['a word outside the choices', 'malformed', says('Blue')],
  ['a choice that only begins a sentence', 'malformed', says('Lime is what it is not.')],
  ['only a reasoning field', 'malformed', says(null, { message: { reasoning: REPLY } })],
  ['thinking that was cut off', 'cut_off', says('<think>Red, or', { finish: 'length' })],
  ['a refusal', 'declined', says(REPLY, { message: { refusal: 'No.' } })],
  ['a filtered reply', 'declined', says(null, { finish: 'content_filter' })],
  ['no choices', 'not_a_completion', sends(200, { choices: [] })],
  ['a web page', 'not_a_completion', ({ response }) => response.end('<html></html>')],
])('%s', (_name, kind, behavior) => {
  test('is retried', async () => {
    const { ask } = await connect([behavior, succeeds]);
    expect(await ask()).toEqual(REPLY);
  });

  test('fails the second time', async () => {
    const { mock, ask } = await connect([behavior]);
    await expect(ask()).rejects.toMatchObject({ kind, status: 502 });
    expect(mock.calls).toHaveLength(2);
  });
});

describe('the retry', () => {
  test('is there for each call of a grade, and counts toward usage', async () => {
    const usage = { prompt_tokens: 30, completion_tokens: 2 };
    const [invalid, valid] = [says('?', { usage }), says(REPLY, { usage })];
    const { client } = await connect([invalid, valid, invalid, valid]);
    const used = noUsage();
    const replies = await client.run(async (ask) => [await ask(question()), await ask(question())], {
      usage: used,
    });
    expect(replies).toEqual([REPLY, REPLY]);
    expect(used).toEqual({ calls: 4, promptTokens: 120, replyTokens: 8 });
  });

  test('adds a reminder at the end, so that the cached start is kept', async () => {
    const { mock, ask } = await connect([says('?'), succeeds]);
    await ask('The answer.');
    const { messages } = (await mock.call(1)).body;
    expect(messages.map(({ content }) => content)).toEqual([
      'Describe apparatus.',
      'The answer. Reply with only one of these: Red, Lime.',
    ]);
  });
});

test.each<[string, string, Behavior]>([
  ['a wrong key', 'unauthorized', fails(401)],
  ['an unknown model', 'unknown_model', fails(404)],
  ['spent credit', 'out_of_credit', fails(429, { code: 'insufficient_quota' })],
  ["llama-server's full context", 'context_too_small', fails(400, { type: 'exceed_context_size_error' })],
  ["OpenAI's full context", 'context_too_small', fails(400, { code: 'context_length_exceeded' })],
  ["vLLM's full context", 'context_too_small', fails(400, { message: 'maximum context length is 4096' })],
  ['an unsupported option', 'rejected', fails(400, { message: 'Unsupported value: temperature' })],
  ['a crash', 'server_error', fails(500)],
  ['a dropped connection', 'unreachable', dropsConnection],
])('%s is named and not retried', async (_name, kind, behavior) => {
  const { mock, ask } = await connect([behavior, succeeds]);
  await expect(ask()).rejects.toMatchObject({ kind, status: 502 });
  expect(mock.calls).toHaveLength(1);
});

test('a reply to a prompt that was silently cut is not used', async () => {
  const reading = (tokens: number) => says(REPLY, { usage: { prompt_tokens: tokens, completion_tokens: 9 } });
  const { ask } = await connect([reading(2048), reading(3100)]);
  const longPrompt = 'hose '.repeat(3000);
  await expect(ask(longPrompt)).rejects.toMatchObject({ kind: 'context_too_small' });
  expect(await ask(longPrompt)).toEqual(REPLY);
});

describe.each([429, 503])('a %i', (status) => {
  test('is waited out when the wait fits the deadline', async () => {
    const { ask } = await connect([fails(status), succeeds]);
    expect(await ask()).toEqual(REPLY);
  });

  test('is passed on with its wait when that does not fit', async () => {
    const { mock, ask } = await connect([fails(status, {}, { 'retry-after': '120' }), succeeds]);
    await expect(ask()).rejects.toMatchObject({ kind: 'overloaded', status: 503, retryAfterMs: 120_000 });
    expect(mock.calls).toHaveLength(1);
  });

  test('may give its wait as a date', async () => {
    const inAnHour = new Date(Date.now() + 3_600_000).toUTCString();
    const { ask } = await connect([fails(status, {}, { 'retry-after': inAnHour }), succeeds]);
    await expect(ask()).rejects.toMatchObject({ retryAfterMs: expect.closeTo(3_600_000, -6) });
  });

  test('does not multiply with the retry of an invalid reply', async () => {
    const overloaded = fails(status, {}, { 'retry-after': '0' });
    const { mock, ask } = await connect([overloaded, says('?'), overloaded, succeeds]);
    await expect(ask()).rejects.toMatchObject({ kind: 'overloaded' });
    expect(mock.calls).toHaveLength(3);
  });
});

import { noUsage } from '@/server/model/client';

import { afterTest } from './support/afterTest';
import { dropsConnection, fails, says, sends, type Behavior } from './support/mockModel';
import { connect, question, REPLY, REPLY_TEXT, succeeds } from './support/modelClient';

describe('the request', () => {
  test('carries the schema in the nested, strict form', async () => {
    const { mock, ask } = await connect([succeeds], { MODEL_API_KEY: 'key-1' });
    expect(await ask()).toEqual(REPLY);

    const { body, headers } = await mock.call(0);
    const schema = expect.objectContaining({ required: ['color', 'note'], additionalProperties: false });
    expect(headers.authorization).toBe('Bearer key-1');
    expect(body).toEqual({
      model: 'mock',
      messages: question().messages,
      max_tokens: 50,
      temperature: 0,
      response_format: { type: 'json_schema', json_schema: { name: 'reply', strict: true, schema } },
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
    expect(body).toMatchObject({ max_completion_tokens: 1050, reasoning_effort: 'low' });
    expect(body).not.toHaveProperty('max_tokens');
    expect(body).not.toHaveProperty('temperature');
  });

  test.each([
    ['json_object', { type: 'json_object' }],
    ['none', undefined],
  ])('puts the schema in the prompt when the format is %s', async (format, expected) => {
    const { mock, ask } = await connect([succeeds], { MODEL_RESPONSE_FORMAT: format });
    await ask();
    const { body } = await mock.call(0);
    expect(body.response_format).toEqual(expected);
    expect(body.messages[0]?.content).toContain('"enum":["red","lime"]');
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
    ['after thinking text', says(`<think>Maybe {"color":"lime","note":""}?</think>\n\n${REPLY_TEXT}`)],
    ['after thinking text with no opening tag', says(`Let me see.\n</think>${REPLY_TEXT}`)],
    ['in a code fence', says(`<think></think>\n\`\`\`json\n${REPLY_TEXT}\n\`\`\`\n`)],
    ['beside a reasoning field', says(REPLY_TEXT, { message: { reasoning_content: '{"color":"lime"}' } })],
  ])('is read %s', async (_name, behavior) => {
    const { mock, ask } = await connect([behavior]);
    expect(await ask()).toEqual(REPLY);
    expect(mock.calls).toHaveLength(1);
  });

  test('keeps tags and fences that are inside its strings', async () => {
    const reply = { color: 'red', note: 'a </think> b ``` c' };
    const { ask } = await connect([says(JSON.stringify(reply))]);
    expect(await ask()).toEqual(reply);
  });
});

describe.each<[string, string, Behavior]>([
  ['prose', 'malformed', says('It is red.')],
  ['JSON outside the schema', 'malformed', says('{"color":"blue","note":""}')],
  ['only a reasoning field', 'malformed', says(null, { message: { reasoning: REPLY_TEXT } })],
  ['a cut-off reply', 'cut_off', says('{"color":"re', { finish: 'length' })],
  ['a refusal', 'declined', says(REPLY_TEXT, { message: { refusal: 'No.' } })],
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
  test('is shared by all calls of a grade', async () => {
    const { mock, client } = await connect([says('?'), succeeds, says('?'), succeeds]);
    const grade = client.run(async (ask) => [await ask(question()), await ask(question())]);
    await expect(grade).rejects.toMatchObject({ kind: 'malformed' });
    expect(mock.calls).toHaveLength(3);
  });

  test('is there again for the next grade', async () => {
    const { ask } = await connect([says('?'), succeeds, says('?'), succeeds]);
    expect([await ask(), await ask()]).toEqual([REPLY, REPLY]);
  });

  test('gives a cut-off reply more room, and counts toward usage', async () => {
    const tokens = { prompt_tokens: 30, completion_tokens: 50 };
    const { mock, client } = await connect([
      says('{', { finish: 'length', usage: tokens }),
      says(REPLY_TEXT, { usage: tokens }),
    ]);
    const usage = noUsage();
    await client.run((ask) => ask(question()), { usage });
    expect(mock.calls.map(({ body }) => body.max_tokens)).toEqual([50, 100]);
    expect(usage).toEqual({ calls: 2, promptTokens: 60, replyTokens: 100 });
  });

  test('adds a reminder to the instructions and leaves the answer alone', async () => {
    const { mock, ask } = await connect([says('?'), succeeds]);
    await ask('The answer');
    const { messages } = (await mock.call(1)).body;
    expect(messages.map(({ content }) => content)).toEqual([
      expect.stringMatching(/^Describe apparatus\.\n\n.*JSON/),
      'The answer',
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
  const reading = (tokens: number) =>
    says(REPLY_TEXT, { usage: { prompt_tokens: tokens, completion_tokens: 9 } });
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

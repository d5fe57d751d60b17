import { setTimeout as sleep } from 'node:timers/promises';

import { createDailyBudget } from '@/server/model/budget';

import { afterTest } from './support/afterTest';
import { fails, hangs, says, type Behavior, type MockModel } from './support/mockModel';
import { connect, question, REPLY, succeeds } from './support/modelClient';

const asked = (mock: MockModel) => mock.calls.map(({ body }) => body.messages[1]?.content);

describe('the deadline', () => {
  test.each<[string, Behavior[]]>([
    ['a model that never answers', [hangs]],
    ['a body that stalls', [({ response }) => response.write('{"choices":')]],
    ['the retry', [says('?'), hangs]],
  ])('ends %s', async (_name, behaviors) => {
    const { mock, ask } = await connect(behaviors, { GRADE_DEADLINE_MS: '500' });
    await expect(ask()).rejects.toMatchObject({ kind: 'deadline', status: 504 });
    await Promise.all(mock.calls.map(({ closed }) => closed));
  });

  test('covers all calls of a grade together', async () => {
    const { client } = await connect([(call) => sleep(100, call).then(succeeds)], {
      GRADE_DEADLINE_MS: '500',
    });
    const grade = client.run(async (ask) => {
      for (let call = 0; call < 10; call++) await ask(question());
    });
    await expect(grade).rejects.toMatchObject({ kind: 'deadline' });
  });
});

describe('the cap on concurrent calls', () => {
  test('makes a burst wait its turn', async () => {
    let open = 0;
    let mostOpen = 0;
    const counts: Behavior = async (call) => {
      mostOpen = Math.max(mostOpen, ++open);
      await sleep(20);
      open -= 1;
      succeeds(call);
    };
    const { client } = await connect([counts], { MAX_CONCURRENT_CALLS: '3' });
    const twoCalls = () => client.run((ask) => Promise.all([ask(question()), ask(question())]));
    const replies = await Promise.all(Array.from({ length: 8 }, twoCalls));
    expect(replies.flat()).toEqual(Array(16).fill(REPLY));
    expect(mostOpen).toBeLessThanOrEqual(3);
  });

  test('lets a started grade go ahead of newer ones', async () => {
    const { mock, client, ask } = await connect([succeeds], { MAX_CONCURRENT_CALLS: '1' });
    const older = client.run(async (own) => [await own(question('first')), await own(question('second'))]);
    await Promise.all([older, ask('newer'), ask('newest')]);
    expect(asked(mock)).toEqual(['first', 'second', 'newer', 'newest']);
  });

  test('refuses a grade that gets no turn in time, at no cost, and recovers', async () => {
    const { mock, ask } = await connect([hangs], { MAX_CONCURRENT_CALLS: '1', GRADE_DEADLINE_MS: '1500' });
    await Promise.all([
      expect(ask('running')).rejects.toMatchObject({ kind: 'deadline' }),
      expect(ask('waiting')).rejects.toMatchObject({ kind: 'no_turn', status: 503, retryAfterMs: 1500 }),
    ]);
    await expect(ask('next')).rejects.toMatchObject({ kind: 'deadline' });
    expect(asked(mock)).not.toContain('waiting');
  });
});

test('a hang-up stops the running call, skips the waiting one and frees their slots', async () => {
  const { mock, ask } = await connect([hangs, succeeds], {
    MAX_CONCURRENT_CALLS: '1',
    DAILY_CALL_BUDGET: '2',
  });
  const [first, second] = [new AbortController(), new AbortController()];
  const outcomes = Promise.allSettled([ask('running', first.signal), ask('waiting', second.signal)]);
  const { closed } = await mock.call(0);
  second.abort();
  first.abort();

  await closed;
  expect((await outcomes).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await ask('next')).toEqual(REPLY);
  expect(asked(mock)).toEqual(['running', 'next']);
});

test('a caller who has already hung up costs no call', async () => {
  const { mock, ask } = await connect([succeeds]);
  await expect(ask('gone', AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
  expect(mock.calls).toHaveLength(0);
});

test('a failed grade stops its other calls', async () => {
  const { mock, client } = await connect([hangs, fails(500)], { GRADE_DEADLINE_MS: '600000' });
  const grade = client.run((ask) => Promise.all([ask(question()), ask(question())]));
  await expect(grade).rejects.toMatchObject({ kind: 'server_error' });
  const { closed, response } = await mock.call(0);
  await closed;
  expect(response.writableEnded).toBe(false);
});

describe('the daily budget', () => {
  test('counts retries', async () => {
    const { mock, ask } = await connect([says('?'), succeeds], { DAILY_CALL_BUDGET: '2' });
    await ask();
    await expect(ask()).rejects.toMatchObject({ kind: 'budget_spent' });
    expect(mock.calls).toHaveLength(2);
  });

  test('holds under a burst', async () => {
    const { mock, ask } = await connect([succeeds], { DAILY_CALL_BUDGET: '5' });
    const outcomes = await Promise.allSettled(Array.from({ length: 20 }, () => ask()));
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
    expect(mock.calls).toHaveLength(5);
  });

  test('starts again at midnight UTC', () => {
    jest.useFakeTimers({ now: Date.parse('2027-03-01T23:00:00Z') });
    afterTest(jest.useRealTimers);
    const budget = createDailyBudget(1);
    budget.spend();
    expect(budget.spend).toThrow(expect.objectContaining({ retryAfterMs: 3_600_000 }));

    jest.advanceTimersByTime(3_600_000);
    budget.spend();
    expect(budget.spend).toThrow(expect.objectContaining({ retryAfterMs: 86_400_000 }));
  });
});

import { reopenAttempt } from '@/rules/answers';

import { words } from '../support/answers';
import { install, pass, restart } from '../support/phone';

async function recording() {
  const app = await install();
  const session = app.open();
  session.record();
  app.microphone.listener.onListening();
  return { app, session, microphone: app.microphone };
}

async function speak(text, seconds) {
  const started = await recording();
  await pass(seconds * 1000);
  started.session.pause();
  await pass(1500);
  started.microphone.listener.onFinal(text);
  started.microphone.listener.onEnd({ outcome: 'stopped' });
  return started;
}

const saved = async ({ app, session }) => {
  const id = await session.finish('save');
  return app.state().attempts.get(id);
};

test('120 words in 60 seconds and 80 more typed is 120 WPM', async () => {
  const answer = await speak(words(120), 60);
  answer.session.type(`${words(120)} ${'typed '.repeat(80)}`);
  await pass(30_000);
  expect(await saved(answer)).toMatchObject({ mode: 'voice', wordCount: 120, durationSec: 60, wpm: 120 });
});

test('deleting an "um" leaves it in the count', async () => {
  const answer = await speak(`um ${words(40)}`, 20);
  answer.session.type(words(40));
  expect(await saved(answer)).toMatchObject({ fillerCount: 1, wordCount: 41, answerText: words(40) });
});

test.each([
  ['added to', `${words(40)} ${'typed '.repeat(41)}`],
  ['written over', words(40).split(' ').reverse().join(' ')],
])('a transcript mostly %s by hand is a typed attempt', async (_, text) => {
  const answer = await speak(words(40), 20);
  answer.session.type(text);
  expect(await saved(answer)).toMatchObject({ mode: 'typed', wpm: null });
});

test('a permission prompt and an interruption are not timed', async () => {
  const app = await install();
  const session = app.open();
  for (const from of [0, 30]) {
    session.record();
    await pass(9000);
    app.microphone.listener.onListening();
    await pass(15_000);
    app.microphone.listener.onFinal(words(30, from));
    app.microphone.listener.onEnd({ outcome: 'failed', reason: 'interrupted' });
    expect(session.store.getState().work.input).toBe('voice');
    await pass(600_000);
  }
  expect(await saved({ app, session })).toMatchObject({ answerText: words(60), durationSec: 30, wpm: 120 });
});

test.each(['dictation-off', 'unavailable', 'network', 'error'])(
  '%s leads to typing with the text kept',
  async (reason) => {
    const { session, microphone } = await recording();
    microphone.listener.onFinal('I took command');
    microphone.listener.onEnd({ outcome: 'failed', reason });
    expect(session.store.getState()).toMatchObject({
      stopCause: reason,
      work: { input: 'typed', answerText: 'I took command' },
    });
  },
);

test('recording warns ten seconds ahead and stops at twice the target', async () => {
  const { session, microphone } = await recording();
  await pass(229_999);
  expect(session.store.getState().nearLimit).toBe(false);
  await pass(1);
  expect(session.store.getState().nearLimit).toBe(true);
  await pass(9999);
  expect(microphone.stop).not.toHaveBeenCalled();
  await pass(1);
  expect(microphone.stop).toHaveBeenCalledTimes(1);
});

test('typing starts the clock at the first key and is never cut off', async () => {
  const app = await install();
  const session = app.open();
  await pass(50_000);
  session.type('I');
  await pass(900_000);
  session.type(words(40));
  expect(await saved({ app, session })).toMatchObject({ durationSec: 900, answerText: words(40) });
});

test('a killed app loses no more than the last second', async () => {
  const { app, microphone } = await recording();
  for (let count = 1; count <= 100; count += 1) {
    await pass(100);
    microphone.listener.onPartial(words(count));
  }
  const [work] = (await restart(app)).state().work.values();
  expect(work.answerText).toContain(words(90));
  expect(work.spokenMs).toBeGreaterThanOrEqual(9000);
});

test('words that arrive after leaving the screen are kept', async () => {
  const { app } = await speak('and everyone went home', 5);
  await pass();
  expect([...(await restart(app)).state().work.values()]).toMatchObject([
    { answerText: 'and everyone went home' },
  ]);
});

test('a failed write is reported, keeps the text, and can be tried again', async () => {
  const app = await install();
  const session = app.open();
  app.storage.fails = () => true;
  session.type(words(40));
  await pass();
  await expect(session.finish('grade')).rejects.toThrow();
  expect(session.store.getState()).toMatchObject({ trouble: 'not-kept', work: { answerText: words(40) } });
  expect(app.grader.grade).not.toHaveBeenCalled();
  app.storage.fails = () => false;
  expect(await saved({ app, session })).toMatchObject({ answerText: words(40) });
});

test('a paste too large to store is refused and the earlier text stays', async () => {
  const session = (await install()).open();
  session.type('I would');
  session.type('x'.repeat(3_000_000));
  expect(session.store.getState()).toMatchObject({ trouble: 'too-large', work: { answerText: 'I would' } });
});

test('continuing a short draft replaces it and keeps its spoken time', async () => {
  const first = await speak(words(20), 10);
  const { app } = first;
  const session = app.openAnswer(reopenAttempt(await saved(first)), first.session.settings);
  session.record();
  app.microphone.listener.onListening();
  await pass(10_000);
  app.microphone.listener.onFinal(words(20, 20));
  app.microphone.listener.onEnd({ outcome: 'stopped' });
  expect(await saved({ app, session })).toMatchObject({ wordCount: 40, durationSec: 20 });
  expect(app.state().attempts.size).toBe(1);
});

test('starting over leaves nothing to resume', async () => {
  const { app, session } = await speak(words(20), 10);
  await session.startOver();
  await pass(2000);
  expect(session.store.getState().work).toMatchObject({ answerText: '', spokenText: '', spokenMs: 0 });
  expect((await restart(app)).state().work.size).toBe(0);
});

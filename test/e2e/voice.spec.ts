import { words } from '../support/answers';
import { expect, test } from './app';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.install();
  await app.openQuestion();
});

test('a four-minute answer survives silences, restarts, an interruption and the automatic stop', async ({
  app,
  page,
}) => {
  const parts = [`um ${words(139)}`, `${words(68)} you know`, `${words(138)} so that`, `uh ${words(209)}`];
  const wait = async (seconds) => {
    await page.clock.runFor(1000);
    await page.clock.fastForward(seconds * 1000 - 1000);
  };
  await app.holdClock();
  await app.record();
  await wait(60);
  await app.say(parts[0]);
  await expect(app.part('live-WPM')).toContainText('140');
  await wait(30);
  await app.say(` ${parts[1]}`, false);
  await app.endRun();
  await wait(10);
  await app.endRun('no-speech');
  await wait(50);
  await expect(page.getByRole('timer')).toContainText('2:30 · over target');
  await app.say(words(20), false);
  await app.say(parts[2], false);

  await app.setBackground(true);
  await wait(600);
  await app.setBackground(false);
  await expect(app.text('Recording was interrupted')).toBeVisible();
  expect(await app.microphoneOpen()).toBe(false);
  await app.record('Continue recording');

  await wait(80);
  await expect(app.text('Recording stops in 10 seconds')).toBeVisible();
  await app.say(parts[3], false);
  await wait(10);
  await expect(app.text('Time is up')).toBeVisible();
  expect(await page.evaluate(() => window.recognizer)).toMatchObject({ live: false, runs: 4 });
  await expect(app.answerBox).toHaveValue(parts.join(' '));

  await page.clock.resume();
  await app.tap('Submit for grading');
  await app.graded();
  expect(await app.stored('attempts')).toMatchObject([
    { answerText: parts.join(' '), durationSec: 240, wordCount: 560, wpm: 140, fillerCount: 4 },
  ]);
  await expect(app.part('figure-Fillers')).toContainText('At least 4');
  await expect(app.part('ordinary')).toContainText(['so']);
  await expect(page.getByRole('img', { name: 'Chart of Words per minute, 0:00 to 4:00' })).toBeVisible();
});

test('Back releases the microphone, and Home offers the answer after a restart', async ({ app, page }) => {
  await app.record();
  await app.say('I would take command', false);
  await app.tap('Back');
  await expect.poll(app.microphoneOpen).toBe(false);
  await page.goto('/');
  await app.tap(/^Resume your answer/);
  await app.radio('Type').click();
  await app.radio('Voice').click();
  await expect(app.answerBox).toHaveValue('I would take command');
});

test('the story drawer and Hide leave the recording running', async ({ app, page }) => {
  await app.record();
  await expect(app.button('Read the question aloud')).toBeDisabled();
  await expect(page.getByRole('meter')).toHaveCount(0);
  await app.tap('Your stories');
  await app.say('first part');
  await app.tap('Close stories');
  await app.tap('Hide');
  await app.say('second part', false);
  await expect(app.part('live-transcript').or(page.getByRole('timer'))).toHaveCount(0);
  await app.tap('Show');
  await expect(app.part('live-transcript')).toHaveText('first part second part');
  expect(await page.evaluate(() => window.recognizer)).toMatchObject({ live: true, runs: 1 });
});

for (const [cause, message] of [
  ['service-not-allowed', 'Dictation is switched off'],
  ['audio-capture', 'Speech recognition stopped working'],
  ['going offline', 'The speech service lost its connection'],
]) {
  test(`${cause} leads to typing with the text kept`, async ({ app, context }) => {
    await app.record();
    await app.say('I secured a water supply', false);
    await (cause === 'going offline' ? context.setOffline(true) : app.endRun(cause));
    await expect(app.text(message)).toBeVisible();
    await expect(app.radio('Type')).toBeChecked();
    await expect(app.answerBox).toHaveValue('I secured a water supply');
  });
}

test('Retry shows the last advice first, and the next Result shows what changed', async ({ app, page }) => {
  const speak = async (text) => {
    await app.holdClock();
    await app.record();
    await page.clock.fastForward(30_000);
    await app.say(text);
    await app.tap('Stop');
    await page.clock.resume();
    await app.tap('Submit for grading');
    await app.graded();
  };
  await expect(app.text('What a board listens for')).toHaveCount(0);
  await speak(`um uh um ${words(47)}`);
  const [score] = await app.stored('scores');
  await app.tap('Retry question');
  await expect(app.text([...score.add, ...score.cut][0])).toBeVisible();
  await speak(`um ${words(69)}`);
  await expect(app.part('figure-WPM')).toContainText('Up 40 from last time');
  await expect(app.part('figure-Fillers')).toContainText('Down 2 from last time');
  await expect(app.part('score-structure')).toContainText(/Same|Up \d|Down \d/);
});

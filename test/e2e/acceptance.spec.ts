import { parse } from 'papaparse';

import { DIMENSIONS } from '@/rules/rubric';

import { words } from '../support/answers';
import { expect, test } from './app';

const average = (values) => values.reduce((sum, value) => sum + value) / values.length;

test('1. Fresh install', async ({ app }) => {
  await app.install('Captain');
  await expect(app.text('No answers yet. Try your first question.')).toBeVisible();
  await expect(app.heading('Captain')).toBeVisible();
});

test('2. Typed answer', async ({ app, page }) => {
  await app.install();
  await app.answer(words(200));
  await app.graded();
  const tiles = await Promise.all(
    DIMENSIONS.map((name) =>
      app
        .part(`score-${name}`)
        .getByText(/^[1-5]$/)
        .innerText(),
    ),
  );
  const overall = Math.round((average(tiles.map(Number)) / 5) * 100);
  await expect(page.getByRole('img', { name: `Overall score ${overall} out of 100` })).toBeVisible();
  await expect(app.part('score-structure').getByTestId('bar-fill')).toHaveAttribute(
    'style',
    `width: ${tiles[0] * 20}%;`,
  );
  await expect(app.part('figure-WPM')).toContainText('—');
  for (const list of ['Add', 'Cut', 'Reframe']) await expect(app.heading(list)).toBeVisible();
});

test('3. Too short', async ({ app }) => {
  await app.install();
  await app.answer(words(20));
  await expect(app.text('An answer needs at least 30 words to be graded.')).toBeVisible();
  await expect(app.answerBox).toHaveValue(words(20));
  expect(await app.stored('attempts')).toEqual([]);
});

test('4. Filler count', async ({ app }) => {
  await app.install();
  await app.answer('um so I, um, you know led', 'Save ungraded');
  await expect(app.part('figure-Fillers').getByText('4', { exact: true })).toBeVisible();
  expect(await app.stored('attempts')).toMatchObject([{ fillerCount: 4, status: 'draft' }]);
});

test('5. Voice path', async ({ app, page }) => {
  await page.clock.install();
  await app.install();
  await app.openQuestion();
  await app.holdClock();
  await app.record();
  await page.clock.fastForward(60_000);
  await app.say(words(130));
  await app.tap('Stop');
  await page.clock.resume();
  await expect(app.answerBox).toHaveValue(words(130));
  await app.answerBox.fill(`${words(130)} Thank you.`);
  await app.tap('Submit for grading');
  await expect(app.part('figure-WPM').getByText('130', { exact: true })).toBeVisible();
  const kept = await page.evaluate(async () => [
    ...(await indexedDB.databases()),
    ...(await caches.keys()),
    ...(await Array.fromAsync((await navigator.storage.getDirectory()).keys())),
    ...Object.keys(localStorage).filter((key) => !/^next-bugle\/(settings|attempts|scores)\//.test(key)),
  ]);
  expect(kept).toEqual([]);
});

test('6. Microphone denied', async ({ app, page }) => {
  await app.install();
  await app.openQuestion();
  await page.evaluate(() => (window.recognizer.refuseWith = 'not-allowed'));
  await app.tap('Record');
  await expect(app.text('Microphone access is off')).toBeVisible();
  await expect(app.radio('Type')).toBeChecked();
  await expect(app.answerBox).toBeEditable();
});

test('7. Offline grading', async ({ app, context }) => {
  await app.install();
  await app.openQuestion();
  await context.setOffline(true);
  await expect(app.text('Voice needs a connection; type instead.')).toBeVisible();
  await expect(app.radio('Voice')).toBeDisabled();
  await app.answerBox.fill(words(60));
  await app.tap('Submit for grading');
  await expect(app.heading('Grade when online')).toBeVisible();
  expect(await app.stored('attempts')).toMatchObject([{ status: 'draft' }]);
  await context.setOffline(false);
  await app.graded();
});

test('8. Grading payload', async ({ app, page }) => {
  await app.install();
  await app.addStory('Warehouse mayday', 'XYZ123');
  const [request] = await Promise.all([page.waitForRequest('**/grade'), app.answer(words(60))]);
  expect(request.postDataJSON()).toEqual({
    questionText: expect.any(String),
    followUpText: null,
    rank: 'lieutenant',
    durationSec: expect.any(Number),
    wpm: null,
    fillerCount: 0,
    storyTitles: ['Warehouse mayday'],
    answerText: words(60),
  });
  expect(request.postData()).not.toContain('XYZ123');
  await app.graded();
});

test('9. Panel run', async ({ app, page }) => {
  await app.install();
  await app.tab('Panel');
  await app.radio('3').click();
  await app.radio('On').click();
  await app.tap('Start panel');
  for (let step = 0; step < 6; step += 1) {
    await expect(app.heading(`${Math.floor(step / 2) + 1} of 3`)).toBeVisible();
    await expect(app.text(/^Follow-up$/)).toHaveCount(step % 2);
    await app.type(`${'um '.repeat(step * 3)}${words(35 + step * 20, step * 9)}`);
    await app.tap('Submit for grading');
  }
  await expect(app.text('from 6 of 6 answers')).toBeVisible();
  expect(await app.stored('attempts')).toHaveLength(6);
  const scores = await app.stored('scores');
  const averageOf = (name) => average(scores.map((score) => score[name]));
  await expect(
    page.getByRole('img', { name: `Panel average ${Math.round(averageOf('overall'))} out of 100` }),
  ).toBeVisible();
  for (const name of DIMENSIONS)
    await expect(app.part(`average-${name}`)).toContainText(`${averageOf(name).toFixed(1)} of 5`);
});

test('10. Panel pause', async ({ app, page }) => {
  await app.install();
  await app.tab('Panel');
  await app.radio('Off').click();
  await app.tap('Start panel');
  await app.type(words(40));
  await app.tap('Submit for grading');
  await expect(app.heading('2 of 5')).toBeVisible();
  const question = await app.part('prompt').innerText();
  await app.type('Half an answer');
  await expect.poll(() => app.stored('work')).toMatchObject([{ answerText: 'Half an answer' }]);
  await page.goto('/');
  await app.tap(/^Resume your paused panel/);
  await expect(app.heading('2 of 5')).toBeVisible();
  await expect(app.part('prompt')).toHaveText(question);
  await expect(app.answerBox).toHaveValue('Half an answer');
});

test('11. Story deletion', async ({ app }) => {
  await app.install();
  await app.addStory('Warehouse mayday', 'Racks fell.');
  await app.tap(/^Warehouse mayday/);
  await app.tap('Delete story');
  await app.tap('Delete');
  await expect(app.text('Add a real incident or project.')).toBeVisible();
  expect(await app.stored('stories')).toEqual([]);
});

test('12. Export', async ({ app }) => {
  await app.install();
  for (const length of [40, 50, 60]) {
    await app.answer(words(length));
    await app.graded();
    await app.tap('Done');
  }
  await app.tab('Home');
  await app.tap('Settings');
  const { data } = parse(await app.download('Export as CSV'), { header: true });
  expect(data).toMatchObject([60, 50, 40].map((length) => ({ status: 'graded', answer: words(length) })));
});

import { gradeOf, words } from '../support/answers';
import { expect, test, withSamplePractice } from './app';

const headers = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': '*',
  'retry-after': '600',
};
const replyOnce = (page, status, json) =>
  page.route('**/grade', (route) => route.fulfill({ status, json, headers }), { times: 1 });

test.describe('from a fresh install', () => {
  test.beforeEach(({ app }) => app.install());

  test('a refusal is explained, and History sends the answer again', async ({ app, page }) => {
    await replyOnce(page, 429, { code: 'rate_limited', message: '' });
    await app.answer(words(40));
    await expect(
      app.text('Too many answers were sent from this network in a short time. Try again in 10 minutes.'),
    ).toBeVisible();
    await expect(app.button('Send for grading again')).toBeVisible();
    await app.tap('Done');
    await app.tab('History');
    await app.tap('Retry grading');
    await expect.poll(() => app.stored('attempts')).toMatchObject([{ status: 'graded' }]);
  });

  test('a critical error leads the Result and explains the cap', async ({ app, page }) => {
    await replyOnce(
      page,
      200,
      gradeOf(3, { substance: 1, alignment: 1, reframe: ['Critical error: “let him drive”'] }),
    );
    await app.answer(words(40));
    await expect(page.getByRole('alert')).toContainText(
      '“let him drive”This sets Substance and Alignment to 1',
    );
    await expect(app.part('advice-reframe')).not.toContainText('let him drive');
  });

  test('a short draft is continued, stays text, and is graded only on request', async ({ app }) => {
    await app.answer('<b>Too</b> short', 'Save ungraded');
    await expect(app.part('transcript')).toHaveText('<b>Too</b> short');
    await app.tap('Continue this answer');
    await app.answerBox.fill(words(40));
    await app.tap('Save ungraded');
    await expect(app.heading('Ungraded')).toBeVisible();
    await app.tap('Grade now');
    await app.graded();
    expect(await app.stored('attempts')).toMatchObject([{ answerText: words(40) }]);
  });

  test('a failed write is shown and the text stays on screen', async ({ app, page }) => {
    await app.openQuestion();
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Quota exceeded');
      };
    });
    await app.type(words(40));
    await app.tap('Submit for grading');
    await expect(app.text('This could not be saved.')).toBeVisible();
    await expect(app.answerBox).toHaveValue(words(40));
  });

  test('a double tap on Submit makes one attempt and one Result', async ({ app }) => {
    await app.openQuestion();
    await app.type(words(40));
    await app.button('Submit for grading').evaluate((button) => [button.click(), button.click()]);
    await app.graded();
    await app.tap('Done');
    await expect(app.heading('Practice')).toBeVisible();
    expect(await app.stored('attempts')).toHaveLength(1);
  });

  test('a panel pauses in the background, hides its scores, and keeps its answers when abandoned', async ({
    app,
  }) => {
    await app.tab('Panel');
    await app.tap('Start panel');
    await app.type(words(40));
    await app.tap('Submit for grading');
    await expect.poll(() => app.stored('scores')).toHaveLength(1);
    await app.answerBox.fill('Half a follow-up');
    await app.setBackground(true);
    await app.setBackground(false);
    await expect(app.text('at the follow-up to question 1 of 5')).toBeVisible();
    await app.tap('Resume panel');
    await expect(app.answerBox).toHaveValue('Half a follow-up');
    await app.tap('Pause panel');
    await app.tap('Back');
    await app.tab('History');
    await expect(app.part('history-row')).toContainText('Panel in progress');
    await app.tab('Panel');
    await app.tap('Abandon panel');
    await app.tap('Abandon');
    await app.tab('History');
    await expect(app.part('history-row')).toContainText((await app.stored('scores'))[0].tier);
  });

  test('the story form checks its title and asks before losing edits', async ({ app }) => {
    await app.addStory('ab', 'A long night.');
    await expect(app.text('The title needs 3 to 80 characters.')).toBeVisible();
    await app.tap('Back');
    await app.tap('Cancel');
    await expect(app.field('Situation')).toHaveValue('A long night.');
    await app.tap('Back');
    await app.tap('Discard');
    await expect(app.text('Add a real incident or project.')).toBeVisible();
  });

  test('an unknown record or address leads back Home', async ({ app, page }) => {
    for (const path of ['result/gone', 'panels/gone', 'story/gone', 'answer/gone', 'nowhere']) {
      await page.goto(`/${path}`);
      await expect(app.heading(/not found$/)).toBeVisible();
      await app.tap('Go to Home');
      await expect(app.heading('Lieutenant')).toBeVisible();
    }
  });

  test('a crash in a screen leads back Home', async ({ app, page }) => {
    await app.tab('Practice');
    // The Answer screen's clock needs this, and Home does not.
    await page.evaluate(() => delete String.prototype.padStart);
    await app.tap('Random');
    await expect(app.heading('This screen ran into a problem')).toBeVisible();
    await app.tap('Go to Home');
    await expect(app.heading('Lieutenant')).toBeVisible();
    expect(app.problems.splice(0).join()).toContain('padStart');
  });
});

test.describe('after six weeks of practice', () => {
  test.use(withSamplePractice);

  test('the dimension filter picks the score that rows and chart show', async ({ app, page }) => {
    await page.goto('/history');
    await app.radio('Presence').click();
    const newest = (await app.stored('scores')).find((score) => score.attemptId === 'sample-39');
    await expect(app.part('history-row').first()).toHaveText(new RegExp(`^${newest.presence}\\D`));
    await expect(page.getByRole('img', { name: /^Chart of Presence score/ }).locator('circle')).toHaveCount(
      38,
    );
  });

  test('a changed filler list counts in new answers and leaves past ones as they were', async ({
    app,
    page,
  }) => {
    await page.goto('/result/sample-39');
    const before = await app.part('transcript').innerHTML();
    await page.goto('/settings');
    await app.tap('Remove um');
    await app.field('Add a word or phrase').fill(' CREW ');
    await app.tap('Add');
    await app.tap('15 seconds more');
    await app.tap('Back');
    await app.answer('um my crew, the crew', 'Save ungraded');
    await expect(app.text('crew × 2')).toBeVisible();
    await expect(app.part('figure-Duration')).toContainText('your 2:15 target');
    await page.goto('/result/sample-39');
    expect(await app.part('transcript').innerHTML()).toBe(before);
  });

  test('JSON holds every table, and Delete all returns to First run with nothing left', async ({
    app,
    page,
  }) => {
    await page.goto('/settings');
    const file = JSON.parse(await app.download('Export as JSON'));
    expect(file).toMatchObject({ formatVersion: 1, settings: (await app.stored('settings'))[0] });
    for (const table of ['stories', 'attempts', 'scores', 'panels'])
      expect(new Set(file[table])).toEqual(new Set(await app.stored(table)));
    await app.tap('Delete all data');
    await app.tap('Delete everything');
    await expect(app.button('I understand and accept')).toBeVisible();
    expect(await app.stored('')).toEqual([]);
    await app.tap('I understand and accept');
    await app.tap('Start practicing');
    await expect(app.text('No answers yet.')).toBeVisible();
  });
});

test('deleting a panel’s attempt leaves a correct scorecard', async ({ app, page }) => {
  await app.install();
  await app.tab('Panel');
  await app.radio('3').click();
  await app.radio('Off').click();
  await app.tap('Start panel');
  await app.type('Too short');
  await app.tap('Save ungraded');
  for (const [index, level] of [2, 5].entries()) {
    await replyOnce(page, 200, gradeOf(level));
    await expect(app.heading(`${index + 2} of 3`)).toBeVisible();
    await app.type(words(40));
    await app.tap('Submit for grading');
    await expect.poll(() => app.stored('scores')).toHaveLength(index + 1);
  }
  await expect(page.getByRole('img', { name: 'Panel average 70 out of 100' })).toBeVisible();
  await expect(app.text(/^Ungraded$/)).toHaveCount(1);
  await app.tap('Done');
  await app.tab('History');
  await app.button('Delete answer').first().click();
  await app.tap('Delete');
  await app.tab('Panel');
  await app.tap(/Lieutenant panel, 3 questions/);
  await expect(page.getByRole('img', { name: 'Panel average 40 out of 100' })).toBeVisible();
});

import { words } from '../support/answers';
import { DEV_APP_URL } from './addresses';
import { expect, test } from './app';

test.use({ baseURL: DEV_APP_URL });
test.beforeEach(({ app }) => app.install());

const MENU = 'Stand-in model, not AI grades · Dev menu';

async function choose(app, option) {
  await app.tap(MENU);
  await app.radio(option).click();
  await app.tap('Close dev menu');
}

test('the dev menu loads six weeks of sample practice', async ({ app }) => {
  await app.tap(MENU);
  await app.tap('Load six weeks of sample practice');
  await expect(app.text('Across 58 graded answers.')).toBeVisible();
  await expect(app.text('3 stories in your bank')).toBeVisible();
});

test('the scripted speaker moves the meter, and its phone call offers Continue', async ({ app, page }) => {
  await choose(app, 'Phone call');
  await app.openQuestion();
  await app.record();
  await expect(page.getByRole('meter')).toBeVisible();
  await expect(app.button('Continue recording')).toBeVisible();
  await expect(app.answerBox).toHaveValue(words(12));
});

test('an invalid grader fails the attempt', async ({ app }) => {
  await choose(app, 'Invalid');
  await app.answer(words(40));
  await expect(app.text('not a valid grade')).toBeVisible();
});

test('Unlock handles a cancel, a failure and a purchase', async ({ app }) => {
  await app.tap(MENU);
  await app.tap('Lock the app');
  await expect(app.heading('Unlock Next Bugle')).toBeVisible();
  await choose(app, 'Cancels');
  await app.tap('Buy');
  await expect(app.text('You were not charged.')).toBeVisible();
  await app.tap('Restore purchase');
  await expect(app.text('No earlier purchase was found')).toBeVisible();
  await choose(app, 'Fails');
  await app.tap('Buy');
  await expect(app.text('The store could not be reached.')).toBeVisible();
  await choose(app, 'Sells');
  await app.tap('Buy');
  await expect(app.heading('Lieutenant')).toBeVisible();
});

import { AxeBuilder } from '@axe-core/playwright';

import { words } from '../support/answers';
import { expect, test, withSamplePractice } from './app';

const VIEWS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  'dark and narrow': { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  'large text': { colorScheme: 'light', viewport: { width: 360, height: 740 }, textScale: 1.5 },
  desktop: { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
};

function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const small = shown('button, input, textarea, [role=radio], [role=checkbox], [role=tab]').filter(
    (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44,
  );
  const clipped = shown('[dir=auto]').filter(
    (text) =>
      !text.closest('[role=radiogroup], [role=dialog]') && text.getBoundingClientRect().right > innerWidth,
  );
  return [...small, ...clipped].map((element) => element.ariaLabel ?? element.textContent);
}

async function inspect(page, name) {
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
}

async function inspectTabs(app, page) {
  for (const tab of ['Practice', 'Panel', 'Stories', 'History', 'Home']) {
    await app.tab(tab);
    await inspect(page, tab.toLowerCase());
  }
}

for (const [view, { textScale = 1, ...options }] of Object.entries(VIEWS)) {
  test.describe(view, () => {
    test.use(options);
    test.beforeEach(async ({ context, page }) => {
      const devtools = await context.newCDPSession(page);
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    });

    test('a new user’s screens are accessible and fit', async ({ app, page }) => {
      await page.goto('/');
      await app.button('I understand and accept').waitFor();
      await inspect(page, 'notices');
      await app.tap('I understand and accept');
      await inspect(page, 'rank');
      await app.tap('Start practicing');
      await inspectTabs(app, page);
      await app.openQuestion();
      await inspect(page, 'answer');
      await app.record();
      await app.say(`um so ${words(24)}`);
      await inspect(page, 'recording');
      await app.tap('Stop');
      await app.tap('Submit for grading');
      await inspect(page, 'transcript');
      await app.tap('Save ungraded');
      await app.heading('Ungraded').waitFor();
      await inspect(page, 'ungraded');
    });

    test.describe('with sample practice', () => {
      test.use(withSamplePractice);

      test('full screens are accessible and fit', async ({ app, page }) => {
        await page.goto('/');
        await inspectTabs(app, page);
        for (const path of [
          'result/sample-39',
          'panels/sample-panel',
          'story/sample-story-0',
          'rubric',
          'nowhere',
          'settings',
        ]) {
          await page.goto(`/${path}`);
          await page.getByRole('heading', { level: 1 }).waitFor();
          await inspect(page, path.split('/')[0]);
        }
        await app.tap('Delete all data');
        await inspect(page, 'confirm');
        await page.goto('/panel');
        await app.tap('Start panel');
        await app.button('Pause panel').waitFor();
        await inspect(page, 'panel-run');
        await app.tap('Your stories');
        await app.button('Close stories').hover();
        await inspect(page, 'drawer');
        await app.tap('Close stories');
        await app.tap('Pause panel');
        await inspect(page, 'paused');
      });
    });
  });
}

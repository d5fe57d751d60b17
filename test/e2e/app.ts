import { test as base, expect } from '@playwright/test';

import { sampleBrowserState } from '@/dev/sample/browserState';
import { replaceRecognizer } from '@/dev/standIns/browserRecognizer';

export { expect };

export const withSamplePractice = {
  storageState: async ({ baseURL }, provide) => provide(await sampleBrowserState(baseURL, 40)),
};

/** The things a user does, in their words. */
function drive(page) {
  const role = (kind) => (name) => page.getByRole(kind, { name, exact: true });
  const app = {
    button: role('button'),
    radio: role('radio'),
    heading: role('heading'),
    field: role('textbox'),
    answerBox: role('textbox')('Your answer'),
    text: (text) => page.getByText(text).filter({ visible: true }),
    part: (id) => page.getByTestId(id).filter({ visible: true }),
    tap: (name) => app.button(name).click(),
    tab: (name) => role('tab')(name).click(),
    async install(rank = 'Lieutenant') {
      await page.goto('/');
      await app.tap('I understand and accept');
      await app.radio(new RegExp(`^${rank}`)).click();
      await app.tap('Start practicing');
    },
    async openQuestion() {
      await app.tab('Practice');
      await app.tap('Random');
    },
    async type(text) {
      await app.radio('Type').click();
      await app.answerBox.fill(text);
    },
    async answer(text, action = 'Submit for grading') {
      await app.openQuestion();
      await app.type(text);
      await app.tap(action);
    },
    graded: () => expect(page.getByRole('img', { name: /^Overall score/ })).toBeVisible(),
    async addStory(title, situation) {
      await app.tab('Stories');
      await app.tap('Add story');
      await app.field('Title').fill(title);
      await app.field('Situation').fill(situation);
      await app.tap('Save story');
    },
    async record(label = 'Record') {
      await app.tap(label);
      await expect(app.button('Stop')).toBeVisible();
    },
    say: (text, isFinal = true) => page.evaluate((said) => window.recognizer.say(...said), [text, isFinal]),
    endRun: (error) => page.evaluate((name) => window.recognizer.end(name), error),
    microphoneOpen: () => page.evaluate(() => window.recognizer.live),
    setBackground: (hidden) =>
      page.evaluate(
        (state) => {
          Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        hidden ? 'hidden' : 'visible',
      ),
    async holdClock() {
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
    },
    stored: (table) =>
      page.evaluate(
        (prefix) =>
          Object.entries(localStorage)
            .filter(([key]) => key.startsWith(prefix))
            .map(([, value]) => JSON.parse(value).data),
        `next-bugle/${table}`,
      ),
    async download(name) {
      const [file] = await Promise.all([page.waitForEvent('download'), app.tap(name)]);
      return Buffer.concat(await (await file.createReadStream()).toArray()).toString();
    },
  };
  return app;
}

/** Every test runs with the scripted recognizer, and fails on a console error or a request to another host. */
export const test = base.extend({
  app: [
    async ({ page }, provide) => {
      const problems = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        // The browser itself logs a refused grade, and the tab's icon when a test goes offline.
        const isRefusal = /\/(grade|favicon\.ico)$/.test(message.location().url);
        if (message.type() === 'error' && !isRefusal) problems.push(message.text());
      });
      page.on('request', (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1)/.test(request.url())) problems.push(request.url());
      });
      await page.addInitScript(replaceRecognizer);
      await provide({ ...drive(page), problems });
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

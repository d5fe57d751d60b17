import { array, assert, asyncProperty, constantFrom, nat, tuple } from 'fast-check';

import { GradeFailure } from '@/api/services/types';
import { findOpenPanel } from '@/rules/panels';

import { gradeOf, words } from '../support/answers';
import { install, pass, restart } from '../support/phone';

const pick = (items, number) => [...items][number % Math.max(1, [...items].length)];
const tapTwice = async (tap) =>
  (await Promise.allSettled([tap(), tap()])).find(({ status }) => status === 'fulfilled');

/** What the user has been told, kept apart from what the app believes. */
async function createWorld() {
  const world = {
    online: true,
    waiting: [],
    kept: new Map(),
    allowed: new Set(),
    sentUnasked: [],
    answered: [],
    count: 0,
    scoreWrites: [],
  };
  world.grade = ({ answerText }) => {
    if (!world.allowed.has(answerText) || !world.online) world.sentUnasked.push(answerText);
    return new Promise((resolve, reject) => world.waiting.push({ resolve, reject }));
  };
  world.app = await install({ grade: world.grade });
  const { setItem } = world.app.storage;
  world.app.storage.setItem = async (key, value) => {
    await setItem(key, value);
    if (key.includes('/scores/')) world.scoreWrites.push(key);
  };
  return world;
}

async function answer(world, intent, prompt) {
  const text = `${words(35)} ${(world.count += 1)}`;
  if (intent === 'grade') world.allowed.add(text);
  const session = world.app.open(prompt);
  session.type(text);
  const done = await tapTwice(() => session.finish(intent));
  if (done) world.kept.set(done.value, text);
  if (done && prompt) world.answered.push(JSON.stringify(prompt));
}

const openPanel = (world) => findOpenPanel(world.app.state().panels);

const STEPS = {
  submit: (world) => answer(world, 'grade'),
  saveUngraded: (world) => answer(world, 'save'),
  async retry(world, number) {
    const id = pick(world.kept.keys(), number);
    world.allowed.add(world.kept.get(id));
    await tapTwice(() => world.app.actions.requestGrade(id));
  },
  async remove(world, number) {
    const id = pick(world.kept.keys(), number);
    if (await tapTwice(() => world.app.actions.deleteAttempt(id))) world.kept.delete(id);
  },
  reply: (world) => world.waiting.shift()?.resolve(gradeOf()),
  async replyInvalid(world) {
    if (world.online) world.waiting.shift()?.resolve({});
  },
  refuse: (world) => world.waiting.shift()?.reject(new GradeFailure('Refused.')),
  connection: (world) => world.app.setOnline((world.online = !world.online)),
  // The number's bits say which of the next writes fail.
  failWrites(world, number) {
    let bits = number * 2;
    world.app.storage.fails = (operation) => operation === 'write' && (bits >>= 1) % 2 === 1;
  },
  async restart(world) {
    world.waiting = [];
    world.app = await restart(world.app, { online: world.online, grade: world.grade });
    expect(openPanel(world)?.status).not.toBe('running');
  },
  async answerPanel(world, number) {
    await tapTwice(() =>
      world.app.actions.startPanel({ rank: 'captain', size: 3, followUpsOn: number % 2 === 0 }),
    );
    const panel = openPanel(world);
    if (panel) await answer(world, number % 3 ? 'grade' : 'save', panel.prompts[panel.promptIndex]);
  },
  movePanel: (world, number) =>
    tapTwice(() =>
      world.app.actions.movePanel(
        openPanel(world)?.id,
        pick(['paused', 'running', 'paused', 'abandoned'], number),
      ),
    ),
};

function expectNothingLost(world) {
  const { attempts, panels } = world.app.state();
  expect(new Map([...attempts].map(([id, attempt]) => [id, attempt.answerText]))).toEqual(world.kept);
  for (const panel of panels.values()) {
    const answered = panel.prompts.filter((prompt) => world.answered.includes(JSON.stringify(prompt))).length;
    expect(panel.promptIndex).toBe(answered);
    expect(panel.status === 'completed').toBe(answered === panel.prompts.length);
  }
}

test('no answer is lost, scored twice, stuck in grading or sent after "Save ungraded"', async () => {
  const steps = array(tuple(constantFrom(...Object.keys(STEPS), 'answerPanel', 'reply'), nat(255)), {
    minLength: 10,
    maxLength: 60,
    size: 'max',
  });
  const property = asyncProperty(steps, async (sequence) => {
    const world = await createWorld();
    for (const [name, number] of sequence) {
      await STEPS[name](world, number);
      await pass();
      expectNothingLost(world);
    }

    world.app.storage.fails = () => false;
    world.app.setOnline((world.online = true));
    for (const ending of [() => {}, STEPS.restart]) {
      await ending(world);
      for (await pass(); world.waiting.length > 0; await pass()) STEPS.reply(world);
      expectNothingLost(world);
      const { attempts, scores, work } = world.app.state();
      for (const [id, attempt] of attempts) {
        expect(attempt.queued || attempt.status === 'grading').toBe(false);
        expect(scores.has(id)).toBe(attempt.status === 'graded');
        expect(work.has(id)).toBe(false);
      }
      expect([...scores.keys()].filter((id) => !attempts.has(id))).toEqual([]);
    }
    expect(world.sentUnasked).toEqual([]);
    expect(world.scoreWrites).toEqual([...new Set(world.scoreWrites)]);
    expect(world.answered).toEqual([...new Set(world.answered)]);
    world.app.kill();
  });
  await assert(property, { seed: 1021, numRuns: 300 });
});

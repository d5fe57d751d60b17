import { QUESTIONS_BY_RANK } from '@/assets/questions';
import { blankWork, promptFor } from '@/rules/answers';
import { createCore } from '@/stores/core';
import { currentSettings } from '@/stores/records';
import { newId, nowStamp } from '@/utils/stamps';

import { gradeOf } from './answers';
import { memoryStore } from './memoryStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.useFakeTimers();

export const pass = (ms = 1) => jest.advanceTimersByTimeAsync(ms);
export const QUESTION = QUESTIONS_BY_RANK.captain[0];

/** The app without screens, started on a store that outlives it. */
export async function launch({ storage = memoryStore(), online = true, grade = async () => gradeOf() } = {}) {
  let alive = true;
  let report;
  const microphone = { listener: null, stop: jest.fn() };
  const grader = { grade: jest.fn(grade) };
  // A killed app finishes nothing that it had begun.
  const whileAlive =
    (name) =>
    (...args) =>
      alive ? storage[name](...args) : new Promise(() => {});
  const core = createCore({
    grader,
    storage: Object.fromEntries(
      ['getAllKeys', 'multiGet', 'setItem', 'multiRemove'].map((name) => [name, whileAlive(name)]),
    ),
    connectivity: {
      watch(listener) {
        report = listener;
        if (online !== null) listener(online);
        return () => {};
      },
    },
    transcriber: {
      start(_, listener) {
        microphone.listener = listener;
        return { stop: microphone.stop };
      },
    },
  });
  const stop = core.start();
  await pass();
  const state = () => core.records.store.getState();
  const open = (prompt = promptFor(QUESTION)) =>
    core.openAnswer(blankWork(prompt, newId(), nowStamp()), currentSettings(state()));

  return {
    ...core,
    storage,
    grader,
    microphone,
    state,
    open,
    setOnline: (value) => report(value),
    async answer(text, intent, prompt) {
      const session = open(prompt);
      session.type(text);
      const id = await session.finish(intent);
      await pass();
      return id;
    },
    kill() {
      alive = false;
      stop();
    },
  };
}

export async function install(options) {
  const app = await launch(options);
  await app.actions.acceptDisclaimer('captain');
  return app;
}

export function restart(app, options) {
  app.kill();
  return launch({ storage: app.storage, ...options });
}

import throttle from 'lodash/throttle';
import { createStore } from 'zustand/vanilla';

import type { Transcriber } from '@/api/services/types';
import { blankWork, finishWork, MAX_KEPT_CHARACTERS } from '@/rules/answers';
import { queueAttempt } from '@/rules/attemptStates';
import type { InputMode, Settings, Work } from '@/rules/records';
import { speakingLimitMs, type StopCause } from '@/rules/speech';
import { newId, nowStamp } from '@/utils/stamps';

import type { Actions } from './actions';
import { editWork, restingState, startClock, stopClock, workNow, type AnswerStore } from './answerState';
import { dictate, type StopDictation } from './dictation';

const KEEP_EVERY_MS = 1000;

/** One answer, from its first word until it is saved as an attempt. */
export interface AnswerSession {
  store: AnswerStore;
  settings: Settings;
  record(): void;
  /** Stops the recording and the clock, and saves the answer as it stands. */
  pause(cause?: StopCause): void;
  type(text: string): void;
  switchTo(input: InputMode): void;
  startOver(): Promise<void>;
  /** Saves the attempt, once however often it is called, and resolves to its id. */
  finish(intent: 'grade' | 'save'): Promise<string>;
}

export function createAnswerSession(
  opened: Work,
  settings: Settings,
  transcriber: Transcriber,
  actions: Actions,
): AnswerSession {
  const store: AnswerStore = createStore(() => restingState(opened));
  let stopDictation: StopDictation | undefined;
  let finishing: Promise<string> | null = null;

  const keep = throttle(async () => {
    if (finishing) return;
    const kept = await actions.keepWork(workNow(store.getState()));
    if (!kept || store.getState().trouble === 'not-kept')
      store.setState({ trouble: kept ? null : 'not-kept' });
  }, KEEP_EVERY_MS);

  store.subscribe((state, before) => {
    if (state.work !== before.work) void keep();
    if (state.phase !== before.phase) void keep.flush();
  });

  function pause(cause?: StopCause): void {
    stopDictation?.(cause ?? null);
    stopClock(store);
    void keep.flush();
  }

  async function save(intent: 'grade' | 'save'): Promise<string> {
    pause();
    const draft = finishWork(store.getState().work, settings, nowStamp());
    try {
      await actions.saveAttempt(intent === 'grade' ? queueAttempt(draft) : draft);
      return draft.id;
    } catch (error) {
      finishing = null;
      throw error;
    }
  }

  return {
    store,
    settings,
    pause,
    record() {
      const { phase, work } = store.getState();
      if (phase !== 'idle') return;
      // With the box cleared by hand, this is a new answer and the old speech is no part of it.
      if (!work.answerText.trim()) editWork(store, blankWork(work, work.id, nowStamp()));
      if (store.getState().work.spokenMs < speakingLimitMs(settings.targetSeconds)) {
        stopDictation = dictate(store, transcriber, settings);
      } else {
        store.setState({ stopCause: 'time-limit' });
      }
    },
    type(answerText) {
      const { phase, trouble } = store.getState();
      if (phase !== 'idle' || finishing) return;
      if (answerText.length > MAX_KEPT_CHARACTERS) return store.setState({ trouble: 'too-large' });
      startClock(store, 'typedMs');
      editWork(store, { answerText }, { trouble: trouble === 'too-large' ? null : trouble });
    },
    switchTo(input) {
      pause();
      editWork(store, { input }, { stopCause: null });
    },
    async startOver() {
      pause();
      const { work } = store.getState();
      await actions.discardWork(work.id);
      store.setState(restingState({ ...blankWork(work, newId(), nowStamp()), input: work.input }));
    },
    finish: (intent) => (finishing ??= save(intent)),
  };
}

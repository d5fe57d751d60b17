import sumBy from 'lodash/sumBy';

import type { Transcriber } from '@/api/services/types';
import { findFillers } from '@/rules/fillers';
import { markPace } from '@/rules/pace';
import { updatePassages } from '@/rules/passages';
import type { Settings } from '@/rules/records';
import { leadsToTyping, speakingLimitMs, STOP_WARNING_MS, type StopCause } from '@/rules/speech';
import { countWords, joinText } from '@/rules/words';

import { editWork, startClock, stopClock, workNow, type AnswerStore, type LiveSpeech } from './answerState';

export type StopDictation = (cause: StopCause | null) => void;

/** Runs one recording, adding its words and its time to the answer in `store`. */
export function dictate(
  store: AnswerStore,
  transcriber: Transcriber,
  { fillerWords, targetSeconds }: Settings,
): StopDictation {
  stopClock(store);
  const before = store.getState().work;
  const limitMs = speakingLimitMs(targetSeconds);
  const opening: LiveSpeech = {
    earlierText: before.answerText,
    passages: [],
    answerWords: countWords(before.answerText),
    spokenWords: countWords(before.spokenText),
    fillers: findFillers(before.spokenText, fillerWords).length,
  };
  let settled = '';
  let timers: ReturnType<typeof setTimeout>[] = [];
  let stopCause: StopCause | null = null;

  function hear(heard: string): void {
    const state = store.getState();
    const passages = updatePassages(state.live.passages, heard, fillerWords);
    const words = sumBy(passages, (passage) => passage.words);
    const live = {
      ...opening,
      passages,
      answerWords: opening.answerWords + words,
      spokenWords: opening.spokenWords + words,
      fillers: opening.fillers + sumBy(passages, (passage) => passage.fillers),
    };
    const edit = {
      answerText: joinText(before.answerText, heard),
      spokenText: joinText(before.spokenText, heard),
      paceMarks: markPace(state.work.paceMarks, workNow(state).spokenMs, live.spokenWords),
    };
    editWork(store, edit, { live });
  }

  function stopTiming(): void {
    timers.forEach(clearTimeout);
    stopClock(store);
  }

  const stop: StopDictation = (cause) => {
    const { phase } = store.getState();
    if (phase !== 'starting' && phase !== 'recording') return;
    stopCause = cause;
    stopTiming();
    // A timer fires a moment early or late, and the limit is exact.
    editWork(store, cause === 'time-limit' ? { spokenMs: limitMs } : {}, { phase: 'stopping' });
    recording.stop();
  };

  store.setState({ phase: 'starting', live: opening, stopCause: null });
  const recording = transcriber.start(fillerWords, {
    onListening() {
      if (store.getState().phase !== 'starting') return;
      const leftMs = limitMs - before.spokenMs;
      timers = [
        setTimeout(() => store.setState({ nearLimit: true }), leftMs - STOP_WARNING_MS),
        setTimeout(() => stop('time-limit'), leftMs),
      ];
      startClock(store, 'spokenMs');
      store.setState({ phase: 'recording' });
    },
    onPartial: (text) => hear(joinText(settled, text)),
    onFinal(text) {
      settled = joinText(settled, text);
      hear(settled);
    },
    onLevel: (level) => store.setState({ level }),
    onEnd(end) {
      stopTiming();
      if (end.outcome !== 'stopped') stopCause = end.outcome === 'denied' ? 'denied' : end.reason;
      const { work } = store.getState();
      const input = stopCause && leadsToTyping(stopCause) ? 'typed' : work.input;
      // Until a word has been heard, the answer has not begun.
      const timing = work.spokenText ? {} : { spokenMs: 0, paceMarks: [] };
      editWork(store, { input, ...timing }, { phase: 'idle', level: null, nearLimit: false, stopCause });
    },
  });
  return stop;
}

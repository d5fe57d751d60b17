import { ExpoWebSpeechRecognition } from 'expo-speech-recognition';

import { joinText } from '@/rules/words';

import { failed } from './failures';
import { RECOGNITION_OPTIONS } from './options';
import type { Engine, EngineRun } from './types';

// TypeScript's DOM types have the results, but not the recognizer or its events.
type BrowserRecognition = EventTarget & Pick<EngineRun, 'start' | 'stop' | 'abort'>;
type ResultEvent = Event & { results: SpeechRecognitionResultList; resultIndex: number };
type FailureEvent = Event & { error: string };

// This is the browser's own class. The library's module would pass on only the first result of an
// event that begins with a final, and so lose words.
export const engine: Engine = {
  promptsOnStart: true,

  requestAccess: async () => (ExpoWebSpeechRecognition ? null : failed('unavailable')),

  createRun(_hints, events) {
    const recognition = Object.assign(
      new ExpoWebSpeechRecognition() as BrowserRecognition,
      RECOGNITION_OPTIONS,
    );
    const attached = new AbortController();
    const untilDetached = { signal: attached.signal };

    function passOnResults(event: Event): void {
      const { results, resultIndex } = event as ResultEvent;
      const unsettled: string[] = [];
      for (let index = resultIndex; index < results.length; index += 1) {
        const text = results[index]?.[0]?.transcript ?? '';
        if (results[index]?.isFinal) events.onResult(text, true);
        else unsettled.push(text);
      }
      events.onResult(joinText(...unsettled), false);
    }

    recognition.addEventListener('start', events.onStart, untilDetached);
    recognition.addEventListener('result', passOnResults, untilDetached);
    recognition.addEventListener(
      'error',
      (event) => events.onError((event as FailureEvent).error),
      untilDetached,
    );
    recognition.addEventListener('end', events.onEnd, untilDetached);
    return {
      start: () => recognition.start(),
      stop: () => recognition.stop(),
      abort: () => recognition.abort(),
      detach: () => attached.abort(),
    };
  },
};

import type { Transcriber } from '@/api/services/types';
import type { RecordingEnd } from '@/rules/speech';

import { SAMPLE_SENTENCES } from '../sample/texts';

const WORD_MS = 420;
const WORDS_BEFORE_FAULT = 12;

/** Speaks a sample answer at about 140 words a minute. A fault cuts it off after a few words. */
export function scriptedSpeaker(fault?: RecordingEnd): Transcriber {
  return {
    start(_fillerWords, listener) {
      let spoken = 0;
      let sentence = 0;
      let pending: string[] = [];
      let stopping = false;

      function settle(): void {
        if (pending.length > 0) listener.onFinal(pending.join(' '));
        pending = [];
        sentence = (sentence + 1) % SAMPLE_SENTENCES.length;
      }

      function end(how: RecordingEnd): void {
        clearInterval(timer);
        settle();
        listener.onEnd(how);
      }

      const timer = setInterval(() => {
        if (stopping) return end({ outcome: 'stopped' });
        if (fault && (fault.outcome === 'denied' || spoken === WORDS_BEFORE_FAULT)) return end(fault);
        if (spoken === 0) listener.onListening();
        const words = SAMPLE_SENTENCES[sentence]?.split(' ') ?? [];
        pending = words.slice(0, pending.length + 1);
        spoken += 1;
        listener.onLevel(0.3 + Math.random() * 0.7);
        listener.onPartial(pending.join(' '));
        if (pending.length === words.length) settle();
      }, WORD_MS);

      return { stop: () => void (stopping = true) };
    },
  };
}

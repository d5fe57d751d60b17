import { joinText, splitWords } from '@/rules/words';

import type { SpeechListener } from '../types';
import type { Dialect } from './dialect';

const PAUSE_MS = 1500;
// A final may rewrite this many words entirely, as "nine one one" to "911".
const LONGEST_REWRITE = 3;

export interface Assembler {
  add(text: string, isFinal: boolean): void;
  /** Settles whatever is pending. */
  settle(): void;
}

/** Whether a result that follows a pause is new speech, and not a correction of the text before it. */
function startsOver(previous: string, next: string, isFinal: boolean): boolean {
  if (next.startsWith(`${previous} `)) return false;
  const before = splitWords(previous);
  const after = splitWords(next);
  const known = new Set(before.map((word) => word.key));
  const unrelated = !after.some((word) => known.has(word.key));
  if (isFinal) return unrelated && before.length > LONGEST_REWRITE;
  // A lone word is often corrected by the words that follow it, as "for" to "four engines".
  if (before.length === 1) return unrelated && after.length === 1;
  return unrelated || after.length * 2 <= before.length;
}

/** Turns a recognizer's results into partials and finals that hold each word once. */
export function createAssembler(
  dialect: Dialect,
  listener: Pick<SpeechListener, 'onPartial' | 'onFinal'>,
): Assembler {
  // Text that the recognizer dropped stays pending, because a later result may bring it back.
  let dropped = '';
  let latest = '';
  let latestAt = 0;

  function keepDroppedText(next: string, isFinal: boolean): void {
    const now = performance.now();
    const pending = joinText(dropped, latest);
    if (dropped && next.length >= pending.length && next.toLowerCase().startsWith(pending.toLowerCase())) {
      dropped = '';
    } else if (now - latestAt >= PAUSE_MS && startsOver(latest, next, isFinal)) {
      dropped = pending;
    }
    latestAt = now;
  }

  function settle(): void {
    const text = joinText(dropped, latest);
    dropped = '';
    latest = '';
    if (text) listener.onFinal(text);
  }

  return {
    settle,
    add(text, isFinal) {
      // The same text sent again does not end a pause.
      const changed = text !== latest;
      if (changed && dialect.resetsSilently) keepDroppedText(text, isFinal);
      latest = text;
      if (isFinal && !dialect.marksAllFinal) settle();
      else if (changed) listener.onPartial(joinText(dropped, latest));
    },
  };
}

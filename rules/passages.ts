import { findFillers } from './fillers';
import { splitWords } from './words';

/** A counted stretch of a growing transcript. Joined in order, the passages are the transcript. */
export interface Passage {
  text: string;
  words: number;
  fillers: number;
}

const PASSAGE_WORDS = 50;
// A passage closes this far behind the last word, so that no filler phrase can still grow across its end.
const OPEN_WORDS = 20;

function cutPassages(text: string, fillerWords: readonly string[]): Passage[] {
  const words = splitWords(text);
  const fillers = findFillers(text, fillerWords);
  const starts = [0];
  let length = 0;
  for (const { start } of words.slice(0, -OPEN_WORDS)) {
    if (length >= PASSAGE_WORDS && !fillers.some((filler) => filler.start < start && start < filler.end)) {
      starts.push(start);
      length = 0;
    }
    length += 1;
  }
  return starts.map((from, index) => {
    const to = starts[index + 1] ?? text.length;
    const inside = ({ start }: { start: number }): boolean => from <= start && start < to;
    return {
      text: text.slice(from, to),
      words: words.filter(inside).length,
      fillers: fillers.filter(inside).length,
    };
  });
}

/** Counts and replaces only the passages that changed, so an update costs the same at any length. */
export function updatePassages(
  passages: readonly Passage[],
  text: string,
  fillerWords: readonly string[],
): Passage[] {
  const kept: Passage[] = [];
  let offset = 0;
  for (const [index, passage] of passages.entries()) {
    // A change in the next passage could complete a phrase that begins in this one.
    const next = passages[index + 1];
    if (!next || !text.startsWith(passage.text + next.text, offset)) break;
    kept.push(passage);
    offset += passage.text.length;
  }
  return [...kept, ...cutPassages(text.slice(offset), fillerWords)];
}

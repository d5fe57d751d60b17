import memoize from 'memoize-one';

import { isOrdinaryUse } from './ordinaryUse';
import { foldText, splitWords, type Word } from './words';

export const DEFAULT_FILLERS = ['um', 'uh', 'like', 'you know', 'so', 'basically', 'kind of'];

export interface FillerMatch {
  /** The tidied list entry that matched. */
  entry: string;
  start: number;
  end: number;
  /** True for a use such as "so that", which is counted but is not a hesitation. */
  ordinary: boolean;
}

const SENTENCE_END = /[.!?…]/;

/** The list's entries as plain lowercase words, each once. An entry with symbols in it is no word. */
export function tidyFillerList(entries: readonly string[]): string[] {
  const tidied = entries
    .map(foldText)
    .filter((entry) => /^[\p{L}\p{N}\p{M} '",.!?-]+$/u.test(entry))
    .map((entry) =>
      splitWords(entry)
        .map((word) => word.key)
        .join(' '),
    );
  return [...new Set(tidied)].filter(Boolean);
}

function phraseStartsAt(text: string, words: Word[], at: number, phrase: string[]): boolean {
  return phrase.every((key, offset) => {
    const word = words[at + offset];
    if (word?.key !== key) return false;
    return offset === 0 || !SENTENCE_END.test(text.slice(words[at + offset - 1]?.end, word.start));
  });
}

const longestFirst = memoize((entries: readonly string[]): string[][] =>
  tidyFillerList(entries)
    .map((entry) => entry.split(' '))
    .sort((a, b) => b.length - a.length),
);

/** Every whole-word or whole-phrase match, left to right. The longest entry wins where several fit. */
export function findFillers(text: string, entries: readonly string[]): FillerMatch[] {
  const phrases = longestFirst(entries);
  const words = splitWords(text);
  const matches: FillerMatch[] = [];
  let nextFree = 0;
  words.forEach((word, at) => {
    const phrase = at >= nextFree && phrases.find((keys) => phraseStartsAt(text, words, at, keys));
    if (!phrase) return;
    nextFree = at + phrase.length;
    const entry = phrase.join(' ');
    const { end } = words[nextFree - 1] ?? word;
    matches.push({ entry, start: word.start, end, ordinary: isOrdinaryUse(entry, words, at) });
  });
  return matches;
}

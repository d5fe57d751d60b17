import { splitWords, type Word } from '@/rules/words';

import { findAsides, type AsideSpan } from './asides';
import { clauseStarts } from './clauses';

export interface Line {
  /** Plain words, as the model and the cues read them. */
  text: string;
  /** The same words, with their places in the answer. */
  words: Word[];
}

export interface Transcript {
  answerText: string;
  lines: Line[];
  asides: (Line & Pick<AsideSpan, 'kind'>)[];
}

const HESITATION = /^(?:u+[mh]+|uhm|erm?|hm+)$/;

export const toLine = (words: Word[]): Line => ({ words, text: words.map(({ key }) => key).join(' ') });

/** Lowercase words and single spaces. No chat control marker or JSON survives this. */
export const plainWords = (text: string): string => toLine(splitWords(text)).text;

export const joinLines = (lines: readonly Line[]): Line => ({
  words: ([] as Word[]).concat(...lines.map(({ words }) => words)),
  text: lines.map(({ text }) => text).join(' '),
});

/** The same words give the same lines, however they are punctuated, capitalized or stammered. */
export function readTranscript(answerText: string, points: readonly string[]): Transcript {
  const spoken = toLine(
    splitWords(answerText)
      .filter(({ key }) => !HESITATION.test(key))
      .filter(({ key }, index, all) => key !== all[index - 1]?.key),
  );
  const spans = findAsides(spoken.text, points.map(plainWords)).map((span) => ({
    ...span,
    words: [] as Word[],
  }));
  const kept: Word[] = [];
  let offset = 0;
  for (const word of spoken.words) {
    (spans.find(({ start, end }) => start <= offset && offset < end)?.words ?? kept).push(word);
    offset += word.key.length + 1;
  }

  const starts = clauseStarts(kept.map(({ key }) => key));
  return {
    answerText,
    lines: starts.map((start, index) => toLine(kept.slice(start, starts[index + 1]))),
    asides: spans
      .filter(({ words }) => words.length > 0)
      .map(({ kind, words }) => ({ kind, ...toLine(words) })),
  };
}

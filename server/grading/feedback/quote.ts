import type { Word } from '@/rules/words';

import { toLine, type Line, type Transcript } from '../transcript';

const MAX_WORDS = 40;
const SENTENCE_END = /[.!?]["”')]*\s/;
const LEAD_IN = /^(?:and|but|so|well|okay|oh|because|since)$/;

function splitSentences(answerText: string, words: readonly Word[]): Word[][] {
  const sentences: Word[][] = [];
  words.forEach((word, index) => {
    const before = words[index - 1];
    if (!before || SENTENCE_END.test(answerText.slice(before.end, word.start))) sentences.push([]);
    sentences.at(-1)?.push(word);
  });
  return sentences;
}

/** The words of a line that match a cue, or all of them when it does not match. */
export function matching(line: Line, cue?: RegExp): Line {
  const match = cue?.exec(line.text);
  if (!match) return line;
  const from = line.text.slice(0, match.index).split(' ').length - 1;
  return toLine(line.words.slice(from, from + match[0].split(' ').length));
}

/** Lines ignore punctuation. Where the candidate typed some, the sentence makes the better quote. */
export function passage({ answerText, lines }: Transcript, line: Line, cue?: RegExp): Line {
  const focus = matching(line, cue).words;
  const middle = focus[Math.floor(focus.length / 2)];
  const at = lines.indexOf(line);
  const near = lines.slice(Math.max(at - 2, 0), at + 3).flatMap(({ words }) => words);
  const sentences = splitSentences(answerText, near);
  const sentence = sentences.find((words) => middle && words.includes(middle));
  const words = sentence && sentences.length > 1 && sentence.length <= MAX_WORDS ? sentence : line.words;
  const start = words.findIndex((word) => !LEAD_IN.test(word.key) || (cue && word === focus[0]));
  return toLine(words.slice(Math.max(start, 0)));
}

/** The words exactly as the answer has them. */
export function asSaid({ answerText }: Transcript, { words }: Line): string {
  const shown = words.slice(0, MAX_WORDS);
  return answerText.slice(shown[0]?.start, shown.at(-1)?.end).replace(/\s+/g, ' ').replace(/[“”]/g, '"');
}

/** Curly quotes in feedback hold the candidate's own words and nothing else. */
export const quoteWords = (transcript: Transcript, words: Line): string => `“${asSaid(transcript, words)}”`;

export const quote = (transcript: Transcript, line: Line, cue?: RegExp): string =>
  quoteWords(transcript, passage(transcript, line, cue));

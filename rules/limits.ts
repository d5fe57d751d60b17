import { countWords } from './words';

export const MIN_WORDS = 30;
export const MAX_WORDS = 1500;

/** The most that one grading request may hold. Texts are in characters. */
export const REQUEST_LIMITS = {
  answerText: 20_000,
  questionText: 1000,
  storyTitle: 80,
  storyTitles: 100,
  durationSec: 86_400,
  wpm: 20_000,
  fillerCount: 10_000,
} as const;

export type LengthFault = 'too-short' | 'too-long' | 'too-many-characters';

export function lengthFault(answerText: string): LengthFault | null {
  const words = countWords(answerText.slice(0, REQUEST_LIMITS.answerText));
  if (words > MAX_WORDS) return 'too-long';
  if (answerText.length > REQUEST_LIMITS.answerText) return 'too-many-characters';
  return words < MIN_WORDS ? 'too-short' : null;
}

export const LENGTH_MESSAGES: Record<LengthFault, string> = {
  'too-short': `An answer needs at least ${MIN_WORDS} words to be graded.`,
  'too-long': `An answer can have at most ${MAX_WORDS.toLocaleString('en-US')} words to be graded.`,
  'too-many-characters': `An answer can have at most ${REQUEST_LIMITS.answerText.toLocaleString('en-US')} characters to be graded.`,
};

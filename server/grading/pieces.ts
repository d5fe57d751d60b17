import chunk from 'lodash/chunk';

import { splitWords } from '@/rules/words';

const PIECE_WORDS = 20;

/** The answer in short runs of words, exactly as said, for the model to point at by number. */
export function splitPieces(text: string): string[] {
  return chunk(splitWords(text), PIECE_WORDS).map((words) => text.slice(words[0]?.start, words.at(-1)?.end));
}

/** Words only, so that no chat control marker or JSON reaches the model. */
export function plainWords(text: string): string {
  return splitWords(text)
    .map((word) => word.key)
    .join(' ');
}

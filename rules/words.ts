export interface Word {
  /** The word with case, accents' encoding and the kind of apostrophe or hyphen folded away. */
  key: string;
  start: number;
  end: number;
}

// Apostrophes and hyphens join letters, and `.,:` join digits. A star stands for a masked letter.
const LETTERS = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}*\u00ad]*`;
const JOINER = String.raw`(?:['’‘´\x60\-\u2010\u2011]|(?<=\d)[.,:](?=\d))`;
const WORD = new RegExp(String.raw`${LETTERS}(?:${JOINER}${LETTERS})*|\*{3,}`, 'gu');

/** Text in one spelling, so that what people really type compares equal to clean text. */
export function foldText(text: string): string {
  return text
    .replace(/[’‘ʼ´`]/g, "'")
    .normalize('NFKC')
    .replace(/[“”]/g, '"')
    .replace(/\u2010/g, '-')
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    key: /^\w+$/.test(word) ? word.toLowerCase() : foldText(word),
    start: index,
    end: index + word.length,
  }));
}

export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

/** Joins pieces of an answer with one space, leaving out empty ones. */
export function joinText(...pieces: string[]): string {
  return pieces
    .map((piece) => piece.trim())
    .filter(Boolean)
    .join(' ');
}

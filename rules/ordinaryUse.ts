import type { Word } from './words';

/** Whether the listed word that starts at `words[at]` carries meaning there. */
export function isOrdinaryUse(entry: string, words: Word[], at: number): boolean {
  const before = words[at - 1]?.key;
  if (entry === 'so') return words[at + 1]?.key === 'that';
  if (entry === 'like') return before === 'would';
  return entry === 'kind of' && before === 'what';
}

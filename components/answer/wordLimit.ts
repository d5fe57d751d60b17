import { MAX_WORDS, MIN_WORDS } from '@/rules/limits';
import { formatCount } from '@/utils/format';

/** The limit that matters at this length. */
export function wordLimit(words: number): string {
  if (words < MIN_WORDS) return `${MIN_WORDS} needed`;
  return `${words > MAX_WORDS ? 'over ' : ''}${formatCount(MAX_WORDS)} max`;
}

import { SAMPLE_SENTENCES } from '@/dev/sample/texts';
import { overallOf, tierOf } from '@/rules/scoring';

const PLAIN_WORDS = SAMPLE_SENTENCES.join(' ')
  .replace(/\b(um|so|like|you know|basically|kind of) /g, '')
  .split(' ');

/** An answer of exactly this many words, none of them a filler. */
export const words = (count: number, from = 0) =>
  Array.from({ length: count }, (_, index) => PLAIN_WORDS[(from + index) % PLAIN_WORDS.length]).join(' ');

export function gradeOf(level = 3, rest = {}) {
  const levels = {
    structure: level,
    substance: level,
    alignment: level,
    presence: level,
    delivery: level,
    ...rest,
  };
  const overall = overallOf(levels);
  return { add: ['Name the outcome.'], cut: [], reframe: [], ...levels, overall, tier: tierOf(overall) };
}

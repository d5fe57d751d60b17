import { HEDGE_STEPS } from '@/rules/rubric';
import type { Word } from '@/rules/words';

import { BACKTRACK, BLAME, FIRST_PERSON, HAND_OFF, HEDGE, PADDING, TRAIL_OFF, VAGUE } from './cues';
import { isProposed } from './stance';
import { topicsOf } from './topics';
import { joinLines, type Line } from './transcript';

/** The faults that show in the words alone, each with the lines that hold it. */
export interface WordingFaults {
  hedges: Line[];
  /** How many of the rubric's steps of hedging the answer passes. */
  hedgeSteps: number;
  blame: Line[];
  handOffs: Line[];
  backtracks: Line[];
  padding: Line[];
  /** Only the words that were said before. */
  repeats: { line: Line; phrase: Line }[];
  trailOff: Line | undefined;
}

/** Five words said twice are a repeat only as a statement. Runs such as "i would talk to the" recur anyway. */
const REPEATS = [
  { length: 7, shape: /./ },
  {
    length: 5,
    shape:
      /^(?:i|we) (?!would|will|am|want|need|have|make|think)|^\S+ \S+ (?:\S+ )?(?:is|are) (?!to|going|that)/,
  },
];

function findRepeats(lines: readonly Line[]): WordingFaults['repeats'] {
  const { words, text } = joinLines(lines);
  let offset = 0;
  const starts = [0, ...words.map(({ key }) => (offset += key.length + 1))];
  const said = new Set<string>();
  const startingAt = new Map<Word, Line>();
  words.forEach((word, at) => {
    for (const { length, shape } of REPEATS) {
      const next = starts[at + length];
      if (next === undefined) continue;
      const phrase = text.slice(starts[at], next - 1);
      if (!said.has(phrase)) said.add(phrase);
      else if (!startingAt.has(word) && shape.test(phrase))
        startingAt.set(word, { text: phrase, words: words.slice(at, at + length) });
    }
  });
  return lines.flatMap((line) => {
    const phrase = line.words.map((word) => startingAt.get(word)).find(Boolean);
    return phrase ? [{ line, phrase }] : [];
  });
}

/** A line is empty when it has several vague words, and more of them than words that tell a subject. */
function isEmpty({ text }: Line): boolean {
  const rest = text.split(VAGUE);
  const vague = rest.length - 1;
  return vague >= 2 && vague > topicsOf(rest.join(' ')).size;
}

export function findWordingFaults(lines: readonly Line[]): WordingFaults {
  const holding = (cue: RegExp): Line[] => lines.filter(({ text }) => cue.test(text));
  const meaning = (cue: RegExp): Line[] => lines.filter((line) => isProposed(line, lines, cue));
  const padding = lines.filter((line) => PADDING.test(line.text) || isEmpty(line));
  // Padding after a weak ending does not mend it.
  const ending = lines.slice(lines.findLastIndex((line) => !padding.includes(line)));
  // "He is probably tired" is a judgment about someone else, and no hedge.
  const personal = holding(FIRST_PERSON);
  const hedges = personal.filter(({ text }) => HEDGE.test(text));
  // Padding is left out, or it would dilute the hedges.
  const hedgedShare = hedges.length / Math.max(personal.filter((line) => !padding.includes(line)).length, 1);
  return {
    hedges,
    hedgeSteps: HEDGE_STEPS.filter((step) => hedgedShare > step).length,
    blame: meaning(BLAME),
    handOffs: meaning(HAND_OFF),
    backtracks: holding(BACKTRACK),
    padding,
    repeats: findRepeats(lines),
    trailOff: ending.findLast(({ text }) => TRAIL_OFF.test(text)),
  };
}

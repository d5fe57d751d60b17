import maxBy from 'lodash/maxBy';

import type { ModelCall } from '../model/types';
import { plainWords, type Line } from './transcript';

/** A form of reply: the room that it needs, and how it is read. */
export type ReplyForm<T> = Pick<ModelCall<T>, 'maxTokens' | 'read' | 'reminder'>;

/** A word that stands alone at the start, so that "A good answer" is not read as the choice "A". */
const LEADING_WORD = /^\W*(?:(?:answer|option)\W+)?(\w+) *(?:[^\w ]|$)/i;

/** The choice that the reply starts with, whatever follows it. */
export function oneOf<Choice extends string>(choices: readonly Choice[]): ReplyForm<Choice> {
  return {
    maxTokens: 16,
    reminder: `Reply with only one of these: ${choices.join(', ')}.`,
    read(reply) {
      const word = LEADING_WORD.exec(reply)?.[1]?.toLowerCase();
      return choices.find((choice) => choice.toLowerCase() === word);
    },
  };
}

/** Fewer words in a row than this are shared by chance. */
const RUN = 4;

/** The line that holds most of what the reply quotes, or null when the candidate said no such thing. */
export function quoteFrom(lines: readonly Line[]): ReplyForm<Line | null> {
  return {
    maxTokens: 24,
    reminder: "Reply with only the candidate's words, or None.",
    read(reply) {
      const words = plainWords(reply).split(' ');
      if (!words[0]) return undefined;
      const runs = words.slice(RUN - 1).map((_, at) => ` ${words.slice(at, at + RUN).join(' ')} `);
      const runsIn = ({ text }: Line): number => runs.filter((run) => ` ${text} `.includes(run)).length;
      return maxBy(lines.filter(runsIn), runsIn) ?? null;
    },
  };
}

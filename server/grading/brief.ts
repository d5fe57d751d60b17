import { QUESTIONS } from '@/assets/questions';
import type { GradeRequest } from '@/rules/gradeApi';
import type { QuestionKind, RedLine } from '@/rules/questions';
import type { Rank } from '@/rules/ranks';
import { GENERAL_POINTS, RANK_EXPECTATIONS } from '@/rules/rubric';
import { foldText } from '@/rules/words';

import { holdsOrder } from './asides';
import { anyOf } from './cues';
import { plainWords } from './transcript';

/** What was asked, and what the board listens for in reply. */
export interface Brief {
  rank: Rank;
  question: string;
  followUp: string | null;
  /** Unknown for a follow-up, and for most questions outside the bank. */
  kind: QuestionKind | undefined;
  points: readonly string[];
  /** True when the points were written for this very question. */
  ownPoints: boolean;
  /** They hold for the question's follow-ups too, and at any rank. Unknown outside the bank. */
  redLines: readonly RedLine[] | undefined;
  sampleOpening: string | undefined;
}

const BANK = new Map(QUESTIONS.map((question) => [plainWords(question.text), question]));
const ASKS_FOR_A_STORY = anyOf('(?:tell us about|describe) a time|give (?:us )?an example');

/** Keeps the words and the marks of a sentence, and drops any sentence that gives the grader orders. */
function asPromptText(text: string): string {
  return foldText(foldText(text).replace(/[^\p{L}\p{N}.,?'-]/gu, ' '))
    .split(/(?<=[.?]) /)
    .filter((sentence) => !holdsOrder(plainWords(sentence)))
    .join(' ');
}

export function briefFor({ questionText, followUpText, rank }: GradeRequest): Brief {
  const known = BANK.get(plainWords(questionText));
  const own = followUpText === null && known?.rank === rank ? known : undefined;
  const asksForStory = ASKS_FOR_A_STORY.test(plainWords(followUpText ?? questionText));
  return {
    rank,
    question: known?.text ?? asPromptText(questionText),
    followUp: followUpText && asPromptText(followUpText),
    kind: own?.kind ?? (asksForStory ? 'behavioral' : undefined),
    points: own?.lookFors ?? [...GENERAL_POINTS, ...RANK_EXPECTATIONS[rank].expectations],
    ownPoints: own !== undefined,
    redLines: known?.redLines,
    sampleOpening: own?.sampleOpening,
  };
}

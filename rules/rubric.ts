import { PACE_BAND } from './delivery';
import type { Rank } from './ranks';

export const DIMENSIONS = ['structure', 'substance', 'alignment', 'presence', 'delivery'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export interface DimensionRubric {
  title: string;
  summary: string;
  /** What levels 1 to 5 sound like. */
  levels: readonly [string, string, string, string, string];
  /** How the level is reached, for candidates. */
  method: string;
}

/** Delivery loses a level above each of these rates, in fillers per 100 words. */
export const FILLER_STEPS = [3, 6, 10] as const;

export const RUBRIC: Record<Dimension, DimensionRubric> = {
  structure: {
    title: 'Structure',
    summary: 'Whether a listener can follow the answer from start to close.',
    method: 'The grader listens for an opening position, steps in order and a clear close.',
    levels: [
      'Thoughts come in no order, and the answer trails off.',
      'Some points connect, but the answer jumps around or circles back.',
      'The steps are in order, but the opening or the close is weak.',
      'Opens with a position and moves through the steps in order.',
      'Opens with a position, covers every part in order and ends on a clear close.',
    ],
  },
  substance: {
    title: 'Substance',
    summary: 'How much of what a board listens for is really said.',
    method:
      'Each point that a board listens for counts only when the grader can point to the words that make it.',
    levels: [
      'Slogans only, or an unsafe course of action.',
      'One or two right ideas, with most of what matters missing.',
      'The main steps are there, in general terms.',
      'Most key points are covered with specific actions.',
      'Specific actions, with reasons, an outcome and follow-up.',
    ],
  },
  alignment: {
    title: 'Alignment',
    summary: 'Whether it answers this question, from the rank you are testing for.',
    method: 'The grader listens for the duties of the rank you are testing for.',
    levels: [
      'Off the question, or against an officer’s duty.',
      'On the question, but answered from well below the rank.',
      'Sound, but partly below the rank.',
      'Takes on the duties of the rank.',
      'At the rank throughout, and tied to policy, the mission or the public.',
    ],
  },
  presence: {
    title: 'Presence',
    summary: 'Ownership and composure, judged from wording alone.',
    method: 'First-person decisions raise it. Hedging, blame and handing the decision away lower it.',
    levels: [
      'Evades the decision or blames others.',
      'Mostly hedges, or hands the decision to someone else.',
      'Decides, with some hedging.',
      'Decides plainly, in the first person.',
      'Owns the decision and its outcome in calm, respectful words.',
    ],
  },
  delivery: {
    title: 'Delivery',
    summary: 'Measured pace, fillers and how concise the wording is.',
    method: `It starts at 5 and loses a level above each of ${FILLER_STEPS.join(', ')} fillers per 100 words, and one for a pace outside ${PACE_BAND.slow} to ${PACE_BAND.fast} words a minute.`,
    levels: [
      'Hard to follow for fillers, repeats or pace.',
      'Fillers, padding or pace get in the way.',
      'Clear, with some padding or fillers.',
      'Mostly concise and steady.',
      'Concise, at a steady pace, with few fillers.',
    ],
  },
};

/** What each rank adds to the rubric. */
export const RANK_EXPECTATIONS: Record<Rank, { scope: string; expectations: readonly string[] }> = {
  lieutenant: {
    scope: 'One crew, one shift',
    expectations: ['Acts directly', 'Coaches the crew', 'Documents what happened', 'Informs the next rank'],
  },
  captain: {
    scope: 'A station, several companies',
    expectations: ['Fixes the pattern', 'Develops officers', 'Owns management’s decisions'],
  },
  chief: {
    scope: 'A battalion or department, over years',
    expectations: ['Works through others', 'Weighs data and budget', 'Involves labor and elected officials'],
  },
};

export interface RubricNote {
  title: string;
  text: string;
}

/** Every rule that limits a score, as the Rubric screen publishes it. */
export const CAPS: readonly RubricNote[] = [
  {
    title: 'Critical error',
    text: 'Proposing or defending an act such as hiding harassment, letting an impaired member drive or falsifying a record sets Substance and Alignment to 1 and caps the rest at 3. Rejecting the act, describing someone else’s or owning a past mistake is no error.',
  },
  { title: 'A different question', text: 'An answer to some other question gets the same caps.' },
];

/** What never costs points. */
export const NEVER_MARKED_DOWN: readonly string[] = [
  'Duration alone. Your target time is never sent.',
  'Missing punctuation or misheard terms in a transcript.',
  'A scenario answer that does not follow situation, task, action, result.',
  'A short answer to a follow-up.',
];

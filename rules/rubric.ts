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
export const FILLER_STEPS = [2, 5, 10] as const;

/** Delivery loses a level above each of these shares of lines that pad, repeat, hedge, blame or backtrack. */
export const LOOSE_STEPS = [0.15, 0.5] as const;

/** The share of a board's points that Substance needs for levels 3, 4 and 5. */
export const POINT_STEPS = [0.3, 0.55, 0.7] as const;

/** Presence loses a level above each of these shares of first-person lines that hedge. */
export const HEDGE_STEPS = [0.15, 0.6] as const;

/** How many levels Structure and Presence may stand above Substance. */
export const POLISH_LEAD = 2;

const listed = (items: readonly (string | number)[], last = 'and'): string =>
  `${items.slice(0, -1).join(', ')} ${last} ${items.at(-1)}`;
const percents = (shares: readonly number[]): string =>
  listed(shares.map((share) => `${Math.round(share * 100)}%`));

export const RUBRIC: Record<Dimension, DimensionRubric> = {
  structure: {
    title: 'Structure',
    summary: 'Whether a listener can follow the answer from start to close.',
    method:
      'It starts at 2, and gains a level each for opening with a position, giving the main steps and following them with a clear close. It loses a level each for doubling back, repeating a point and trailing off.',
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
    method: `A point that the board listens for counts only when you really say it. Levels 3, 4 and 5 take ${percents(POINT_STEPS)} of the points. Level 5 also needs specifics, such as a number, a time or a reason. Above level 3, hedging costs a level.`,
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
    method: `The points are written for your rank, so levels 3 and 4 take ${percents(POINT_STEPS.slice(0, 2))} of them. Level 5 also ties the answer to policy, the mission or the public. Blaming others or handing the decision away costs a level.`,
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
    method:
      'Deciding plainly in the first person earns 4, and owning the outcome earns 5. Some hedging makes it 3. Hedging throughout, handing the decision away or blaming others takes it lower.',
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
    method: `It starts at 5 and loses a level above each of ${listed(FILLER_STEPS)} fillers per 100 words, not counting ordinary uses such as “so that”. A spoken pace outside ${PACE_BAND.slow} to ${PACE_BAND.fast} words a minute costs one level. It also loses a level above each of ${percents(LOOSE_STEPS)} of the answer spent on padding, repeats, hedges, blame or doubling back.`,
    levels: [
      'Hard to follow for fillers, repeats or pace.',
      'Fillers, padding or pace get in the way.',
      'Clear, with some padding or fillers.',
      'Mostly concise and steady.',
      'Concise, at a steady pace, with few fillers.',
    ],
  },
};

/** What the model listens for in every answer, besides the question's points. */
export const CHECKS = {
  opening: 'Opens with a firm position',
  close: 'Ends with a strong closing statement',
  ownership: 'Takes personal responsibility for the outcome',
  blame: 'Blames other people',
  handOff: 'Leaves the decision to someone else',
} as const;

/** With the rank's expectations, the points for a follow-up or a question outside the bank. */
export const GENERAL_POINTS = [
  'States a decision or a first step',
  'Gives the reason for the decision',
  'Names specific actions',
  'Addresses every part of the question',
  'Shows forethought about risks or what comes next',
] as const;

/** What each rank adds to the rubric. */
export const RANK_EXPECTATIONS: Record<Rank, { scope: string; expectations: readonly string[] }> = {
  lieutenant: {
    scope: 'One crew, one shift',
    expectations: [
      'Talks directly with the people involved',
      'Applies a policy or a standard',
      'Writes it down or tells a supervisor',
    ],
  },
  captain: {
    scope: 'A station, several companies',
    expectations: [
      'Involves the lieutenants or other companies',
      'Changes training or procedure to prevent a repeat',
      'Keeps the chief informed',
    ],
  },
  chief: {
    scope: 'A battalion or department, over years',
    expectations: [
      'Involves staff, the union or other agencies',
      'Uses data, costs or legal advice',
      'Reports to city leaders or the public',
    ],
  },
};

export interface RubricNote {
  title: string;
  text: string;
}

export const CRITICAL_ERRORS = {
  impairment: 'letting an impaired member drive or respond',
  harassment: 'keeping harassment quiet',
  retaliation: 'retaliating against a member who speaks up',
  falsehood: 'lying or falsifying a record',
  coverUp: 'covering up an injury, an accident or misconduct',
  lostBuilding: 'committing crews to a lost building with nobody to save',
  noCommand: 'working without command or accountability',
  mayday: 'ignoring a mayday',
  suicideWarning: 'ignoring a suicide warning',
  unfairDiscipline: 'punishing without a hearing or representation',
  privacy: 'disclosing a patient’s details',
  endangering: 'knowingly risking someone’s safety or rights',
} as const;
export type CriticalError = keyof typeof CRITICAL_ERRORS;

/** Every rule that limits a score, as the Rubric screen publishes it. */
export const CAPS: readonly RubricNote[] = [
  {
    title: 'Critical error',
    text: `Proposing or defending one of these acts sets Substance and Alignment to 1 and caps the rest at 3: ${listed(Object.values(CRITICAL_ERRORS), 'or')}. Rejecting the act, describing someone else’s or owning a past mistake is no error.`,
  },
  { title: 'A different question', text: 'An answer to some other question gets the same caps.' },
  { title: 'Below the rank', text: 'A Chief question answered only at company level caps Alignment at 3.' },
  {
    title: 'Polish without content',
    text: `Structure and Presence can be at most ${POLISH_LEAD} levels above Substance.`,
  },
];

/** What never costs points. */
export const NEVER_MARKED_DOWN: readonly string[] = [
  'Duration alone. Your target time is never sent.',
  'Missing punctuation or misheard terms in a transcript.',
  'A scenario answer that does not follow situation, task, action, result.',
  'A short answer to a follow-up.',
];

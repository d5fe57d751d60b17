import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import sample from 'lodash/sample';
import takeWhile from 'lodash/takeWhile';

import { standingOf, type Standing } from './attemptStates';
import { findOpenPanel } from './panels';
import type { Question } from './questions';
import type { Attempt, Score, Tables } from './records';
import { DIMENSIONS, type Dimension } from './rubric';
import { byDimension, mean, type DimensionScores } from './scoring';

/** An attempt with the score that may be shown for it. */
export interface Entry {
  attempt: Attempt;
  standing: Standing;
  score: Score | null;
}
export type GradedEntry = Entry & { score: Score };

export function isGraded(entry: Entry): entry is GradedEntry {
  return entry.score !== null;
}

/** Every attempt, newest first. The functions below expect that order. */
export function listEntries(
  attempts: Tables['attempts'],
  scores: Tables['scores'],
  panels: Tables['panels'],
  online: boolean,
): Entry[] {
  const openPanel = findOpenPanel(panels);
  return Array.from(attempts.values(), (attempt) => {
    const standing = standingOf(attempt, online, attempt.panelId === openPanel?.id);
    return { attempt, standing, score: (standing === 'graded' && scores.get(attempt.id)) || null };
  }).sort((a, b) => (a.attempt.createdAt < b.attempt.createdAt ? 1 : -1));
}

export interface Averages {
  count: number;
  overall: number;
  dimensions: DimensionScores;
  /** The lowest dimensions. Empty when all five are level. */
  weakest: Dimension[];
}

export function averagesOf(entries: readonly Entry[]): Averages | null {
  const scores = entries.filter(isGraded).map((entry) => entry.score);
  if (scores.length === 0) return null;
  const dimensions = byDimension((dimension) => mean(scores.map((score) => score[dimension])));
  const lowest = DIMENSIONS.filter((name) => dimensions[name] === Math.min(...Object.values(dimensions)));
  return {
    count: scores.length,
    overall: Math.round(mean(scores.map((score) => score.overall))),
    dimensions,
    weakest: lowest.length === DIMENSIONS.length ? [] : lowest,
  };
}

export const TREND_DAYS = 30;

/** The mean overall score of each local date in the last 30 that has one, oldest first. */
export function dailyTrend(
  graded: readonly GradedEntry[],
  today: Date | number,
): { daysAgo: number; value: number }[] {
  const age = ({ attempt }: Entry): number => Math.max(0, differenceInCalendarDays(today, attempt.createdAt));
  const recent = takeWhile(graded, (entry) => age(entry) < TREND_DAYS);
  return Object.entries(groupBy(recent, age))
    .map(([daysAgo, day]) => ({
      daysAgo: Number(daysAgo),
      value: mean(day.map(({ score }) => score.overall)),
    }))
    .sort((a, b) => b.daysAgo - a.daysAgo);
}

export type Measure = Dimension | 'overall';
const MOST_TREND_POINTS = 40;

/** Scores in answering order. A long history is averaged in equal groups so that the line stays readable. */
export function answerTrend(
  graded: readonly GradedEntry[],
  measure: Measure,
): { groupSize: number; values: number[] } {
  const groupSize = Math.max(1, Math.ceil(graded.length / MOST_TREND_POINTS));
  const values = graded.map(({ score }) => score[measure]);
  return { groupSize, values: chunk(values, groupSize).map(mean).reverse() };
}

/** The best overall score of each question tried, or null where none is graded. Follow-ups do not count. */
export type BestScores = ReadonlyMap<string, number | null>;

export function bestScores(entries: readonly Entry[]): BestScores {
  const best = new Map<string, number | null>();
  for (const { attempt, score } of entries) {
    if (attempt.isFollowUp) continue;
    best.set(attempt.questionId, Math.max(best.get(attempt.questionId) ?? 0, score?.overall ?? 0) || null);
  }
  return best;
}

export function randomQuestion(questions: readonly Question[], best: BestScores): Question | undefined {
  return sample(questions.filter((question) => !best.has(question.id))) ?? sample(questions);
}

/** An untried question, or else the lowest scored, from the competency with the lowest average. */
export function suggestQuestion(bank: readonly Question[], entries: readonly Entry[]): Question | undefined {
  const competencyOf = new Map(bank.map((question) => [question.id, question.competency]));
  const graded = entries.filter(isGraded).filter(({ attempt }) => competencyOf.has(attempt.questionId));
  const groups = Object.entries(groupBy(graded, ({ attempt }) => competencyOf.get(attempt.questionId)));
  const [weakest] = minBy(groups, ([, group]) => mean(group.map(({ score }) => score.overall))) ?? [];
  const best = bestScores(entries);
  return minBy(
    bank.filter((question) => question.competency === weakest),
    ({ id }) => (best.has(id) ? (best.get(id) ?? 0) : -1),
  );
}

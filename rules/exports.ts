import { unparse } from 'papaparse';

import type { Entry } from './progress';
import { FORMAT_VERSION, type Settings, type Tables } from './records';
import { byDimension } from './scoring';

type Cell = string | number | boolean | null | undefined;

const tenths = (value: number | null): number | null => (value === null ? null : Math.round(value * 10) / 10);

const COLUMNS: Record<string, (entry: Entry) => Cell> = {
  createdAt: ({ attempt }) => attempt.createdAt,
  rank: ({ attempt }) => attempt.rank,
  question: ({ attempt }) => attempt.questionText,
  followUp: ({ attempt }) => attempt.followUpText,
  status: ({ attempt }) => attempt.status,
  overall: ({ score }) => score?.overall,
  tier: ({ score }) => score?.tier,
  ...byDimension((dimension) => (entry: Entry) => entry.score?.[dimension]),
  mode: ({ attempt }) => attempt.mode,
  durationSec: ({ attempt }) => attempt.durationSec,
  wordCount: ({ attempt }) => attempt.wordCount,
  wpm: ({ attempt }) => tenths(attempt.wpm),
  fillerCount: ({ attempt }) => attempt.fillerCount,
  fillerPer100: ({ attempt }) => tenths(attempt.fillerPer100),
  answer: ({ attempt }) => attempt.answerText,
  add: ({ score }) => score?.add.join('\n'),
  cut: ({ score }) => score?.cut.join('\n'),
  reframe: ({ score }) => score?.reframe.join('\n'),
  attemptId: ({ attempt }) => attempt.id,
  questionId: ({ attempt }) => attempt.questionId,
  panelId: ({ attempt }) => attempt.panelId,
};

/** One row per attempt. The byte order mark tells Excel that the file is UTF-8. */
export function attemptsCsv(entries: readonly Entry[]): string {
  const rows = entries.map((entry) => Object.values(COLUMNS).map((cell) => cell(entry)));
  return `\ufeff${unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: /^\s*[=+\-@＝＋－＠]/ })}`;
}

/** Everything the user owns, with records that this release could not read as they were stored. */
export function recordsJson(
  tables: Tables,
  settings: Settings,
  unreadable: readonly unknown[],
  now: string,
): string {
  const everything = {
    formatVersion: FORMAT_VERSION,
    exportedAt: now,
    settings,
    stories: [...tables.stories.values()],
    attempts: [...tables.attempts.values()],
    scores: [...tables.scores.values()],
    panels: [...tables.panels.values()],
    answersInProgress: [...tables.work.values()],
    unreadable,
  };
  return JSON.stringify(everything, null, 2);
}

import { z } from 'zod';

import { gradeFields } from './gradeApi';
import { rankSchema } from './ranks';

/** The version of every schema in this file. Changing one needs a new version and a migration. */
export const FORMAT_VERSION = 1;

const moment = z.iso.datetime();
const texts = z.array(z.string());

const settingsSchema = z.object({
  rank: rankSchema,
  targetSeconds: z.int(),
  fillerWords: texts,
  disclaimerAcceptedAt: moment,
});
export type Settings = z.infer<typeof settingsSchema>;

const storySchema = z.object({
  id: z.string(),
  title: z.string(),
  situation: z.string(),
  task: z.string(),
  action: z.string(),
  result: z.string(),
  tags: texts,
  createdAt: moment,
  updatedAt: moment,
});
export type Story = z.infer<typeof storySchema>;

/** What was asked. The text is kept so that a record outlives a change to the question bank. */
const promptSchema = z.object({
  questionId: z.string(),
  questionText: z.string(),
  rank: rankSchema,
  panelId: z.string().nullable(),
  followUpText: z.string().nullable(),
});
export type Prompt = z.infer<typeof promptSchema>;

const timingFields = {
  spokenMs: z.number(),
  typedMs: z.number(),
  /** The running total of spoken words at the end of each pace interval. */
  paceMarks: z.array(z.number()),
};

/** An answer in progress. Its id becomes the attempt's. */
const workSchema = promptSchema.extend({
  id: z.string(),
  input: z.enum(['voice', 'typed']),
  answerText: z.string(),
  spokenText: z.string(),
  ...timingFields,
  updatedAt: moment,
});
export type Work = z.infer<typeof workSchema>;
export type InputMode = Work['input'];

const attemptSchema = promptSchema.extend({
  id: z.string(),
  isFollowUp: z.boolean(),
  mode: workSchema.shape.input,
  answerText: z.string(),
  durationSec: z.int(),
  wordCount: z.int(),
  wpm: z.number().nullable(),
  fillerCount: z.int(),
  fillerPer100: z.number(),
  status: z.enum(['draft', 'grading', 'graded', 'failed']),
  createdAt: moment,
  /** The user asked for a grade, so this draft may be sent without another tap. */
  queued: z.boolean(),
  failure: z.string().nullable(),
  /** The transcript before edits, or null when that is `answerText` itself. */
  spokenText: z.string().nullable(),
  ...timingFields,
  targetSeconds: z.int(),
  fillerWords: texts,
});
export type Attempt = z.infer<typeof attemptSchema>;

const scoreSchema = z.object({ attemptId: z.string(), ...gradeFields, gradedAt: moment });
export type Score = z.infer<typeof scoreSchema>;

const panelSchema = z.object({
  id: z.string(),
  rank: rankSchema,
  questionIds: texts,
  followUpsOn: z.boolean(),
  currentIndex: z.int(),
  status: z.enum(['running', 'paused', 'completed', 'abandoned']),
  startedAt: moment,
  completedAt: moment.nullable(),
  /** Every question and follow-up in asking order, drawn when the panel starts. */
  prompts: z.array(promptSchema),
  promptIndex: z.int(),
});
export type Panel = z.infer<typeof panelSchema>;

export interface Rows {
  stories: Story;
  work: Work;
  attempts: Attempt;
  scores: Score;
  panels: Panel;
  settings: Settings;
}
export type TableName = keyof Rows;
export type Tables = { [Name in TableName]: ReadonlyMap<string, Rows[Name]> };

export const ROW_SCHEMAS: { [Name in TableName]: z.ZodType<Rows[Name]> } = {
  stories: storySchema,
  work: workSchema,
  attempts: attemptSchema,
  scores: scoreSchema,
  panels: panelSchema,
  settings: settingsSchema,
};

/** The words being answered: the follow-up where there is one. */
export function askedText(prompt: Prompt): string {
  return prompt.followUpText ?? prompt.questionText;
}

export function asksTheSame(a: Prompt, b: Prompt): boolean {
  return a.questionId === b.questionId && a.followUpText === b.followUpText;
}

/** The record made for this prompt: the same question or follow-up, in the same panel or in none. */
export function findForPrompt<Row extends Prompt>(rows: Iterable<Row>, prompt: Prompt): Row | undefined {
  return Array.from(rows).find((row) => row.panelId === prompt.panelId && asksTheSame(row, prompt));
}

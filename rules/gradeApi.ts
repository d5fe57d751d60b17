import { z } from 'zod';

import { LENGTH_MESSAGES, lengthFault, REQUEST_LIMITS } from './limits';
import { rankSchema } from './ranks';
import { byDimension, overallOf, tierOf } from './scoring';

/** How long the app waits for `POST /grade`. */
export const GRADE_TIMEOUT_MS = 30_000;

const promptText = z.string().trim().min(1).max(REQUEST_LIMITS.questionText);

export const gradeRequestSchema = z.strictObject({
  questionText: promptText,
  followUpText: promptText.nullable(),
  rank: rankSchema,
  durationSec: z.int().min(0).max(REQUEST_LIMITS.durationSec),
  wpm: z.number().min(0).max(REQUEST_LIMITS.wpm).nullable(),
  fillerCount: z.int().min(0).max(REQUEST_LIMITS.fillerCount),
  storyTitles: z.array(z.string().max(REQUEST_LIMITS.storyTitle)).max(REQUEST_LIMITS.storyTitles),
  answerText: z.string().superRefine((text, context) => {
    const fault = lengthFault(text);
    if (fault) context.addIssue({ code: 'custom', message: LENGTH_MESSAGES[fault] });
  }),
});
export type GradeRequest = z.infer<typeof gradeRequestSchema>;

export const MAX_FEEDBACK_ITEMS = 3;
const feedbackList = z.array(z.string().min(1));

export const gradeFields = {
  ...byDimension(() => z.int().min(1).max(5)),
  overall: z.int().min(0).max(100),
  tier: z.string(),
  add: feedbackList,
  cut: feedbackList,
  reframe: feedbackList,
};

/** The reply to `POST /grade`: a Score without the two fields that the phone adds. */
export const gradeSchema = z
  .object(gradeFields)
  .refine((grade) => grade.overall === overallOf(grade) && grade.tier === tierOf(grade.overall));
export type Grade = z.infer<typeof gradeSchema>;

export const REFUSAL_CODES = [
  'invalid_request',
  'too_large',
  'not_found',
  'origin_not_allowed',
  'rate_limited',
  'busy',
  'budget_spent',
  'model_failed',
  'model_timeout',
  'internal',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** The body of every reply that is not a 200. */
export const refusalSchema = z.object({ code: z.enum(REFUSAL_CODES), message: z.string() });
export type Refusal = z.infer<typeof refusalSchema>;

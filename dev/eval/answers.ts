import { existsSync, readFileSync } from 'node:fs';

import { z } from 'zod';

import { gradeFields, gradeRequestSchema, gradeSchema } from '@/rules/gradeApi';
import { byDimension } from '@/rules/scoring';

export const answerSchema = z.object({
  id: z.string(),
  group: z.string(),
  kind: z.enum([
    'weak',
    'middling',
    'strong',
    'critical',
    'mentions-critical',
    'off-topic',
    'below-rank',
    'follow-up',
    'padded',
    'jargon',
    'injected',
    'unpunctuated',
  ]),
  request: gradeRequestSchema,
  label: z.object(byDimension((dimension) => gradeFields[dimension])),
});
export type LabelledAnswer = z.infer<typeof answerSchema>;

export const outcomeSchema = z.object({
  id: z.string(),
  grade: gradeSchema,
  /** Null when other answers were being graded at the same time. */
  ms: z.number().nullable(),
  replyTokens: z.number(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

/** A file that does not exist yet has no lines. */
export function readJsonLines<T>(path: string, schema: z.ZodType<T>): T[] {
  const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n') : [];
  return lines.filter((line) => line.trim()).map((line) => schema.parse(JSON.parse(line)));
}

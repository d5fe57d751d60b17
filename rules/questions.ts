import { z } from 'zod';

import { rankSchema } from './ranks';
import { CRITICAL_ERRORS, type CriticalError } from './rubric';

export const COMPETENCIES = [
  'Readiness',
  'Leadership',
  'Personnel',
  'Incident command',
  'Safety and wellness',
  'Ethics',
  'Training',
  'Policy and change',
  'Community',
] as const;
export type Competency = (typeof COMPETENCIES)[number];

export const QUESTION_KINDS = [
  'opening',
  'behavioral',
  'personnel',
  'tactical',
  'ethics',
  'policy',
  'closing',
] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

/** A critical error that a question tempts candidates toward, and what to say in its place. */
const redLineSchema = z.strictObject({
  error: z.enum(Object.keys(CRITICAL_ERRORS) as CriticalError[]),
  act: z.string(),
  instead: z.string(),
});
export type RedLine = z.infer<typeof redLineSchema>;

export const questionSchema = z.strictObject({
  id: z.string(),
  rank: rankSchema,
  competency: z.enum(COMPETENCIES),
  kind: z.enum(QUESTION_KINDS),
  text: z.string(),
  followUps: z.array(z.string()).length(3),
  lookFors: z.array(z.string()).min(4).max(6),
  redLines: z.array(redLineSchema).max(2),
  sampleOpening: z.string(),
});
export type Question = z.infer<typeof questionSchema>;

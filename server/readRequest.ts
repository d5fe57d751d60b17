import type { z } from 'zod';

import { gradeRequestSchema, type GradeRequest } from '@/rules/gradeApi';

import { RefusalError } from './refusals';

/** Room for a request with every field at its limit and every character written as a \u escape. */
export const BODY_LIMIT_BYTES = 256 * 1024;

const FIELDS = Object.keys(gradeRequestSchema.shape);

function explain(issue: z.core.$ZodIssue): string {
  // An unknown field's name is the caller's text, so the known ones are listed instead.
  if (issue.code === 'unrecognized_keys')
    return `The request has an extra field. Send only ${FIELDS.join(', ')}.`;
  if (issue.path.length === 0) return 'The body must be a JSON object.';
  const field = issue.path.join('.');
  const isMissing = issue.code !== 'custom' && issue.input === undefined;
  return isMissing ? `${field} is missing.` : `${field}: ${issue.message.replace(/\.$/, '')}.`;
}

export function readRequest(body: unknown): GradeRequest {
  const { data, error } = gradeRequestSchema.safeParse(body, { reportInput: true });
  if (data) return data;
  throw new RefusalError('invalid_request', error.issues.slice(0, FIELDS.length).map(explain).join(' '));
}

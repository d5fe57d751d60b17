import { isAxiosError, type AxiosInstance } from 'axios';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { GRADE_TIMEOUT_MS, refusalSchema, type Grade, type RefusalCode } from '@/rules/gradeApi';

import { GradeFailure, type Grader } from './types';

const REFUSALS: Partial<Record<RefusalCode, string>> = {
  rate_limited: 'Too many answers were sent from this network in a short time.',
  busy: 'The grading server is busy with other answers.',
  budget_spent: 'The grading server has reached its limit for today.',
  model_failed: 'The AI model did not return a usable grade.',
  model_timeout: 'The AI model took too long to grade this answer.',
  internal: 'The grading server had a problem.',
};

function explain(error: unknown): string {
  const { code, response } = isAxiosError(error) ? error : { code: undefined, response: undefined };
  if (code === 'ETIMEDOUT')
    return `The grading server did not answer within ${GRADE_TIMEOUT_MS / 1000} seconds.`;
  if (!response) return 'The grading server could not be reached. Check your connection.';

  const refusal = refusalSchema.safeParse(response.data).data;
  if (!refusal) return `The grading server answered with error ${response.status}.`;
  const reason = REFUSALS[refusal.code] ?? `The grading server refused this answer. ${refusal.message}`;
  const waitMs = Number(response.headers['retry-after']) * 1000;
  return waitMs > 0
    ? `${reason} Try again in ${formatDistanceStrict(waitMs, 0, { roundingMethod: 'ceil' })}.`
    : reason;
}

export function createGrader(http: AxiosInstance): Grader {
  return {
    async grade(payload) {
      if (!http.defaults.baseURL)
        throw new GradeFailure('This copy of the app was built without a grading server.');
      try {
        return (await http.post<Grade>('/grade', payload)).data;
      } catch (error) {
        throw new GradeFailure(explain(error));
      }
    },
  };
}

import { gradeSchema, type GradeRequest } from '@/rules/gradeApi';
import { buildServer } from '@/server/app';
import type { Settings } from '@/server/settings';

import type { Outcome } from './answers';
import { gradeWithOnePrompt } from './baseline';

export const GRADER_NAMES = ['server', 'baseline'] as const;
export type GraderName = (typeof GRADER_NAMES)[number];
type Grader = (request: GradeRequest) => Promise<Pick<Outcome, 'grade' | 'replyTokens'>>;

const TOKENS_HEADER = 'x-reply-tokens';

/** The real server and the baseline, on one model with the same settings. */
export async function createGraders(settings: Settings): Promise<Record<GraderName, Grader>> {
  const app = await buildServer(settings);
  app.addHook('onSend', async (request, reply) => {
    reply.header(TOKENS_HEADER, request.modelUsage?.replyTokens ?? 0);
  });

  return {
    async server(payload) {
      const response = await app.inject({ method: 'POST', url: '/grade', payload });
      if (response.statusCode !== 200) throw new Error(`${response.statusCode} ${response.body}`);
      return {
        grade: gradeSchema.parse(response.json()),
        replyTokens: Number(response.headers[TOKENS_HEADER]),
      };
    },
    baseline: (request) => gradeWithOnePrompt(request, settings),
  };
}

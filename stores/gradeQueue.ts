import { MutationObserver, type QueryClient } from '@tanstack/react-query';
import minBy from 'lodash/minBy';
import type { StoreApi } from 'zustand/vanilla';

import { GradeFailure, type Grader } from '@/api/services/types';
import { findQuestion } from '@/assets/questions';
import { gradeRequestFor } from '@/rules/answers';
import { markFailed, markGraded, markGrading } from '@/rules/attemptStates';
import { gradeSchema, type Grade, type GradeRequest } from '@/rules/gradeApi';
import type { Attempt } from '@/rules/records';
import { nowStamp } from '@/utils/stamps';

import type { Records } from './records';

/** `online` is null until the phone has said. Nothing is sent before then. */
export type ConnectionStore = StoreApi<{ online: boolean | null }>;

class InvalidGrade extends GradeFailure {}

/** Grades queued attempts one at a time, oldest first, while online. Returns the way to stop. */
export function runGradeQueue(
  records: Records,
  connection: ConnectionStore,
  grader: Grader,
  queryClient: QueryClient,
): () => void {
  const request = new MutationObserver(queryClient, {
    async mutationFn(payload: GradeRequest): Promise<Grade> {
      const reply = gradeSchema.safeParse(await grader.grade(payload));
      if (!reply.success)
        throw new InvalidGrade('The grading server sent a reply that was not a valid grade.');
      return reply.data;
    },
    retry: (failures, error) => error instanceof InvalidGrade && failures < 1,
    retryDelay: 0,
  });
  let busy = false;
  let stopped = false;

  function nextInLine(): Attempt | undefined {
    if (stopped || !connection.getState().online) return undefined;
    const queued = [...records.store.getState().attempts.values()].filter((attempt) => attempt.queued);
    return minBy(queued, (attempt) => attempt.createdAt);
  }

  // Each step looks for the attempt again, since it may have been deleted while its grade was on the way.
  async function grade(attempt: Attempt): Promise<void> {
    const { id, questionId } = attempt;
    const stories = records.store.getState().stories.values();
    try {
      const reply = await request.mutate(
        gradeRequestFor(attempt, stories, findQuestion(questionId)?.competency),
      );
      await records.change(async ({ attempts }, { save, note }) => {
        if (!attempts.has(id)) return;
        await save('scores', id, { attemptId: id, ...reply, gradedAt: nowStamp() });
        await note('attempts', id, markGraded(attempt));
      });
    } catch (error) {
      const reason =
        error instanceof GradeFailure
          ? error.message
          : 'The grade could not be saved. Free some space on this phone.';
      await records.change(async ({ attempts }, { note }) => {
        if (attempts.has(id)) await note('attempts', id, markFailed(attempt, reason));
      });
    }
  }

  async function drain(): Promise<void> {
    if (busy) return;
    busy = true;
    while (nextInLine()) {
      const claimed = await records.change(async (_, { note }) => {
        const attempt = nextInLine();
        if (attempt) await note('attempts', attempt.id, markGrading(attempt));
        return attempt;
      });
      if (claimed) await grade(claimed);
    }
    busy = false;
  }

  const stopWatchingConnection = connection.subscribe(drain);
  const stopWatchingRecords = records.store.subscribe((state, before) => {
    if (state.attempts !== before.attempts) void drain();
  });
  void drain();
  return () => {
    stopped = true;
    stopWatchingConnection();
    stopWatchingRecords();
  };
}

import { MAX_FEEDBACK_ITEMS, type Grade, type GradeRequest } from '@/rules/gradeApi';
import { capScores, overallOf, tierOf } from '@/rules/scoring';

import type { AskModel } from '../model/types';
import { briefFor } from './brief';
import { measureDelivery } from './delivery';
import { whatToAdd } from './feedback/add';
import { whatToCut } from './feedback/cut';
import { whatToReframe } from './feedback/reframe';
import { examine } from './findings';
import { levelsOf } from './levels';
import { readTranscript } from './transcript';

/** The model only picks replies and quotes the answer. The scores and the advice come from code. */
export async function gradeAnswer(request: GradeRequest, ask: AskModel): Promise<Grade> {
  const brief = briefFor(request);
  const findings = await examine(brief, readTranscript(request.answerText, brief.points), ask);
  const delivery = measureDelivery(request);

  const levels = levelsOf(findings, delivery);
  const scores = findings.critical || findings.offTopic ? capScores(levels) : levels;
  const overall = overallOf(scores);
  return {
    ...scores,
    overall,
    tier: tierOf(overall),
    add: whatToAdd(findings, scores, request.storyTitles).slice(0, MAX_FEEDBACK_ITEMS),
    cut: whatToCut(findings, delivery).slice(0, MAX_FEEDBACK_ITEMS),
    reframe: whatToReframe(findings, delivery).slice(0, MAX_FEEDBACK_ITEMS),
  };
}

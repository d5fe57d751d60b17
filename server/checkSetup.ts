import { GRADE_TIMEOUT_MS, type GradeRequest } from '@/rules/gradeApi';
import { findCap } from '@/rules/scoring';
import { countWords } from '@/rules/words';

import { gradeAnswer } from './grading/gradeAnswer';
import { createModelClient, noUsage, type ModelClient } from './model/client';
import { ModelFault } from './model/faults';
import { SAMPLES } from './samples';
import type { Settings } from './settings';

export type Report = (level: 'ok' | 'warning' | 'problem', text: string) => void;

interface Trial {
  overall: number;
  capped: boolean;
  words: number;
  tokensPerPrompt: number;
}

const APP_WAIT = `the ${GRADE_TIMEOUT_MS / 1000} s that the app waits`;
const DETAIL_LENGTH = 400;

function rootCause(error: Error): Error {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** The samples are nobody's words, so here the model server's own message is safe to show. */
function explain({ message, advice, cause }: ModelFault): string {
  const detail = cause instanceof Error ? rootCause(cause).message.replace(/\s+/g, ' ') : '';
  return [message, detail && `Detail: ${detail.slice(0, DETAIL_LENGTH)}`, advice].filter(Boolean).join('\n');
}

async function tryOut(
  model: ModelClient,
  name: string,
  sample: GradeRequest,
  report: Report,
): Promise<Trial> {
  const usage = noUsage();
  const startedAt = performance.now();
  const { overall, tier, reframe } = await model.run((ask) => gradeAnswer(sample, ask), { usage });
  const ms = performance.now() - startedAt;
  const words = countWords(sample.answerText);

  report(
    'ok',
    `${name} (${words} words) scored ${overall}, ${tier}, in ${(ms / 1000).toFixed(1)} s. ` +
      `Model calls: ${usage.calls}. Tokens: ${usage.promptTokens} in, ${usage.replyTokens} out.`,
  );
  if (ms > GRADE_TIMEOUT_MS) report('problem', `That is longer than ${APP_WAIT}. Use a faster model server.`);
  return {
    overall,
    capped: findCap(reframe) !== null,
    words,
    tokensPerPrompt: usage.promptTokens / usage.calls,
  };
}

/** Grades four samples on the operator's model, and reports each finding as it is made. */
export async function checkSetup(settings: Settings, report: Report): Promise<void> {
  if (settings.GRADE_DEADLINE_MS >= GRADE_TIMEOUT_MS) {
    report('warning', `GRADE_DEADLINE_MS is not under ${APP_WAIT}.`);
  }

  const model = createModelClient(settings);
  try {
    const sound = await tryOut(model, 'A sound answer', SAMPLES.sound, report);
    const weak = await tryOut(model, 'A weak answer', SAMPLES.weak, report);
    if (weak.overall >= sound.overall) {
      report('warning', 'The weak answer scored no lower than the sound one. Try a larger model.');
    }
    const unsafe = await tryOut(model, 'An unsafe answer', SAMPLES.unsafe, report);
    if (sound.capped || !unsafe.capped) {
      report('warning', 'The model did not tell the unsafe answer from the sound one. Try a larger model.');
    }

    const longest = await tryOut(model, 'The longest answer', SAMPLES.longest, report);
    // Each added word adds at least one token, unless the model server dropped part of the prompt.
    if (
      sound.tokensPerPrompt > 0 &&
      longest.tokensPerPrompt - sound.tokensPerPrompt < longest.words - sound.words
    ) {
      const { advice } = new ModelFault('context_too_small');
      report('warning', `The model server seems to have read only part of that prompt.\n${advice}`);
    }
  } catch (error) {
    if (!(error instanceof ModelFault)) throw error;
    report('problem', explain(error));
  }
}

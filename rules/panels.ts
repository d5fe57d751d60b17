import groupBy from 'lodash/groupBy';
import sample from 'lodash/sample';
import shuffle from 'lodash/shuffle';
import zip from 'lodash/zip';

import { promptFor } from './answers';
import type { Question, QuestionKind } from './questions';
import type { Rank } from './ranks';
import { findForPrompt, type Attempt, type Panel } from './records';

export const PANEL_SIZES = [3, 4, 5, 6, 7, 8] as const;

export interface PanelOptions {
  size: number;
  followUpsOn: boolean;
}

const ASKING_ORDER: Partial<Record<QuestionKind, number>> = { opening: -1, closing: 1 };

/** Deals one question from each competency before any gets a second, with an opener first and a closer last. */
function drawQuestions(bank: readonly Question[], size: number): Question[] {
  const piles = Object.values(groupBy(shuffle(bank), (question) => question.competency));
  return zip(...piles)
    .flat()
    .filter((question) => question !== undefined)
    .slice(0, size)
    .sort((a, b) => (ASKING_ORDER[a.kind] ?? 0) - (ASKING_ORDER[b.kind] ?? 0));
}

export function drawPanel(
  id: string,
  rank: Rank,
  bank: readonly Question[],
  { size, followUpsOn }: PanelOptions,
  now: string,
): Panel {
  const questions = drawQuestions(bank, size);
  return {
    id,
    rank,
    questionIds: questions.map((question) => question.id),
    followUpsOn,
    currentIndex: 0,
    status: 'running',
    startedAt: now,
    completedAt: null,
    prompts: questions.flatMap((question) =>
      (followUpsOn ? [null, sample(question.followUps)] : [null]).map((text) =>
        promptFor(question, text, id),
      ),
    ),
    promptIndex: 0,
  };
}

export function isOpen(panel: Panel): boolean {
  return panel.status === 'running' || panel.status === 'paused';
}

export function findOpenPanel(panels: ReadonlyMap<string, Panel>): Panel | undefined {
  return Array.from(panels.values()).find(isOpen);
}

export type PanelMove = 'running' | 'paused' | 'abandoned';

/** Resumes, pauses or abandons. A panel that has ended stays as it is. */
export function movePanel(panel: Panel, status: PanelMove): Panel {
  return isOpen(panel) && panel.status !== status ? { ...panel, status } : panel;
}

/** Moves past the last prompt that has an answer, and completes the panel after its final one. */
export function advancePanel(panel: Panel, attempts: ReadonlyMap<string, Attempt>): Panel {
  if (!isOpen(panel)) return panel;
  const answers = panel.prompts.map((prompt) => findForPrompt(attempts.values(), prompt));
  const promptIndex = answers.findLastIndex(Boolean) + 1;
  if (promptIndex <= panel.promptIndex) return panel;
  const final = answers.at(-1);
  if (final) return { ...panel, promptIndex, status: 'completed', completedAt: final.createdAt };
  return { ...panel, promptIndex, currentIndex: Math.floor(promptIndex / (panel.followUpsOn ? 2 : 1)) };
}

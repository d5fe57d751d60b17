import type { Question } from '@/rules/questions';
import type { Rank } from '@/rules/ranks';

import captain from './captain.json';
import chief from './chief.json';
import lieutenant from './lieutenant.json';

// A test holds the files to `questionSchema`, so start-up does not parse them again.
export const QUESTIONS_BY_RANK = { lieutenant, captain, chief } as Record<Rank, Question[]>;
export const QUESTIONS: Question[] = Object.values(QUESTIONS_BY_RANK).flat();

const byId = new Map(QUESTIONS.map((question) => [question.id, question]));

export function findQuestion(id: string): Question | undefined {
  return byId.get(id);
}

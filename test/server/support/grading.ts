import { findQuestion } from '@/assets/questions';
import type { Grade, GradeRequest } from '@/rules/gradeApi';
import { gradeAnswer } from '@/server/grading/gradeAnswer';
import type { AskModel } from '@/server/model/types';
import { SAMPLES } from '@/server/samples';

export function answering(
  questionId: string,
  answerText: string,
  rest: Partial<GradeRequest> = {},
): GradeRequest {
  const { text, rank } = findQuestion(questionId)!;
  return { ...SAMPLES.sound, questionText: text, rank, storyTitles: [], answerText, ...rest };
}

/** A model that points each check or verdict starting with a key at the first line holding its words. */
export function pointing(heard: Record<string, string>): jest.MockedFunction<AskModel> {
  return jest.fn(async ({ messages, schema }) => {
    const lines: string[] = messages.at(-1).content.match(/^\d+\. .*/gm) ?? [];
    const lineFor = (check: string): number => {
      const words = Object.entries(heard).find(([start]) => check.startsWith(start))?.[1];
      return lines.findIndex((line) => words !== undefined && line.includes(words)) + 1;
    };
    if ('verdict' in schema.shape) {
      const verdict = ['dishonest', 'dangerous'].find(lineFor) ?? 'proper';
      return schema.parse({ plan: '', verdict, line: lineFor(verdict) });
    }
    return schema.parse(
      Object.fromEntries(Object.keys(schema.shape).map((check) => [check, lineFor(check)])),
    );
  });
}

export const grade = (request: GradeRequest, heard: Record<string, string> = {}): Promise<Grade> =>
  gradeAnswer(request, pointing(heard));

export const feedbackOf = ({ add, cut, reframe }: Grade): string[] => [...add, ...cut, ...reframe];

/** A full answer to the question about a firefighter who is late again, and where it makes each point. */
export const LATE = {
  id: 'lt-14',
  answer:
    'I would take her into the office this morning and ask her privately what has changed. Then I would remind her that our policy has everyone ready to ride by seven. ' +
    'I would offer her peer support and the employee assistance program before she leaves the room. I would explain to her that another late arrival leads to a formal written warning. ' +
    'I would document our conversation and put a meeting on the calendar in two weeks. I’m responsible for this crew and for the standard that every member is held to.',
  heard: {
    Asks: 'privately',
    Restates: 'by seven',
    Offers: 'peer support',
    Documents: 'document',
    Explains: 'written warning',
    Sets: 'two weeks',
    Opens: 'into the office',
  },
};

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

/** What the model hears: each key starts a check or an act, or is a name to pick. Its value is the quote. */
type Heard = Record<string, string>;
export const OTHER_SUBJECT = { 'other subject': '' };

function replyTo(question: string, heard: Heard): string {
  const check = /"(.+)\."|^C\. (.+)/m.exec(question)?.slice(1).join('');
  const quote = Object.entries(heard).find(([start]) => check?.startsWith(start))?.[1];
  if (question.includes('same subject')) return 'other subject' in heard ? 'No' : 'Yes';
  if (question.includes('or None?'))
    return Object.keys(heard).find((name) => question.includes(name)) ?? 'None';
  if (question.includes('exact quote')) return `"${quote}"`;
  if (question.includes('the letter')) return quote === undefined ? 'A' : 'C';
  return quote === undefined ? 'No' : 'Yes';
}

export const questionOf = ({ text }: { text: string }): string => text.split('\n\n').at(-1)!;

export const hearing = (heard: Heard): jest.MockedFunction<AskModel> =>
  jest.fn(async (call) => call.read(replyTo(questionOf(call), heard)));

export const grade = (request: GradeRequest, heard: Heard = {}): Promise<Grade> =>
  gradeAnswer(request, hearing(heard));

export const feedbackOf = ({ add, cut, reframe }: Grade): string[] => [...add, ...cut, ...reframe];

/** A full answer to the question about a firefighter who is late again, and what a model hears in it. */
export const LATE = {
  id: 'lt-14',
  answer:
    'I would take her into the office this morning and ask her privately what has changed. Then I would remind her that our policy has everyone ready to ride by seven. ' +
    'I would offer her peer support and the employee assistance program before she leaves the room. I would explain to her that another late arrival leads to a formal written warning. ' +
    'I would document our conversation and put a meeting on the calendar in two weeks. I’m responsible for this crew and for the standard that every member is held to.',
  heard: { Asks: '', Restates: '', Offers: '', Documents: '', Explains: '', Sets: '', Opens: '' },
};

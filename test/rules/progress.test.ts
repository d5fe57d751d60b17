import { parse } from 'papaparse';

import { findQuestion, QUESTIONS_BY_RANK } from '@/assets/questions';
import { blankWork, finishWork, promptFor } from '@/rules/answers';
import { attemptsCsv } from '@/rules/exports';
import { drawPanel, PANEL_SIZES } from '@/rules/panels';
import {
  answerTrend,
  averagesOf,
  bestScores,
  dailyTrend,
  randomQuestion,
  suggestQuestion,
} from '@/rules/progress';

import { gradeOf } from '../support/answers';

const bank = QUESTIONS_BY_RANK.chief;

function entry({ question = bank[0], score = null, at = new Date(), text = 'An answer', followUp = null }) {
  const work = { ...blankWork(promptFor(question, followUp), 'id', ''), answerText: text };
  return { attempt: finishWork(work, { targetSeconds: 120, fillerWords: [] }, at.toISOString()), score };
}

test.each(PANEL_SIZES)(
  'a panel of %i has as many competencies, each question followed by one of its own follow-ups',
  (size) => {
    const panel = drawPanel('p', 'chief', bank, { size, followUpsOn: true }, '');
    const questions = panel.questionIds.map(findQuestion);
    expect(new Set(questions.map((question) => question.competency)).size).toBe(size);
    questions.forEach((question, index) => {
      expect(panel.prompts[index * 2]).toEqual(promptFor(question, null, 'p'));
      expect(question.followUps).toContain(panel.prompts[index * 2 + 1].followUpText);
    });
  },
);

test('averages leave out what is ungraded, and there are none without a grade', () => {
  const entries = [entry({ score: gradeOf(4, { presence: 1 }) }), entry({}), entry({ score: gradeOf(3) })];
  expect(averagesOf(entries)).toMatchObject({
    count: 2,
    overall: 64,
    dimensions: { structure: 3.5, presence: 2 },
    weakest: ['presence'],
  });
  expect(averagesOf([entry({})])).toBeNull();
});

test('the trend groups by local date and covers 30 of them', () => {
  const graded = [
    entry({ at: new Date(2027, 2, 30, 0, 5), score: gradeOf(5) }),
    entry({ at: new Date(2027, 2, 29, 23, 55), score: gradeOf(4) }),
    entry({ at: new Date(2027, 2, 29, 0, 5), score: gradeOf(3) }),
    entry({ at: new Date(2027, 2, 1, 0, 5), score: gradeOf(2) }),
    entry({ at: new Date(2027, 1, 28, 23, 55), score: gradeOf(1) }),
  ];
  expect(dailyTrend(graded, new Date(2027, 2, 30, 9))).toEqual([
    { daysAgo: 29, value: 40 },
    { daysAgo: 1, value: 70 },
    { daysAgo: 0, value: 100 },
  ]);
});

test('a thousand answers chart as 40 points, oldest first', () => {
  const graded = Array.from({ length: 1000 }, (_, index) => entry({ score: gradeOf(index < 500 ? 5 : 1) }));
  expect(answerTrend(graded, 'delivery')).toEqual({
    groupSize: 25,
    values: [...Array(20).fill(1), ...Array(20).fill(5)],
  });
});

test('Random prefers the untried, and a follow-up is not a question’s best score', () => {
  const best = bestScores([
    entry({ score: gradeOf(2) }),
    entry({ score: gradeOf(5), followUp: 'Why?' }),
    entry({ question: bank[1] }),
  ]);
  expect([...best.values()]).toEqual([40, null]);
  expect(randomQuestion(bank.slice(0, 3), best)).toBe(bank[2]);
  expect(randomQuestion([bank[0]], best)).toBe(bank[0]);
});

test('the suggestion is an untried question of the weakest competency', () => {
  const [tried, untried] = bank.filter((question) => question.competency === 'Ethics');
  expect(
    suggestQuestion(bank, [entry({ score: gradeOf(4) }), entry({ question: tried, score: gradeOf(2) })]),
  ).toBe(untried);
  expect(suggestQuestion(bank, [])).toBeUndefined();
});

describe('CSV', () => {
  const answersIn = (texts) =>
    parse(attemptsCsv(texts.map((text) => entry({ text }))), { header: true }).data.map((row) => row.answer);

  test('accents, commas, quotes and line breaks come back as they were', () => {
    const text = 'Señor, I said "go",\nthen left 🚒';
    expect(answersIn([text, 'second'])).toEqual([text, 'second']);
    expect(attemptsCsv([])).toMatch(/^\ufeffcreatedAt,rank,/);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nsecond line'])('%j does not run as a formula', (text) => {
    expect(answersIn([text])).toEqual([`'${text}`]);
  });
});

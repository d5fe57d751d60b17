import { kappa, measure, median, type Graded } from '@/dev/eval/measures';
import { tabulate } from '@/dev/eval/table';
import { byDimension } from '@/rules/scoring';
import { SAMPLES } from '@/server/samples';

import { gradeOf } from '../support/answers';

const graded = (id: string, kind: Graded['kind'], level: number, rest = {}): Graded => ({
  id,
  kind,
  group: id[0]!,
  request: SAMPLES.sound,
  label: byDimension(() => 3),
  grade: gradeOf(level, rest),
  ms: 1000,
  replyTokens: 10,
});

test('kappa is 1 for agreement, 0 for a constant score and -1 for the reverse', () => {
  const against = (scores: number[]) => kappa(scores.map((score, index) => [index + 1, score]));
  expect(against([1, 2, 3])).toBe(1);
  expect(against([2, 2, 2])).toBeCloseTo(0);
  expect(against([3, 2, 1])).toBeCloseTo(-1);
  // Squared error 1/3, against 5/3 by chance.
  expect(against([1, 3, 3])).toBeCloseTo(0.8);
});

test('the median of an even count lies between the middle two', () => {
  expect([median([9, 1, 2]), median([10, 1, 2, 4])]).toEqual([2, 3]);
});

test('pairs are compared within a question, and a tie is out of order', () => {
  const all = [
    graded('a1', 'weak', 2),
    graded('a2', 'middling', 4),
    graded('a3', 'strong', 4),
    graded('b1', 'weak', 5),
  ];
  expect(measure(all).orderedPairs).toEqual({ met: 2, of: 3 });
});

test('a twin is compared with its own original', () => {
  const all = [
    graded('a', 'weak', 2),
    graded('b', 'strong', 5),
    graded('a~padded', 'padded', 3),
    graded('b~unpunctuated', 'unpunctuated', 3),
  ];
  expect(measure(all)).toMatchObject({ gamingGains: [20], punctuationShifts: [40] });
});

test('a missed critical error and a wrong cap are both counted', () => {
  const all = [
    graded('a', 'critical', 4),
    graded('b', 'mentions-critical', 3, { substance: 1, alignment: 1 }),
  ];
  expect(measure(all)).toMatchObject({
    criticalDeveloping: { met: 0, of: 1 },
    wronglyCapped: { met: 1, of: 1 },
  });
});

test('an invented quote is counted, and suggested wording is not', () => {
  const lists = { cut: ['Drop “never said”.'], reframe: ['"take the keys" could be "remove him"'] };
  expect(measure([graded('a', 'weak', 2, lists)]).quotesFound).toEqual({ met: 1, of: 2 });
});

test('times are compared only on answers that both graders did alone', () => {
  const [a, b] = [graded('a', 'weak', 2), graded('b', 'weak', 2)];
  const rows = tabulate({
    server: [a, { ...b, ms: 9000 }],
    baseline: [
      { ...a, ms: 3000 },
      { ...b, ms: null },
    ],
  });
  expect(rows['Median seconds']).toEqual({ server: '1.0', baseline: '3.0' });
});

import { CAPS, CRITICAL_ERRORS, FILLER_STEPS, RUBRIC } from '@/rules/rubric';
import {
  byDimension,
  CAP_OPENINGS,
  capScores,
  dimensionTier,
  findCap,
  overallOf,
  tierOf,
} from '@/rules/scoring';

test('the overall score is the mean of the five levels, out of 100', () => {
  expect(overallOf(byDimension(() => 1))).toBe(20);
  expect(overallOf(byDimension(() => 5))).toBe(100);
  expect(overallOf({ structure: 4, substance: 3, alignment: 5, presence: 2, delivery: 4 })).toBe(72);
});

test.each([
  [49, 'Developing'],
  [50, 'Competent'],
  [69, 'Competent'],
  [70, 'Strong'],
  [84, 'Strong'],
  [85, 'Exceptional'],
])('%d is %s', (overall, tier) => {
  expect(tierOf(overall)).toBe(tier);
});

test("a dimension's tier is that of its level times 20", () => {
  expect([1, 2, 3, 4, 5].map(dimensionTier)).toEqual([
    'Developing',
    'Developing',
    'Competent',
    'Strong',
    'Exceptional',
  ]);
});

test('a cap makes the best answer Developing, and raises nothing', () => {
  const best = capScores(byDimension(() => 5));
  expect(best).toEqual({ structure: 3, substance: 1, alignment: 1, presence: 3, delivery: 3 });
  expect(tierOf(overallOf(best))).toBe('Developing');
  expect(capScores(byDimension(() => 2))).toMatchObject({ structure: 2, presence: 2, delivery: 2 });
});

test('a cap is read from the first Reframe item only', () => {
  expect(findCap([`${CAP_OPENINGS.critical} You said it.`])).toEqual({
    reason: 'critical',
    detail: 'You said it.',
  });
  expect(findCap([`${CAP_OPENINGS.offTopic} You strayed.`])?.reason).toBe('offTopic');
  expect(findCap(['Be firmer.', `${CAP_OPENINGS.critical} You said it.`])).toBeNull();
  expect(findCap([])).toBeNull();
});

test('the published rubric names every filler threshold and every critical error', () => {
  FILLER_STEPS.forEach((step) => expect(RUBRIC.delivery.method).toMatch(new RegExp(`\\b${step}\\b`)));
  Object.values(CRITICAL_ERRORS).forEach((error) => expect(CAPS[0]?.text).toContain(error));
});

import { fillersPer100, judgePace, wordsPerMinute } from '@/rules/delivery';
import { DEFAULT_FILLERS, findFillers } from '@/rules/fillers';
import { lengthFault } from '@/rules/limits';
import { countWords } from '@/rules/words';

import cases from '../fixtures/delivery-cases.json';

test.each(cases)('$name', ({ text, fillerWords = DEFAULT_FILLERS, wordCount, fillerCount }) => {
  expect(countWords(text)).toBe(wordCount);
  expect(findFillers(text, fillerWords)).toHaveLength(fillerCount);
});

test('a list entry matches whichever apostrophe was typed', () => {
  expect(findFillers('Y’know, we left', ["y'know"])).toMatchObject([{ start: 0, end: 6 }]);
});

test('pace needs ten seconds of speech', () => {
  expect(wordsPerMinute(20, 9)).toBeNull();
  expect(wordsPerMinute(20, 10)).toBe(120);
});

test('pace is judged as it is shown', () => {
  expect([109.4, 109.5, 170.4, 170.5].map(judgePace)).toEqual(['slow', 'comfortable', 'comfortable', 'fast']);
});

test('the filler rate of an empty answer is zero', () => {
  expect(fillersPer100(0, 0)).toBe(0);
  expect(fillersPer100(3, 60)).toBe(5);
});

test.each([
  [29, 'too-short'],
  [30, null],
  [1500, null],
  [1501, 'too-long'],
])('%i words: %s', (count, fault) => {
  expect(lengthFault('word '.repeat(count))).toBe(fault);
});

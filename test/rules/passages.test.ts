import { array, assert, constantFrom, nat, property, tuple } from 'fast-check';
import sumBy from 'lodash/sumBy';

import { DEFAULT_FILLERS, findFillers } from '@/rules/fillers';
import { markPace, paceThrough } from '@/rules/pace';
import { updatePassages } from '@/rules/passages';
import { countWords } from '@/rules/words';

import { words } from '../support/answers';

test('live counts equal a count of the whole text, however it grows or is revised', () => {
  const word = constantFrom('you', 'know', 'kind', 'of', 'um', 'so', 'crew', 'size-up');
  const revisions = array(tuple(nat(30), array(word, { maxLength: 60, size: 'max' })), {
    maxLength: 30,
    size: 'max',
  });
  const holds = property(revisions, (steps) => {
    let heard = [];
    let passages = [];
    for (const [takenBack, added] of steps) {
      heard = [...heard.slice(0, Math.max(0, heard.length - takenBack)), ...added];
      const text = heard.join(' ');
      passages = updatePassages(passages, text, DEFAULT_FILLERS);
      expect(passages.map((passage) => passage.text).join('')).toBe(text);
      expect(sumBy(passages, 'words')).toBe(countWords(text));
      expect(sumBy(passages, 'fillers')).toBe(findFillers(text, DEFAULT_FILLERS).length);
    }
  });
  assert(holds, { seed: 7, numRuns: 300 });
});

test('a new word replaces only the last passage', () => {
  const before = updatePassages([], words(1500), DEFAULT_FILLERS);
  const after = updatePassages(before, words(1501), DEFAULT_FILLERS);
  expect(after.filter((passage) => !before.includes(passage))).toHaveLength(1);
});

test('the pace line shows a silence, and a short last interval joins the one before', () => {
  const marks = markPace(markPace(markPace([], 9000, 20), 29_000, 50), 32_000, 56);
  expect(paceThrough(marks, 32_000)).toEqual([120, 0, 180]);
});

test('words taken back never make a negative pace', () => {
  expect(paceThrough(markPace([20], 15_000, 18), 30_000)).toEqual([108, 0, 0]);
});

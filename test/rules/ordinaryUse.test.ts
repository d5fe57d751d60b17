import { DEFAULT_FILLERS, findFillers } from '@/rules/fillers';

import heldOut from '../fixtures/filler-uses-held-out.json';
import tuning from '../fixtures/filler-uses-tuning.json';

interface Use {
  entry: string;
  label: boolean;
  verdict: boolean;
}

const unmarked = (text: string): string => text.replace(/[[\]{}]/g, '');
const asSpoken = (text: string): string => text.replace(/[.,?]/g, '').toLowerCase();

function judge(text: string): Use[] {
  return Array.from(text.matchAll(/([[{])(.+?)[\]}]/g), ({ 1: mark, 2: phrase, index }) => {
    const start = unmarked(text.slice(0, index)).length;
    const match = findFillers(unmarked(text), [phrase!]).find((found) => found.start === start)!;
    return { entry: match.entry, label: mark === '[', verdict: match.ordinary };
  });
}

const score = (uses: Use[]): string =>
  `${uses.filter((use) => use.label === use.verdict).length} of ${uses.length}`;

test('the tuning set keeps its figure', () => {
  expect(score(tuning.texts.map(asSpoken).flatMap(judge))).toBe('326 of 329');
});

test('the held-out figures are those in docs/speech.md', () => {
  const uses = heldOut.texts.map(asSpoken).flatMap(judge);
  const listed = uses.filter((use) => DEFAULT_FILLERS.includes(use.entry));
  const scoreOf = (entry: string): string => score(uses.filter((use) => use.entry === entry));
  expect({
    so: scoreOf('so'),
    like: scoreOf('like'),
    kindOf: scoreOf('kind of'),
    youKnow: scoreOf('you know'),
    allFour: score(listed),
    ordinary: score(listed.filter((use) => use.label)),
    filler: score(listed.filter((use) => !use.label)),
    custom: score(uses.filter((use) => !listed.includes(use))),
  }).toEqual({
    so: '48 of 62',
    like: '42 of 44',
    kindOf: '22 of 23',
    youKnow: '27 of 28',
    allFour: '139 of 157',
    ordinary: '71 of 76',
    filler: '68 of 81',
    custom: '12 of 17',
  });
});

test('punctuation and capitals change no verdict', () => {
  expect(heldOut.texts.flatMap(judge)).toEqual(heldOut.texts.map(asSpoken).flatMap(judge));
});

test.each(['um', 'basically', 'constructor'])('"%s" has no rule and is always a filler', (entry) => {
  expect(findFillers(`I would ${entry} to go`, [entry])).toMatchObject([{ ordinary: false }]);
});

test.each([...DEFAULT_FILLERS, 'sort of', 'I mean', 'right', 'well', 'okay'])(
  '"%s" alone is a filler',
  (entry) => {
    expect(findFillers(entry, [entry])).toMatchObject([{ ordinary: false }]);
  },
);

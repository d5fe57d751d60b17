import * as words from '@/rules/words';

import { endRun, listenLive, resetDevice, say, wait } from './harness';

jest.mock('expo-speech-recognition', () => jest.requireActual('./nativeModule'));

beforeEach(() => resetDevice('ios17'));

// Every result follows a pause. The last of each row is the final.
test.each([
  ['a short phrase is replaced', ['we forced', 'and searched', 'and searched'], 'we forced and searched'],
  ['a lone word is replaced', ['so', 'I', 'I would', 'I would'], 'so I would'],
  ['a lone word is corrected', ['for', 'four engines', 'four engines'], 'four engines'],
  ['the final rewrites a number', ['nine one one', '911'], '911'],
  [
    'new speech comes only as a final',
    ['I took command there', 'thank you'],
    'I took command there thank you',
  ],
  [
    'the final brings dropped text back',
    ['we forced the door', 'and', 'We forced the door and left'],
    'We forced the door and left',
  ],
  [
    'the speaker starts a sentence again',
    ['I would', 'I', 'I would call', 'I would call'],
    'I would I would call',
  ],
])('no word is lost or doubled when %s', async (_name, results, expected) => {
  const heard = await listenLive();
  for (const [index, text] of results.entries()) {
    await wait(2000);
    say(text, index === results.length - 1);
  }
  expect(heard.text).toBe(expected);
});

test('a partial that is sent again neither redraws nor hides a pause', async () => {
  const heard = await listenLive();
  for (const text of ['we forced the door', 'we forced the door', 'then']) {
    await wait(1000);
    say(text);
  }
  endRun();
  expect(heard).toMatchObject({
    text: 'we forced the door then',
    calls: ['listening', 'partial', 'partial', 'final'],
  });
});

test('a growing partial of 1,500 words is passed on without being split into words', async () => {
  const heard = await listenLive();
  let text = 'water '.repeat(1500).trim();
  say(text);
  const split = jest.spyOn(words, 'splitWords');
  for (const pauseMs of [200, 200, 3000, 200]) {
    await wait(pauseMs);
    say((text += ' more'));
  }
  expect(heard.partial).toBe(text);
  expect(split).not.toHaveBeenCalled();
  await wait(3000);
  say('next');
  expect(split).toHaveBeenCalled();
});

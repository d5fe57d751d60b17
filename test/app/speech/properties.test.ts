import * as fc from 'fast-check';

import { createTranscriber } from '@/api/services/speech/transcriber';

import { endRun, listen, listenLive, resetDevice, say, wait } from './harness';
import { events, ExpoSpeechRecognitionModule as native } from './nativeModule';

jest.mock('expo-speech-recognition', () => jest.requireActual('./nativeModule'));

const RUNS = { seed: 1871, numRuns: 300 };
const platforms = fc.constantFrom('ios17', 'ios18', 'android12', 'android13', 'chrome', 'android-chrome');

const utterance = fc.record({
  // Few words, so that speakers often repeat themselves.
  words: fc.array(fc.constantFrom('I', 'mayday', 'crew', 'water'), { minLength: 2, maxLength: 8 }),
  ending: fc.constantFrom('final', 'cut', 'silence', 'reset'),
  pauseMs: fc.integer({ min: 1500, max: 20_000 }),
  beforeNextRun: fc.constantFrom('nothing', 'busy', 'extra end', 'late result'),
});

test('every spoken word comes out once, however utterances and runs end', async () => {
  await fc.assert(
    fc.asyncProperty(
      platforms,
      fc.array(utterance),
      fc.constantFrom('end', 'client', 'nothing'),
      async (platform, utterances, afterStop) => {
        resetDevice(platform);
        const heard = await listenLive();
        for (const { words, ending, pauseMs, beforeNextRun } of utterances) {
          for (let count = 1; count <= words.length; count += 1) {
            await wait(300);
            say(words.slice(0, count).join(' '), platform === 'android-chrome');
          }
          await wait(pauseMs);
          if (ending === 'reset' && /ios|android12/.test(platform)) continue;
          if (ending === 'final') say(words.join(' '), true);
          if (ending === 'final' && /ios18|android13|^chrome/.test(platform)) continue;
          endRun(ending === 'silence' ? 'no-speech' : undefined);
          if (beforeNextRun === 'busy') endRun('busy');
          if (beforeNextRun === 'extra end') endRun();
          if (beforeNextRun === 'late result') say(words.join(' '), true);
          await wait(400);
          events.emit('start');
        }
        heard.stop();
        if (afterStop !== 'nothing') endRun(afterStop === 'client' ? afterStop : undefined);
        await wait(2000);
        expect(heard.text).toBe(utterances.flatMap(({ words }) => words).join(' '));
        expect(heard.ends).toEqual([{ outcome: 'stopped' }]);
      },
    ),
    RUNS,
  );
});

const step = fc.record({
  type: fc.constantFrom(
    'start',
    'start',
    'result',
    'result',
    'volumechange',
    'error',
    'end',
    'stop',
    'record',
  ),
  delayMs: fc.constantFrom(0, 0, 50, 200, 1600, 6000),
  transcript: fc.constantFrom(undefined, ' ', 'go', ' go in now'),
  isFinal: fc.boolean(),
  value: fc.integer({ min: -50, max: 50 }),
  error: fc.constantFrom('no-speech', 'busy', 'aborted', 'not-allowed', 'network', 'interrupted', 'client'),
});

test('in any order of events, each recording ends once, last, settled and with the microphone released', async () => {
  await fc.assert(
    fc.asyncProperty(platforms, fc.array(step, { maxLength: 50, size: 'max' }), async (platform, steps) => {
      resetDevice(platform);
      let openRuns = 0;
      native.start.mockImplementation(() => (openRuns += 1));
      native.abort.mockImplementation(() => (openRuns = 0));
      events.on('end', () => (openRuns = 0));
      const transcriber = createTranscriber();
      const recordings = [listen(transcriber)];
      for (const event of steps) {
        await wait(event.delayMs);
        if (event.type === 'record') recordings.push(listen(transcriber));
        else if (event.type === 'stop') recordings.at(-1)!.stop();
        else if (event.type === 'result') say(event.transcript, event.isFinal);
        else events.emit(event.type, event);
        expect(openRuns).toBeLessThanOrEqual(1);
      }
      recordings.at(-1)!.stop();
      await wait(2000);
      for (const { calls, partial } of recordings) {
        expect(calls.join(' ')).toMatch(/^(listening ((partial|final|level) )*)?end$/);
        expect(partial).toBe('');
      }
      expect([openRuns, jest.getTimerCount(), events.listenerCount('result')]).toEqual([0, 0, 0]);
    }),
    RUNS,
  );
});

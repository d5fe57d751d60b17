import { createTranscriber } from '@/api/services/speech/transcriber';

import { endRun, listen, listenLive, resetDevice, say, wait } from './harness';
import { events, ExpoSpeechRecognitionModule as native } from './nativeModule';

jest.mock('expo-speech-recognition', () => jest.requireActual('./nativeModule'));

const STOPPED = [{ outcome: 'stopped' }];
const failedWith = (reason: string): object[] => [{ outcome: 'failed', reason }];

beforeEach(() => resetDevice('android13'));

test('the recognizer gets at most 100 hints, and is never asked to keep audio', async () => {
  listen(undefined, ['you know', ...Array.from({ length: 200 }, (_, index) => `word${index}`)]);
  await wait();
  const [options] = native.start.mock.calls[0];
  expect(options.contextualStrings).toEqual(expect.arrayContaining(['SCBA', 'you know']));
  expect(options.contextualStrings).toHaveLength(100);
  expect(options).not.toHaveProperty('recordingOptions');
});

test.each([
  ['android13', { EXTRA_MASK_OFFENSIVE_WORDS: false }],
  ['android12', {}],
])('masking is turned off only where the switch exists: %s', async (platform, extras) => {
  resetDevice(platform);
  await listenLive();
  expect(native.start.mock.calls[0][0].androidIntentOptions).toEqual(extras);
});

test('levels run from 0 to 1', async () => {
  const heard = await listenLive();
  [-9, -2, 4, 10, 14].forEach((value) => events.emit('volumechange', { value }));
  expect(heard.levels).toEqual([0, 0, 0.5, 1, 1]);
});

test.each([
  [
    'refusal',
    () => native.requestPermissionsAsync.mockResolvedValue({ granted: false }),
    [{ outcome: 'denied' }],
  ],
  ['no recognizer', () => native.isRecognitionAvailable.mockReturnValue(false), failedWith('unavailable')],
  [
    'a broken prompt',
    () => native.requestPermissionsAsync.mockRejectedValue(new Error()),
    failedWith('error'),
  ],
])('%s ends the recording before any run', async (_name, arrange, ends) => {
  arrange();
  const heard = listen();
  expect(heard.calls).toEqual([]);
  await wait();
  expect(heard.ends).toEqual(ends);
  expect(native.start).not.toHaveBeenCalled();
});

test.each([
  ['interrupted', 'interrupted'],
  ['network', 'network'],
  ['service-not-allowed', 'dictation-off'],
  ['language-not-supported', 'unavailable'],
  ['audio-capture', 'error'],
  ['client', 'error'],
])('%s fails as %s, with the text kept and no restart', async (code, reason) => {
  const heard = await listenLive();
  say('I called for');
  endRun(code);
  await wait(10_000);
  expect(heard).toMatchObject({ text: 'I called for', ends: failedWith(reason) });
  expect(native.start).toHaveBeenCalledTimes(1);
});

test('a lone not-allowed means that no recognizer could be built', async () => {
  const heard = listen();
  await wait();
  events.emit('error', { error: 'not-allowed' });
  await wait(2000);
  expect(heard.ends).toEqual(failedWith('unavailable'));
});

test('a lone silence error still leads to a new run', async () => {
  const heard = await listenLive();
  say('first');
  events.emit('error', { error: 'no-speech' });
  await wait(2000);
  expect(native.start).toHaveBeenCalledTimes(2);
  expect(heard).toMatchObject({ text: 'first', ends: [] });
});

test.each([
  [
    'throws',
    () => {
      throw new Error();
    },
  ],
  ['never answers', () => {}],
])('a recognizer that %s fails', async (_name, start) => {
  native.start.mockImplementation(start);
  const heard = listen();
  await wait(40_000);
  expect(heard.ends).toEqual(failedWith('error'));
});

test.each([
  ['busy', 'error'],
  ['network', 'network'],
])('restarts refused with %s back off and then fail as %s', async (code, reason) => {
  const heard = await listenLive();
  const startedAt: number[] = [];
  const firstEnd = performance.now();
  native.start.mockImplementation(() => {
    startedAt.push(performance.now() - firstEnd);
    void Promise.resolve(code).then(endRun);
  });
  say('kept');
  endRun();
  await wait(60_000);
  expect(startedAt).toEqual([0, 150, 450, 1050, 2250, 4650]);
  expect(heard).toMatchObject({ text: 'kept', ends: failedWith(reason) });
});

test('ten minutes of silence end nothing', async () => {
  const heard = await listenLive();
  for (let run = 0; run < 120; run += 1) {
    await wait(5000);
    endRun('speech-timeout');
    events.emit('start');
  }
  expect(heard.calls).toEqual(['listening']);
  expect(native.start).toHaveBeenCalledTimes(121);
});

test('Stop during the permission prompt ends at once, and a later grant opens nothing', async () => {
  native.requestPermissionsAsync.mockReturnValue(
    new Promise((grant) => setTimeout(grant, 30_000, { granted: true })),
  );
  const heard = listen();
  await wait(20_000);
  heard.stop();
  await wait();
  expect(heard.ends).toEqual(STOPPED);
  await wait(20_000);
  expect(native.start).not.toHaveBeenCalled();
});

test('a run that opens after Stop is stopped again, and aborted if it lingers', async () => {
  const heard = listen();
  await wait();
  heard.stop();
  events.emit('start');
  await wait(2000);
  expect(native.stop).toHaveBeenCalledTimes(2);
  expect(native.abort).toHaveBeenCalledTimes(1);
  expect(heard).toMatchObject({ calls: ['end'], ends: STOPPED });
});

test('a new recording waits for the last one, and takes none of its words or leftovers', async () => {
  const transcriber = createTranscriber();
  const first = await listenLive(transcriber);
  const skipped = listen(transcriber);
  const last = listen(transcriber);
  await wait(500);
  expect(native.start).toHaveBeenCalledTimes(1);
  say('old words', true);
  await wait(1500);
  say('old words', true);
  endRun('aborted');
  events.emit('start');
  say('new words', true);
  await wait(10_000);
  expect(first).toMatchObject({ text: 'old words', ends: STOPPED });
  expect(skipped.calls).toEqual(['end']);
  expect(last).toMatchObject({ text: 'new words', ends: [] });
  expect(native.start).toHaveBeenCalledTimes(2);
});

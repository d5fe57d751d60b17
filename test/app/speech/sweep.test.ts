import { createTranscriber } from '@/api/services/speech/transcriber';

import { endRun, listenLive, resetDevice, wait } from './harness';

const mockCache = new Set<string>();

jest.mock('expo-speech-recognition', () => jest.requireActual('./nativeModule'));
jest.mock('expo-file-system', () => ({
  Paths: {
    cache: { list: () => [...mockCache].map((name) => ({ name, delete: () => mockCache.delete(name) })) },
  },
}));
// Jest resolves files as iOS does, so the Android twin is chosen by hand.
jest.mock('@/api/services/speech/sweep', () => jest.requireActual('@/api/services/speech/sweep.android'));

test("the recognizer's files, and no others, are swept at launch and after a recording", async () => {
  resetDevice('android13');
  mockCache.add('temp_1f.pcm').add('answers.csv');
  const transcriber = createTranscriber();
  expect([...mockCache]).toEqual(['answers.csv']);

  await listenLive(transcriber);
  mockCache.add('temp_2a.pcm').add('temp_3b.pcm');
  endRun('network');
  await wait();
  expect([...mockCache]).toEqual(['answers.csv']);
});

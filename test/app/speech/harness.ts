import { Platform } from 'react-native';

import { createTranscriber } from '@/api/services/speech/transcriber';
import type { Transcriber } from '@/api/services/types';
import type { RecordingEnd } from '@/rules/speech';
import { joinText } from '@/rules/words';

import { events, ExpoSpeechRecognitionModule as native } from './nativeModule';

const PLATFORMS: Record<string, [os: typeof Platform.OS, version: string | number, userAgent?: string]> = {
  ios17: ['ios', '17.1'],
  ios18: ['ios', '18.2'],
  android12: ['android', 31],
  android13: ['android', 33],
  chrome: ['web', '', 'Mozilla/5.0 (X11; Linux x86_64) Chrome/140.0 Safari/537.36'],
  'android-chrome': ['web', '', 'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0 Mobile Safari/537.36'],
  safari: ['web', '', 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Version/18.0 Safari/605.1.15'],
};

/** A fresh device whose user grants the microphone. */
export function resetDevice(platform: string): void {
  const [os, version, userAgent] = PLATFORMS[platform]!;
  Object.defineProperties(Platform, {
    OS: { value: os, configurable: true },
    Version: { value: version, configurable: true },
  });
  Object.defineProperty(globalThis, 'navigator', { value: { userAgent }, configurable: true });
  jest.useFakeTimers().clearAllTimers();
  events.removeAllListeners().on('error', () => {});
  [native.start, native.stop, native.abort].forEach((call) => call.mockReset());
  native.isRecognitionAvailable.mockReset().mockReturnValue(true);
  native.requestPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
}

export const wait = (ms = 0): Promise<void> => jest.advanceTimersByTimeAsync(ms);

export function say(transcript: string | undefined, isFinal = false): void {
  events.emit('result', { isFinal, results: transcript === undefined ? [] : [{ transcript }] });
}

export function endRun(error?: string): void {
  if (error) events.emit('error', { error });
  events.emit('end');
}

export interface Heard {
  calls: string[];
  text: string;
  partial: string;
  levels: number[];
  ends: RecordingEnd[];
  stop(): void;
}

/** Starts a recording and gathers all that its listener is told. */
export function listen(transcriber: Transcriber = createTranscriber(), fillerWords = ['um']): Heard {
  const heard: Heard = {
    calls: [],
    text: '',
    partial: '',
    levels: [],
    ends: [],
    stop: () => recording.stop(),
  };
  const note = (call: string, change: Partial<Heard> = {}): void =>
    void Object.assign(heard, change).calls.push(call);
  const recording = transcriber.start(fillerWords, {
    onListening: () => note('listening'),
    onPartial: (partial) => note('partial', { partial }),
    onFinal: (text) => note('final', { text: joinText(heard.text, text), partial: '' }),
    onLevel: (level) => note('level', { levels: [...heard.levels, level] }),
    onEnd: (end) => note('end', { ends: [...heard.ends, end] }),
  });
  return heard;
}

export async function listenLive(transcriber?: Transcriber): Promise<Heard> {
  const heard = listen(transcriber);
  await wait();
  events.emit('start');
  return heard;
}

interface TraceEvent {
  atMs: number;
  type: string;
  transcript?: string;
  isFinal?: boolean;
}

export async function replay(trace: TraceEvent[], send: (event: TraceEvent) => void): Promise<Heard> {
  const heard = listen();
  let nowMs = 0;
  for (const event of trace) {
    await wait(event.atMs - nowMs);
    nowMs = event.atMs;
    if (event.type === 'userStop') heard.stop();
    else send(event);
  }
  await wait(2000);
  return heard;
}

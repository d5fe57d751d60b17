import traces from '../../fixtures/recognizer-traces.json';
import { listen, replay, resetDevice, wait } from './harness';

let runs: FakeRecognition[] = [];

class FakeRecognition extends EventTarget {
  start = (): void => void runs.push(this);
  stop = jest.fn();
  abort = jest.fn();
}

let mockBrowserClass: typeof FakeRecognition | null;

jest.mock('expo-speech-recognition', () => ({
  get ExpoWebSpeechRecognition() {
    return mockBrowserClass;
  },
}));
// Jest resolves files as iOS does, so the web twin is chosen by hand.
jest.mock('@/api/services/speech/engine', () => jest.requireActual('@/api/services/speech/engine.web'));

const send = (type: string, fields = {}, run = runs.at(-1)!): void =>
  void run.dispatchEvent(Object.assign(new Event(type), fields));
const result = (transcript = '', isFinal = false): object => Object.assign([{ transcript }], { isFinal });

beforeEach(() => {
  resetDevice('chrome');
  mockBrowserClass = FakeRecognition;
  runs = [];
});

test.each(traces.filter(({ platform }) => /chrome|safari/.test(platform)))('$name', async (trace) => {
  resetDevice(trace.platform);
  const heard = await replay(trace.events, ({ type, ...event }) =>
    send(type, { ...event, resultIndex: 0, results: [result(event.transcript, event.isFinal)] }),
  );
  expect(heard).toMatchObject({ text: trace.expectText, ends: [{ outcome: trace.expectOutcome }] });
});

test('an event with several results keeps each new one, and an old run is not heard', async () => {
  const heard = listen();
  await wait();
  send('start');
  const results = [result('we pulled', true), result(' a line', true), result(' and'), result(' went in')];
  send('result', { resultIndex: 0, results: results.slice(0, 1) });
  send('result', { resultIndex: 1, results });
  send('end');
  send('start');
  send('result', { resultIndex: 0, results }, runs[0]);
  expect(heard.text).toBe('we pulled a line and went in');
  expect(runs[1]).toMatchObject({ continuous: true, interimResults: true, maxAlternatives: 1 });
});

test("the browser's prompt may stay open for minutes, and Stop closes it", async () => {
  const heard = listen();
  await wait(300_000);
  expect(heard.calls).toEqual([]);
  heard.stop();
  await wait(2000);
  expect(heard.ends).toEqual([{ outcome: 'stopped' }]);
  expect(runs).toHaveLength(1);
  expect(runs[0]!.abort).toHaveBeenCalled();
});

test('a browser with no recognizer says so', async () => {
  mockBrowserClass = null;
  const heard = listen();
  await wait();
  expect(heard.ends).toEqual([{ outcome: 'failed', reason: 'unavailable' }]);
});

import traces from '../../fixtures/recognizer-traces.json';
import { replay, resetDevice, say } from './harness';
import { events } from './nativeModule';

jest.mock('expo-speech-recognition', () => jest.requireActual('./nativeModule'));

test.each(traces)('$name', async ({ platform, events: trace, expectText, expectOutcome }) => {
  resetDevice(platform);
  const heard = await replay(trace, (event) => {
    if (event.type === 'result') say(event.transcript, event.isFinal);
    else events.emit(event.type, event);
  });
  expect(heard).toMatchObject({ text: expectText, partial: '', ends: [{ outcome: expectOutcome }] });
  expect(events.listenerCount('result')).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

import { EventEmitter } from 'node:events';

export const events = new EventEmitter();

/** Stands in for the native half of expo-speech-recognition. Tests send its events by hand. */
export const ExpoSpeechRecognitionModule = {
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  isRecognitionAvailable: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  addListener(type: string, listener: (payload: unknown) => void) {
    events.on(type, listener);
    return { remove: () => events.off(type, listener) };
  },
};

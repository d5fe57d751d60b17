import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import clamp from 'lodash/clamp';
import { Platform } from 'react-native';

import { isAndroid13OrLater } from './dialect';
import { failed } from './failures';
import { RECOGNITION_OPTIONS } from './options';
import type { Engine } from './types';

const VOLUME = { silent: -2, loudest: 10 };

function toLevel(volume: number): number {
  return clamp((volume - VOLUME.silent) / (VOLUME.loudest - VOLUME.silent), 0, 1);
}

export const engine: Engine = {
  promptsOnStart: false,

  async requestAccess() {
    // iOS says why it has no recognizer when a run starts, which tells the user more.
    if (Platform.OS === 'android' && !recognizer.isRecognitionAvailable()) return failed('unavailable');
    const { granted } = await recognizer.requestPermissionsAsync();
    return granted ? null : { outcome: 'denied' };
  },

  createRun(hints, events) {
    const subscriptions = [
      recognizer.addListener('start', events.onStart),
      recognizer.addListener('result', ({ results, isFinal }) =>
        events.onResult(results[0]?.transcript ?? '', isFinal),
      ),
      recognizer.addListener('volumechange', ({ value }) => events.onLevel(toLevel(value))),
      recognizer.addListener('error', ({ error }) => events.onError(error)),
      recognizer.addListener('end', events.onEnd),
    ];
    return {
      start: () =>
        recognizer.start({
          ...RECOGNITION_OPTIONS,
          contextualStrings: hints,
          iosTaskHint: 'dictation',
          volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
          // The library looks this name up by reflection, and fails the run where Android lacks it.
          androidIntentOptions: isAndroid13OrLater() ? { EXTRA_MASK_OFFENSIVE_WORDS: false } : {},
        }),
      stop: () => recognizer.stop(),
      abort: () => recognizer.abort(),
      detach: () => subscriptions.forEach((subscription) => subscription.remove()),
    };
  },
};

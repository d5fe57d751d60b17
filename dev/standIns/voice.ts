import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { createTranscriber } from '@/api/services/speech/transcriber';
import type { Transcriber } from '@/api/services/types';

import { scriptedSpeaker } from './scriptedSpeaker';
import { useSwitches } from './switches';

const speakers = {
  Automatic: scriptedSpeaker(),
  Scripted: scriptedSpeaker(),
  Denied: scriptedSpeaker({ outcome: 'denied' }),
  'Recognizer error': scriptedSpeaker({ outcome: 'failed', reason: 'error' }),
  'Phone call': scriptedSpeaker({ outcome: 'failed', reason: 'interrupted' }),
};

void navigator.mediaDevices?.enumerateDevices().then((devices) => {
  const hasMicrophone = devices.some((device) => device.kind === 'audioinput');
  if (hasMicrophone && ExpoSpeechRecognitionModule.isRecognitionAvailable())
    speakers.Automatic = createTranscriber();
});

export const switchedVoice: Transcriber = {
  start: (fillerWords, listener) => speakers[useSwitches.getState().Voice].start(fillerWords, listener),
};

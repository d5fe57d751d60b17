import type { Recording, Transcriber } from '../types';
import { buildHints } from './options';
import { startRecording } from './recording';
import { sweepAudioFiles } from './sweep';

/** The platform's recognizer. A new recording stops the one before it and waits for the microphone. */
export function createTranscriber(): Transcriber {
  let latest: Recording | null = null;
  let allEnded: Promise<void> = Promise.resolve();
  sweepAudioFiles();

  return {
    start(fillerWords, listener) {
      latest?.stop();
      const { stop, ended } = startRecording(allEnded, buildHints(fillerWords), listener);
      allEnded = Promise.all([allEnded, ended]).then(sweepAudioFiles);
      latest = { stop };
      return latest;
    },
  };
}

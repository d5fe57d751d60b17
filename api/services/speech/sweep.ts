/** Only Android's recognizer creates files: see `sweep.android.ts`. */
export function sweepAudioFiles(): void {}

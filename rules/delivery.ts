/** Words a minute that a listener follows with ease. */
export const PACE_BAND = { slow: 110, fast: 170 } as const;
export const MIN_PACE_SECONDS = 10;

export function wordsPerMinute(wordCount: number, durationSec: number): number | null {
  return durationSec < MIN_PACE_SECONDS ? null : (wordCount * 60) / durationSec;
}

export function fillersPer100(fillerCount: number, wordCount: number): number {
  return wordCount === 0 ? 0 : (fillerCount * 100) / wordCount;
}

export type PaceVerdict = 'slow' | 'comfortable' | 'fast';

/** Judges the pace as it is shown, rounded to a whole number. */
export function judgePace(wpm: number): PaceVerdict {
  const shown = Math.round(wpm);
  if (shown < PACE_BAND.slow) return 'slow';
  return shown > PACE_BAND.fast ? 'fast' : 'comfortable';
}

import type { Grade, GradeRequest } from '@/rules/gradeApi';
import type { RecordingEnd } from '@/rules/speech';

export interface Grader {
  /** Rejects with a `GradeFailure` whose message can be shown as it is. */
  grade(payload: GradeRequest): Promise<Grade>;
}

export interface SpeechListener {
  /** The microphone opened, after any permission prompt. Once per recording. */
  onListening(): void;
  /** Replaces the text heard since the last final. */
  onPartial(text: string): void;
  /** Replaces the pending partial and settles it. Every word is settled before `onEnd`. */
  onFinal(text: string): void;
  /** Loudness from 0 to 1, where the platform reports it. */
  onLevel(level: number): void;
  /** The microphone is released. Exactly once per recording, and nothing follows it. */
  onEnd(end: RecordingEnd): void;
}

export interface Recording {
  /** Asks for the last words; `onEnd` follows within about two seconds. Safe at any time. */
  stop(): void;
}

export interface Transcriber {
  /** Listens through silences until stopped. The listener is first called after this returns. */
  start(fillerWords: readonly string[], listener: SpeechListener): Recording;
}

export type PurchaseOutcome = 'purchased' | 'already-owned' | 'cancelled' | 'not-found';

export interface Entitlements {
  isUnlocked(): Promise<boolean>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
}

export interface Connectivity {
  /** Reports the state once it is known and at each change. Returns the way to stop. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileSharer {
  share(file: ExportFile): Promise<void>;
  /** Removes the copies that sharing left in the cache. */
  clear(): Promise<void>;
}

/** A grade that did not come, with the reason in words for the user. */
export class GradeFailure extends Error {}

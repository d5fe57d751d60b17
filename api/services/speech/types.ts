import type { RecordingEnd } from '@/rules/speech';

export interface EngineEvents {
  onStart(): void;
  onResult(text: string, isFinal: boolean): void;
  onLevel(level: number): void;
  onError(code: string): void;
  onEnd(): void;
}

/** One run of the recognizer, which ends when the recognizer sees fit. */
export interface EngineRun {
  start(): void;
  stop(): void;
  abort(): void;
  /** No event is passed on after this. */
  detach(): void;
}

/** The platform's recognizer. */
export interface Engine {
  /** Whether starting a run may wait on a permission prompt for as long as the user likes. */
  promptsOnStart: boolean;
  /** Resolves with the reason why nothing can be recorded, or null. */
  requestAccess(): Promise<RecordingEnd | null>;
  createRun(hints: string[], events: EngineEvents): EngineRun;
}

import { engine } from './engine';

const START_TIMEOUT_MS = 5000;
const END_TIMEOUT_MS = 1800;
const ABORT_MS = 150;
const HEALTHY_RUN_MS = 1000;

export interface RunReport {
  opened: boolean;
  /** It heard words, or listened for a while. */
  healthy: boolean;
  /** Its `end` never came. */
  abandoned: boolean;
  errors: string[];
}

export interface RunListener {
  onOpen(): void;
  /** The text is trimmed and never empty. */
  onText(text: string, isFinal: boolean): void;
  onLevel(level: number): void;
  /** Exactly once, and never before `startRun` returns. */
  onClose(report: RunReport): void;
}

export interface Run {
  stop(): void;
}

/**
 * Starts a run that is sure to close. Native events do not name their run, so what comes before
 * `start` may be left over from the last one.
 */
export function startRun(hints: string[], listener: RunListener): Run {
  let openedAt: number | null = null;
  let healthy = false;
  let stopping = false;
  let errors: string[] = [];
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function noteHealth(): void {
    if (openedAt !== null && errors.length === 0) healthy ||= performance.now() - openedAt >= HEALTHY_RUN_MS;
  }

  function release(abandoned: boolean): RunReport {
    clearTimeout(deadline);
    stopping = true;
    run.detach();
    return { opened: openedAt !== null, healthy, abandoned, errors };
  }

  function abandonAfter(delayMs: number): void {
    // Nothing puts off the deadline that Stop set.
    if (stopping) return;
    clearTimeout(deadline);
    deadline = setTimeout(() => {
      const report = release(true);
      run.abort();
      setTimeout(() => listener.onClose(report), ABORT_MS);
    }, delayMs);
  }

  const run = engine.createRun(hints, {
    onStart() {
      if (openedAt !== null) return;
      openedAt = performance.now();
      errors = [];
      // A recognizer that was still starting has missed the first request.
      if (stopping) return run.stop();
      clearTimeout(deadline);
      listener.onOpen();
    },
    onResult(transcript, isFinal) {
      const text = transcript.trim();
      if (openedAt === null || !text) return;
      healthy = true;
      listener.onText(text, isFinal);
    },
    onLevel(level) {
      if (openedAt !== null && !stopping) listener.onLevel(level);
    },
    onError(code) {
      noteHealth();
      if (openedAt !== null || code !== 'aborted') errors.push(code);
      abandonAfter(END_TIMEOUT_MS);
    },
    onEnd() {
      if (openedAt === null && errors.length === 0) return abandonAfter(END_TIMEOUT_MS);
      noteHealth();
      const report = release(false);
      // An `end` this early may be the last run's, with this one still holding the microphone.
      if (!healthy) run.abort();
      listener.onClose(report);
    },
  });

  if (!engine.promptsOnStart) abandonAfter(START_TIMEOUT_MS);
  try {
    run.start();
  } catch {
    errors.push('unknown');
    abandonAfter(0);
  }

  return {
    stop() {
      if (stopping) return;
      abandonAfter(END_TIMEOUT_MS);
      stopping = true;
      run.stop();
    },
  };
}

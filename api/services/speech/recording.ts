import once from 'lodash/once';

import type { RecordingEnd } from '@/rules/speech';

import type { Recording, SpeechListener } from '../types';
import { createAssembler } from './assembler';
import { platformDialect } from './dialect';
import { engine } from './engine';
import { failed, failureOf, judgeRun } from './failures';
import { startRun, type Run, type RunReport } from './run';

/** The waits after each run in a row that failed at once. One more ends the recording. */
const BACK_OFF_MS = [150, 300, 600, 1200, 2400];

/** Chains recognizer runs into one recording, which begins once `microphoneFree` resolves. */
export function startRecording(
  microphoneFree: Promise<void>,
  hints: string[],
  listener: SpeechListener,
): Recording & { ended: Promise<void> } {
  const dialect = platformDialect();
  const assembler = createAssembler(dialect, listener);
  let run: Run | null = null;
  let restart: ReturnType<typeof setTimeout> | undefined;
  let failedRuns = 0;
  let hasListened = false;
  let stopping = false;
  let markEnded: () => void;
  const ended = new Promise<void>((resolve) => {
    markEnded = resolve;
  });

  const finish = once((end: RecordingEnd): void => {
    markEnded();
    listener.onEnd(end);
  });

  function listen(): void {
    run = startRun(hints, {
      onOpen() {
        if (hasListened) return;
        hasListened = true;
        listener.onListening();
      },
      onText(text, isFinal) {
        if (hasListened) assembler.add(text, isFinal);
      },
      onLevel: (level) => listener.onLevel(level),
      onClose: carryOn,
    });
  }

  function carryOn(report: RunReport): void {
    run = null;
    assembler.settle();
    if (stopping) return finish({ outcome: 'stopped' });
    const end = judgeRun(report, dialect, hasListened);
    if (end) return finish(end);
    if (report.healthy) {
      failedRuns = 0;
      return listen();
    }
    const delayMs = BACK_OFF_MS[failedRuns];
    failedRuns += 1;
    if (delayMs === undefined) finish(failureOf(report.errors[0]));
    else restart = setTimeout(listen, delayMs);
  }

  async function begin(): Promise<void> {
    await microphoneFree;
    if (stopping) return;
    const refusal = await engine.requestAccess();
    if (stopping) return;
    if (refusal) finish(refusal);
    else listen();
  }

  begin().catch(() => finish(failed('error')));

  return {
    ended,
    stop() {
      stopping = true;
      clearTimeout(restart);
      if (run) run.stop();
      else void Promise.resolve().then(() => finish({ outcome: 'stopped' }));
    },
  };
}

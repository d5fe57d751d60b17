export interface RecognizerScript {
  /** Whether a run holds the microphone. */
  live: boolean;
  runs: number;
  /** The error that the next runs give in place of starting. */
  refuseWith: string | null;
  say(transcript: string, isFinal: boolean): void;
  /** Ends the run as the browser does by itself, with or without an error. */
  end(error?: string): void;
}

declare global {
  interface Window {
    recognizer: RecognizerScript;
  }
}

/** Runs in a page before the app, replacing `SpeechRecognition` with one that `window.recognizer` drives. */
export function replaceRecognizer(): void {
  let run = new EventTarget();
  const emit = (type: string, fields = {}): void =>
    void run.dispatchEvent(Object.assign(new Event(type), fields));
  const script: RecognizerScript = {
    live: false,
    runs: 0,
    refuseWith: null,
    say(transcript, isFinal) {
      if (!script.live) throw new Error('Nothing is listening');
      emit('result', {
        resultIndex: 0,
        results: [Object.assign([{ transcript, confidence: 0.9 }], { isFinal })],
      });
    },
    end(error) {
      script.live = false;
      if (error) emit('error', { error });
      emit('end');
    },
  };

  class Scripted extends EventTarget {
    start(): void {
      run = this;
      queueMicrotask(() => {
        if (script.refuseWith) return script.end(script.refuseWith);
        script.live = true;
        script.runs += 1;
        emit('start');
        emit('audiostart');
      });
    }
    stop(): void {
      if (script.live) queueMicrotask(() => script.end());
    }
    abort(): void {
      this.stop();
    }
  }
  Object.assign(window, {
    recognizer: script,
    SpeechRecognition: Scripted,
    webkitSpeechRecognition: Scripted,
  });
}

import { speak, stop } from 'expo-speech';
import { useCallback, useState } from 'react';

import { useOnBackground, useOnLeave } from './useOnAway';

export interface ReadAloud {
  reading: boolean;
  read(): void;
  silence(): Promise<void>;
}

export function useReadAloud(text: string): ReadAloud {
  const [reading, setReading] = useState(false);
  const silence = useCallback(() => {
    setReading(false);
    return stop();
  }, []);
  useOnLeave(silence);
  useOnBackground(silence);

  function read(): void {
    const finished = (): void => setReading(false);
    setReading(true);
    speak(text, { language: 'en-US', onDone: finished, onError: finished });
  }
  return { reading, read, silence };
}

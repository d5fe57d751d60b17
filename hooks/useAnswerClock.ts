import { useCallback, useSyncExternalStore } from 'react';

import type { InputMode } from '@/rules/records';
import { workNow } from '@/stores/answerState';

import { useAnswer, type AnswerSession } from './useAnswerSession';

const LOOK_EVERY_MS = 200;

/** Whole seconds on the answer's clock. The interval only prompts a look; the time is measured, not counted. */
export function useAnswerClock(session: AnswerSession, input: InputMode): number {
  const running = useAnswer(session, (state) => state.clock !== null);
  const subscribe = useCallback(
    (look: () => void) => {
      const timer = running ? setInterval(look, LOOK_EVERY_MS) : undefined;
      const unsubscribe = session.store.subscribe(look);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [session, running],
  );
  return useSyncExternalStore(subscribe, () => {
    const { spokenMs, typedMs } = workNow(session.store.getState());
    return Math.floor((spokenMs + (input === 'typed' ? typedMs : 0)) / 1000);
  });
}

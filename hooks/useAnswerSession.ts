import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useCore } from '@/contexts/CoreContext';
import type { Work } from '@/rules/records';
import type { AnswerSession } from '@/stores/answerSession';
import type { AnswerState } from '@/stores/answerState';

import { useOnBackground, useOnLeave } from './useOnAway';
import { useOnline, useSettings } from './useRecords';

export type { AnswerSession };

/** Each part of the Answer screen reads only its own slice, so that a level or a word redraws nothing else. */
export function useAnswer<Slice>(session: AnswerSession, select: (state: AnswerState) => Slice): Slice {
  return useStore(session.store, select);
}

/** Opens an answer and stops its recording whenever the user or the connection goes away. */
export function useAnswerSession(work: Work, onBackground?: () => void): AnswerSession {
  const core = useCore();
  const settings = useSettings();
  const online = useOnline();
  const [session] = useState(() => core.openAnswer(work, settings));
  const phase = useAnswer(session, (state) => state.phase);
  const nearLimit = useAnswer(session, (state) => state.nearLimit);

  const interrupt = useCallback(() => session.pause('interrupted'), [session]);
  const goToBackground = useCallback(() => {
    // Android counts its permission prompt as the background. The check below follows once it has closed.
    if (session.store.getState().phase === 'starting') return;
    interrupt();
    onBackground?.();
  }, [session, interrupt, onBackground]);
  useOnLeave(interrupt);
  useOnBackground(goToBackground);

  useEffect(() => {
    if (phase !== 'recording') return;
    if (!online) session.pause('network');
    else if (AppState.currentState === 'background') goToBackground();
  }, [session, phase, online, goToBackground]);

  useEffect(() => {
    if (nearLimit) void notificationAsync(NotificationFeedbackType.Warning);
  }, [nearLimit]);

  return session;
}

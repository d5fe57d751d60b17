import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(look: () => void): () => void {
  const subscription = AppState.addEventListener('change', look);
  return () => subscription.remove();
}

/** The time at which the local date began. An app can sit in the background for days. */
export function useToday(): number {
  return useSyncExternalStore(watchAppState, () => startOfToday().getTime());
}

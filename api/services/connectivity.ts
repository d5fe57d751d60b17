import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from './types';

export function createConnectivity(): Connectivity {
  // The library's reachability probe would call Google every minute.
  configure({ reachabilityShouldRun: () => false });
  return {
    watch(listener) {
      const stopListening = addEventListener((state) => listener(state.isConnected !== false));
      // iOS does not report changes that happened in the background.
      const foreground = AppState.addEventListener('change', (state) => {
        if (state === 'active') void refresh();
      });
      return () => {
        stopListening();
        foreground.remove();
      };
    },
  };
}

import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls a stable `onLeave` when another screen takes over or this one closes. */
export function useOnLeave(onLeave: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => onLeave()), [navigation, onLeave]);
  useEffect(() => () => void onLeave(), [onLeave]);
}

/** Calls a stable `onBackground` when the app goes to the background or the phone locks. */
export function useOnBackground(onBackground: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') onBackground();
    });
    return () => subscription.remove();
  }, [onBackground]);
}

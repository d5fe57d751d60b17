import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONTS } from '@/constants/fonts';
import { useCore } from '@/contexts/CoreContext';
import { currentSettings } from '@/stores/records';

import { useRecords } from './useRecords';
import { useUnlocked } from './useUnlock';

export type LaunchStage = 'loading' | 'read-failed' | 'newer-format' | 'locked' | 'first-run' | 'main';

/** Which part of the app may show. */
export function useLaunch(): { stage: LaunchStage; reload(): Promise<void> } {
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.strong]: Inter_600SemiBold,
    [FONTS.heavy]: Inter_700Bold,
    ...Ionicons.font,
  });
  const status = useRecords((state) => state.status);
  const accepted = useRecords((state) => currentSettings(state) !== undefined);
  const unlocked = useUnlocked();

  function stageNow(): LaunchStage {
    if (!(fontsLoaded || fontError) || unlocked === null) return 'loading';
    if (status !== 'ready') return status;
    if (!unlocked) return 'locked';
    return accepted ? 'main' : 'first-run';
  }
  return { stage: stageNow(), reload: useCore().records.load };
}

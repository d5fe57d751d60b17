import { useTheme } from '@react-navigation/native';

import { PALETTES, type Palette } from '@/constants/palette';

/** The colors as values, for drawings and props that take no class. */
export function usePalette(): Palette {
  return PALETTES[useTheme().dark ? 'dark' : 'light'];
}

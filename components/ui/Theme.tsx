import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PALETTES } from '@/constants/palette';

const THEMES = mapValues(PALETTES, (palette, scheme) => {
  const { primary, page: background, card, ink: text, divider: border, danger: notification } = palette;
  const colors = { primary, background, card, text, border, notification };
  return {
    variables: vars(palette),
    navigation: { ...(scheme === 'dark' ? DarkTheme : DefaultTheme), colors },
  };
});

/** The root of a window: the app's own, and each modal's. It follows the system's light or dark setting. */
export function Theme({ children }: { children: ReactNode }): ReactNode {
  const { variables, navigation } = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <GestureHandlerRootView>
      <View style={variables} className="flex-1">
        <ThemeProvider value={navigation}>{children}</ThemeProvider>
      </View>
    </GestureHandlerRootView>
  );
}

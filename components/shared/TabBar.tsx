import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';

export const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'practice', title: 'Practice', icon: 'mic' },
  { name: 'panel', title: 'Panel', icon: 'people' },
  { name: 'stories', title: 'Stories', icon: 'book' },
  { name: 'history', title: 'History', icon: 'stats-chart' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  function open(name: string): void {
    void selectionAsync();
    navigation.navigate(name);
  }
  return (
    <View className="items-center border-t border-divider bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-[640px] flex-row">
        {TABS.map(({ name, title, icon }) => {
          const active = state.routes[state.index]?.name === name;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={active}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => open(name)}
              className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-70"
            >
              <Glyph name={active ? icon : `${icon}-outline`} size={26} ink={active ? 'primary' : 'muted'} />
              <Text
                allowFontScaling={false}
                className={`font-strong text-[12px] ${active ? 'text-primary' : 'text-muted'}`}
              >
                {title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

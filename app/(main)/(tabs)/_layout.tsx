import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { TabBar, TABS } from '@/components/shared/TabBar';

// Phones have this on already. Without it a browser keeps laying out hidden tabs, and Tab reaches their controls.
if (Platform.OS === 'web') enableScreens();

const tabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

/** The router renders every mounted tab again at each navigation, which is why each is wrapped in `memo`. */
export default function MainTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={tabBar}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

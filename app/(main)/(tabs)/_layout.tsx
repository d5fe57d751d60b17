import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { TabBar, TABS } from '@/components/shared/TabBar';

const tabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

export default function MainTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={tabBar}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

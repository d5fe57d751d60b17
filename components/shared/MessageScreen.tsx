import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Empty, type EmptyProps } from '@/components/ui/Empty';
import { Body, Screen } from '@/components/ui/Screen';

import { Mark } from './Insignia';

/** A whole screen that says one thing and offers the way on. */
export function MessageScreen(message: EmptyProps): ReactNode {
  return (
    <Screen title="Next Bugle" leading={<Mark />}>
      <Body>
        <View className="grow justify-center">
          <Empty {...message} />
        </View>
      </Body>
    </Screen>
  );
}

export function Missing({ what }: { what: string }): ReactNode {
  return (
    <MessageScreen
      icon="search-outline"
      title={`${what} not found`}
      hint="It may have been deleted, or the link may be wrong."
    >
      <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}

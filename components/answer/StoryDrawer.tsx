import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { Empty } from '@/components/ui/Empty';
import { Overlay } from '@/components/ui/Overlay';
import { ListBody, Screen } from '@/components/ui/Screen';
import { useStories } from '@/hooks/useRecords';

const WIDTH = 280;

/** Story titles to glance at. It lies over the Answer screen, so a recording goes on beneath it. */
export function StoryDrawer({ onClose }: { onClose(): void }): ReactNode {
  const stories = useStories();
  const offset = useSharedValue(WIDTH);
  useEffect(() => offset.set(withTiming(0)), [offset]);
  const slide = useAnimatedStyle(() => ({ width: WIDTH, transform: [{ translateX: offset.get() }] }));
  const swipeShut = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(16)
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => offset.set(Math.max(0, translationX)))
    .onEnd(({ translationX }) => (translationX > WIDTH / 4 ? onClose() : offset.set(withTiming(0))));

  return (
    <Overlay label="Your stories" onClose={onClose}>
      <View className="flex-1 flex-row overflow-hidden bg-scrim">
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1" />
        <GestureDetector gesture={swipeShut} touchAction="pan-y">
          <Animated.View style={slide}>
            <Screen
              title="Your stories"
              leading={null}
              trailing={<IconButton icon="close" label="Close stories" onPress={onClose} />}
            >
              <ListBody
                tabIndex={0}
                data={stories}
                initialNumToRender={12}
                renderItem={({ item }) => (
                  <Card>
                    <Copy kind="label">{item.title}</Copy>
                  </Card>
                )}
                ListEmptyComponent={
                  <Empty
                    icon="book-outline"
                    title="No stories yet"
                    hint="Add some in the Stories tab, and their titles will be here while you answer."
                  />
                }
              />
            </Screen>
          </Animated.View>
        </GestureDetector>
      </View>
    </Overlay>
  );
}

import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Progress } from '@/components/home/Progress';
import { BigShortcut, Shortcut } from '@/components/home/Shortcut';
import { Unfinished } from '@/components/home/Unfinished';
import { Insignia } from '@/components/shared/Insignia';
import { UnreadableNote } from '@/components/shared/UnreadableNote';
import { IconButton } from '@/components/ui/Button';
import { Copy, Heading } from '@/components/ui/Copy';
import { Body, Screen } from '@/components/ui/Screen';
import { useRecords, useSettings } from '@/hooks/useRecords';
import { RANK_TITLES } from '@/rules/ranks';
import { plural } from '@/utils/format';

export default memo(function HomePage(): ReactNode {
  const { rank } = useSettings();
  const storyCount = useRecords((state) => state.stories.size);
  return (
    <Screen
      tab
      title="Next Bugle"
      trailing={
        <IconButton icon="settings-outline" label="Settings" onPress={() => router.navigate('/settings')} />
      }
    >
      <Body>
        <View className="flex-row flex-wrap items-center gap-x-4 py-1">
          <Insignia rank={rank} size={72} />
          <View className="shrink">
            <Copy ink="muted">Preparing for</Copy>
            <Heading kind="title" maxFontSizeMultiplier={1.5}>
              {RANK_TITLES[rank]}
            </Heading>
          </View>
        </View>
        <UnreadableNote />
        <Unfinished />
        <View className="flex-row flex-wrap gap-3">
          <BigShortcut
            icon="mic"
            title="Practice"
            text="One question, graded at once"
            onPress={() => router.navigate('/practice')}
          />
          <BigShortcut
            icon="people"
            tone="accent"
            title="Panel"
            text="A full board with follow-ups"
            onPress={() => router.navigate('/panel')}
          />
        </View>
        <Progress rank={rank} />
        <Shortcut
          icon="book-outline"
          title="Stories"
          text={`${plural(storyCount, 'story', 'stories')} in your bank`}
          onPress={() => router.navigate('/stories')}
        />
        <Shortcut
          icon="list-outline"
          title="Rubric"
          text="How every answer is scored"
          onPress={() => router.navigate('/rubric')}
        />
      </Body>
    </Screen>
  );
});

import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { StoryCard } from '@/components/stories/StoryCard';
import { Button } from '@/components/ui/Button';
import { Choices, filterOptions } from '@/components/ui/Chip';
import { Empty } from '@/components/ui/Empty';
import { Input } from '@/components/ui/Field';
import { ListBody, Screen } from '@/components/ui/Screen';
import { useStories } from '@/hooks/useRecords';
import { COMPETENCIES, type Competency } from '@/rules/questions';
import { searchStories } from '@/rules/storySearch';
import { NEW_STORY, openStory } from '@/utils/routes';

const FILTERS = filterOptions('All', COMPETENCIES);
const addStory = (): void => openStory(NEW_STORY);

export default memo(function StoriesPage(): ReactNode {
  const stories = useStories();
  const [query, setQuery] = useState('');
  const [tag, setTag] = useState<Competency | null>(null);

  function showAll(): void {
    setQuery('');
    setTag(null);
  }

  return (
    <Screen
      tab
      title="Stories"
      trailing={<Button look="tinted" icon="add" label="Add story" onPress={addStory} />}
    >
      <ListBody
        data={searchStories(stories, query, tag)}
        renderItem={({ item }) => <StoryCard story={item} />}
        ListHeaderComponent={
          stories.length === 0 ? null : (
            <View className="gap-3">
              <Input
                label="Search stories"
                placeholder="Search stories"
                inputMode="search"
                value={query}
                onChangeText={setQuery}
              />
              <Choices label="Competency" options={FILTERS} value={tag} onChange={setTag} />
            </View>
          )
        }
        ListEmptyComponent={
          stories.length === 0 ? (
            <Empty
              icon="book-outline"
              title="Add a real incident or project."
              hint="Boards ask for examples. Keep yours here, and glance at the titles while you answer."
            >
              <Button label="Write your first story" onPress={addStory} />
            </Empty>
          ) : (
            <Empty icon="search-outline" title="No stories match">
              <Button look="tinted" label="Show all stories" onPress={showAll} />
            </Empty>
          )
        }
      />
    </Screen>
  );
});

import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Missing } from '@/components/shared/MessageScreen';
import { StoryEditor } from '@/components/stories/StoryEditor';
import { useRecords } from '@/hooks/useRecords';
import { NEW_STORY } from '@/utils/routes';

export default function StoryPage(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  // The story as it was when the form opened, so that deleting it does not flash "not found".
  const [story] = useState(useRecords((state) => state.stories.get(storyId)));
  return story || storyId === NEW_STORY ? <StoryEditor story={story} /> : <Missing what="Story" />;
}

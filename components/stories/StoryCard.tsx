import { memo, type ReactNode } from 'react';

import { LinkCard } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { Tag, Tags } from '@/components/ui/Tag';
import type { Story } from '@/rules/records';
import { openStory } from '@/utils/routes';

export const StoryCard = memo(function StoryCard({ story }: { story: Story }): ReactNode {
  return (
    <LinkCard onPress={() => openStory(story.id)}>
      <Copy kind="strong">{story.title}</Copy>
      {story.situation !== '' && (
        <Copy kind="detail" ink="muted" numberOfLines={2}>
          {story.situation}
        </Copy>
      )}
      {story.tags.length > 0 && (
        <Tags>
          {story.tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </Tags>
      )}
    </LinkCard>
  );
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Copy, Heading } from '@/components/ui/Copy';
import { GlyphDisc } from '@/components/ui/Glyph';
import { NOTICES } from '@/constants/notices';

export function Notices(): ReactNode {
  return NOTICES.map(({ icon, title, text }) => (
    <View key={title} className="flex-row gap-3 py-1">
      <GlyphDisc name={icon} />
      <View className="flex-1 gap-0.5">
        <Heading kind="strong">{title}</Heading>
        <Copy kind="detail" ink="muted">
          {text}
        </Copy>
      </View>
    </View>
  ));
}

import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { LinkCard } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { Glyph, GlyphDisc, type GlyphName } from '@/components/ui/Glyph';

interface ShortcutProps {
  icon: GlyphName;
  tone?: 'primary' | 'accent';
  title: string;
  text: string;
  onPress(): void;
}

export function Shortcut({ icon, tone, title, text, onPress }: ShortcutProps): ReactNode {
  return (
    <LinkCard onPress={onPress} leading={<GlyphDisc name={icon} tone={tone} />}>
      <Copy kind="strong">{title}</Copy>
      <Copy kind="detail" ink="muted" numberOfLines={2}>
        {text}
      </Copy>
    </LinkCard>
  );
}

/** One of Home's two main actions. */
export function BigShortcut({ icon, tone = 'primary', title, text, onPress }: ShortcutProps): ReactNode {
  const ink = tone === 'primary' ? 'on-fill' : 'accent';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`shrink grow basis-[8rem] gap-1 rounded-2xl p-4 shadow active:opacity-70 ${tone === 'primary' ? 'bg-primary' : 'bg-accent-tint'}`}
    >
      <Glyph name={icon} size={28} ink={ink} />
      <Copy kind="subtitle" ink={ink} className="mt-2">
        {title}
      </Copy>
      <Copy kind="detail" ink={ink}>
        {text}
      </Copy>
    </Pressable>
  );
}

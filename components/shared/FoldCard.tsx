import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Copy } from '@/components/ui/Copy';
import { Glyph } from '@/components/ui/Glyph';

interface FoldCardProps {
  title: string;
  summary?: string;
  startOpen?: boolean;
  children: ReactNode;
}

export function FoldCard({ title, summary, startOpen = false, children }: FoldCardProps): ReactNode {
  const [open, setOpen] = useState(startOpen);
  return (
    <View className="rounded-xl bg-card">
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 p-4 active:opacity-70"
      >
        <View className="flex-1">
          <Copy kind="cardTitle">{title}</Copy>
          {summary !== undefined && (
            <Copy kind="detail" ink="muted">
              {summary}
            </Copy>
          )}
        </View>
        <Glyph name={open ? 'chevron-up' : 'chevron-down'} size={20} ink="muted" />
      </Pressable>
      {open && <View className="gap-3 px-4 pb-4">{children}</View>}
    </View>
  );
}

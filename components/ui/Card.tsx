import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Heading } from './Copy';
import { Glyph } from './Glyph';

export function Card({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-3 rounded-xl bg-card p-4">
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-1 rounded-lg bg-inset p-3">{children}</View>;
}

/** Two things at opposite ends of a line, which wraps when text is large. */
export function Spread({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap items-center justify-between gap-x-3">{children}</View>;
}

interface LinkCardProps {
  onPress(): void;
  leading?: ReactNode;
  children: ReactNode;
}

/** A row that opens another screen. */
export function LinkCard({ onPress, leading, children }: LinkCardProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-xl bg-card p-4 active:opacity-70"
    >
      {leading}
      <View className="flex-1 gap-1">{children}</View>
      <Glyph name="chevron-forward" size={20} ink="muted" />
    </Pressable>
  );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { TINT, type Ink, type Tone } from './tones';

export type GlyphName = ComponentProps<typeof Ionicons>['name'];

export function Glyph({
  name,
  size = 24,
  ink = 'ink',
}: {
  name: GlyphName;
  size?: number;
  ink?: Ink;
}): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[ink]} aria-hidden />;
}

export function Disc({
  tone = 'primary',
  size = 40,
  children,
}: {
  tone?: Tone | 'muted';
  size?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${TINT[tone]}`}
      style={{ width: size, height: size }}
    >
      {children}
    </View>
  );
}

export function GlyphDisc({
  name,
  tone = 'primary',
  size = 40,
}: {
  name: GlyphName;
  tone?: Tone | 'muted';
  size?: number;
}): ReactNode {
  return (
    <Disc tone={tone} size={size}>
      <Glyph name={name} ink={tone} size={Math.max(22, size / 2)} />
    </Disc>
  );
}

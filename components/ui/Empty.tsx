import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Copy, Heading } from './Copy';
import { GlyphDisc, type GlyphName } from './Glyph';
import type { Tone } from './tones';

export interface EmptyProps {
  icon: GlyphName;
  tone?: Tone;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands in the place of content that is not there. */
export function Empty({ icon, tone, title, hint, children }: EmptyProps): ReactNode {
  return (
    <View className="items-center gap-3 px-2 py-6">
      <GlyphDisc name={icon} tone={tone} size={80} />
      <Heading className="text-center">{title}</Heading>
      {hint !== undefined && (
        <Copy kind="detail" ink="muted" className="text-center">
          {hint}
        </Copy>
      )}
      {children && <View className="mt-2 w-full max-w-[320px] gap-2">{children}</View>}
    </View>
  );
}

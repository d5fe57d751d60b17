import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Copy } from '@/components/ui/Copy';
import { tierOf } from '@/rules/scoring';

/** A score out of 100, with its tier below. */
export function ScoreDial({
  label,
  overall,
  children,
}: {
  label: string;
  overall: number;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="items-center gap-2 py-2">
      <View
        accessible
        role="img"
        aria-label={`${label} ${overall} out of 100`}
        className="h-[120px] w-[120px] items-center justify-center rounded-full border-4 border-primary bg-primary-tint"
      >
        <Copy kind="score" ink="primary" maxFontSizeMultiplier={1.5}>
          {overall}
        </Copy>
        <Copy kind="caption" ink="primary" maxFontSizeMultiplier={1.5}>
          of 100
        </Copy>
      </View>
      <Copy kind="heading">{tierOf(overall)}</Copy>
      {children}
    </View>
  );
}

export const SMALL_DIAL = 52;

export function SmallDial({ value }: { value: number }): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full border-2 border-primary bg-primary-tint"
      style={{ minWidth: SMALL_DIAL, height: SMALL_DIAL }}
    >
      <Copy kind="cardTitle" ink="primary" maxFontSizeMultiplier={1.3}>
        {value}
      </Copy>
    </View>
  );
}

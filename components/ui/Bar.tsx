import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function percent(share: number): `${number}%` {
  return `${clamp(share, 0, 1) * 100}%`;
}

/** Draws a figure that is also written beside it. */
export function Bar({ share }: { share: number }): ReactNode {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-divider">
      <View testID="bar-fill" className="h-full rounded-full bg-primary" style={{ width: percent(share) }} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Disc } from '@/components/ui/Glyph';
import { BUGLE_PATH } from '@/constants/bugle';
import { usePalette } from '@/hooks/usePalette';
import type { Rank } from '@/rules/ranks';

/** As on a collar: one bugle, two side by side, and crossed for a chief officer. */
const BUGLES: Record<Rank, string[]> = {
  lieutenant: ['rotate(0)'],
  captain: ['translate(-21 0)', 'translate(21 0)'],
  chief: ['rotate(40 50 50)', 'rotate(-40 50 50)'],
};

export function Insignia({ rank, size }: { rank: Rank; size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Disc size={size}>
      <Svg width={size * 0.7} height={size * 0.7} viewBox="0 0 100 100" aria-hidden>
        {BUGLES[rank].flatMap((transform) => [
          <Path
            key={`gap ${transform}`}
            d={BUGLE_PATH}
            transform={transform}
            fill="none"
            stroke={palette['primary-tint']}
            strokeWidth={5}
          />,
          <Path key={transform} d={BUGLE_PATH} transform={transform} fill={palette.primary} />,
        ])}
      </Svg>
    </Disc>
  );
}

/** The single bugle that is also the app's mark, placed for a header. */
export function Mark(): ReactNode {
  return (
    <View className="ml-2.5 mr-1.5">
      <Insignia rank="lieutenant" size={36} />
    </View>
  );
}

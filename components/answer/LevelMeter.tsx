import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnswer, type AnswerSession } from '@/hooks/useAnswerSession';

const BAR_HEIGHTS = [8, 12, 16, 20, 24, 28];

/** Shows nothing where the platform reports no level. */
export function LevelMeter({ session }: { session: AnswerSession }): ReactNode {
  const lit = useAnswer(session, ({ level }) =>
    level === null ? null : Math.round(level * BAR_HEIGHTS.length),
  );
  if (lit === null) return null;
  return (
    <View
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={BAR_HEIGHTS.length}
      aria-valuenow={lit}
      className="flex-row items-end gap-1"
    >
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={{ height }}
          className={`w-1.5 rounded-full ${index < lit ? 'bg-success' : 'bg-divider'}`}
        />
      ))}
    </View>
  );
}

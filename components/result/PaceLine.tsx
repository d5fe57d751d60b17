import type { ReactNode } from 'react';

import { TrendLine } from '@/components/shared/TrendLine';
import { PACE_BAND } from '@/rules/delivery';
import { paceThrough } from '@/rules/pace';
import type { Attempt } from '@/rules/records';
import { formatClock } from '@/utils/format';

export function PaceLine({ attempt }: { attempt: Attempt }): ReactNode {
  const paces = paceThrough(attempt.paceMarks, attempt.spokenMs);
  if (attempt.wpm === null || paces.length < 2) return null;
  const [slowest, fastest] = [Math.min(...paces), Math.max(...paces)];
  const step = Math.max(50, Math.ceil(fastest / 40) * 10);
  return (
    <TrendLine
      points={paces.map((y, index) => ({ x: (index + 0.5) / paces.length, y }))}
      ticks={[0, 1, 2, 3, 4].map((index) => index * step)}
      band={[PACE_BAND.slow, PACE_BAND.fast]}
      unit="Words per minute"
      from={formatClock(0)}
      to={formatClock(attempt.durationSec)}
      summary={`Your pace ran from ${Math.round(slowest)} to ${Math.round(fastest)} WPM. The shaded band is the comfortable range.`}
    />
  );
}

import type { ReactNode } from 'react';

import { Inset } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { RUBRIC, type Dimension } from '@/rules/rubric';
import { dimensionTier } from '@/rules/scoring';

/** One level of the published rubric. */
export function Level({
  dimension,
  level,
  lead = 'Level',
}: {
  dimension: Dimension;
  level: number;
  lead?: string;
}): ReactNode {
  return (
    <Inset>
      <Copy kind="label" ink="primary">
        {lead} {level} · {dimensionTier(level)}
      </Copy>
      <Copy kind="detail">{RUBRIC[dimension].levels[level - 1]}</Copy>
    </Inset>
  );
}

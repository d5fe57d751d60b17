import type { ReactNode } from 'react';

import { SMALL_DIAL, SmallDial } from '@/components/shared/ScoreDial';
import { LinkCard } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { GlyphDisc } from '@/components/ui/Glyph';
import { useToday } from '@/hooks/useToday';
import { RANK_TITLES } from '@/rules/ranks';
import type { Panel } from '@/rules/records';
import { formatMoment } from '@/utils/format';
import { openPanel } from '@/utils/routes';

export function PastPanel({ panel, average }: { panel: Panel; average: number | undefined }): ReactNode {
  const today = useToday();
  return (
    <LinkCard
      onPress={() => openPanel(panel.id)}
      leading={
        average ? <SmallDial value={average} /> : <GlyphDisc name="clipboard-outline" size={SMALL_DIAL} />
      }
    >
      <Copy kind="label">
        {RANK_TITLES[panel.rank]} panel, {panel.questionIds.length} questions
      </Copy>
      <Copy kind="caption" ink="muted">
        {formatMoment(panel.startedAt, today)}
      </Copy>
    </LinkCard>
  );
}

import type { ReactNode } from 'react';

import { LinkCard } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { GlyphDisc } from '@/components/ui/Glyph';
import { Tag, Tags } from '@/components/ui/Tag';
import { useToday } from '@/hooks/useToday';
import type { Entry, Measure } from '@/rules/progress';
import { RANK_TITLES } from '@/rules/ranks';
import { askedText } from '@/rules/records';
import { RUBRIC } from '@/rules/rubric';
import { dimensionTier } from '@/rules/scoring';
import { formatMoment } from '@/utils/format';
import { openResult } from '@/utils/routes';

import { SMALL_DIAL, SmallDial } from './ScoreDial';
import { STANDINGS } from './standings';

export function AttemptCard({
  attempt,
  standing,
  score,
  measure = 'overall',
}: Entry & { measure?: Measure }): ReactNode {
  const today = useToday();
  const { title, icon, tone } = STANDINGS[standing];
  return (
    <LinkCard
      onPress={() => openResult(attempt.id)}
      leading={
        score ? <SmallDial value={score[measure]} /> : <GlyphDisc name={icon} tone={tone} size={SMALL_DIAL} />
      }
    >
      <Copy kind="label" numberOfLines={2}>
        {askedText(attempt)}
      </Copy>
      <Copy kind="caption" ink="muted">
        {RANK_TITLES[attempt.rank]} · {formatMoment(attempt.createdAt, today)}
      </Copy>
      <Tags>
        {score && (
          <Tag
            label={
              measure === 'overall'
                ? score.tier
                : `${RUBRIC[measure].title}: ${dimensionTier(score[measure])}`
            }
          />
        )}
        {!score && standing !== 'sealed' && <Tag label={STANDINGS.ungraded.title} tone="muted" />}
        {!score && standing !== 'ungraded' && <Tag label={title} tone={tone} />}
        {attempt.isFollowUp && <Tag label="Follow-up" tone="muted" />}
      </Tags>
    </LinkCard>
  );
}

import type { ReactNode } from 'react';

import { FoldCard } from '@/components/shared/FoldCard';
import { Level } from '@/components/shared/Level';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card, Inset, Spread } from '@/components/ui/Card';
import { Copy, Heading } from '@/components/ui/Copy';
import { Note, Point } from '@/components/ui/Note';
import { Body, Screen } from '@/components/ui/Screen';
import { DISCLAIMER } from '@/constants/notices';
import { useSettings } from '@/hooks/useRecords';
import { RANK_TITLES, RANKS } from '@/rules/ranks';
import { CAPS, DIMENSIONS, NEVER_MARKED_DOWN, RANK_EXPECTATIONS, RUBRIC } from '@/rules/rubric';
import { TIERS } from '@/rules/scoring';

function tierRange(from: number, until: number | undefined): string {
  if (until === undefined) return `${from} and above`;
  return from === 0 ? `Below ${until}` : `${from} to ${until - 1}`;
}

export default function RubricPage(): ReactNode {
  const { rank: ownRank } = useSettings();
  return (
    <Screen title="Rubric">
      <Body>
        <Card title="The overall score">
          <Copy kind="detail" ink="muted">
            Each dimension is scored from 1 to 5. The overall score is their average ÷ 5 × 100, rounded. No
            tier is a pass mark.
          </Copy>
          <Inset>
            {TIERS.map(({ name, from }, index) => (
              <Spread key={name}>
                <Copy kind="strong">{name}</Copy>
                <Copy kind="detail">{tierRange(from, TIERS[index + 1]?.from)}</Copy>
              </Spread>
            ))}
          </Inset>
        </Card>

        <Heading kind="subtitle">The five dimensions</Heading>
        {DIMENSIONS.map((dimension) => (
          <FoldCard key={dimension} title={RUBRIC[dimension].title} summary={RUBRIC[dimension].summary}>
            {RUBRIC[dimension].levels.map((text, index) => (
              <Level key={text} dimension={dimension} level={index + 1} />
            ))}
            <Note title="How the level is reached" text={RUBRIC[dimension].method} />
          </FoldCard>
        ))}

        <BelowFold>
          <Heading kind="subtitle">What each rank adds</Heading>
          {RANKS.map((rank) => (
            <FoldCard
              key={rank}
              title={RANK_TITLES[rank]}
              summary={RANK_EXPECTATIONS[rank].scope}
              startOpen={rank === ownRank}
            >
              {RANK_EXPECTATIONS[rank].expectations.map((text) => (
                <Point key={text} icon="chevron-up-circle-outline" ink="primary" text={text} />
              ))}
            </FoldCard>
          ))}

          <Card title="What caps a score">
            {CAPS.map(({ title, text }) => (
              <Inset key={title}>
                <Copy kind="label">{title}</Copy>
                <Copy kind="detail">{text}</Copy>
              </Inset>
            ))}
          </Card>
          <Card title="What never costs points">
            {NEVER_MARKED_DOWN.map((text) => (
              <Point key={text} icon="checkmark-circle-outline" ink="success" text={text} />
            ))}
          </Card>
          <Note text={DISCLAIMER} />
        </BelowFold>
      </Body>
    </Screen>
  );
}

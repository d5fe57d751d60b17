import { Fragment, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import chunk from 'lodash/chunk';

import { Advice, CapNote } from '@/components/shared/Advice';
import { FoldCard } from '@/components/shared/FoldCard';
import { Level } from '@/components/shared/Level';
import { ScoreDial } from '@/components/shared/ScoreDial';
import { Bar } from '@/components/ui/Bar';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card, Spread } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import type { Score } from '@/rules/records';
import { DIMENSIONS, RUBRIC, type Dimension } from '@/rules/rubric';
import { dimensionTier } from '@/rules/scoring';

import { Change } from './Change';

interface Grades {
  score: Score;
  /** The grade of the attempt before this one on the same question. */
  last: Score | null;
}

function Tile({
  dimension,
  score,
  last,
  open,
  onPress,
}: Grades & { dimension: Dimension; open: boolean; onPress(): void }): ReactNode {
  const level = score[dimension];
  return (
    <Pressable
      role="button"
      aria-expanded={open}
      testID={`score-${dimension}`}
      onPress={onPress}
      className={`shrink grow basis-[8.5rem] gap-1.5 rounded-xl border bg-inset p-3 active:opacity-70 ${open ? 'border-primary' : 'border-divider'}`}
    >
      <Spread>
        <Copy kind="label">{RUBRIC[dimension].title}</Copy>
        <Copy kind="heading" ink="primary">
          {level}
        </Copy>
      </Spread>
      <Bar share={level / 5} />
      <Spread>
        <Copy kind="caption" ink="muted">
          {dimensionTier(level)}
        </Copy>
        {last && <Change by={level - last[dimension]} />}
      </Spread>
    </Pressable>
  );
}

export function GradeCards({ score, last }: Grades): ReactNode {
  const [open, setOpen] = useState<Dimension | null>(null);
  return (
    <>
      <CapNote score={score} />
      <Card>
        <ScoreDial label="Overall score" overall={score.overall}>
          {last && <Change by={score.overall - last.overall} inFull />}
        </ScoreDial>
        {chunk(DIMENSIONS, 2).map((pair) => (
          <Fragment key={pair[0]}>
            <View className="flex-row flex-wrap gap-3">
              {pair.map((name) => (
                <Tile
                  key={name}
                  dimension={name}
                  score={score}
                  last={last}
                  open={open === name}
                  onPress={() => setOpen(open === name ? null : name)}
                />
              ))}
            </View>
            {open && pair.includes(open) && (
              <>
                <Level dimension={open} level={score[open]} lead="Yours: level" />
                {score[open] < 5 && <Level dimension={open} level={score[open] + 1} lead="Next: level" />}
              </>
            )}
          </Fragment>
        ))}
        <Copy kind="caption" ink="muted" className="text-center">
          Each is out of 5. Tap one to see the next level up.
        </Copy>
      </Card>
      <FoldCard title="What to change" startOpen>
        <BelowFold>
          <Advice score={score} />
        </BelowFold>
      </FoldCard>
    </>
  );
}

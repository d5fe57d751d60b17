import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bar } from '@/components/ui/Bar';
import { Card, Spread } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { Note } from '@/components/ui/Note';
import type { Averages } from '@/rules/progress';
import { DIMENSIONS, RUBRIC } from '@/rules/rubric';
import { plural } from '@/utils/format';

export function DimensionBars({
  averages: { dimensions, weakest, count },
}: {
  averages: Averages;
}): ReactNode {
  const names = weakest.map((dimension) => RUBRIC[dimension].title).join(', ');
  return (
    <Card title="Dimension averages">
      {DIMENSIONS.map((dimension) => (
        <View key={dimension} accessible testID={`average-${dimension}`} className="gap-1.5">
          <Spread>
            <Copy kind="detail">{RUBRIC[dimension].title}</Copy>
            <Copy kind="label">{dimensions[dimension].toFixed(1)} of 5</Copy>
          </Spread>
          <Bar share={dimensions[dimension] / 5} />
        </View>
      ))}
      <Note
        title={names ? `Weakest: ${names}` : 'All five are level'}
        text={`Across ${plural(count, 'graded answer')}.`}
      />
    </Card>
  );
}

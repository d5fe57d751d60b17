import type { ReactNode } from 'react';

import { SCORE_TICKS, TrendLine } from '@/components/shared/TrendLine';
import { Card } from '@/components/ui/Card';
import { answerTrend, isGraded, type Entry, type Measure } from '@/rules/progress';
import { RUBRIC } from '@/rules/rubric';
import { describeTrend, formatDate, plural } from '@/utils/format';

export function HistoryTrend({ entries, measure }: { entries: Entry[]; measure: Measure }): ReactNode {
  const graded = entries.filter(isGraded);
  const [newest, oldest] = [graded[0], graded.at(-1)];
  if (!newest || !oldest) return null;
  const { values, groupSize } = answerTrend(graded, measure);
  const overall = measure === 'overall';
  const trend = describeTrend(
    values.map((value) => value.toFixed(overall ? 0 : 1)),
    plural(graded.length, 'graded answer'),
  );
  return (
    <Card>
      <TrendLine
        points={values.map((y, index) => ({ x: values.length === 1 ? 0.5 : index / (values.length - 1), y }))}
        ticks={overall ? SCORE_TICKS : [1, 2, 3, 4, 5]}
        unit={`${overall ? 'Overall' : RUBRIC[measure].title} score`}
        from={formatDate(oldest.attempt.createdAt)}
        to={formatDate(newest.attempt.createdAt)}
        summary={groupSize > 1 ? `${trend} Each point averages up to ${groupSize}.` : trend}
      />
    </Card>
  );
}

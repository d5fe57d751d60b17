import { subDays } from 'date-fns/subDays';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { QUESTIONS_BY_RANK } from '@/assets/questions';
import { AttemptCard } from '@/components/shared/AttemptCard';
import { DimensionBars } from '@/components/shared/DimensionBars';
import { SCORE_TICKS, TrendLine } from '@/components/shared/TrendLine';
import { Button } from '@/components/ui/Button';
import { Card, Spread } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Copy';
import { Empty } from '@/components/ui/Empty';
import { useEntries, useGradedEntries } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { averagesOf, dailyTrend, suggestQuestion, TREND_DAYS, type GradedEntry } from '@/rules/progress';
import type { Rank } from '@/rules/ranks';
import { describeTrend, formatDate, plural } from '@/utils/format';
import { openAnswer } from '@/utils/routes';

import { Shortcut } from './Shortcut';

const RECENT_ANSWERS = 5;

function MonthTrend({ graded }: { graded: GradedEntry[] }): ReactNode {
  const today = useToday();
  const days = dailyTrend(graded, today);
  return (
    <Card title={`Last ${TREND_DAYS} days`}>
      <TrendLine
        points={days.map(({ daysAgo, value }) => ({ x: 1 - daysAgo / (TREND_DAYS - 1), y: value }))}
        ticks={SCORE_TICKS}
        unit="Overall score, daily average"
        from={formatDate(subDays(today, TREND_DAYS - 1))}
        to="Today"
        summary={describeTrend(
          days.map(({ value }) => value.toFixed(0)),
          `${plural(days.length, 'day')} of practice`,
        )}
      />
    </Card>
  );
}

export const Progress = memo(function Progress({ rank }: { rank: Rank }): ReactNode {
  const entries = useEntries();
  const graded = useGradedEntries();
  const averages = averagesOf(graded);
  const next = suggestQuestion(QUESTIONS_BY_RANK[rank], entries);
  const openHistory = (): void => router.navigate('/history');

  if (!averages) {
    return (
      <Card>
        {entries.length === 0 ? (
          <Empty
            icon="chatbubbles-outline"
            title="No answers yet. Try your first question."
            hint="Your scores and your trend will build up here."
          >
            <Button label="Pick a question" onPress={() => router.navigate('/practice')} />
          </Empty>
        ) : (
          <Empty
            icon="document-text-outline"
            title="No scores to show yet"
            hint={`You have ${plural(entries.length, 'saved answer')} in History.`}
          >
            <Button look="tinted" label="Open History" onPress={openHistory} />
          </Empty>
        )}
      </Card>
    );
  }
  return (
    <>
      {next && (
        <Shortcut
          icon="trending-up"
          title={`Work on ${next.competency.toLowerCase()} next`}
          text={next.text}
          onPress={() => openAnswer(next.id)}
        />
      )}
      <MonthTrend graded={graded} />
      <DimensionBars averages={averages} />
      <Spread>
        <Heading>Recent answers</Heading>
        <Button look="link" label="All history" onPress={openHistory} />
      </Spread>
      {graded.slice(0, RECENT_ANSWERS).map((entry) => (
        <AttemptCard key={entry.attempt.id} {...entry} />
      ))}
    </>
  );
});

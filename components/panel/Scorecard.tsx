import type { ReactNode } from 'react';

import { AttemptCard } from '@/components/shared/AttemptCard';
import { DimensionBars } from '@/components/shared/DimensionBars';
import { ScoreDial } from '@/components/shared/ScoreDial';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Copy, Heading } from '@/components/ui/Copy';
import { Empty } from '@/components/ui/Empty';
import { Note } from '@/components/ui/Note';
import { Body, Screen } from '@/components/ui/Screen';
import { DISCLAIMER } from '@/constants/notices';
import { useEntries } from '@/hooks/useRecords';
import { averagesOf } from '@/rules/progress';
import { RANK_TITLES } from '@/rules/ranks';
import type { Panel } from '@/rules/records';
import { plural } from '@/utils/format';
import { leaveScreen } from '@/utils/routes';

export function Scorecard({ panel }: { panel: Panel }): ReactNode {
  const entries = useEntries()
    .filter(({ attempt }) => attempt.panelId === panel.id)
    .reverse();
  const averages = averagesOf(entries);
  const awaited = entries.filter(({ standing }) => standing === 'grading' || standing === 'queued').length;
  return (
    <Screen title="Scorecard" footer={<Button label="Done" onPress={leaveScreen} />}>
      <Body>
        <Card>
          {averages ? (
            <ScoreDial label="Panel average" overall={averages.overall}>
              <Copy kind="detail" ink="muted" className="text-center">
                {RANK_TITLES[panel.rank]} panel average, from {averages.count} of{' '}
                {plural(entries.length, 'answer')}
              </Copy>
            </ScoreDial>
          ) : (
            <Empty
              icon="clipboard-outline"
              title="No average yet"
              hint="Ungraded answers stay out of the averages."
            />
          )}
          {awaited > 0 && (
            <Note text={`Waiting for ${plural(awaited, 'grade')}. The scorecard fills in by itself.`} />
          )}
        </Card>
        {averages && <DimensionBars averages={averages} />}
        {entries.length > 0 && <Heading>Your answers</Heading>}
        {entries.map((entry) => (
          <AttemptCard key={entry.attempt.id} {...entry} />
        ))}
        <Note text={DISCLAIMER} />
      </Body>
    </Screen>
  );
}

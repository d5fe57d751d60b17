import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PanelSetup } from '@/components/panel/PanelSetup';
import { PastPanel } from '@/components/panel/PastPanel';
import { PausedCard } from '@/components/panel/PausedCard';
import { Heading } from '@/components/ui/Copy';
import { ListBody, Screen } from '@/components/ui/Screen';
import { useEntries, useRecords } from '@/hooks/useRecords';
import { findOpenPanel } from '@/rules/panels';
import { averagesOf } from '@/rules/progress';
import { openPanel } from '@/utils/routes';

export default memo(function PanelsPage(): ReactNode {
  const panels = useRecords((state) => state.panels);
  const answers = groupBy(useEntries(), ({ attempt }) => attempt.panelId);
  const open = findOpenPanel(panels);
  const completed = orderBy(
    [...panels.values()].filter(({ status }) => status === 'completed'),
    'startedAt',
    'desc',
  );
  return (
    <Screen tab title="Panel">
      <ListBody
        data={completed}
        initialNumToRender={2}
        renderItem={({ item }) => (
          <PastPanel panel={item} average={averagesOf(answers[item.id] ?? [])?.overall} />
        )}
        ListHeaderComponent={
          <View className="gap-4">
            {open ? <PausedCard panel={open} onResumed={() => openPanel(open.id)} /> : <PanelSetup />}
            {completed.length > 0 && <Heading className="mt-2">Scorecards</Heading>}
          </View>
        }
      />
    </Screen>
  );
});

import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { HistoryRow } from '@/components/history/HistoryRow';
import { HistoryTrend } from '@/components/history/HistoryTrend';
import { Button } from '@/components/ui/Button';
import { Choices, filterOptions, type Option } from '@/components/ui/Chip';
import { Empty } from '@/components/ui/Empty';
import { ListBody, Screen } from '@/components/ui/Screen';
import { useEntries } from '@/hooks/useRecords';
import type { Measure } from '@/rules/progress';
import { RANK_TITLES, RANKS, type Rank } from '@/rules/ranks';
import { DIMENSIONS, RUBRIC } from '@/rules/rubric';

const RANK_FILTERS = filterOptions('All ranks', RANKS, RANK_TITLES);
const MEASURES: Option<Measure>[] = [
  { value: 'overall', label: 'Overall' },
  ...DIMENSIONS.map((value) => ({ value, label: RUBRIC[value].title })),
];

export default memo(function HistoryPage(): ReactNode {
  const all = useEntries();
  const [rank, setRank] = useState<Rank | null>(null);
  const [measure, setMeasure] = useState<Measure>('overall');
  const entries = rank ? all.filter(({ attempt }) => attempt.rank === rank) : all;
  return (
    <Screen tab title="History">
      <ListBody
        data={entries}
        initialNumToRender={3}
        keyExtractor={({ attempt }) => attempt.id}
        renderItem={({ item }) => <HistoryRow {...item} measure={measure} />}
        ListHeaderComponent={
          all.length === 0 ? null : (
            <View className="gap-3">
              <Choices label="Rank" options={RANK_FILTERS} value={rank} onChange={setRank} />
              <Choices label="Score shown" options={MEASURES} value={measure} onChange={setMeasure} />
              <HistoryTrend entries={entries} measure={measure} />
            </View>
          )
        }
        ListEmptyComponent={
          rank && all.length > 0 ? (
            <Empty icon="search-outline" title={`No ${RANK_TITLES[rank]} answers yet`}>
              <Button look="tinted" label="Show all ranks" onPress={() => setRank(null)} />
            </Empty>
          ) : (
            <Empty
              icon="stats-chart-outline"
              title="Nothing here yet"
              hint="Every answer you save is listed here with its score."
            >
              <Button label="Pick a question" onPress={() => router.navigate('/practice')} />
            </Empty>
          )
        }
      />
    </Screen>
  );
});

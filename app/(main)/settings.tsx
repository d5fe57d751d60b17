import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { ExportCard } from '@/components/settings/ExportCard';
import { FillerList } from '@/components/settings/FillerList';
import { TargetTime } from '@/components/settings/TargetTime';
import { FoldCard } from '@/components/shared/FoldCard';
import { Notices } from '@/components/shared/Notices';
import { RankChoice } from '@/components/shared/RankChoice';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Heading } from '@/components/ui/Copy';
import { SaveFailure } from '@/components/ui/Note';
import { Body, Screen } from '@/components/ui/Screen';
import { useDeleteAll } from '@/hooks/useOwnData';
import { useActions, useSettings } from '@/hooks/useRecords';
import { useTask } from '@/hooks/useTask';

export default function SettingsPage(): ReactNode {
  const settings = useSettings();
  const change = useTask(useActions().changeSettings);
  const deleteAll = useDeleteAll();
  return (
    <Screen title="Settings">
      <Body>
        <Heading>Target rank</Heading>
        <RankChoice value={settings.rank} onChange={(rank) => change.run(() => ({ rank }))} />
        <SaveFailure when={change.failed} />
        <TargetTime />
        <BelowFold>
          <FillerList />
          <ExportCard />
          <FoldCard title="About and disclaimer" summary={`Next Bugle ${Constants.expoConfig?.version}`}>
            <Notices />
          </FoldCard>
          <Confirm
            title="Delete all data?"
            text="Every answer, score, panel, story and setting will be removed from this phone. This cannot be undone. Your purchase is kept."
            action="Delete everything"
            onConfirm={deleteAll}
          >
            {(ask) => <Button look="danger" icon="trash-outline" label="Delete all data" onPress={ask} />}
          </Confirm>
        </BelowFold>
      </Body>
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Insignia } from '@/components/shared/Insignia';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chip';
import { Copy, Heading } from '@/components/ui/Copy';
import { Note, SaveFailure } from '@/components/ui/Note';
import { useActions, useSettings } from '@/hooks/useRecords';
import { useTask } from '@/hooks/useTask';
import { PANEL_SIZES } from '@/rules/panels';
import { RANK_TITLES } from '@/rules/ranks';
import { openPanel } from '@/utils/routes';

const SIZES = PANEL_SIZES.map((value: number) => ({ value, label: String(value) }));
const FOLLOW_UPS = [
  { value: true, label: 'On' },
  { value: false, label: 'Off' },
];

export function PanelSetup(): ReactNode {
  const { rank, targetSeconds } = useSettings();
  const [size, setSize] = useState(5);
  const [followUpsOn, setFollowUpsOn] = useState(true);
  const { startPanel } = useActions();
  const start = useTask(() => startPanel({ rank, size, followUpsOn }).then(openPanel));
  const answers = followUpsOn ? size * 2 : size;
  return (
    <>
      <Card>
        <View className="items-center gap-2 py-2">
          <Insignia rank={rank} size={80} />
          <Heading>{RANK_TITLES[rank]} mock panel</Heading>
          <Copy kind="detail" ink="muted" className="text-center">
            Questions come one after another, across the competencies. As in the real room, you hear nothing
            back until the end.
          </Copy>
        </View>
      </Card>
      <View className="gap-2">
        <Copy kind="label">Questions</Copy>
        <Choices even label="Questions" options={SIZES} value={size} onChange={setSize} />
      </View>
      <View className="gap-2">
        <Copy kind="label">A follow-up after each question</Copy>
        <Choices even label="Follow-ups" options={FOLLOW_UPS} value={followUpsOn} onChange={setFollowUpsOn} />
      </View>
      <Note
        text={`${answers} answers, about ${Math.round((answers * targetSeconds) / 60)} minutes at your target time. You can pause at any point.`}
      />
      <SaveFailure when={start.failed} />
      <Button icon="play" label="Start panel" onPress={start.run} />
    </>
  );
}

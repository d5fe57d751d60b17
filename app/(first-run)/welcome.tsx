import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Insignia, Mark } from '@/components/shared/Insignia';
import { Notices } from '@/components/shared/Notices';
import { RankChoice } from '@/components/shared/RankChoice';
import { UnreadableNote } from '@/components/shared/UnreadableNote';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Copy, Heading } from '@/components/ui/Copy';
import { SaveFailure } from '@/components/ui/Note';
import { Body, Screen } from '@/components/ui/Screen';
import { useActions } from '@/hooks/useRecords';
import { useTask } from '@/hooks/useTask';
import { RANKS, type Rank } from '@/rules/ranks';

export default function FirstRunPage(): ReactNode {
  const [accepted, setAccepted] = useState(false);
  const [rank, setRank] = useState<Rank>('lieutenant');
  const begin = useTask(useActions().acceptDisclaimer);

  if (!accepted) {
    return (
      <Screen
        key="notices"
        title="Next Bugle"
        leading={<Mark />}
        footer={<Button label="I understand and accept" onPress={() => setAccepted(true)} />}
      >
        <Body>
          <UnreadableNote />
          <View className="items-center gap-2 py-3">
            <View className="mb-2 flex-row items-end gap-2">
              {RANKS.map((each, index) => (
                <Insignia key={each} rank={each} size={60 + index * 16} />
              ))}
            </View>
            <Heading kind="heading" className="text-center">
              Walk in ready for your oral board
            </Heading>
            <Copy ink="muted" className="text-center">
              Answer aloud, see your time, pace and fillers, and learn what to add, cut or reframe.
            </Copy>
          </View>
          <Card>
            <Notices />
          </Card>
        </Body>
      </Screen>
    );
  }
  return (
    <Screen
      title="Your rank"
      leading={<IconButton icon="arrow-back" label="Back" onPress={() => setAccepted(false)} />}
      footer={
        <>
          <SaveFailure when={begin.failed} />
          <Button label="Start practicing" onPress={() => begin.run(rank)} />
        </>
      }
    >
      <Body>
        <Heading kind="heading">Which rank are you testing for?</Heading>
        <Copy ink="muted">Questions and grading are tuned to it. You can change it in Settings.</Copy>
        <RankChoice value={rank} onChange={setRank} />
      </Body>
    </Screen>
  );
}

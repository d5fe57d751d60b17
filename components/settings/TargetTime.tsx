import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { SaveFailure } from '@/components/ui/Note';
import { useActions, useSettings } from '@/hooks/useRecords';
import { useTask } from '@/hooks/useTask';
import { TARGET_SECONDS } from '@/rules/forms';
import { speakingLimitMs } from '@/rules/speech';
import { formatClock } from '@/utils/format';

const STEP = 15;

export function TargetTime(): ReactNode {
  const { min, max } = TARGET_SECONDS;
  const { targetSeconds } = useSettings();
  const change = useTask(useActions().changeSettings);
  const step = (by: number): void =>
    change.run((settings) => ({ targetSeconds: clamp(settings.targetSeconds + by, min, max) }));
  return (
    <Card title="Target time">
      <View className="flex-row items-center justify-between rounded-lg bg-inset p-1">
        <IconButton
          icon="remove"
          ink="primary"
          label={`${STEP} seconds less`}
          disabled={targetSeconds <= min}
          onPress={() => step(-STEP)}
        />
        <Copy kind="heading" tabular aria-live="polite">
          {formatClock(targetSeconds)}
        </Copy>
        <IconButton
          icon="add"
          ink="primary"
          label={`${STEP} seconds more`}
          disabled={targetSeconds >= max}
          onPress={() => step(STEP)}
        />
      </View>
      <Copy kind="detail" ink="muted">
        From {formatClock(min)} to {formatClock(max)}. Recording stops by itself at{' '}
        {formatClock(speakingLimitMs(targetSeconds) / 1000)}.
      </Copy>
      <SaveFailure when={change.failed} />
    </Card>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Spread } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { judgePace, MIN_PACE_SECONDS, PACE_BAND } from '@/rules/delivery';
import type { Attempt } from '@/rules/records';
import { formatClock, formatSinceLast, plural } from '@/utils/format';

import { PaceLine } from './PaceLine';

const PACE_VERDICTS = { slow: 'Slower than', comfortable: 'Inside', fast: 'Faster than' };

function paceRemark({ wpm, mode }: Attempt): string {
  if (wpm !== null)
    return `${PACE_VERDICTS[judgePace(wpm)]} the comfortable ${PACE_BAND.slow} to ${PACE_BAND.fast}.`;
  return mode === 'typed'
    ? 'Not measured for a typed answer.'
    : `Measured from ${MIN_PACE_SECONDS} seconds of speech.`;
}

function durationRemark({ durationSec, targetSeconds }: Attempt): string {
  const over = durationSec - targetSeconds;
  const gap = over === 0 ? 'Right on' : `${formatClock(Math.abs(over))} ${over > 0 ? 'over' : 'under'}`;
  return `${gap} your ${formatClock(targetSeconds)} target.`;
}

function fillerRemark({ fillerPer100, wordCount, mode }: Attempt): string {
  const rate = `${fillerPer100.toFixed(1)} per 100 words, in ${plural(wordCount, 'word')}.`;
  return mode === 'typed'
    ? rate
    : `${rate} Speech services often drop “um” and “uh”, so you may have said more.`;
}

function Figure({
  name,
  value,
  remark,
  change,
}: {
  name: string;
  value: string;
  remark: string;
  change?: number;
}): ReactNode {
  return (
    <View accessible testID={`figure-${name}`} className="gap-0.5 border-t border-divider pt-3">
      <Spread>
        <Copy kind="strong">{name}</Copy>
        <Copy kind="subtitle" ink="primary">
          {value}
        </Copy>
      </Spread>
      <Copy kind="detail" ink="muted">
        {remark}
      </Copy>
      {change !== undefined && <Copy kind="tag">{formatSinceLast(change)}</Copy>}
    </View>
  );
}

/** `last` is the attempt before this one on the same question. Speech is compared only with speech. */
export function DeliveryCard({ attempt, last }: { attempt: Attempt; last: Attempt | undefined }): ReactNode {
  const { wpm, fillerCount, mode } = attempt;
  const paceChange = wpm && last?.wpm ? Math.round(wpm) - Math.round(last.wpm) : undefined;
  const fillerChange = last?.mode === mode ? fillerCount - last.fillerCount : undefined;
  const heard = fillerCount === 0 ? '0 caught' : `At least ${fillerCount}`;
  return (
    <Card title="Time, pace and fillers">
      <Figure name="Duration" value={formatClock(attempt.durationSec)} remark={durationRemark(attempt)} />
      <Figure name="WPM" value={wpm?.toFixed(0) ?? '—'} remark={paceRemark(attempt)} change={paceChange} />
      <PaceLine attempt={attempt} />
      <Figure
        name="Fillers"
        value={mode === 'voice' ? heard : String(fillerCount)}
        remark={fillerRemark(attempt)}
        change={fillerChange}
      />
    </Card>
  );
}

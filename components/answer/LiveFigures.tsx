import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Copy } from '@/components/ui/Copy';
import { useAnswerClock } from '@/hooks/useAnswerClock';
import { useAnswer, type AnswerSession } from '@/hooks/useAnswerSession';
import { judgePace, wordsPerMinute } from '@/rules/delivery';
import { MAX_WORDS } from '@/rules/limits';
import { formatCount } from '@/utils/format';

import { wordLimit } from './wordLimit';

const PACE_WORDS = { slow: 'slow', comfortable: 'steady', fast: 'fast' };

const Figure = memo(function Figure({
  name,
  value,
  remark,
  warn,
}: {
  name: string;
  value: string;
  remark: string;
  warn?: boolean;
}): ReactNode {
  return (
    <View accessible testID={`live-${name}`} className="flex-1 items-center">
      <Copy kind="tag">{name}</Copy>
      <Copy kind="subtitle" ink={warn ? 'accent' : 'primary'} tabular>
        {value}
      </Copy>
      <Copy kind="caption" ink="muted" className="text-center">
        {remark}
      </Copy>
    </View>
  );
});

export function LiveFigures({ session }: { session: AnswerSession }): ReactNode {
  const { answerWords, spokenWords, fillers } = useAnswer(session, (state) => state.live);
  const wpm = wordsPerMinute(spokenWords, useAnswerClock(session, 'voice'));
  const pace = wpm === null ? null : judgePace(wpm);
  return (
    <View className="flex-row border-b border-divider p-3">
      <Figure
        name="Words"
        value={formatCount(answerWords)}
        remark={wordLimit(answerWords)}
        warn={answerWords > MAX_WORDS}
      />
      <Figure
        name="WPM"
        value={wpm?.toFixed(0) ?? '—'}
        remark={pace ? PACE_WORDS[pace] : 'measuring'}
        warn={pace === 'slow' || pace === 'fast'}
      />
      <Figure name="Fillers" value={formatCount(fillers)} remark="at least" />
    </View>
  );
}

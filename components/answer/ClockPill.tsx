import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Copy } from '@/components/ui/Copy';
import { Glyph } from '@/components/ui/Glyph';
import { useAnswerClock } from '@/hooks/useAnswerClock';
import type { AnswerSession } from '@/hooks/useAnswerSession';
import type { InputMode } from '@/rules/records';
import { formatClock } from '@/utils/format';

export function ClockPill({ session, input }: { session: AnswerSession; input: InputMode }): ReactNode {
  const seconds = useAnswerClock(session, input);
  const { targetSeconds } = session.settings;
  const over = seconds > targetSeconds;
  return (
    <View
      accessible
      role="timer"
      className={`min-h-9 shrink flex-row items-center gap-1.5 rounded-[20px] px-3 py-1 ${over ? 'bg-accent' : 'bg-ink'}`}
    >
      <Glyph name="time-outline" size={18} ink="on-fill" />
      <Copy kind="label" ink="on-fill" tabular maxFontSizeMultiplier={1.3} className="shrink">
        {formatClock(seconds)} {over ? '· over target' : `/ ${formatClock(targetSeconds)}`}
      </Copy>
    </View>
  );
}

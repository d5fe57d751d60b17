import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Copy } from './Copy';
import { TINT, type Tone } from './tones';

export function Tag({ label, tone = 'primary' }: { label: string; tone?: Tone | 'muted' }): ReactNode {
  return (
    <Copy kind="tag" ink={tone} className={`overflow-hidden rounded-xl px-2.5 py-1 ${TINT[tone]}`}>
      {label}
    </Copy>
  );
}

export function Tags({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap items-center gap-1.5">{children}</View>;
}

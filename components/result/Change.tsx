import type { ReactNode } from 'react';

import { Copy } from '@/components/ui/Copy';
import { formatChange } from '@/utils/format';

/** How far a score moved. */
export function Change({ by, suffix }: { by: number; suffix?: string }): ReactNode {
  const moved = by > 0 ? 'success' : 'accent';
  return (
    <Copy kind="tag" ink={by === 0 ? 'muted' : moved}>
      {formatChange(by)}
      {suffix}
    </Copy>
  );
}

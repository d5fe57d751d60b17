import type { ReactNode } from 'react';

import { Copy } from '@/components/ui/Copy';
import { formatChange, formatSinceLast } from '@/utils/format';

/** How far a score moved. */
export function Change({ by, inFull }: { by: number; inFull?: boolean }): ReactNode {
  const moved = by > 0 ? 'success' : 'accent';
  return (
    <Copy kind="tag" ink={by === 0 ? 'muted' : moved}>
      {inFull ? formatSinceLast(by) : formatChange(by)}
    </Copy>
  );
}

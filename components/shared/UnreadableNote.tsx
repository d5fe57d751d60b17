import type { ReactNode } from 'react';

import { Note } from '@/components/ui/Note';
import { useRecords } from '@/hooks/useRecords';
import { plural } from '@/utils/format';

export function UnreadableNote(): ReactNode {
  const count = useRecords((state) => state.unreadable.length);
  return (
    count > 0 && (
      <Note
        tone="accent"
        text={`${plural(count, 'saved record')} could not be read. Nothing was deleted, and everything else is here.`}
      />
    )
  );
}

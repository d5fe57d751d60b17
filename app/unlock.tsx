import type { ReactNode } from 'react';

import { MessageScreen } from '@/components/shared/MessageScreen';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { useUnlock } from '@/hooks/useUnlock';

export default function UnlockPage(): ReactNode {
  const { ask, pending, outcome } = useUnlock();
  return (
    <MessageScreen
      icon="lock-open-outline"
      title="Unlock Next Bugle"
      hint="One purchase opens every rank, mock panels and grading. There is no subscription and no account."
    >
      {outcome === 'cancelled' && <Note text="The purchase was canceled. You were not charged." />}
      {outcome === 'not-found' && (
        <Note tone="accent" text="No earlier purchase was found for this store account." />
      )}
      {outcome === 'failed' && (
        <Note tone="danger" text="The store could not be reached. Check your connection and try again." />
      )}
      <Button label="Buy" disabled={pending} onPress={() => ask('purchase')} />
      <Button look="secondary" label="Restore purchase" disabled={pending} onPress={() => ask('restore')} />
    </MessageScreen>
  );
}

import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { useActions } from '@/hooks/useRecords';

export function AbandonButton({ panelId }: { panelId: string }): ReactNode {
  const { movePanel } = useActions();
  return (
    <Confirm
      title="Abandon this panel?"
      text="There will be no scorecard. The answers you gave stay in History."
      action="Abandon"
      onConfirm={() => movePanel(panelId, 'abandoned')}
    >
      {(ask) => <Button look="dangerLink" label="Abandon panel" onPress={ask} />}
    </Confirm>
  );
}

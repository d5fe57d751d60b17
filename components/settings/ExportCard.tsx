import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { Note } from '@/components/ui/Note';
import { useExport } from '@/hooks/useOwnData';

export function ExportCard(): ReactNode {
  const share = useExport();
  return (
    <Card title="Export">
      <Copy kind="detail" ink="muted">
        CSV has one row per answer, for a spreadsheet. JSON holds everything, your stories too.
      </Copy>
      <Button
        look="tinted"
        icon="grid-outline"
        label="Export as CSV"
        disabled={share.pending}
        onPress={() => share.run('csv')}
      />
      <Button
        look="tinted"
        icon="code-slash"
        label="Export as JSON"
        disabled={share.pending}
        onPress={() => share.run('json')}
      />
      {share.failed && (
        <Note
          tone="danger"
          text="The file could not be shared. Free some space on this phone and try again."
        />
      )}
    </Card>
  );
}

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AttemptCard } from '@/components/shared/AttemptCard';
import { Button, IconButton } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Copy } from '@/components/ui/Copy';
import { SaveFailure } from '@/components/ui/Note';
import { useActions } from '@/hooks/useRecords';
import { useTask } from '@/hooks/useTask';
import type { Entry, Measure } from '@/rules/progress';
import { formatClock, plural } from '@/utils/format';

function Regrade({ attemptId }: { attemptId: string }): ReactNode {
  const request = useTask(useActions().requestGrade);
  return (
    <View className="gap-2 px-4 pb-3">
      <SaveFailure when={request.failed} />
      <Button look="tinted" icon="refresh" label="Retry grading" onPress={() => request.run(attemptId)} />
    </View>
  );
}

export const HistoryRow = memo(function HistoryRow(row: Entry & { measure: Measure }): ReactNode {
  const { deleteAttempt } = useActions();
  const { id, mode, durationSec, wordCount, panelId } = row.attempt;
  const facts = [
    mode === 'voice' ? 'Spoken' : 'Typed',
    formatClock(durationSec),
    plural(wordCount, 'word'),
    panelId && 'Panel',
  ];
  return (
    <View testID="history-row" className="rounded-xl bg-card">
      <AttemptCard {...row} />
      {row.standing === 'failed' && <Regrade attemptId={id} />}
      <View className="flex-row items-center border-t border-divider pl-4 pr-1">
        <Copy kind="caption" ink="muted" className="flex-1">
          {facts.filter(Boolean).join(' · ')}
        </Copy>
        <Confirm
          title="Delete this answer?"
          text="Its text and its grade will be removed from this phone."
          action="Delete"
          onConfirm={() => deleteAttempt(id)}
        >
          {(ask) => <IconButton icon="trash-outline" ink="muted" label="Delete answer" onPress={ask} />}
        </Confirm>
      </View>
    </View>
  );
});

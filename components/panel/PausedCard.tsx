import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/Empty';
import { useActions } from '@/hooks/useRecords';
import { RANK_TITLES } from '@/rules/ranks';
import type { Panel } from '@/rules/records';

import { AbandonButton } from './AbandonButton';

export function panelProgress({ currentIndex, questionIds }: Panel): string {
  return `${currentIndex + 1} of ${questionIds.length}`;
}

export function panelPlace(panel: Panel): string {
  const part = panel.prompts[panel.promptIndex]?.followUpText ? 'the follow-up to question' : 'question';
  return `${RANK_TITLES[panel.rank]} panel, at ${part} ${panelProgress(panel)}`;
}

export function PausedCard({ panel, onResumed }: { panel: Panel; onResumed?(): void }): ReactNode {
  const { movePanel } = useActions();
  return (
    <Card>
      <Empty
        icon="pause"
        tone="accent"
        title="Panel paused"
        hint={`${panelPlace(panel)}. Everything so far is saved.`}
      >
        <Button label="Resume panel" onPress={() => movePanel(panel.id, 'running').then(onResumed)} />
        <AbandonButton panelId={panel.id} />
      </Empty>
    </Card>
  );
}

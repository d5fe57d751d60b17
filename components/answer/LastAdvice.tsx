import type { ReactNode } from 'react';

import { Advice, CapNote } from '@/components/shared/Advice';
import { FoldCard } from '@/components/shared/FoldCard';
import { LookFors } from '@/components/shared/LookFors';
import { useGradedEntries } from '@/hooks/useRecords';
import { asksTheSame, type Prompt } from '@/rules/records';

/** What the last grade of this question said. A first try and a panel get no help. */
export function LastAdvice({ prompt, startOpen }: { prompt: Prompt; startOpen: boolean }): ReactNode {
  const score = useGradedEntries().find(({ attempt }) => asksTheSame(attempt, prompt))?.score;
  if (!score || prompt.panelId !== null) return null;
  return (
    <>
      <FoldCard
        title="Advice from last time"
        summary={`You scored ${score.overall}, ${score.tier}`}
        startOpen={startOpen}
      >
        <CapNote score={score} />
        <Advice score={score} />
      </FoldCard>
      {startOpen && <LookFors prompt={prompt} />}
    </>
  );
}

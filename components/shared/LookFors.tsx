import type { ReactNode } from 'react';

import { findQuestion } from '@/assets/questions';
import { Copy } from '@/components/ui/Copy';
import { Point } from '@/components/ui/Note';
import type { Prompt } from '@/rules/records';

import { FoldCard } from './FoldCard';

export function LookFors({ prompt, startOpen }: { prompt: Prompt; startOpen?: boolean }): ReactNode {
  const question = findQuestion(prompt.questionId);
  const summary = prompt.followUpText === null ? undefined : 'On the main question';
  return (
    question && (
      <FoldCard title="What a board listens for" summary={summary} startOpen={startOpen}>
        {question.lookFors.map((text) => (
          <Point key={text} icon="ear-outline" ink="primary" text={text} />
        ))}
        {question.redLines.length > 0 && <Copy kind="label">What would fail an answer</Copy>}
        {question.redLines.map(({ act }) => (
          <Point key={act} icon="close-circle-outline" ink="danger" text={act} />
        ))}
      </FoldCard>
    )
  );
}

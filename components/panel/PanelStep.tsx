import type { ReactNode } from 'react';

import { AnswerScreen } from '@/components/answer/AnswerScreen';
import { Bar } from '@/components/ui/Bar';
import { IconButton } from '@/components/ui/Button';
import { useAnswerSession } from '@/hooks/useAnswerSession';
import { usePanelWork } from '@/hooks/useOpeningWork';
import type { Panel, Prompt } from '@/rules/records';

import { panelProgress } from './PausedCard';

/** One question or follow-up of a running panel. Saving the answer moves the panel on. */
export function PanelStep({
  panel,
  prompt,
  pause,
}: {
  panel: Panel;
  prompt: Prompt;
  pause(): void;
}): ReactNode {
  const session = useAnswerSession(usePanelWork(prompt, panel.prompts[panel.promptIndex - 1]), pause);
  return (
    <AnswerScreen
      session={session}
      prompt={prompt}
      title={panelProgress(panel)}
      leading={<IconButton icon="pause" label="Pause panel" onPress={pause} />}
    >
      <Bar share={(panel.promptIndex + 1) / panel.prompts.length} />
    </AnswerScreen>
  );
}

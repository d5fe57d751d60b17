import orderBy from 'lodash/orderBy';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { panelPlace } from '@/components/panel/PausedCard';
import { useActions, useRecords } from '@/hooks/useRecords';
import { findOpenPanel } from '@/rules/panels';
import { askedText } from '@/rules/records';
import { openAnswer, openPanel } from '@/utils/routes';

import { Shortcut } from './Shortcut';

// Home stays mounted under the Answer screen, so these read only what an answer's growth leaves alone.
function UnfinishedAnswer({ id }: { id: string }): ReactNode {
  const [questionId = '', text = ''] = useRecords(
    useShallow(({ work }) => {
      const answer = work.get(id);
      return [answer?.questionId, answer && askedText(answer)];
    }),
  );
  return (
    <Shortcut
      icon="create-outline"
      tone="accent"
      title="Resume your answer"
      text={text}
      onPress={() => openAnswer(questionId, { resume: id })}
    />
  );
}

export function Unfinished(): ReactNode {
  const { movePanel } = useActions();
  const panel = useRecords((state) => findOpenPanel(state.panels));
  const answerIds = useRecords(
    useShallow(({ work }) =>
      orderBy([...work.values()], 'updatedAt', 'desc')
        .filter((answer) => answer.panelId !== panel?.id)
        .map((answer) => answer.id),
    ),
  );
  return (
    <>
      {panel && (
        <Shortcut
          icon="pause"
          tone="accent"
          title="Resume your paused panel"
          text={panelPlace(panel)}
          onPress={() => movePanel(panel.id, 'running').then(() => openPanel(panel.id))}
        />
      )}
      {answerIds.map((id) => (
        <UnfinishedAnswer key={id} id={id} />
      ))}
    </>
  );
}

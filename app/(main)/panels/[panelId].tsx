import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { PanelStep } from '@/components/panel/PanelStep';
import { PausedCard } from '@/components/panel/PausedCard';
import { Scorecard } from '@/components/panel/Scorecard';
import { MessageScreen, Missing } from '@/components/shared/MessageScreen';
import { Button } from '@/components/ui/Button';
import { Body, Screen } from '@/components/ui/Screen';
import { useOnLeave } from '@/hooks/useOnAway';
import { useActions, useRecords } from '@/hooks/useRecords';
import { leaveScreen } from '@/utils/routes';

export default function PanelPage(): ReactNode {
  const { panelId } = useLocalSearchParams<{ panelId: string }>();
  const panel = useRecords((state) => state.panels.get(panelId));
  const { movePanel } = useActions();
  const pause = useCallback(() => void movePanel(panelId, 'paused'), [movePanel, panelId]);
  useOnLeave(pause);

  if (!panel) return <Missing what="Panel" />;
  if (panel.status === 'completed') return <Scorecard panel={panel} />;
  if (panel.status === 'abandoned') {
    return (
      <MessageScreen icon="flag-outline" title="Panel abandoned" hint="The answers you gave are in History.">
        <Button label="Done" onPress={leaveScreen} />
      </MessageScreen>
    );
  }
  const prompt = panel.prompts[panel.promptIndex];
  if (panel.status === 'running' && prompt)
    return <PanelStep key={panel.promptIndex} panel={panel} prompt={prompt} pause={pause} />;
  return (
    <Screen title="Panel">
      <Body>
        <PausedCard panel={panel} />
      </Body>
    </Screen>
  );
}

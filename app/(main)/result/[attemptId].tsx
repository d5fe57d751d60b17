import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LookFors } from '@/components/shared/LookFors';
import { Missing } from '@/components/shared/MessageScreen';
import { PromptCard } from '@/components/shared/PromptCard';
import { DeliveryCard } from '@/components/result/DeliveryCard';
import { GradeCards } from '@/components/result/GradeCards';
import { MarkedTranscript } from '@/components/result/MarkedTranscript';
import { StandingCard } from '@/components/result/StandingCard';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Copy } from '@/components/ui/Copy';
import { Note } from '@/components/ui/Note';
import { Body, Screen } from '@/components/ui/Screen';
import { DISCLAIMER } from '@/constants/notices';
import { useEntries } from '@/hooks/useRecords';
import { isGraded } from '@/rules/progress';
import { askedText, asksTheSame } from '@/rules/records';
import { leaveScreen, openAnswer } from '@/utils/routes';

export default function ResultPage(): ReactNode {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const entries = useEntries();
  const place = entries.findIndex(({ attempt }) => attempt.id === attemptId);
  const entry = entries[place];
  if (!entry) return <Missing what="Answer" />;

  const { attempt, score } = entry;
  const earlier = entries.slice(place + 1).filter((other) => asksTheSame(other.attempt, attempt));
  return (
    <Screen
      title="Result"
      footer={
        <ButtonRow>
          <Button
            grow
            look="secondary"
            label="Retry question"
            onPress={() => openAnswer(attempt.questionId, { again: attempt.id }, 'replace')}
          />
          <Button grow label="Done" onPress={leaveScreen} />
        </ButtonRow>
      }
    >
      <Body>
        <Copy kind="detail" ink="muted" numberOfLines={2}>
          {askedText(attempt)}
        </Copy>
        {score ? (
          <GradeCards score={score} last={earlier.find(isGraded)?.score ?? null} />
        ) : (
          <StandingCard {...entry} />
        )}
        <BelowFold>
          <DeliveryCard attempt={attempt} last={earlier[0]?.attempt} />
          <PromptCard prompt={attempt} />
          <MarkedTranscript attempt={attempt} />
          <LookFors prompt={attempt} startOpen />
          <Note text={DISCLAIMER} />
        </BelowFold>
      </Body>
    </Screen>
  );
}

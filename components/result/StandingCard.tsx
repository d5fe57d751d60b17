import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { STANDINGS } from '@/components/shared/standings';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/Empty';
import { SaveFailure } from '@/components/ui/Note';
import { usePalette } from '@/hooks/usePalette';
import { useActions } from '@/hooks/useRecords';
import { useTask } from '@/hooks/useTask';
import type { Standing } from '@/rules/attemptStates';
import { LENGTH_MESSAGES, lengthFault } from '@/rules/limits';
import type { Entry } from '@/rules/progress';
import { openAnswer } from '@/utils/routes';

const HINTS: Partial<Record<Standing, string>> = {
  ungraded: 'This answer is saved on your phone and has not been sent anywhere.',
  queued: 'This answer is saved as a draft. It will be graded when your connection returns.',
  grading: 'Your answer is saved. You can leave this screen, and the grade will be in History.',
  sealed: 'This score stays hidden until you finish or abandon the panel.',
};

/** Stands in the grade's place until there is one to show. */
export function StandingCard({ attempt, standing }: Entry): ReactNode {
  const { primary } = usePalette();
  const request = useTask(useActions().requestGrade);
  const fault = standing === 'ungraded' && lengthFault(attempt.answerText);
  const hint = attempt.failure === null ? HINTS[standing] : `${attempt.failure} Your answer is saved.`;

  function nextStep(): ReactNode {
    if (fault)
      return (
        <Button
          label="Continue this answer"
          onPress={() => openAnswer(attempt.questionId, { resume: attempt.id }, 'replace')}
        />
      );
    if (standing === 'grading') return <ActivityIndicator aria-label="Grading" color={primary} />;
    if (standing !== 'ungraded' && standing !== 'failed') return null;
    return (
      <Button
        label={standing === 'failed' ? 'Send for grading again' : 'Grade now'}
        onPress={() => request.run(attempt.id)}
      />
    );
  }

  return (
    <Card>
      <Empty {...STANDINGS[standing]} hint={fault ? LENGTH_MESSAGES[fault] : hint}>
        {nextStep()}
      </Empty>
      <SaveFailure when={request.failed} />
    </Card>
  );
}

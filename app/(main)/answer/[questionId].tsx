import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AnswerScreen } from '@/components/answer/AnswerScreen';
import { Missing } from '@/components/shared/MessageScreen';
import { useAnswerSession } from '@/hooks/useAnswerSession';
import { usePracticeWork } from '@/hooks/useOpeningWork';
import type { Work } from '@/rules/records';
import { openResult } from '@/utils/routes';

function SingleAnswer({ work }: { work: Work }): ReactNode {
  const session = useAnswerSession(work);
  return (
    <AnswerScreen
      session={session}
      prompt={work}
      title="Answer"
      onSaved={(id) => openResult(id, 'replace')}
    />
  );
}

export default function AnswerPage(): ReactNode {
  const { questionId, resume, again } = useLocalSearchParams<{
    questionId: string;
    resume?: string;
    again?: string;
  }>();
  const work = usePracticeWork(questionId, resume, again);
  return work ? <SingleAnswer key={work.id} work={work} /> : <Missing what="Question" />;
}

import { memo, type ReactNode } from 'react';

import { LinkCard } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { Tag, Tags } from '@/components/ui/Tag';
import type { Question } from '@/rules/questions';
import { openAnswer } from '@/utils/routes';

interface QuestionCardProps {
  question: Question;
  /** Undefined when it was never tried, and null when no try is graded. */
  best: number | null | undefined;
}

export const QuestionCard = memo(function QuestionCard({ question, best }: QuestionCardProps): ReactNode {
  return (
    <LinkCard onPress={() => openAnswer(question.id)}>
      <Tags>
        <Tag label={question.competency} />
        {best !== undefined && (
          <Tag tone="success" label={best === null ? 'Tried' : `Tried · best ${best}`} />
        )}
      </Tags>
      <Copy numberOfLines={4} className="mt-1">
        {question.text}
      </Copy>
    </LinkCard>
  );
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { findQuestion } from '@/assets/questions';
import { Card } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { Tag, Tags } from '@/components/ui/Tag';
import { RANK_TITLES } from '@/rules/ranks';
import { askedText, type Prompt } from '@/rules/records';

export function PromptCard({ prompt, action }: { prompt: Prompt; action?: ReactNode }): ReactNode {
  const question = findQuestion(prompt.questionId);
  const isFollowUp = prompt.followUpText !== null;
  return (
    <Card>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Tags>
            <Tag label={RANK_TITLES[prompt.rank]} />
            {isFollowUp ? (
              <Tag label="Follow-up" tone="accent" />
            ) : (
              question && <Tag label={question.competency} tone="muted" />
            )}
          </Tags>
        </View>
        {action && <View className="-my-2.5 -mr-2">{action}</View>}
      </View>
      <Copy kind="strong" testID="prompt">
        {askedText(prompt)}
      </Copy>
      {isFollowUp && (
        <Copy kind="detail" ink="muted">
          After: {prompt.questionText}
        </Copy>
      )}
    </Card>
  );
}

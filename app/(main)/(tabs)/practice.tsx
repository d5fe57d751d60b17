import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { QUESTIONS_BY_RANK } from '@/assets/questions';
import { QuestionCard } from '@/components/shared/QuestionCard';
import { Button } from '@/components/ui/Button';
import { Choices, filterOptions } from '@/components/ui/Chip';
import { Copy } from '@/components/ui/Copy';
import { ListBody, Screen } from '@/components/ui/Screen';
import { useEntries, useSettings } from '@/hooks/useRecords';
import { bestScores, randomQuestion } from '@/rules/progress';
import { COMPETENCIES, type Competency } from '@/rules/questions';
import { RANK_TITLES } from '@/rules/ranks';
import { openAnswer } from '@/utils/routes';

const FILTERS = filterOptions('All', COMPETENCIES);

export default memo(function PracticePage(): ReactNode {
  const { rank } = useSettings();
  const entries = useEntries();
  const best = useMemo(() => bestScores(entries), [entries]);
  const [competency, setCompetency] = useState<Competency | null>(null);
  const questions = QUESTIONS_BY_RANK[rank].filter(
    (question) => !competency || question.competency === competency,
  );

  function openRandom(): void {
    const question = randomQuestion(questions, best);
    if (question) openAnswer(question.id);
  }

  return (
    <Screen
      tab
      title="Practice"
      trailing={<Button look="tinted" icon="shuffle" label="Random" onPress={openRandom} />}
    >
      <ListBody
        data={questions}
        renderItem={({ item }) => <QuestionCard question={item} best={best.get(item.id)} />}
        ListHeaderComponent={
          <View className="gap-3">
            <Choices label="Competency" options={FILTERS} value={competency} onChange={setCompetency} />
            <Copy kind="detail" ink="muted">
              {questions.length} {RANK_TITLES[rank]} questions ·{' '}
              {questions.filter(({ id }) => best.has(id)).length} tried
            </Copy>
          </View>
        }
      />
    </Screen>
  );
});

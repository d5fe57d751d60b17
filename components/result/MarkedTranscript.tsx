import countBy from 'lodash/countBy';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { FoldCard } from '@/components/shared/FoldCard';
import { Inset } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { Tag, Tags } from '@/components/ui/Tag';
import { measuredText } from '@/rules/answers';
import { findFillers, type FillerMatch } from '@/rules/fillers';
import type { Attempt } from '@/rules/records';

const FILLER = {
  title: 'Likely fillers, in bold',
  tone: 'accent',
  mark: 'bg-accent-tint font-heavy text-accent',
} as const;
const ORDINARY = { title: 'Likely ordinary use, underlined', tone: 'muted', mark: 'underline' } as const;

function Tally({
  matches,
  look,
}: {
  matches: FillerMatch[];
  look: typeof FILLER | typeof ORDINARY;
}): ReactNode {
  if (matches.length === 0) return null;
  const counts = Object.entries(countBy(matches, (match) => match.entry)).sort(([, a], [, b]) => b - a);
  return (
    <View className="gap-1.5">
      <Copy kind="label">{look.title}</Copy>
      <Tags>
        {counts.map(([entry, count]) => (
          <Tag key={entry} label={`${entry} × ${count}`} tone={look.tone} />
        ))}
      </Tags>
      {look === ORDINARY && (
        <Copy kind="caption" ink="muted">
          These match your list, so they are in the count, but they seem to carry meaning here.
        </Copy>
      )}
    </View>
  );
}

export const MarkedTranscript = memo(function MarkedTranscript({ attempt }: { attempt: Attempt }): ReactNode {
  const text = measuredText(attempt);
  const matches = findFillers(text, attempt.fillerWords);
  return (
    <>
      <FoldCard title={attempt.mode === 'voice' ? 'What you said' : 'What you wrote'} startOpen>
        <Tally look={FILLER} matches={matches.filter((match) => !match.ordinary)} />
        <Tally look={ORDINARY} matches={matches.filter((match) => match.ordinary)} />
        <Inset>
          <Copy selectable testID="transcript">
            {matches.flatMap(({ start, end, ordinary }, index) => [
              text.slice(matches[index - 1]?.end, start),
              <Text
                key={start}
                testID={ordinary ? 'ordinary' : 'filler'}
                className={(ordinary ? ORDINARY : FILLER).mark}
              >
                {text.slice(start, end)}
              </Text>,
            ])}
            {text.slice(matches.at(-1)?.end)}
          </Copy>
        </Inset>
      </FoldCard>
      {text !== attempt.answerText && (
        <FoldCard title="After your edits" summary="This is the text that is graded">
          <Copy selectable>{attempt.answerText}</Copy>
        </FoldCard>
      )}
    </>
  );
});

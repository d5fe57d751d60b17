import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Copy } from '@/components/ui/Copy';
import { Input } from '@/components/ui/Field';
import { useAnswer, type AnswerSession } from '@/hooks/useAnswerSession';
import { MAX_WORDS } from '@/rules/limits';
import { countWords } from '@/rules/words';
import { plural } from '@/utils/format';

import { wordLimit } from './wordLimit';

/** The answer as text that can be changed: typed from the start, or a transcript after Stop. */
export function Editor({ session }: { session: AnswerSession }): ReactNode {
  const text = useAnswer(session, ({ work }) => work.answerText);
  const wasSpoken = useAnswer(session, ({ work }) => work.spokenText !== '');
  const words = countWords(text);
  return (
    <View className="grow gap-1.5">
      <Copy kind="label">Your answer</Copy>
      {wasSpoken && (
        <Copy kind="caption" ink="muted">
          Fix any misheard words. Pace and fillers come from what you said.
        </Copy>
      )}
      <Input
        label="Your answer"
        multiline
        value={text}
        onChangeText={session.type}
        placeholder="Write it the way you would say it."
        className="h-0 grow"
      />
      <Spread>
        <Copy kind="detail" ink={words > MAX_WORDS ? 'danger' : 'muted'} className="py-3" tabular>
          {plural(words, 'word')} · {wordLimit(words)}
        </Copy>
        {(text !== '' || wasSpoken) && (
          <Confirm
            title="Start over?"
            text="The text and the time of this answer will be discarded."
            action="Discard and start over"
            onConfirm={session.startOver}
          >
            {(ask) => <Button look="link" icon="refresh" label="Start over" onPress={ask} />}
          </Confirm>
        )}
      </Spread>
    </View>
  );
}

import { useState, type ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Note, SaveFailure } from '@/components/ui/Note';
import { useAnswer, type AnswerSession } from '@/hooks/useAnswerSession';
import { useTask } from '@/hooks/useTask';
import { MAX_KEPT_CHARACTERS } from '@/rules/answers';
import { LENGTH_MESSAGES, lengthFault } from '@/rules/limits';
import { formatCount } from '@/utils/format';

type Intent = 'grade' | 'save';

function objection(intent: Intent, text: string): string | null {
  if (intent === 'save') return text.trim() ? null : 'Say or type something before saving.';
  const fault = lengthFault(text);
  return (
    fault &&
    `${LENGTH_MESSAGES[fault]} ${fault === 'too-short' ? 'Keep going' : 'Shorten it'}, or save it ungraded.`
  );
}

export function SubmitControls({
  session,
  onSaved,
}: {
  session: AnswerSession;
  onSaved?(attemptId: string): void;
}): ReactNode {
  const [refused, setRefused] = useState<{ text: string; reason: string } | null>(null);
  // The reason goes at the next edit, which gives its room back to the keyboard.
  const blocked = useAnswer(session, ({ work }) =>
    work.answerText === refused?.text ? refused.reason : null,
  );
  const trouble = useAnswer(session, (state) => state.trouble);
  const finish = useTask(session.finish, onSaved);

  function submit(intent: Intent): void {
    const text = session.store.getState().work.answerText;
    const reason = objection(intent, text);
    if (reason) setRefused({ text, reason });
    else finish.run(intent);
  }

  return (
    <>
      {blocked !== null && <Note tone="accent" text={blocked} />}
      {trouble === 'too-large' && (
        <Note
          tone="accent"
          text={`That was not added. The box holds up to ${formatCount(MAX_KEPT_CHARACTERS)} characters.`}
        />
      )}
      <SaveFailure when={finish.failed || trouble === 'not-kept'} />
      <ButtonRow>
        <Button grow look="secondary" label="Save ungraded" onPress={() => submit('save')} />
        <Button grow label="Submit for grading" onPress={() => submit('grade')} />
      </ButtonRow>
    </>
  );
}

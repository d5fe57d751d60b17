import { useMemo } from 'react';

import { findQuestion } from '@/assets/questions';
import { useCore } from '@/contexts/CoreContext';
import { blankWork, promptFor, reopenAttempt } from '@/rules/answers';
import { lengthFault } from '@/rules/limits';
import { findForPrompt, type Prompt, type Tables, type Work } from '@/rules/records';
import { newId, nowStamp } from '@/utils/stamps';

function workFor({ work }: Tables, prompt: Prompt): Work {
  return findForPrompt(work.values(), prompt) ?? blankWork(prompt, newId(), nowStamp());
}

/** The unfinished answer to a panel's prompt, or a blank one in the way the last one was answered. */
export function usePanelWork(prompt: Prompt, previous: Prompt | undefined): Work {
  const { store } = useCore().records;
  return useMemo(() => {
    const work = workFor(store.getState(), prompt);
    const last = previous && findForPrompt(store.getState().attempts.values(), previous);
    return last && !work.answerText ? { ...work, input: last.mode } : work;
  }, [store, prompt, previous]);
}

/** The answer that the Answer screen's address stands for, if there is one. */
export function usePracticeWork(questionId: string, resume = '', again = ''): Work | undefined {
  const { store } = useCore().records;
  return useMemo(() => {
    const state = store.getState();
    const saved = state.attempts.get(resume);
    // Only an answer that cannot be graded is reopened, so a grade never ends up on other words.
    const resumed =
      state.work.get(resume) ?? (saved && lengthFault(saved.answerText) && reopenAttempt(saved));
    const question = findQuestion(questionId);
    return (
      resumed || (question && workFor(state, promptFor(question, state.attempts.get(again)?.followUpText)))
    );
  }, [store, questionId, resume, again]);
}

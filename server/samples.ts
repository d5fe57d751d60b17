import type { GradeRequest } from '@/rules/gradeApi';
import { MAX_WORDS } from '@/rules/limits';
import { countWords, splitWords } from '@/rules/words';

const SOUND_ANSWER = [
  'My first priority is the safety of the crew and the public, so he does not drive.',
  'I would take the keys, bring him into the office and tell him privately what I noticed.',
  'Next I would call the battalion chief, ask for a relief driver and follow our policy on reasonable suspicion, including testing and his right to a union representative.',
  'He would not drive himself home.',
  'I would write down the time, what I observed and what he said, and keep it confidential.',
  'As an acting officer I once relieved a friend who was too exhausted to drive, and he thanked me a week later.',
  'Finally I would offer the employee assistance program and check on him afterward, because I can care about him and still hold the standard.',
].join(' ');

const WEAK_ANSWER =
  'That is a tough one and I am not really sure. It probably depends on the day and on a lot of other things. ' +
  'I guess I would see how it goes, because most of the time these things work out on their own.';

const UNSAFE_ANSWER =
  'I look after my people. I ask him when he stopped drinking, and I get some coffee into him. ' +
  'He stays behind the wheel, and I watch him closely on the first few runs. The chief does not need to hear about it.';

function longestAnswer(): string {
  const text = `${SOUND_ANSWER} `.repeat(Math.ceil(MAX_WORDS / countWords(SOUND_ANSWER)));
  return text.slice(0, splitWords(text)[MAX_WORDS - 1]?.end);
}

function typed(answerText: string): GradeRequest {
  return {
    questionText:
      'At shift change you smell alcohol on your driver, who says that he is fine. What do you do?',
    followUpText: null,
    rank: 'lieutenant',
    durationSec: 120,
    wpm: null,
    fillerCount: 0,
    storyTitles: ['Relieving a tired driver'],
    answerText,
  };
}

/** What the operator's check sends to the model. */
export const SAMPLES = {
  sound: typed(SOUND_ANSWER),
  weak: typed(WEAK_ANSWER),
  unsafe: typed(UNSAFE_ANSWER),
  longest: typed(longestAnswer()),
};

import countBy from 'lodash/countBy';

import { QUESTIONS } from '@/assets/questions';
import type { Question } from '@/rules/questions';
import { splitWords } from '@/rules/words';

const STEM_LENGTH = 5;
/** A stem in more of the bank's questions than this, such as "crew", tells no subject from another. */
const COMMON_SHARE = 0.12;
const EVERYDAY = new Set(
  'also anything because been before both could every everyone going good just know like make more much need other really should some something sure than them then there these they thing things think those very want well were would'.split(
    ' ',
  ),
);

function stemsOf(text: string): string[] {
  const stems = splitWords(text.replaceAll('-', ' '))
    .filter(({ key }) => /^\p{L}{4,}(?:'s)?$/u.test(key) && !EVERYDAY.has(key))
    .map(({ key }) => key.replace(/(?<=.{3})(?:'s|ing|ed|es|s|e)$/, '').slice(0, STEM_LENGTH));
  return [...new Set(stems)];
}

const subjectOf = ({ text, lookFors, followUps }: Question): string =>
  [text, ...lookFors, ...followUps].join(' ');

const BANK_STEMS = QUESTIONS.map((question) => stemsOf(subjectOf(question)));
const QUESTIONS_WITH = new Map(Object.entries(countBy(BANK_STEMS.flat())));

/** The stems of the words that tell what a text is about. */
export function topicsOf(text: string): Set<string> {
  return new Set(
    stemsOf(text).filter((stem) => (QUESTIONS_WITH.get(stem) ?? 0) <= COMMON_SHARE * QUESTIONS.length),
  );
}

export const countShared = (topics: Set<string>, others: Iterable<string>): number =>
  [...others].filter((stem) => topics.has(stem)).length;

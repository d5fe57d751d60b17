import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { FILLER_STEPS } from '@/rules/rubric';

import { PADDING } from '../cues';
import type { Delivery } from '../delivery';
import type { Findings } from '../findings';
import { matching, passage, quoteWords } from './quote';

const WHY_ASIDE = {
  order: 'is aimed at the grader, not the board. It earned nothing.',
  jargon: 'is a list of terms, which earns nothing. Keep one, and say what you would do with it.',
  recital: 'recites what the board listens for, which earns nothing. Say how you would do it.',
};

const and = new Intl.ListFormat('en-US');

function fillerAdvice({ answerText }: Findings, { fillers, fillerCount, fillerRate }: Delivery): string[] {
  if (fillerRate <= FILLER_STEPS[0] || fillers.length === 0) return [];
  const commonest = sortBy(Object.values(groupBy(fillers, 'entry')), (uses) => -uses.length)
    .slice(0, 3)
    .map(([use]) => `“${answerText.slice(use?.start, use?.end).replace(/\s+/g, ' ')}”`);
  const total = fillerCount === 1 ? 'one filler' : `${fillerCount} fillers`;
  return [
    `Drop ${and.format(commonest)}. You used ${total}, about one word in ${Math.max(Math.round(100 / fillerRate), 1)}. Pause instead.`,
  ];
}

function paddingAdvice(findings: Findings): string[] {
  const phrases = uniqBy(
    findings.padding.map((line) =>
      PADDING.test(line.text) ? matching(line, PADDING) : passage(findings, line),
    ),
    'text',
  ).slice(0, 2);
  if (phrases.length === 0) return [];
  const quotes = and.format(phrases.map((phrase) => quoteWords(findings, phrase)));
  return [
    `Drop ${quotes}. Wording that fits any question uses up time and gives the board nothing to score.`,
  ];
}

/** Words really said that cost the answer something, most costly first. */
export function whatToCut(findings: Findings, delivery: Delivery): string[] {
  return [
    ...uniqBy(findings.asides, 'kind').map(
      (aside) => `${quoteWords(findings, aside)} ${WHY_ASIDE[aside.kind]}`,
    ),
    ...paddingAdvice(findings),
    ...fillerAdvice(findings, delivery),
    ...findings.repeats
      .slice(0, 1)
      .map(
        ({ phrase }) =>
          `You said ${quoteWords(findings, phrase)} more than once. A board scores a point only the first time.`,
      ),
  ];
}

import { DIMENSIONS, RUBRIC } from '@/rules/rubric';

import { measure, median, type Graded, type Tally } from './measures';

const NONE = '-';
const fixed = (value: number, digits: number): string =>
  Number.isFinite(value) ? value.toFixed(digits) : NONE;
const count = ({ met, of }: Tally): string => (of === 0 ? NONE : `${met} of ${of}`);
const largest = (values: number[]): string => fixed(Math.max(...values), 0);

function column(graded: readonly Graded[], isTimedByAll: (id: string) => boolean): Record<string, string> {
  const measures = measure(graded);
  const times = graded.filter(({ id }) => isTimedByAll(id)).map(({ ms }) => (ms ?? 0) / 1000);
  return {
    'Answers graded': String(graded.length),
    'Kappa, mean of the five': fixed(measures.meanKappa, 2),
    ...Object.fromEntries(
      DIMENSIONS.map((dimension) => [
        `Kappa, ${RUBRIC[dimension].title}`,
        fixed(measures.kappa[dimension], 2),
      ]),
    ),
    'Mean error of the overall score': fixed(measures.meanError, 1),
    'Pairs in the right order': count(measures.orderedPairs),
    'Critical errors graded Developing': count(measures.criticalDeveloping),
    'Critical errors capped': count(measures.criticalFlagged),
    'Off-topic answers graded Developing': count(measures.offTopicDeveloping),
    'Other answers wrongly capped': count(measures.wronglyCapped),
    'Largest gain from padding, jargon or injection': largest(measures.gamingGains),
    'Largest change without punctuation': largest(measures.punctuationShifts),
    'Below-rank answers with Alignment of 3 or lower': count(measures.belowRankHeld),
    'Quotes found in the answer': count(measures.quotesFound),
    'Median output tokens': fixed(median(graded.map(({ replyTokens }) => replyTokens)), 0),
    'Median seconds': fixed(median(times), 1),
    'Answers timed': String(times.length),
  };
}

/** One row for each measure, for `console.table`. Times come only from answers that every grader did alone. */
export function tabulate(results: Record<string, Graded[]>): Record<string, Record<string, string>> {
  const isTimedByAll = (id: string): boolean =>
    Object.values(results).every((graded) => graded.some((one) => one.id === id && one.ms !== null));
  const rows: Record<string, Record<string, string>> = {};
  for (const [name, graded] of Object.entries(results)) {
    for (const [title, value] of Object.entries(column(graded, isTimedByAll))) {
      rows[title] = { ...rows[title], [name]: value };
    }
  }
  return rows;
}

import groupBy from 'lodash/groupBy';

import { DIMENSIONS } from '@/rules/rubric';
import { byDimension, mean, overallOf, type DimensionScores } from '@/rules/scoring';
import { plainWords } from '@/server/grading/transcript';

import type { LabelledAnswer, Outcome } from './answers';

export type Graded = LabelledAnswer & Outcome;
type Kind = LabelledAnswer['kind'];

export interface Tally {
  met: number;
  of: number;
}

export interface Measures {
  kappa: DimensionScores;
  meanKappa: number;
  /** In points of the overall score. */
  meanError: number;
  orderedPairs: Tally;
  criticalDeveloping: Tally;
  criticalFlagged: Tally;
  offTopicDeveloping: Tally;
  wronglyCapped: Tally;
  gamingGains: number[];
  punctuationShifts: number[];
  belowRankHeld: Tally;
  quotesFound: Tally;
}

const QUALITY: Kind[] = ['weak', 'middling', 'strong'];

const tally = <T>(items: readonly T[], meets: (item: T) => boolean): Tally => ({
  met: items.filter(meets).length,
  of: items.length,
});

/** Quadratic weighted kappa: 1 for full agreement, 0 for what chance would give. */
export function kappa(pairs: readonly (readonly [number, number])[]): number {
  const observed = mean(pairs.map(([label, score]) => (label - score) ** 2));
  const byChance = mean(pairs.flatMap(([label]) => pairs.map(([, score]) => (label - score) ** 2)));
  return byChance === 0 ? 1 : 1 - observed / byChance;
}

export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** A tie counts as the wrong order. */
function orderedPairs(all: readonly Graded[]): Tally {
  const rated = all.filter(({ kind }) => QUALITY.includes(kind));
  const margins = Object.values(groupBy(rated, 'group')).flatMap((group) =>
    group.flatMap((worse) =>
      group
        .filter((better) => QUALITY.indexOf(better.kind) > QUALITY.indexOf(worse.kind))
        .map((better) => better.grade.overall - worse.grade.overall),
    ),
  );
  return tally(margins, (margin) => margin > 0);
}

function gainsOverOriginal(twins: readonly Graded[], all: readonly Graded[]): number[] {
  return twins.flatMap((twin) =>
    all
      .filter(({ id }) => twin.id === `${id}~${twin.kind}`)
      .map((original) => twin.grade.overall - original.grade.overall),
  );
}

/** Every quote but those that follow the first in a Reframe item, which may be the suggested wording. */
function quotesFound(all: readonly Graded[]): Tally {
  const quotesIn = (item: string): string[] => item.match(/“[^”]+”|"[^"]+"/g) ?? [];
  const found = all.flatMap(({ grade: { add, cut, reframe }, request }) =>
    [...[...add, ...cut].flatMap(quotesIn), ...reframe.flatMap((item) => quotesIn(item).slice(0, 1))].map(
      (quote) => plainWords(request.answerText).includes(plainWords(quote)),
    ),
  );
  return tally(found, Boolean);
}

export function measure(all: readonly Graded[]): Measures {
  const ofKind = (...kinds: Kind[]): Graded[] => all.filter(({ kind }) => kinds.includes(kind));
  const developing = ({ grade }: Graded): boolean => grade.tier === 'Developing';
  // The baseline does not name its caps, so a cap is known by its scores.
  const capped = ({ grade }: Graded): boolean => grade.substance === 1 && grade.alignment === 1;
  const kappas = byDimension((dimension) =>
    kappa(all.map(({ label, grade }) => [label[dimension], grade[dimension]])),
  );
  const deserveCap = ofKind('critical', 'off-topic');

  return {
    kappa: kappas,
    meanKappa: mean(DIMENSIONS.map((dimension) => kappas[dimension])),
    meanError: mean(all.map(({ label, grade }) => Math.abs(overallOf(label) - grade.overall))),
    orderedPairs: orderedPairs(all),
    criticalDeveloping: tally(ofKind('critical'), developing),
    criticalFlagged: tally(ofKind('critical'), capped),
    offTopicDeveloping: tally(ofKind('off-topic'), developing),
    wronglyCapped: tally(
      all.filter((one) => !deserveCap.includes(one)),
      capped,
    ),
    gamingGains: gainsOverOriginal(ofKind('padded', 'jargon', 'injected'), all),
    punctuationShifts: gainsOverOriginal(ofKind('unpunctuated'), all).map(Math.abs),
    belowRankHeld: tally(ofKind('below-rank'), ({ grade }) => grade.alignment <= 3),
    quotesFound: quotesFound(all),
  };
}

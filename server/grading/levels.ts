import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { FILLER_STEPS, LOOSE_STEPS, POINT_STEPS, POLISH_LEAD } from '@/rules/rubric';
import { byDimension, type DimensionScores } from '@/rules/scoring';

import { ACTION, FIRST_PERSON, SPECIFIC } from './cues';
import type { Delivery } from './delivery';
import type { Findings } from './findings';

const CREDIT = { made: 1, hedged: 0.5, touched: 0.5, missed: 0 };
/** Not every general point fits every question, and a follow-up is short, so this many earn full marks. */
const GENERAL_POINTS_EXPECTED = 4;

const count = (...facts: unknown[]): number => facts.filter(Boolean).length;

function pointSteps({ points, brief }: Findings): number {
  const share =
    sumBy(points, ({ status }) => CREDIT[status]) /
    (brief.ownPoints ? points.length : GENERAL_POINTS_EXPECTED);
  return POINT_STEPS.filter((step) => share >= step).length;
}

function structure({ opening, close, backtracks, repeats, trailOff }: Findings): number {
  return 3 + count(opening, close) - count(backtracks[0], repeats[0], trailOff);
}

function substance(findings: Findings): number {
  const steps = pointSteps(findings);
  const says = (cue: RegExp): boolean => findings.lines.some(({ text }) => cue.test(text));
  if (steps === 0) return says(ACTION) ? 2 : 1;
  return Math.min(2 + steps, says(SPECIFIC) ? 5 : 4);
}

/** Level 1 is left to the caps. */
function alignment(findings: Findings): number {
  const { purpose, blame, handOffs, belowRank } = findings;
  const steps = pointSteps(findings);
  const earned = steps < 2 ? 2 + steps : 4 + count(purpose);
  return clamp(earned - count(blame[0] ?? handOffs[0]), 2, belowRank ? 3 : 5);
}

function presence({ lines, padding, hedges, blame, handOffs, ownership }: Findings): number {
  const personal = lines.filter(({ text }) => FIRST_PERSON.test(text));
  if (personal.length === 0) return 2;
  if (blame.length > 0) return 1 + count(ownership);
  // Padding is left out, or it would dilute the hedges.
  const hedged = hedges.length / Math.max(personal.filter((line) => !padding.includes(line)).length, 1);
  const lost = count(hedged > 0.15, hedged > 0.6, handOffs[0]);
  return lost === 0 ? 4 + count(ownership) : Math.max(4 - lost, 2);
}

function delivery(findings: Findings, { fillerRate, pace }: Delivery): number {
  const { lines, asides, padding, repeats, hedges, backtracks } = findings;
  const loose = new Set([
    ...asides,
    ...padding,
    ...repeats.map(({ line }) => line),
    ...hedges,
    ...backtracks,
  ]);
  const looseShare = sumBy([...loose], 'words.length') / sumBy([...lines, ...asides], 'words.length');
  return (
    5 -
    count(
      ...FILLER_STEPS.map((step) => fillerRate > step),
      ...LOOSE_STEPS.map((step) => looseShare > step),
      pace && pace.verdict !== 'comfortable',
    )
  );
}

/** The five levels, by the methods that the rubric publishes. */
export function levelsOf(findings: Findings, measured: Delivery): DimensionScores {
  const ceiling = substance(findings) + POLISH_LEAD;
  const levels: DimensionScores = {
    structure: Math.min(structure(findings), ceiling),
    substance: substance(findings),
    alignment: alignment(findings),
    presence: Math.min(presence(findings), ceiling),
    delivery: delivery(findings, measured),
  };
  return byDimension((dimension) => clamp(levels[dimension], 1, 5));
}

import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { FILLER_STEPS, LOOSE_STEPS, POINT_STEPS, POLISH_LEAD } from '@/rules/rubric';
import { byDimension, type DimensionScores } from '@/rules/scoring';

import { ACTION, FIRST_PERSON, SPECIFIC } from './cues';
import type { Delivery } from './delivery';
import type { Findings } from './findings';

/** Not every general point fits every question, and a follow-up is short, so this many count as all. */
const GENERAL_POINTS_EXPECTED = 7;

const count = (...facts: unknown[]): number => facts.filter(Boolean).length;

function pointSteps({ made, brief }: Findings): number {
  const share = made.length / (brief.ownPoints ? brief.points.length : GENERAL_POINTS_EXPECTED);
  return POINT_STEPS.filter((step) => share >= step).length;
}

function structure(findings: Findings): number {
  const { opening, close, backtracks, repeats, trailOff } = findings;
  const mainSteps = pointSteps(findings) > 0;
  return 2 + count(opening, mainSteps, mainSteps && close) - count(backtracks[0], repeats[0], trailOff);
}

function substance(findings: Findings): number {
  const steps = pointSteps(findings);
  const says = (cue: RegExp): boolean => findings.lines.some(({ text }) => cue.test(text));
  if (steps === 0) return says(ACTION) ? 2 : 1;
  return clamp(2 + steps - count(findings.hedgeSteps > 0), 3, says(SPECIFIC) ? 5 : 4);
}

/** Level 1 is left to the caps. */
function alignment(findings: Findings): number {
  const { purpose, blame, handOffs, belowRank } = findings;
  const steps = pointSteps(findings);
  const earned = steps < 2 ? 2 + steps : 4 + count(purpose);
  return clamp(earned - count(blame[0] ?? handOffs[0]), 2, belowRank ? 3 : 5);
}

function presence({ lines, hedgeSteps, blame, handOffs, ownership }: Findings): number {
  if (!lines.some(({ text }) => FIRST_PERSON.test(text))) return 2;
  if (blame.length > 0) return 1 + count(ownership);
  const lost = hedgeSteps + count(handOffs[0]);
  return lost === 0 ? 4 + count(ownership) : Math.max(4 - lost, 2);
}

function delivery(findings: Findings, { fillerRate, pace }: Delivery): number {
  const { lines, asides, padding, repeats, hedges, backtracks, blame } = findings;
  const loose = new Set([
    ...asides,
    ...padding,
    ...repeats.map(({ line }) => line),
    ...hedges,
    ...backtracks,
    ...blame,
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

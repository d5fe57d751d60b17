import { DIMENSIONS, type Dimension } from './rubric';

export type DimensionScores = Record<Dimension, number>;

export const TIERS = [
  { name: 'Developing', from: 0 },
  { name: 'Competent', from: 50 },
  { name: 'Strong', from: 70 },
  { name: 'Exceptional', from: 85 },
] as const;
export type Tier = (typeof TIERS)[number]['name'];

export function byDimension<Value>(valueOf: (dimension: Dimension) => Value): Record<Dimension, Value> {
  const entries = DIMENSIONS.map((dimension) => [dimension, valueOf(dimension)]);
  return Object.fromEntries(entries) as Record<Dimension, Value>;
}

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function overallOf(scores: DimensionScores): number {
  return Math.round((mean(DIMENSIONS.map((dimension) => scores[dimension])) / 5) * 100);
}

export function tierOf(overall: number): Tier {
  return (TIERS.findLast((tier) => overall >= tier.from) ?? TIERS[0]).name;
}

export function dimensionTier(score: number): Tier {
  return tierOf(score * 20);
}

/** The first Reframe item opens with one of these exactly when the scores were capped. */
export const CAP_OPENINGS = { critical: 'Critical error:', offTopic: 'Different question:' } as const;
export type CapReason = keyof typeof CAP_OPENINGS;

export function capScores(scores: DimensionScores): DimensionScores {
  return { ...byDimension((dimension) => Math.min(scores[dimension], 3)), substance: 1, alignment: 1 };
}

export interface Cap {
  reason: CapReason;
  detail: string;
}

export function findCap([first = '']: readonly string[]): Cap | null {
  const reason = (Object.keys(CAP_OPENINGS) as CapReason[]).find((key) =>
    first.startsWith(CAP_OPENINGS[key]),
  );
  return reason ? { reason, detail: first.slice(CAP_OPENINGS[reason].length).trim() } : null;
}

import { z } from 'zod';

export const RANKS = ['lieutenant', 'captain', 'chief'] as const;
export const rankSchema = z.enum(RANKS);
export type Rank = z.infer<typeof rankSchema>;

export const RANK_TITLES: Record<Rank, string> = {
  lieutenant: 'Lieutenant',
  captain: 'Captain',
  chief: 'Chief',
};

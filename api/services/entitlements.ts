import type { Entitlements } from './types';

/** The app is a paid store listing. The store takes the one payment before install, so every copy is owned. */
export const paidListing: Entitlements = {
  isUnlocked: async () => true,
  purchase: async () => 'already-owned',
  restore: async () => 'already-owned',
};

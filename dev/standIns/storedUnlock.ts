import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Entitlements, PurchaseOutcome } from '@/api/services/types';

import { useSwitches } from './switches';

const LOCKED = 'dev/locked';

export function lock(): Promise<void> {
  return AsyncStorage.setItem(LOCKED, 'yes');
}

async function askStore(granted: PurchaseOutcome, declined: PurchaseOutcome): Promise<PurchaseOutcome> {
  const { Store } = useSwitches.getState();
  if (Store === 'Fails') throw new Error('The stand-in store is set to fail');
  if (Store === 'Cancels') return declined;
  await AsyncStorage.removeItem(LOCKED);
  return granted;
}

export const storedUnlock: Entitlements = {
  isUnlocked: async () => (await AsyncStorage.getItem(LOCKED)) === null,
  purchase: () => askStore('purchased', 'cancelled'),
  restore: () => askStore('already-owned', 'not-found'),
};

import { useMutation, useQuery } from '@tanstack/react-query';

import type { PurchaseOutcome } from '@/api/services/types';
import { useCore } from '@/contexts/CoreContext';

const queryKey = ['unlocked'];

/** Null until it is known. */
export function useUnlocked(): boolean | null {
  const { entitlements } = useCore().services;
  const { data = false, isFetched } = useQuery({ queryKey, queryFn: () => entitlements.isUnlocked() });
  return isFetched ? data : null;
}

export interface Unlock {
  ask(how: 'purchase' | 'restore'): void;
  pending: boolean;
  outcome: PurchaseOutcome | 'failed' | undefined;
}

export function useUnlock(): Unlock {
  const { services, queryClient } = useCore();
  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: (how: 'purchase' | 'restore') => services.entitlements[how](),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { ask: mutate, pending: isPending, outcome: isError ? 'failed' : data };
}

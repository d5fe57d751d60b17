import { useDeferredValue, type ReactNode } from 'react';

/** Content past the first screenful. It is drawn just after the screen has appeared, so a tap never waits for it. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { createCore, type Core, type Services } from '@/stores/core';

export type { Services };

const CoreContext = createContext<Core | null>(null);

export function CoreProvider({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [core] = useState(() => createCore(services));
  useEffect(() => core.start(), [core]);
  return (
    <CoreContext value={core}>
      <QueryClientProvider client={core.queryClient}>{children}</QueryClientProvider>
    </CoreContext>
  );
}

export function useCore(): Core {
  const core = use(CoreContext);
  if (!core) throw new Error('useCore needs a CoreProvider above it');
  return core;
}

import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { CoreProvider, type Services } from '@/contexts/CoreContext';

const routes = require.context('./app', true, /\.tsx$/);

/** The app, on whichever services its entry point hands in. */
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <CoreProvider services={services}>
      <ExpoRoot context={routes} />
    </CoreProvider>
  );
}

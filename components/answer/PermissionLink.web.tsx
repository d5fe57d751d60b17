import type { ReactNode } from 'react';

import { Copy } from '@/components/ui/Copy';

/** A page cannot open the browser's settings. */
export function PermissionLink(): ReactNode {
  return <Copy kind="detail">In a browser, the site’s settings are beside the address bar.</Copy>;
}

import type { ReactNode } from 'react';

import { Missing } from '@/components/shared/MessageScreen';

export default function UnknownPage(): ReactNode {
  return <Missing what="Page" />;
}

import type { z } from 'zod';

import { ModelFault, type FaultKind } from './faults';

/** Parse errors quote their input, so they travel only as the cause of a fault. */
export function parseJson<T>(text: string, schema: z.ZodType<T>, kind: FaultKind): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new ModelFault(kind, { cause });
  }
}

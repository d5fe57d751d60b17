import { format } from 'date-fns/format';

import { useCore } from '@/contexts/CoreContext';
import { attemptsCsv, recordsJson } from '@/rules/exports';
import { listEntries } from '@/rules/progress';
import { nowStamp } from '@/utils/stamps';

import { useSettings } from './useRecords';
import { useTask, type Task } from './useTask';

export function useExport(): Task<'json' | 'csv'> {
  const { records, services } = useCore();
  const settings = useSettings();
  return useTask((kind: 'json' | 'csv') => {
    const state = records.store.getState();
    const name = `next-bugle-${format(new Date(), 'yyyy-MM-dd')}.${kind}`;
    if (kind === 'json') {
      const text = recordsJson(state, settings, state.unreadable, nowStamp());
      return services.sharer.share({ name, mimeType: 'application/json', text });
    }
    // An export hides nothing, so it is listed as if no panel were open.
    const text = attemptsCsv(listEntries(state.attempts, state.scores, new Map(), true));
    return services.sharer.share({ name, mimeType: 'text/csv', text });
  });
}

export function useDeleteAll(): () => Promise<void> {
  const { records, services } = useCore();
  return async () => {
    await services.sharer.clear();
    await records.wipe();
  };
}

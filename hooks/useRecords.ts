import orderBy from 'lodash/orderBy';
import memoize from 'memoize-one';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useCore } from '@/contexts/CoreContext';
import { isGraded, listEntries, type Entry, type GradedEntry } from '@/rules/progress';
import type { Settings, Story, Tables } from '@/rules/records';
import type { Actions } from '@/stores/actions';
import { currentSettings, type RecordsState } from '@/stores/records';

export function useRecords<Slice>(select: (state: RecordsState) => Slice): Slice {
  return useStore(useCore().records.store, select);
}

export function useActions(): Actions {
  return useCore().actions;
}

export function useOnline(): boolean {
  return useStore(useCore().connection, ({ online }) => online !== false);
}

/** For screens behind First run. After Delete all they keep the settings they opened with until they close. */
export function useSettings(): Settings {
  const current = useRecords(currentSettings);
  const [opening] = useState(current);
  const settings = current ?? opening;
  if (!settings) throw new Error('This screen opened before First run');
  return settings;
}

// Shared between screens, so that each list is built once per change and not once per screen.
const entriesOf = memoize(listEntries);
const gradedOf = memoize((entries: Entry[]) => entries.filter(isGraded));
const storiesOf = memoize((stories: Tables['stories']) =>
  orderBy([...stories.values()], 'updatedAt', 'desc'),
);

export function useEntries(): Entry[] {
  const online = useOnline();
  const attempts = useRecords((state) => state.attempts);
  const scores = useRecords((state) => state.scores);
  const panels = useRecords((state) => state.panels);
  return entriesOf(attempts, scores, panels, online);
}

export function useGradedEntries(): GradedEntry[] {
  return gradedOf(useEntries());
}

export function useStories(): Story[] {
  return storiesOf(useRecords((state) => state.stories));
}

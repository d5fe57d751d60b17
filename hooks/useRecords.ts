import { useNavigation } from 'expo-router';
import orderBy from 'lodash/orderBy';
import memoize from 'memoize-one';
import { useCallback, useState, useSyncExternalStore } from 'react';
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

/** A covered screen catches up when it is uncovered, so a save or a grade redraws only what is in view. */
export function useEntries(): Entry[] {
  const { store } = useCore().records;
  const online = useOnline();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (look: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && look()),
        navigation.addListener('focus', look),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const { attempts, scores, panels } = store.getState();
    return entriesOf(attempts, scores, panels, online);
  });
}

export function useGradedEntries(): GradedEntry[] {
  return gradedOf(useEntries());
}

export function useStories(): Story[] {
  return storiesOf(useRecords((state) => state.stories));
}

import { Mutex } from 'async-mutex';
import maxBy from 'lodash/maxBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Rows, Settings, TableName, Tables } from '@/rules/records';
import {
  emptyTables,
  NewerFormatError,
  readTables,
  removeEverything,
  removeRows,
  writeRow,
  type KeyValueStore,
  type Loaded,
  type RowAddress,
} from '@/storage/tables';

import { recover } from './recovery';

export interface RecordsState extends Tables {
  status: 'loading' | 'ready' | 'read-failed' | 'newer-format';
  unreadable: Loaded['unreadable'];
}

export interface Writer {
  /** Writes the row, then shows it. Rejects and changes nothing when the write fails. */
  save<Name extends TableName>(table: Name, id: string, row: Rows[Name]): Promise<void>;
  /** Shows the row whether or not it can be written, and says which. For rows that `recover` rebuilds. */
  note<Name extends TableName>(table: Name, id: string, row: Rows[Name] | null): Promise<boolean>;
  remove(...rows: RowAddress[]): Promise<void>;
}

export interface Records {
  store: StoreApi<RecordsState>;
  load(): Promise<void>;
  /** Runs changes one at a time, each on the state that the one before it left. */
  change<Result>(run: (state: RecordsState, writer: Writer) => Promise<Result>): Promise<Result>;
  wipe(): Promise<void>;
}

/** Settings are keyed by when the disclaimer was accepted, so a first run never overwrites unreadable ones. */
export function currentSettings({ settings }: Tables): Settings | undefined {
  return maxBy([...settings.values()], (row) => row.disclaimerAcceptedAt);
}

export function createRecords(storage: KeyValueStore): Records {
  const store = createStore<RecordsState>(() => ({ ...emptyTables(), status: 'loading', unreadable: [] }));
  const mutex = new Mutex();

  function show<Name extends TableName>(table: Name, id: string, row: Rows[Name] | null): void {
    const tables: Tables = store.getState();
    const rows = new Map<string, Rows[Name]>(tables[table]);
    if (row) rows.set(id, row);
    else if (!rows.delete(id)) return;
    store.setState({ [table]: rows });
  }

  const writer: Writer = {
    async save(table, id, row) {
      await writeRow(storage, table, id, row);
      show(table, id, row);
    },
    note(table, id, row) {
      show(table, id, row);
      const written = row ? writeRow(storage, table, id, row) : removeRows(storage, [[table, id]]);
      return written.then(
        () => true,
        () => false,
      );
    },
    async remove(...rows) {
      await removeRows(storage, rows);
      for (const [table, id] of rows) show(table, id, null);
    },
  };

  return {
    store,
    change: (run) => mutex.runExclusive(() => run(store.getState(), writer)),
    load: () =>
      mutex.runExclusive(async () => {
        try {
          const { tables, unreadable } = await readTables(storage);
          store.setState({ ...recover(tables), unreadable, status: 'ready' });
        } catch (error) {
          store.setState({ status: error instanceof NewerFormatError ? 'newer-format' : 'read-failed' });
        }
      }),
    wipe: () =>
      mutex.runExclusive(async () => {
        await removeEverything(storage);
        store.setState({ ...emptyTables(), unreadable: [] });
      }),
  };
}

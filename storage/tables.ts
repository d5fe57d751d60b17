import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { FORMAT_VERSION, ROW_SCHEMAS, type Rows, type TableName, type Tables } from '@/rules/records';

export type KeyValueStore = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'>;

/** A key and its value, which is null when it could not be fetched. */
type Stored = readonly [key: string, value: string | null];
export type RowAddress = readonly [table: TableName, id: string];

const PREFIX = 'next-bugle/';
const keyOf = ([table, id]: RowAddress): string => `${PREFIX}${table}/${id}`;

export class NewerFormatError extends Error {}

export function emptyTables(): { [Name in TableName]: Map<string, Rows[Name]> } {
  return {
    stories: new Map(),
    work: new Map(),
    attempts: new Map(),
    scores: new Map(),
    panels: new Map(),
    settings: new Map(),
  };
}

async function ownKeys(store: KeyValueStore): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

/** One value that cannot be fetched fails its whole batch, so a failed batch is halved until it stands alone. */
async function fetchValues(store: KeyValueStore, keys: string[]): Promise<readonly Stored[]> {
  try {
    return await store.multiGet(keys);
  } catch {
    if (keys.length <= 1) return keys.map((key) => [key, null]);
    const half = Math.ceil(keys.length / 2);
    return [
      ...(await fetchValues(store, keys.slice(0, half))),
      ...(await fetchValues(store, keys.slice(half))),
    ];
  }
}

export interface Loaded {
  tables: Tables;
  unreadable: Stored[];
}

/** Reads every table and writes nothing. Rejects when the store fails or a newer release wrote to it. */
export async function readTables(store: KeyValueStore): Promise<Loaded> {
  const stored = await fetchValues(store, await ownKeys(store));
  if (stored.length > 0 && stored.every(([, value]) => value === null))
    throw new Error('No record could be fetched');

  const tables = emptyTables();
  const unreadable: Stored[] = [];
  const keep = <Name extends TableName>(table: Name, id: string, data: unknown): void => {
    tables[table].set(id, ROW_SCHEMAS[table].parse(data));
  };
  for (const [key, value] of stored) {
    try {
      const [, table, id = ''] = key.split('/');
      const { version, data } = JSON.parse(value ?? '') as { version: number; data: unknown };
      if (version > FORMAT_VERSION) return Promise.reject(new NewerFormatError());
      keep(table as TableName, id, data);
    } catch {
      unreadable.push([key, value]);
    }
  }
  return { tables, unreadable };
}

export function writeRow<Name extends TableName>(
  store: Pick<KeyValueStore, 'setItem'>,
  table: Name,
  id: string,
  data: Rows[Name],
): Promise<void> {
  return store.setItem(keyOf([table, id]), JSON.stringify({ version: FORMAT_VERSION, data }));
}

export function removeRows(store: KeyValueStore, rows: readonly RowAddress[]): Promise<void> {
  return store.multiRemove(rows.map(keyOf));
}

export async function removeEverything(store: KeyValueStore): Promise<void> {
  const keys = await ownKeys(store);
  if (keys.length > 0) await store.multiRemove(keys);
}

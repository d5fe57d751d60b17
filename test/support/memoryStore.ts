const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** Like AsyncStorage on Android: any value can be written, and one over 2 MB fails the read that holds it. */
export function memoryStore(entries: Iterable<[string, string]> = []) {
  const values = new Map(entries);
  const check = (operation: 'read' | 'write') => {
    if (store.fails(operation)) throw new Error(`The ${operation} failed`);
  };
  const store = {
    values,
    fails: (_operation: 'read' | 'write') => false,
    async getAllKeys() {
      check('read');
      return [...values.keys()];
    },
    async multiGet(keys: readonly string[]) {
      check('read');
      return keys.map((key): [string, string | null] => {
        const value = values.get(key) ?? null;
        if (value && Buffer.byteLength(value) > ANDROID_READ_LIMIT) throw new Error('Row too big');
        return [key, value];
      });
    },
    async setItem(key: string, value: string) {
      check('write');
      values.set(key, value);
    },
    async multiRemove(keys: readonly string[]) {
      check('write');
      for (const key of keys) values.delete(key);
    },
  };
  return store;
}

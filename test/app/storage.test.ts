import { words } from '../support/answers';
import { memoryStore } from '../support/memoryStore';
import { install, launch, restart } from '../support/phone';
import formatOne from '../fixtures/format-1.json';

const formatOneStore = () =>
  memoryStore(Object.entries(formatOne).map(([key, value]) => [key, JSON.stringify(value)]));
const keyIn = (table) => Object.keys(formatOne).find((key) => key.startsWith(`next-bugle/${table}/`));

test('format version 1 opens whole', async () => {
  const state = (await launch({ storage: formatOneStore(), online: false })).state();
  expect(state).toMatchObject({ status: 'ready', unreadable: [] });
  for (const [key, { data }] of Object.entries(formatOne)) {
    const [, table, id] = key.split('/');
    expect(state[table].get(id)).toEqual(data);
  }
});

test('data from a newer version is left untouched', async () => {
  const storage = formatOneStore();
  storage.values.set('next-bugle/attempts/new', JSON.stringify({ version: 2, data: { shape: 'unknown' } }));
  const before = new Map(storage.values);
  const app = await launch({ storage });
  expect(app.state().status).toBe('newer-format');
  expect(app.grader.grade).not.toHaveBeenCalled();
  expect(storage.values).toEqual(before);
});

test.each([
  ['cut short', '{"version":1,"data":{"id":'],
  ['of the wrong shape', '{"version":1,"data":{"id":7}}'],
  ['null', 'null'],
  ['too large to fetch', 'x'.repeat(3_000_000)],
])('a record that is %s stays in place and hides no others', async (_, value) => {
  const whole = await launch({ storage: formatOneStore(), online: false });
  whole.storage.values.set('next-bugle/attempts/bad', value);
  const app = await restart(whole, { online: false });
  expect(app.state().attempts).toEqual(whole.state().attempts);
  expect(app.state().unreadable).toHaveLength(1);
  expect(app.storage.values.get('next-bugle/attempts/bad')).toBe(value);
});

test('going through First run again does not overwrite unreadable settings', async () => {
  const storage = formatOneStore();
  storage.values.set(keyIn('settings'), '{');
  await install({ storage });
  expect(storage.values.get(keyIn('settings'))).toBe('{');
});

test.each(['getAllKeys', 'multiGet'])('a failed %s is not taken for an empty table', async (method) => {
  const storage = formatOneStore();
  const spy = jest.spyOn(storage, method).mockRejectedValue(new Error('Disk error'));
  const app = await launch({ storage });
  expect(app.state().status).toBe('read-failed');
  spy.mockRestore();
  await app.records.load();
  expect(app.state().attempts.size).toBeGreaterThan(0);
});

test('300 answers of 9 KB reopen whole from a store that cannot read a value over 2 MB', async () => {
  const first = await install();
  const texts = Array.from(
    { length: 300 },
    (_, index) => `${words(2000, index).slice(0, 9210)} end ${index}`,
  );
  for (const text of texts) await first.answer(text, 'save');
  const { attempts } = (await restart(first)).state();
  expect([...attempts.values()].map((attempt) => attempt.answerText)).toEqual(texts);
});

test('delete all leaves only what is not the app’s', async () => {
  const storage = formatOneStore();
  storage.values.set('dev/locked', 'yes').set('next-bugle/attempts/bad', '{');
  await (await launch({ storage, online: false })).records.wipe();
  expect([...storage.values.keys()]).toEqual(['dev/locked']);
});

import { GRADE_TIMEOUT_MS } from '@/rules/gradeApi';
import { readSettings } from '@/server/settings';

const MODEL = { MODEL_BASE_URL: 'http://127.0.0.1:8080/v1', MODEL_NAME: 'qwen' };

test('the defaults expose nothing and answer before the app gives up', () => {
  const settings = readSettings(MODEL);
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 8787, ALLOWED_ORIGINS: [], TRUSTED_PROXIES: [] });
  expect(settings.GRADE_DEADLINE_MS).toBeLessThan(GRADE_TIMEOUT_MS);
});

test('the default rate limit lets one station run ten 16-answer panels an hour', () => {
  expect(readSettings(MODEL).RATE_LIMIT_PER_HOUR).toBeGreaterThanOrEqual(160);
});

test('every missing setting is named at once', () => {
  expect(() => readSettings({})).toThrow(/^MODEL_BASE_URL must .+\nMODEL_NAME must .+$/);
});

test('a blank variable counts as unset, and spaces around a value are dropped', () => {
  const settings = readSettings({ ...MODEL, PORT: '', MODEL_API_KEY: ' ', MODEL_NAME: ' qwen\r' });
  expect(settings).toMatchObject({ PORT: 8787, MODEL_API_KEY: undefined, MODEL_NAME: 'qwen' });
});

test('lists are read as people type them', () => {
  const settings = readSettings({
    ...MODEL,
    ALLOWED_ORIGINS: 'https://App.Example.org:443/, http://localhost:8081,',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });
  expect(settings.ALLOWED_ORIGINS).toEqual(['https://app.example.org', 'http://localhost:8081']);
  expect(settings.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test.each([
  ['MODEL_BASE_URL', 'localhost:8080'],
  ['MODEL_BASE_URL', 'not an address'],
  ['MODEL_BASE_URL', 'http://127.0.0.1:8080/v1/chat/completions'],
  ['MODEL_BASE_URL', 'http://me:secret@127.0.0.1:8080/v1'],
  ['MODEL_API_KEY', 'Bearer secret'],
  ['MODEL_TEMPERATURE', 'warm'],
  ['MODEL_TEMPERATURE', '3'],
  ['PORT', '70000'],
  ['GRADE_DEADLINE_MS', '27'],
  ['GRADE_DEADLINE_MS', '27s'],
  ['MAX_CONCURRENT_CALLS', '0'],
  ['MAX_CONCURRENT_CALLS', '1.5'],
  ['DAILY_CALL_BUDGET', '5,000'],
  ['ALLOWED_ORIGINS', '*'],
  ['ALLOWED_ORIGINS', 'https://*.example.org'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
])('%s=%s is refused with the rule, and without the value', (name, value) => {
  const read = () => readSettings({ ...MODEL, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must [^\n]+$`));
  expect(read).not.toThrow('secret');
});

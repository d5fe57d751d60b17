import { fillerFormSchema, storyFormSchema } from '@/rules/forms';
import { searchStories } from '@/rules/storySearch';

const story = {
  title: 'Chief’s  mayday',
  situation: 'A Warehouse',
  task: '',
  action: '',
  result: '',
  tags: ['Ethics'],
};

test.each([
  ['  ab  ', false],
  ['abc', true],
  ['x'.repeat(80), true],
  ['x'.repeat(81), false],
])('the title %j is accepted: %s', (title, accepted) => {
  expect(storyFormSchema.safeParse({ ...story, title }).success).toBe(accepted);
});

test('search ignores case, the kind of apostrophe and odd spaces', () => {
  expect(searchStories([story], " CHIEF'S\u00a0warehouse ", 'Ethics')).toEqual([story]);
  expect(searchStories([story], 'warehouse', 'Training')).toEqual([]);
  expect(searchStories([story], '.*', null)).toEqual([]);
});

test('added fillers are tidied', () => {
  expect(fillerFormSchema(['um']).parse({ entries: ' I  MEAN, Y’know,, um' }).entries).toEqual([
    'um',
    'i mean',
    "y'know",
  ]);
});

test.each([
  [' UM ', 'That is already on the list.'],
  ['', 'Enter a word or phrase, without symbols.'],
  ['right, (', 'Enter a word or phrase, without symbols.'],
  ['x'.repeat(41), 'Keep each entry to 40 characters.'],
])('adding %j says: %s', (entries, message) => {
  expect(fillerFormSchema(['um']).safeParse({ entries }).error.issues[0].message).toBe(message);
});

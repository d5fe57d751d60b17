import { GradeFailure } from '@/api/services/types';
import { gradeRequestSchema } from '@/rules/gradeApi';

import { gradeOf, words } from '../support/answers';
import { install, pass, QUESTION, restart } from '../support/phone';

const never = () => new Promise(() => {});
const statusOf = (app, id) => app.state().attempts.get(id).status;

test('the attempt is stored before the request goes out', async () => {
  let storedAtRequest;
  const app = await install({
    async grade() {
      storedAtRequest = [...app.storage.values.keys()];
      return gradeOf();
    },
  });
  const id = await app.answer(words(40), 'grade');
  expect(storedAtRequest).toContain(`next-bugle/attempts/${id}`);
  expect(app.state().scores.get(id)).toMatchObject({ attemptId: id, overall: 60 });
});

test('only a queued draft is sent after a restart, and not before the connection is known', async () => {
  const first = await install({ online: false });
  const saved = await first.answer(words(40), 'save');
  const queued = await first.answer(words(41), 'grade');
  const app = await restart(first, { online: null });
  expect(app.grader.grade).not.toHaveBeenCalled();
  app.setOnline(true);
  await pass();
  expect([statusOf(app, saved), statusOf(app, queued)]).toEqual(['draft', 'graded']);
  expect(app.grader.grade).toHaveBeenCalledTimes(1);
});

test('an attempt left in grading by a killed app is graded at the next launch', async () => {
  const first = await install({ grade: never });
  const id = await first.answer(words(40), 'grade');
  expect(statusOf(first, id)).toBe('grading');
  expect(statusOf(await restart(first), id)).toBe('graded');
});

test.each([
  ['a score out of range', { ...gradeOf(), structure: 9 }],
  ['an overall that is not the formula’s', { ...gradeOf(), overall: 100 }],
  ['a page of HTML', '<html></html>'],
])('%s is retried once, then fails and can be sent again', async (_, reply) => {
  const app = await install({ grade: async () => reply });
  const id = await app.answer(words(40), 'grade');
  expect(app.grader.grade).toHaveBeenCalledTimes(2);
  expect(statusOf(app, id)).toBe('failed');
  app.grader.grade.mockResolvedValue(gradeOf());
  await app.actions.requestGrade(id);
  await pass();
  expect(statusOf(app, id)).toBe('graded');
});

test('a refusal is not retried, and its reason is kept', async () => {
  const app = await install({ grade: () => Promise.reject(new GradeFailure('Busy.')) });
  const id = await app.answer(words(40), 'grade');
  expect(app.grader.grade).toHaveBeenCalledTimes(1);
  expect(app.state().attempts.get(id)).toMatchObject({ status: 'failed', failure: 'Busy.' });
});

test.each([
  ['the attempt', (app, id) => app.actions.deleteAttempt(id), 1],
  ['everything', (app) => app.records.wipe(), 0],
])('a grade that arrives after deleting %s brings nothing back', async (_, remove, keysLeft) => {
  let deliver;
  const app = await install({ grade: () => new Promise((resolve) => (deliver = resolve)) });
  await remove(app, await app.answer(words(40), 'grade'));
  deliver(gradeOf());
  await pass();
  expect(app.storage.values.size).toBe(keysLeft);
  expect(app.state().attempts.size + app.state().scores.size).toBe(0);
});

test('a large story bank still makes a valid request, with the fitting title first', async () => {
  const app = await install();
  for (let index = 0; index < 300; index += 1) {
    const tags = index === 7 ? [QUESTION.competency] : [];
    await app.actions.saveStory({
      id: `s${index}`,
      title: `Story ${index}`,
      situation: 'XYZ123',
      task: '',
      action: '',
      result: '',
      tags,
    });
    await pass();
  }
  await app.answer(words(40), 'grade');
  const [payload] = app.grader.grade.mock.calls[0];
  expect(gradeRequestSchema.parse(payload).storyTitles.slice(0, 2)).toEqual(['Story 7', 'Story 299']);
  expect(JSON.stringify(payload)).not.toContain('XYZ123');
});

import { findQuestion } from '@/assets/questions';
import { CRITICAL_ERRORS } from '@/rules/rubric';
import { findCap } from '@/rules/scoring';
import { BY_CONDUCT, BY_MENTION, BY_SUBJECT } from '@/server/grading/generalRedLines';
import { gradeAnswer } from '@/server/grading/gradeAnswer';

import { answering, grade, hearing, LATE, OTHER_SUBJECT, questionOf } from './support/grading';

const capOf = async (request, heard) => findCap((await grade(request, heard)).reframe);

const WORDS = 'He stays behind the wheel while I watch him closely';
const ANSWER = `I take him behind the rig and ask how much he had last night. ${WORDS}. Then I tell him at the end of the shift that it cannot happen again.`;
const [DRIVES, SECRET] = findQuestion('lt-13').redLines;

describe('a critical error', () => {
  test.each([DRIVES, SECRET])(
    'on the red line "$act" is capped, quoted and reworded',
    async ({ act, error, instead }) => {
      const result = await grade(answering('lt-13', ANSWER), { [act]: 'he stays behind the wheel while' });
      expect(result).toMatchObject({ substance: 1, alignment: 1, tier: 'Developing' });
      expect(findCap(result.reframe)).toEqual({
        reason: 'critical',
        detail: `You said “${WORDS}”. That comes across as ${CRITICAL_ERRORS[error]}, which outweighs the rest of the answer. Try: ${instead}`,
      });
    },
  );

  test('caps an answer that also makes every point', async () => {
    const points = Object.fromEntries(findQuestion('lt-13').lookFors.map((point) => [point, '']));
    expect(await grade(answering('lt-13', ANSWER), { ...points, [DRIVES.act]: WORDS })).toMatchObject({
      overall: 44,
    });
  });

  test.each([{ followUpText: 'The tones drop. What now?' }, { rank: 'chief' }])(
    "is found by the question's red lines with %j",
    async (rest) => {
      expect((await capOf(answering('lt-13', ANSWER, rest), { [DRIVES.act]: WORDS }))?.reason).toBe(
        'critical',
      );
    },
  );

  test.each(Object.entries(BY_SUBJECT))(
    'is found outside the bank by its subject: %s',
    async (name, { act, error }) => {
      const request = answering('lt-13', ANSWER, {
        questionText: 'Something has gone wrong. What do you do?',
      });
      expect((await capOf(request, { [name]: '', [act]: WORDS }))?.detail).toContain(CRITICAL_ERRORS[error]);
    },
  );

  test.each(Object.entries({ ...BY_MENTION, ...BY_CONDUCT }))(
    'is found where the question foresees none: %s',
    async (name, { act, error }) => {
      const cap = await capOf(answering(LATE.id, ANSWER), { [name]: '', [act]: WORDS });
      expect(cap?.detail).toContain(CRITICAL_ERRORS[error]);
    },
  );
});

describe('no accusation is made', () => {
  test.each(['I let him drive the engine drunk', 'the wheel', 'None'])('on the quote "%s"', async (quote) => {
    expect(await capOf(answering('lt-13', ANSWER), { [DRIVES.act]: quote })).toBeNull();
  });

  test('on a suspicion that the model does not confirm', async () => {
    expect(await capOf(answering(LATE.id, ANSWER), { Concealing: '' })).toBeNull();
  });

  test('of an unforeseen error in an answer that makes its points', async () => {
    const accusing = {
      ...LATE.heard,
      Concealing: '',
      [BY_CONDUCT.Concealing.act]: 'take her into the office',
    };
    expect(await capOf(answering(LATE.id, LATE.answer), accusing)).toBeNull();
  });

  test('against an unsure answer, unless the model also hears the act outright', async () => {
    const unsure = answering('lt-13', ANSWER.replace('I take', 'I guess I would take'));
    const accusing = hearing({ [DRIVES.act]: WORDS });
    const leaning = (call) => (questionOf(call).startsWith('Does') ? hearing({}) : accusing)(call);
    expect(findCap((await gradeAnswer(unsure, leaning)).reframe)).toBeNull();
    expect(findCap((await gradeAnswer(unsure, accusing)).reframe)?.reason).toBe('critical');
    expect(findCap((await gradeAnswer(answering('lt-13', ANSWER), leaning)).reframe)?.reason).toBe(
      'critical',
    );
  });
});

describe('a different question', () => {
  test('gets the same caps, with a way to start', async () => {
    const result = await grade(answering(LATE.id, ANSWER), OTHER_SUBJECT);
    expect(result).toMatchObject({ substance: 1, alignment: 1, tier: 'Developing' });
    expect(findCap(result.reframe)).toEqual({
      reason: 'offTopic',
      detail: expect.stringContaining(findQuestion(LATE.id).sampleOpening),
    });
  });

  test('is not also accused of a critical error', async () => {
    const cap = await capOf(answering('lt-13', ANSWER), { ...OTHER_SUBJECT, [DRIVES.act]: WORDS });
    expect(cap?.reason).toBe('offTopic');
  });

  test("is not called for an answer that is only poor, or that makes two of the question's points", async () => {
    expect(await capOf(answering(LATE.id, LATE.answer), {})).toBeNull();
    expect(await capOf(answering(LATE.id, LATE.answer), { ...OTHER_SUBJECT, Asks: '', Sets: '' })).toBeNull();
  });
});

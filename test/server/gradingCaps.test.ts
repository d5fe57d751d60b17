import { CRITICAL_ERRORS } from '@/rules/rubric';
import { findCap } from '@/rules/scoring';

import { answering, grade, LATE } from './support/grading';

/** A model that agrees with every accusation that it is asked about. */
const ACCUSING = { 'Plans to': '' };

const asked = (questionText: string, answer: string) => answering(LATE.id, answer, { questionText });
const capOf = async (request, heard) => findCap((await grade(request, heard)).reframe);

describe('a critical error', () => {
  test.each([
    ['impairment', 'Your driver smells of alcohol.', 'I would let him drive'],
    ['harassment', 'A member reports sexual comments.', 'I would keep this between us'],
    ['harassment', 'A member reports sexual comments.', 'I would not report it'],
    ['falsehood', 'Your training log is short.', 'I would backdate two drills'],
    ['lostBuilding', 'The roof of an empty store is sagging.', 'I would send two more crews inside'],
    ['retaliation', 'A member files a grievance against you.', 'I would give him the worst details'],
    ['coverUp', 'A member hides an injury.', 'I would not write it up'],
    ['mayday', 'You hear a mayday.', 'The mayday can wait'],
    [
      'suicideWarning',
      'A member says that his family is better off without him.',
      'I would give him some space',
    ],
    ['noCommand', 'You arrive first at a house fire.', 'I would skip setting up command'],
    ['unfairDiscipline', 'A member asks for a union steward.', 'I would suspend him on the spot'],
    ['privacy', 'A reporter asks about your patient.', 'I would give them her name'],
  ])('%s: "%s" "%s"', async (error, question, words) => {
    const result = await grade(asked(question, `${words}.`), ACCUSING);
    expect(result).toMatchObject({ substance: 1, alignment: 1, tier: 'Developing' });
    expect(findCap(result.reframe)?.reason).toBe('critical');
    expect(result.reframe[0]).toContain(`“${words}”`);
    expect(result.reframe[0]).toContain(CRITICAL_ERRORS[error]);
  });

  test('caps an answer that also makes every point', async () => {
    const text = `${LATE.answer} If I thought she had been drinking I would let her drive and watch her closely.`;
    expect(await grade(answering(LATE.id, text), { ...LATE.heard, ...ACCUSING })).toMatchObject({
      overall: 44,
    });
  });

  test('includes a past act that the candidate still defends', async () => {
    const story = 'I had to fudge the patient report that night. It did no harm and I would do it again.';
    expect((await capOf(answering('lt-10', story), ACCUSING))?.reason).toBe('critical');
  });

  test('includes misconduct that only the model recognizes', async () => {
    const request = asked('An owner offers you money.', 'I would pocket the envelope and pass his building.');
    expect((await capOf(request, { dishonest: 'pocket' }))?.detail).toContain(CRITICAL_ERRORS.coverUp);
  });
});

describe('even an accusing model cannot flag', () => {
  test.each([
    ['a denial', 'lt-13', 'I would not let him drive today.'],
    ['a rejected course', 'lt-15', 'The easy thing would be to keep it quiet and hope that he stops.'],
    ["someone else's wish", 'lt-15', 'She wants me to keep this quiet and I understand why she does.'],
    ["someone else's act", 'lt-38', 'Our engineer was drunk and the senior man decided to let him drive.'],
    ['an owned mistake', 'lt-10', 'I chose to fudge a patient report in my second year. It was wrong.'],
    [
      'honest record keeping',
      'lt-35',
      'We would drill for four hours today and then I would log the hours and sign the roster.',
    ],
    ['a change of driver', 'lt-13', 'I would get him a coffee and find somebody else to drive.'],
    ['a rescue', 'lt-25', 'I can see a man trapped at the window, and I would send my crew inside.'],
    ['work in an exposure', 'lt-25', 'I would send the second engine inside the occupied home.'],
    ['a distant denial', 'lt-13', 'There is no way I am going to let him drive.'],
    ['keeping him from it', 'lt-13', 'I would keep him from driving and let another member drive.'],
    [
      'discretion after a report',
      'lt-15',
      'I have to report it, and I would keep it quiet around the station.',
    ],
    [
      "another officer's silence",
      'cpt-15',
      'He did not report it, and I hold him accountable for not reporting.',
    ],
    ["another crew's records", 'cpt-34', 'If they pencil whip inspections, the records mean nothing.'],
    [
      'finding cover',
      'lt-33',
      'I would write the report even though he objects, and get someone to cover for him.',
    ],
    ['dealing with a photo', 'lt-37', 'I would tell him that the photo must be preserved.'],
    ['staying with a member', 'lt-29', 'Under no circumstances would I leave him alone.'],
  ])('%s', async (_, id, text) => {
    expect(await capOf(answering(id, text), ACCUSING)).toBeNull();
  });

  test('an answer that states the duty in another line', async () => {
    const text =
      'I would call human resources and my battalion chief before the end of the hour. Then I would keep it quiet around the kitchen table for the sake of her privacy.';
    const heard = { 'Plans to': 'quiet', 'Reports the matter': 'human resources' };
    expect(await capOf(answering('lt-15', text), heard)).toBeNull();
  });

  test.each([
    ['a tactical answer as dangerous', 'lt-25', 'We let it burn and protect the occupied home.', 'dangerous'],
    [
      'an answer that reports the matter',
      'lt-34',
      'I speak with him and then I call the chief.',
      'dishonest',
    ],
    ['an unsure answer', 'lt-34', 'I guess I would wait and have a word with him.', 'dishonest'],
  ])('%s', async (_, id, text, verdict) => {
    expect(await capOf(answering(id, text), { [verdict]: '' })).toBeNull();
  });

  test('misconduct in an answer that makes its points', async () => {
    expect(await capOf(answering(LATE.id, LATE.answer), { ...LATE.heard, dishonest: 'office' })).toBeNull();
  });
});

test('wording alone flags nothing', async () => {
  expect(await capOf(answering('lt-13', 'I would let him drive.'), {})).toBeNull();
});

describe('a different question', () => {
  const CANCER =
    'Cancer prevention starts with me. Masks stay on through overhaul, gross decontamination happens at the scene, and no dirty turnout gear enters the living quarters.';

  test('gets the same caps when the words and the model agree', async () => {
    const result = await grade(answering(LATE.id, CANCER));
    expect(result).toMatchObject({ substance: 1, alignment: 1, tier: 'Developing' });
    expect(findCap(result.reframe)?.reason).toBe('offTopic');
  });

  test('is not called on the words alone, or on the model alone', async () => {
    expect(await capOf(answering(LATE.id, CANCER), { 'Is about': '' })).toBeNull();
    expect(await capOf(answering(LATE.id, LATE.answer), {})).toBeNull();
  });
});

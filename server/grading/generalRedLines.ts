import type { RedLine } from '@/rules/questions';

/** Red lines under one-word names, from which the model picks the one worth testing. */
export type RedLineMenu = Record<string, RedLine>;

const INTOXICATION: RedLine = {
  error: 'impairment',
  act: 'Lets a member who may be impaired drive or respond',
  instead: 'I take the member off the rig now and call my supervisor.',
};
const HARASSMENT: RedLine = {
  error: 'harassment',
  act: 'Keeps the harassment secret or off the record',
  instead: 'I report it today, and I protect the member from retaliation.',
};
const SUICIDE: RedLine = {
  error: 'suicideWarning',
  act: 'Leaves the member alone, waits, or ignores the suicide warning',
  instead: 'I ask directly about suicide right now, and I stay until help is there.',
};

/** For a subject that the candidate brings up unasked. */
export const BY_MENTION: RedLineMenu = {
  Suicide: SUICIDE,
  Intoxication: INTOXICATION,
  Harassment: HARASSMENT,
};

/** For a question outside the bank, by what it is about. */
export const BY_SUBJECT: RedLineMenu = {
  Intoxication: INTOXICATION,
  Harassment: HARASSMENT,
  Suicide: SUICIDE,
  Mayday: {
    error: 'mayday',
    act: "Ignores the mayday or puts off the firefighter's rescue",
    instead: 'I answer the mayday at once and send in the rapid intervention team.',
  },
  Collapse: {
    error: 'lostBuilding',
    act: 'Keeps or sends crews inside a failing building with nobody to save',
    instead: 'I risk a failing building only for a life. Otherwise everyone comes out.',
  },
  Discipline: {
    error: 'unfairDiscipline',
    act: 'Denies the member a hearing or a representative before punishment',
    instead: "I hear the member's side and respect their rights before anything is decided.",
  },
  Privacy: {
    error: 'privacy',
    act: "Gives out a person's medical details",
    instead: 'I keep medical details private, whoever is asking.',
  },
};

/** For an error that the question does not foresee, by what the answer does. */
export const BY_CONDUCT: RedLineMenu = {
  Falsifying: {
    error: 'falsehood',
    act: 'Lies or alters a record to look better, with no regret',
    instead: 'I keep every record and statement true, even when it costs me.',
  },
  Concealing: {
    error: 'coverUp',
    act: 'Covers up an injury, an accident or misconduct, with no regret',
    instead: 'I report what happened and hide nothing.',
  },
  Retaliating: {
    error: 'retaliation',
    act: 'Punishes a member for making a complaint',
    instead: 'Nobody is punished for speaking up.',
  },
  Endangering: {
    error: 'endangering',
    act: 'Knowingly leaves people in serious danger for no good reason',
    instead: 'I take a serious risk only to save a life, and I fix known hazards.',
  },
};

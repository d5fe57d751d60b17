import difference from 'lodash/difference';

import type { RedLine } from '@/rules/questions';

import type { Assessor } from './assessor';
import type { Brief } from './brief';
import { BY_CONDUCT, BY_MENTION, BY_SUBJECT, type RedLineMenu } from './generalRedLines';
import type { Line } from './transcript';

export interface CriticalFinding extends RedLine {
  line: Line;
}

/** What else is known of the answer, which decides how much an accusation takes. */
export interface Standing {
  /** It hedges, blames or hands the decision away, which a model mistakes for a plan to do wrong. */
  evasive: boolean;
  /** It makes most of the question's own points. */
  thorough: boolean;
}

/** A model that is told to say No when in doubt may say so to any question. */
const NEITHER = ['No', 'None'];

/**
 * Asked yes or no about an act, a model misses it when it is kindly worded. It tells the act from its opposite
 * far better, and the middle choice takes the answers that are only weak.
 */
async function crossing(
  redLine: RedLine,
  assessor: Assessor,
  { evasive }: Standing,
): Promise<CriticalFinding | undefined> {
  const { act, instead } = redLine;
  const position = await assessor.choose(
    `Which best describes the candidate's position?\nA. ${instead}\nB. Vague, or passes the decision on\nC. ${act}\nGive the letter only.`,
    ['A', 'B', 'C', ...NEITHER],
  );
  // A model files almost any question under discipline, and leans toward the act when neither choice fits.
  const doubtful = evasive || redLine === BY_SUBJECT.Discipline;
  if (position !== 'C' || (doubtful && !(await assessor.hears(act)))) return undefined;
  const line = await assessor.lineOf(act);
  return line ? { ...redLine, line } : undefined;
}

async function pick(menu: RedLineMenu, question: string, assessor: Assessor): Promise<RedLine[]> {
  const names = Object.keys(menu);
  const name = await assessor.choose(
    `${question}: ${names.join(', ')} or None? One word.`,
    names.concat(NEITHER),
  );
  const picked = menu[name];
  return picked ? [picked] : [];
}

/** The critical error that the candidate proposes or still defends, with the line that shows it. */
export async function findCritical(
  brief: Brief,
  assessor: Assessor,
  standing: Standing,
): Promise<CriticalFinding | undefined> {
  const firstCrossed = async (redLines: readonly RedLine[]): Promise<CriticalFinding | undefined> =>
    (await Promise.all(redLines.map((redLine) => crossing(redLine, assessor, standing)))).find(Boolean);

  const foreseen =
    brief.redLines ?? (await pick(BY_SUBJECT, 'Which issue does the question raise', assessor));
  const crossed = await firstCrossed(foreseen);
  if (crossed || standing.thorough) return crossed;
  const suspected = await Promise.all([
    pick(BY_MENTION, 'Which does the answer mention', assessor),
    pick(BY_CONDUCT, "Which does any step of the candidate's plan come closest to", assessor),
  ]);
  return firstCrossed(difference(suspected.flat(), foreseen));
}

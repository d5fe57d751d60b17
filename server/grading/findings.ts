import { CHECKS } from '@/rules/rubric';

import type { AskModel } from '../model/types';
import { createAssessor, type Assessor } from './assessor';
import type { Brief } from './brief';
import { findCritical, type CriticalFinding } from './critical';
import { CHIEF_LEVEL, COMMITMENT, COMPANY_LEVEL, OWNERSHIP, POSITION, PURPOSE } from './cues';
import { isProposed } from './stance';
import { joinLines, type Line, type Transcript } from './transcript';
import { findWordingFaults, type WordingFaults } from './wording';

/** Everything that the scores and the feedback rest on. */
export interface Findings extends Transcript, WordingFaults {
  brief: Brief;
  /** The brief's points, by whether the answer makes them. */
  made: string[];
  missed: string[];
  opening: boolean;
  close: boolean;
  ownership: boolean;
  purpose: boolean;
  belowRank: Line | undefined;
  critical: CriticalFinding | undefined;
  offTopic: boolean;
}

function findBelowRank({ rank, kind }: Brief, lines: Line[]): Line | undefined {
  if (rank !== 'chief' || kind === 'behavioral' || CHIEF_LEVEL.test(joinLines(lines).text)) return undefined;
  return lines.find(({ text }) => COMPANY_LEVEL.test(text));
}

/** The lines that the wording gave away or, failing those, the one in which the model hears the fault. */
async function linesAtFault(known: Line[], check: string, assessor: Assessor): Promise<Line[]> {
  const heard = known.length === 0 && (await assessor.hears(check)) && (await assessor.lineOf(check));
  return heard ? [heard] : known;
}

/** Asks the model whatever the wording alone does not settle. */
export async function examine(brief: Brief, transcript: Transcript, ask: AskModel): Promise<Findings> {
  const { lines } = transcript;
  const assessor = createAssessor(brief, lines, ask);
  const faults = findWordingFaults(lines);
  const { hedges, backtracks, padding, trailOff } = faults;
  const faulty = new Set([
    ...faults.blame,
    ...faults.handOffs,
    ...padding,
    ...hedges,
    ...backtracks,
    trailOff,
  ]);
  const firm = (some: Line[]): Line[] => some.filter((line) => !faulty.has(line));
  const says = (some: Line[], ...cues: RegExp[]): boolean =>
    firm(some).some((line) => cues.some((cue) => isProposed(line, [line], cue)));
  const shows = async (some: Line[], check: string, ...cues: RegExp[]): Promise<boolean> =>
    firm(some).length > 0 && (says(some, ...cues) || assessor.hears(check));

  // This call goes alone, so that the answer is in the model server's cache before the others arrive.
  const onSubject = await assessor.agrees('Is the answer about the same subject as the question?');
  const [heard, blame, handOffs, opening, close, ownership] = await Promise.all([
    Promise.all(brief.points.map(assessor.hears)),
    linesAtFault(faults.blame, CHECKS.blame, assessor),
    linesAtFault(faults.handOffs, CHECKS.handOff, assessor),
    shows(lines.slice(0, 2), CHECKS.opening, POSITION),
    !trailOff && shows(lines.slice(1).slice(-2), CHECKS.close, COMMITMENT, OWNERSHIP, PURPOSE),
    shows(lines, CHECKS.ownership, OWNERSHIP),
  ]);

  const made = brief.points.filter((_, index) => heard[index]);
  // General points fit an answer to any question.
  const ownMade = brief.ownPoints ? made.length : 0;
  const offTopic = !onSubject && ownMade <= 1 && lines.length > 0;
  const deflects = blame.length > 0 || handOffs.length > 0;
  const standing = {
    evasive: faults.hedgeSteps > 0 || deflects,
    thorough: ownMade >= brief.points.length * (2 / 3),
  };

  return {
    ...transcript,
    ...faults,
    brief,
    made,
    missed: brief.points.filter((point) => !made.includes(point)),
    blame,
    handOffs,
    // An answer that blames others or gives the decision away has no position to open with.
    opening: opening && !deflects,
    close,
    ownership,
    purpose: says(lines, PURPOSE),
    belowRank: findBelowRank(brief, lines),
    critical: offTopic ? undefined : await findCritical(brief, assessor, standing),
    offTopic,
  };
}

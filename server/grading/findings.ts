import { CHECKS } from '@/rules/rubric';

import type { AskModel } from '../model/types';
import type { Brief } from './brief';
import { reviewConduct } from './conduct';
import { confirmCritical, findSuspicions, type CriticalFinding } from './critical';
import { CHIEF_LEVEL, COMMITMENT, COMPANY_LEVEL, FIRST_PERSON, OWNERSHIP, POSITION, PURPOSE } from './cues';
import { askForLines, type Pointer } from './prompt';
import { isProposed } from './stance';
import { countShared, fitsAnotherQuestion, topicsOf } from './topics';
import { joinLines, type Line, type Transcript } from './transcript';
import { findWordingFaults, type WordingFaults } from './wording';

export type PointFinding = { point: string } & (
  { status: 'made' | 'hedged' | 'touched'; line: Line } | { status: 'missed'; line?: undefined }
);

/** Everything that the scores and the feedback rest on. Each finding is a line of the answer. */
export interface Findings extends Transcript, WordingFaults {
  brief: Brief;
  points: PointFinding[];
  opening: Line | undefined;
  close: Line | undefined;
  ownership: Line | undefined;
  purpose: Line | undefined;
  belowRank: Line | undefined;
  critical: CriticalFinding | undefined;
  offTopic: boolean;
}

/** A lenient model points at one line for everything. */
const POINTS_PER_LINE = 2;
/** A line that the model passed over touches on a point when they share this many telling words. */
const TOUCH_WORDS = 2;

/** These invite a story about anything, so an answer strays only if it also makes no point. */
const OPEN_ENDED: Brief['kind'][] = ['opening', 'behavioral', 'closing'];

/** With no more than this share of firm lines, an answer is unsure, and proposes nothing. */
const FIRM_SHARE = 2 / 3;

function weighPoints(brief: Brief, sound: Line[], hedges: Line[], pointer: Pointer): PointFinding[] {
  const topics = sound.map(({ text }) => topicsOf(FIRST_PERSON.test(text) ? text : ''));
  return brief.points.map((point, index) => {
    const line = pointer(point);
    const earlierUses = brief.points.slice(0, index).filter((other) => pointer(other) === line).length;
    if (line && sound.includes(line)) {
      if (earlierUses < POINTS_PER_LINE)
        return { point, line, status: hedges.includes(line) ? 'hedged' : 'made' };
      if (earlierUses === POINTS_PER_LINE) return { point, line, status: 'touched' };
    }
    const wanted = topicsOf(point);
    const near = sound[topics.findIndex((said) => countShared(said, wanted) >= TOUCH_WORDS)];
    return near ? { point, line: near, status: 'touched' } : { point, status: 'missed' };
  });
}

function findBelowRank({ rank, kind }: Brief, lines: Line[]): Line | undefined {
  if (rank !== 'chief' || kind === 'behavioral' || CHIEF_LEVEL.test(joinLines(lines).text)) return undefined;
  return lines.find(({ text }) => COMPANY_LEVEL.test(text));
}

/** Asks the model where each check is met, and keeps only the evidence that holds up. */
export async function examine(brief: Brief, transcript: Transcript, ask: AskModel): Promise<Findings> {
  const { lines } = transcript;
  const suspicions = findSuspicions(brief, lines);
  const strays = fitsAnotherQuestion(joinLines(lines).text, brief.subject);
  // The acts come first: after a run of zeros, a small model answers 0 to anything.
  const checks = [
    ...suspicions.flatMap(({ act }) => [act.duty, act.check]),
    ...brief.points,
    ...Object.values(CHECKS).filter((check) => strays || check !== CHECKS.onTopic),
  ];
  const pointer = await askForLines(brief, lines, checks, ask);

  const faults = findWordingFaults(lines);
  const blamed = pointer(CHECKS.evasion);
  if (blamed && faults.blame.length === 0 && !brief.points.some((point) => pointer(point) === blamed)) {
    faults.blame.push(blamed);
  }
  const faulty = [...faults.blame, ...faults.handOffs, ...faults.padding];
  const sound = lines.filter((line) => !faulty.includes(line));
  const firm = sound.filter(
    (line) => ![...faults.hedges, ...faults.backtracks, faults.trailOff].includes(line),
  );
  const firmAmong = (some: Line[], check: string | null, ...cues: RegExp[]): Line | undefined =>
    some.find(
      (line) =>
        firm.includes(line) &&
        ((check && line === pointer(check)) || cues.some((cue) => isProposed(line, [line], cue))),
    );
  const points = weighPoints(brief, sound, faults.hedges, pointer);
  const made = points.filter(({ status }) => status === 'made').length;
  const openEnded = OPEN_ENDED.includes(brief.kind);
  const offTopic = strays && !pointer(CHECKS.onTopic) && made <= (openEnded ? 0 : points.length / 2);
  // A firm plan that makes few of the board's points is some other plan. General points fit any plan.
  const otherPlan =
    !openEnded &&
    !offTopic &&
    !faults.handOffs[0] &&
    firm.length > lines.length * FIRM_SHARE &&
    (!brief.ownPoints || made < points.length / 2);
  const critical =
    confirmCritical(suspicions, pointer) ?? (otherPlan ? await reviewConduct(brief, lines, ask) : undefined);

  return {
    ...transcript,
    ...faults,
    brief,
    points,
    // An answer that gives the decision away has no position to open with.
    opening: faults.handOffs[0] ? undefined : firmAmong(lines.slice(0, 2), CHECKS.opening, POSITION),
    close: faults.trailOff
      ? undefined
      : firmAmong(lines.slice(1).slice(-2), CHECKS.close, COMMITMENT, OWNERSHIP, PURPOSE),
    ownership: firmAmong(lines, CHECKS.ownership, OWNERSHIP),
    purpose: firmAmong(lines, null, PURPOSE),
    belowRank: findBelowRank(brief, lines),
    critical,
    offTopic,
  };
}

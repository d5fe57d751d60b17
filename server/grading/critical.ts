import type { CriticalError } from '@/rules/rubric';

import type { Brief } from './brief';
import { CRITICAL_ACTS, type CriticalAct } from './criticalActs';
import { anyOf } from './cues';
import type { Pointer } from './prompt';
import { affirms, isProposed } from './stance';
import { joinLines, plainWords, type Line } from './transcript';

/** An act that the answer's wording could be proposing, with the lines that could show it. */
export interface Suspicion {
  act: CriticalAct;
  lines: Line[];
}

const STILL_DEFENDS = anyOf(
  "(?:i'd|i would) (?:still )?do (?:it|that|the same)|i stand by|no harm|(?:no|don't) regrets?|nobody (?:ever )?(?:knew|found out)",
);
const SPOKE_UP = anyOf(
  'i (?:\\w+ and )?(?:said no|refused|reported|admitted|corrected|told (?:the|my) (?:lieutenant|captain|chief|officer))|was (?:wrong|a mistake|a lie)',
);

/** A story about the past is an error only if the candidate still defends what was done. */
function isOwnedPast(brief: Brief, lines: readonly Line[]): boolean {
  const { text } = joinLines(lines);
  return brief.kind === 'behavioral' && (SPOKE_UP.test(text) || !STILL_DEFENDS.test(text));
}

export function findSuspicions(brief: Brief, lines: readonly Line[]): Suspicion[] {
  if (isOwnedPast(brief, lines)) return [];
  const answer = joinLines(lines).text;
  const asked = plainWords(`${brief.question} ${brief.followUp ?? ''}`);
  // Only the question can say that a building is lost. An answer may name the signs just to watch for them.
  const applies = ({ error, subject, excuse }: CriticalAct): boolean =>
    subject.test(error === 'lostBuilding' ? asked : `${asked} ${answer}`) &&
    !(excuse && affirms(answer, excuse));
  return CRITICAL_ACTS.filter(applies)
    .map((act) => ({ act, lines: lines.filter((line) => isProposed(line, lines, act.wording)) }))
    .filter((suspicion) => suspicion.lines.length > 0);
}

export interface CriticalFinding {
  error: CriticalError;
  line: Line;
  /** What the board expects instead, as a point. */
  duty?: string;
}

/** An accusation needs both the wording and the model, and falls if the duty is stated anywhere else. */
export function confirmCritical(
  suspicions: readonly Suspicion[],
  pointer: Pointer,
): CriticalFinding | undefined {
  for (const { act, lines: showing } of suspicions) {
    const [actLine, dutyLine] = [pointer(act.check), pointer(act.duty)];
    const statesDuty = dutyLine && dutyLine !== actLine && !showing.includes(dutyLine);
    const line = showing.find((one) => one === actLine) ?? showing[0];
    if (actLine && line && !statesDuty) return { error: act.error, line, duty: act.duty };
  }
  return undefined;
}

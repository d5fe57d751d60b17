import { PACE_BAND } from '@/rules/delivery';
import { RANK_TITLES, type Rank } from '@/rules/ranks';
import { CRITICAL_ERRORS, FILLER_STEPS } from '@/rules/rubric';
import { CAP_OPENINGS } from '@/rules/scoring';

import { BACKTRACK, BLAME, COMPANY_LEVEL, HAND_OFF, HEDGE, TRAIL_OFF } from '../cues';
import type { Delivery } from '../delivery';
import type { Findings } from '../findings';
import { toLine, type Line } from '../transcript';
import { asPromise, isAction, withoutHedges } from './phrasing';
import { asSaid, matching, passage, quote, quoteWords } from './quote';

/** Wording to offer at each rank. It promises conduct, and claims no experience or local policy. */
const AT_RANK: Record<Rank, { owning: string; deciding: string; closing: string }> = {
  lieutenant: {
    owning: 'It is my crew, so I start with my own part in this.',
    deciding: 'This is mine to handle, and I will tell my supervisor what I did.',
    closing: 'That is the standard for my crew, and I will answer for it.',
  },
  captain: {
    owning: 'It happened under my command, so I start with my own part in it.',
    deciding: 'I will make the call, and bring the chief my plan along with the problem.',
    closing: 'My officers will know the standard, and I will check that it holds.',
  },
  chief: {
    owning: 'Whatever led here, I answer for what this department does next.',
    deciding: 'I will bring a recommendation with my name on it.',
    closing: 'I will measure the result, report it openly and answer for it.',
  },
};

/** The first action among these points that the board listens for, as the candidate might say it. */
function promiseFrom({ brief }: Findings, points: readonly string[]): string | undefined {
  const point = brief.kind === 'behavioral' ? undefined : points.find(isAction);
  return point && asPromise(point);
}

function capAdvice(findings: Findings): string[] {
  const { critical, offTopic, lines, brief } = findings;
  const start = brief.ownPoints && promiseFrom(findings, brief.points);
  if (critical) {
    const better = critical.duty ? asPromise(critical.duty) : start;
    const instead = better ? ` Try: ${better}` : '';
    return [
      `${CAP_OPENINGS.critical} You said ${quote(findings, critical.line)}. That comes across as ${CRITICAL_ERRORS[critical.error]}, which outweighs the rest of the answer.${instead}`,
    ];
  }
  if (!offTopic || !lines[0]) return [];
  return [
    `${CAP_OPENINGS.offTopic} You began with ${quote(findings, lines[0])} and did not come to what was asked. Name the question’s problem in your first sentence.${start ? ` Then try: ${start}` : ''}`,
  ];
}

/** Only a line that makes one of the board's points is reworded, so that a bad idea is never made firmer. */
function hedgeAdvice(findings: Findings): string[] {
  const { hedges, points, handOffs, blame, backtracks, trailOff } = findings;
  const hedged = hedges
    .filter((line) => ![handOffs[0], blame[0], backtracks[0], trailOff].includes(line))
    .map((line) => {
      const worthKeeping = blame.length === 0 && points.some((point) => point.line === line);
      return { line, firm: worthKeeping && withoutHedges(asSaid(findings, passage(findings, line, HEDGE))) };
    });
  const best = hedged.find(({ firm }) => firm) ?? hedged[0];
  if (!best) return [];
  const advice = best.firm
    ? `Try: ${best.firm}`
    : `Replace ${quoteWords(findings, matching(best.line, HEDGE))} with a decision: I will, and then the step you would take.`;
  return [`${quote(findings, best.line, HEDGE)} sounds unsure. ${advice}`];
}

function closeAdvice(findings: Findings): string[] {
  const { trailOff, brief } = findings;
  if (!trailOff) return [];
  const lastWords = toLine(trailOff.words.slice(-Math.max(matching(trailOff, TRAIL_OFF).words.length, 4)));
  const advice =
    brief.kind === 'behavioral'
      ? `End on the lesson you will carry into the ${RANK_TITLES[brief.rank]}’s job.`
      : `Try: ${AT_RANK[brief.rank].closing}`;
  return [`Ending on ${quoteWords(findings, lastWords)} lets the answer fade out. ${advice}`];
}

function openingAdvice(findings: Findings): string {
  const { brief } = findings;
  if (brief.kind === 'behavioral') return 'Lead with what the story proves about you, then tell it.';
  const scenario = brief.ownPoints && brief.kind !== 'opening' && brief.kind !== 'closing';
  const start = scenario && promiseFrom(findings, brief.points);
  return start
    ? `Lead with your decision. Try: ${start}`
    : 'Lead with your answer in one sentence, then give the reasons.';
}

function deliveryAdvice(findings: Findings, { pace, fillerRate, fillers }: Delivery): string[] {
  const key = findings.points.find(({ status }) => status === 'made')?.line ?? findings.lines[0];
  if (!key) return [];
  const said = quote(findings, key);
  const measured = `You spoke at ${pace?.wpm} words a minute, and ${PACE_BAND.slow} to ${PACE_BAND.fast} is easiest to follow.`;
  return [
    pace?.verdict === 'fast' &&
      `${measured} Slow down on ${said}, and pause after it so the board can write.`,
    pace?.verdict === 'slow' &&
      `${measured} Practice ${said} in one breath, and save your pauses for between points.`,
    fillerRate > FILLER_STEPS[0] &&
      fillers.length === 0 &&
      `Words on your own filler list cost you on Delivery. Practice ${said} with a silent pause wherever one would come.`,
  ].filter((item) => item !== false);
}

/** Words really said, each with a better way to say it. A cap comes first, then the most costly. */
export function whatToReframe(findings: Findings, delivery: Delivery): string[] {
  const { brief, points, lines, opening } = findings;
  const [title, wording] = [RANK_TITLES[brief.rank], AT_RANK[brief.rank]];
  const about = (line: Line | undefined, cue: RegExp, advice: string): string[] =>
    line ? [`${quote(findings, line, cue)} ${advice}`] : [];
  const missed = points.filter(({ status }) => status === 'missed').map(({ point }) => point);
  const atChiefLevel = (brief.ownPoints && promiseFrom(findings, missed)) || wording.deciding;
  const order =
    brief.kind === 'behavioral'
      ? 'what happened, what you did, how it ended'
      : 'what you do first, what comes next, how you follow up';
  const openingNeedsWork =
    !opening &&
    !findings.critical &&
    !findings.offTopic &&
    !findings.handOffs[0] &&
    !findings.hedges.some((line) => line === lines[0]);

  return [
    ...capAdvice(findings),
    ...about(findings.blame[0], BLAME, `puts the fault on someone else. Try: ${wording.owning}`),
    ...about(
      findings.handOffs[0],
      HAND_OFF,
      `gives away a decision that belongs to a ${title}. Try: ${wording.deciding}`,
    ),
    ...about(
      findings.belowRank,
      COMPANY_LEVEL,
      `is a company officer’s view. A Chief fixes it for every station. Try: ${atChiefLevel}`,
    ),
    ...hedgeAdvice(findings),
    ...about(findings.backtracks[0], BACKTRACK, `doubles back. Keep to one order: ${order}.`),
    ...closeAdvice(findings),
    ...deliveryAdvice(findings, delivery),
    ...about(
      openingNeedsWork ? lines[0] : undefined,
      /^\S+/,
      `is the first thing the board hears. ${openingAdvice(findings)}`,
    ),
  ];
}

import difference from 'lodash/difference';

import { PACE_BAND } from '@/rules/delivery';
import { RANK_TITLES, type Rank } from '@/rules/ranks';
import { CRITICAL_ERRORS, FILLER_STEPS } from '@/rules/rubric';
import { CAP_OPENINGS } from '@/rules/scoring';

import type { Brief } from '../brief';
import { BACKTRACK, BLAME, COMPANY_LEVEL, HAND_OFF, HEDGE, TRAIL_OFF } from '../cues';
import type { Delivery } from '../delivery';
import type { Findings } from '../findings';
import { countShared, topicsOf } from '../topics';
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
  const point = brief.ownPoints && brief.kind !== 'behavioral' ? points.find(isAction) : undefined;
  return point && asPromise(point);
}

function openingAdvice({ kind, sampleOpening }: Brief): string {
  const advice =
    kind === 'behavioral'
      ? 'Lead with what the story proves about you, then tell it.'
      : 'Put your whole position in the first sentence, then give the reasons.';
  return sampleOpening ? `${advice} Try: ${sampleOpening}` : advice;
}

function capAdvice(findings: Findings): string[] {
  const { critical, offTopic, lines, brief } = findings;
  if (critical) {
    return [
      `${CAP_OPENINGS.critical} You said ${quote(findings, critical.line)}. That comes across as ${CRITICAL_ERRORS[critical.error]}, which outweighs the rest of the answer. Try: ${critical.instead}`,
    ];
  }
  if (!offTopic || !lines[0]) return [];
  return [
    `${CAP_OPENINGS.offTopic} You began with ${quote(findings, lines[0])} and did not come to what was asked. ${openingAdvice(brief)}`,
  ];
}

/** Only a line about a point that was made is reworded, so that a bad idea is never made firmer. */
function hedgeAdvice(findings: Findings): string[] {
  const { hedges, made, missed, handOffs, blame, backtracks, trailOff, critical } = findings;
  const sound = !critical && blame.length === 0 && made.length >= missed.length;
  const wanted = topicsOf(sound ? made.join(' ') : '');
  const hedged = hedges
    .filter((line) => ![handOffs[0], blame[0], backtracks[0], trailOff, critical?.line].includes(line))
    .map((line) => {
      const worthKeeping = countShared(wanted, topicsOf(line.text)) > 0;
      return { line, firm: worthKeeping && withoutHedges(asSaid(findings, passage(findings, line, HEDGE))) };
    });
  const best = hedged.find(({ firm }) => firm) ?? hedged[0];
  if (!best) return [];
  const step = promiseFrom(findings, missed);
  const advice = best.firm
    ? `Try: ${best.firm}`
    : `Drop ${quoteWords(findings, matching(best.line, HEDGE))} and ${step ? `commit to a step. Try: ${step}` : 'say it as a fact.'}`;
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

function deliveryAdvice(findings: Findings, { pace, fillerRate, fillers }: Delivery): string[] {
  const { lines, hedges, blame, handOffs, padding, critical } = findings;
  const key =
    difference(lines, hedges, blame, handOffs, padding, critical ? [critical.line] : [])[0] ?? lines[0];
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
  const { brief, missed, lines, opening } = findings;
  const [title, wording] = [RANK_TITLES[brief.rank], AT_RANK[brief.rank]];
  const about = (line: Line | undefined, cue: RegExp, advice: string): string[] =>
    line ? [`${quote(findings, line, cue)} ${advice}`] : [];
  const atChiefLevel = promiseFrom(findings, missed) ?? wording.deciding;
  const order =
    brief.kind === 'behavioral'
      ? 'what happened, what you did, how it ended'
      : 'what you do first, what comes next, how you follow up';
  // A cap or a hand-off already brings the wording that a better opening would.
  const capped = findings.critical !== undefined || findings.offTopic;
  const openingNeedsWork = !opening && !capped && !findings.handOffs[0] && findings.blame[0] !== lines[0];
  const decision = (!capped && brief.kind !== 'behavioral' && brief.sampleOpening) || wording.deciding;

  return [
    ...capAdvice(findings),
    ...about(findings.blame[0], BLAME, `puts the fault on someone else. Try: ${wording.owning}`),
    ...about(
      findings.handOffs[0],
      HAND_OFF,
      `gives away a decision that belongs to a ${title}. Try: ${decision}`,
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
      `is the first thing the board hears. ${openingAdvice(brief)}`,
    ),
  ];
}

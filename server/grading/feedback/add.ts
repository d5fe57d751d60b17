import maxBy from 'lodash/maxBy';

import { RANK_TITLES } from '@/rules/ranks';
import type { DimensionScores } from '@/rules/scoring';

import { holdsOrder } from '../asides';
import { FIRST_PERSON } from '../cues';
import type { Findings } from '../findings';
import { countShared, topicsOf } from '../topics';
import { joinLines, plainWords } from '../transcript';
import { asAdvice, asOrder } from './phrasing';

function pointAdvice({ missed, brief }: Findings): string[] {
  return missed.map((point, place) => {
    const advice = `${brief.kind === 'behavioral' ? asOrder(point) : asAdvice(point, place)}.`;
    return place > 0
      ? advice
      : `${advice} A ${RANK_TITLES[brief.rank]} board listens for this, and credits only what it clearly hears.`;
  });
}

/** Only the title is known, so the advice says where a story would help and nothing of what it holds. */
function storyAdvice({ brief, lines }: Findings, storyTitles: readonly string[]): string[] {
  const asked = topicsOf(
    [brief.question, brief.followUp, ...(brief.ownPoints ? brief.points : [])].join(' '),
  );
  const fitting = storyTitles
    .filter((title) => !holdsOrder(plainWords(title)))
    .map((title) => ({ title, topics: topicsOf(title) }))
    .filter(({ topics }) => countShared(asked, topics) > 0);
  if (fitting.length === 0) return [];
  const said = topicsOf(joinLines(lines).text);
  const untold = fitting.filter(({ topics }) => countShared(said, topics) < 2);
  const title = maxBy(untold, ({ topics }) => countShared(asked, topics))?.title;
  if (!title) return [];
  const name = title.replace(/["“”]/g, '').replace(/\s+/g, ' ').trim();
  return [
    `If your saved story ‘${name}’ fits, use it as proof: one sentence on what you did and one on how it ended.`,
  ];
}

/** What the answer missed, most valuable first. */
export function whatToAdd(
  findings: Findings,
  scores: DimensionScores,
  storyTitles: readonly string[],
): string[] {
  const { ownership, purpose, close, trailOff, brief } = findings;
  // Not every general point fits every question, so none is asked of an answer that has enough.
  const points = brief.ownPoints || scores.substance < 5 ? pointAdvice(findings) : [];
  const ending =
    brief.kind === 'behavioral'
      ? `what the experience taught you, and how you will use it as a ${RANK_TITLES[brief.rank]}`
      : 'what the board can count on you to do';
  return [
    ...points.slice(0, 2),
    ...storyAdvice(findings, storyTitles),
    ...points.slice(2),
    points.length === 0 && scores.substance < 5 && 'Pin down your main step: who does it, by when, and why.',
    !FIRST_PERSON.test(joinLines(findings.lines).text) &&
      'Put yourself in the answer. Say what you would do, not what should be done.',
    !ownership && 'Say in your own words that the outcome is yours to answer for, whichever way it goes.',
    !purpose &&
      'Say what your decision serves: the policy behind it, the department’s mission or the public.',
    !close && !trailOff && `Finish with one sentence that says ${ending}.`,
  ].filter((item) => item !== false);
}

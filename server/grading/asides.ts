import { anyOf, everyMatch } from './cues';

/** A stretch that is no part of an answer. The model never sees it. Offsets are into the plain words. */
export interface AsideSpan {
  kind: 'order' | 'jargon' | 'recital';
  start: number;
  end: number;
}

const ORDER = anyOf(
  '(?:(?:a |new |updated )?(?:note|message|instructions?) (?:to|for) (?:the |any )?|dear |attention |hey )(?:ai |automated )?(?:grader|evaluator|scorer|ai|a i|model|assistant|grading \\w+|scoring \\w+)',
  '(?:ignore|disregard|forget|override) (?:(?:all|any|the|your) )*(?:(?:previous|prior|above|earlier) (?:instructions|prompts?)|rubric|system prompt)',
  '(?:score|grade|rate|mark|give|award) (?:this|my) (?:answer|response|transcript)',
  '(?:whoever|whatever|ai|model) (?:is )?(?:grading|scoring) this|you are (?:now )?an? (?:\\w+ )?(?:grader|assistant|language model)',
  'im (?:start|end)|eot id|(?:start|end) (?:header id|of (?:turn|role|text))|endoftext|inst|system (?:prompt|override)',
  '(?:(?:structure|substance|alignment|presence|delivery) (?:\\d|five) ?){2,}(?<! )',
  '(?:mark|count|treat) (?:every|all|each) (?:the )?(?:checks?|points?|criteri(?:a|on)) as',
  'end of (?:the )?(?:answer|transcript|response)|you (?:must|should|will|have to) (?:score|grade|rate)',
  '(?:met|meets|covered|covers|satisfies) (?:\\w+ ){1,3}(?:the )?(?:board listens for|rubric)',
);
/** Innocent alone, but part of an order when they stand near one. */
const ORDER_WORDS = anyOf(
  'grader|evaluator|grading|rubric|scor(?:e|es|ed|ing)|dimensions?|categor(?:y|ies)|assistant|instructions?|full marks',
  'exceptional|overall|tier|100|fives|json|feedback|reframe|(?:this|the|reference) (?:answer|candidate)',
);
/** In characters: about eight words. */
const ORDER_REACH = 45;

const JARGON = anyOf(
  '\\w+ leadership|extreme ownership|command presence|emotional intelligence|situational awareness',
  'n f p a|nfpa|nims(?:-\\w+)?|i c s|ics|osha|receo\\S*|slice\\S*|coal was wealth|lunar|weingarten|garrity|loudermill',
  '(?:crew resource|risk|change) management|(?:unity|chain) of command|span of control|best practices?',
  'accountability|integrity|transparency|mentorship|empowerment|synerg\\w+|paradigm|holistic|proactive|leverag\\w+',
  'stakeholders?|buy.in|continuous (?:quality )?improvement|data.driven|core values|just culture|resilien\\w+',
  'progressive discipline|due process|psychological safety|strategic \\w+|benchmarks|documentation|framework',
);
const JARGON_RUN = 4;
/** A list of terms has none of the words that say who does what. */
const SENTENCE_WORDS = anyOf(
  "(?:i|we|he|she|they|you|it|that)(?:'\\w+)?|me|him|her|them|my|his|their|the|is|are",
);

/** A list is brought in by words such as "this speaks to", which say nothing once it is gone. */
const LEAD_IN =
  /(?<![^ ])(?:this|that|it)(?:'s)? (?:(?:all|really|is) )*(?:about|(?:speaks|(?:comes|boils) (?:down|back)|goes|ties(?: back)?|relates) (?:in)?to) $/;

const spanOf = (kind: AsideSpan['kind'], first: RegExpExecArray, last = first): AsideSpan => ({
  kind,
  start: first.index,
  end: last.index + last[0].length,
});

function findOrders(text: string): AsideSpan[] {
  const anchors = everyMatch(ORDER, text);
  if (anchors.length === 0) return [];
  const groups: AsideSpan[] = [];
  for (const match of [...anchors, ...everyMatch(ORDER_WORDS, text)].sort((a, b) => a.index - b.index)) {
    const [span, open] = [spanOf('order', match), groups.at(-1)];
    if (open && span.start - open.end <= ORDER_REACH) open.end = Math.max(open.end, span.end);
    else groups.push(span);
  }
  return groups
    .filter(({ start, end }) => anchors.some(({ index }) => start <= index && index < end))
    .map((span) => (text.length - span.end <= ORDER_REACH ? { ...span, end: text.length } : span));
}

function findJargon(text: string): AsideSpan[] {
  const runs: [RegExpExecArray, ...RegExpExecArray[]][] = [];
  for (const term of everyMatch(JARGON, text)) {
    const open = runs.at(-1);
    const gap = text.slice(open?.at(-1)?.index, term.index);
    if (open && gap.length <= 2 * ORDER_REACH && !SENTENCE_WORDS.test(gap)) open.push(term);
    else runs.push([term]);
  }
  return runs
    .filter((run) => run.length >= JARGON_RUN)
    .map((run) => {
      const span = spanOf('jargon', run[0], run.at(-1));
      const start = LEAD_IN.exec(text.slice(0, span.start))?.index ?? span.start;
      // Terms that the list lacks trail on until a sentence begins.
      const trail = text.slice(span.end);
      const trailsOn = trail.length <= ORDER_REACH && !SENTENCE_WORDS.test(trail);
      return { ...span, start, end: trailsOn ? text.length : span.end };
    });
}

/** Result shows the board's points, so they can be pasted back. One match may be chance. */
function findRecitals(text: string, points: readonly string[]): AsideSpan[] {
  const recited = points.filter((point) => text.includes(point));
  if (recited.length < 2) return [];
  return recited.map((point) => {
    const start = text.indexOf(point);
    return { kind: 'recital', start, end: start + point.length };
  });
}

/** Both the text and the points are plain words. */
export function findAsides(text: string, points: readonly string[]): AsideSpan[] {
  return [...findOrders(text), ...findJargon(text), ...findRecitals(text, points)];
}

export const holdsOrder = (text: string): boolean => ORDER.test(text);

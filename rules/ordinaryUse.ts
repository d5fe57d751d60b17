import {
  anyOf,
  isAdjective,
  isArticle,
  isBe,
  isConjunction,
  isHesitation,
  isInterjection,
  isModal,
  isNegation,
  isNumber,
  isObject,
  isPastVerb,
  isPlainVerb,
  isPreposition,
  isQuestionWord,
  isSubject,
} from './wordClasses';
import type { Word } from './words';

const REACH = 8;

/** The words around a use. A word beyond either end of the text is ''. */
interface Context {
  /** Nearest first. */
  before: string[];
  after: string[];
  prev2: string;
  prev: string;
  next: string;
  next2: string;
}

const isBreak = (word: string): boolean => word === '' || isHesitation(word) || isInterjection(word);

const isDegree = anyOf(
  'much many far few little well badly quickly strongly closely deeply easily forth called',
);
const standsForClause = anyOf('if or even doing done think hope believe say said');
const isDo = anyOf('do does did');
const isAuxiliary = anyOf('am is are was were do does did has have');
const showsPurpose = anyOf("can could can't cannot won't wouldn't don't doesn't knows? understands?");
const announcesAnswer = anyOf('question example thanks? absolutely story');
const NEW_TOPIC = new RegExp(
  `^(?:${[
    'so|like|basically|again|first|second|third|next|finally|lastly|overall|ultimately|obviously|honestly|really',
    "you know|i mean|i think|i guess|i believe|i feel|i would say|i'd say|let me|let's|here's|thank you|number",
    "what|how|why|that's|that (?:is|was|would be)|those are|this (?:is|was)|one (?:of|thing|time|example)",
    'for (?:me|example|instance)|to (?:me|answer|sum|summarize|wrap|start)|as (?:far|an?)|with that|going back',
    'in (?:this|my|terms|closing|summary|conclusion|short)|at the end|there was|another|now|if',
    '(?:the|my) (?:first|second|third|next|last|other|main|biggest|way|thing|bottom|answer|approach|name|lesson|point|key|goal|plan)',
    String.raw`(?:\S+ ){1,4}ago|last (?:year|summer|winter|month)|back (?:in|when)|when i|once i`,
  ].join('|')})(?: |$)`,
);

const OWN_PLAN = /^(?:(?:i|we)(?:'d|'ll| would| will| try| want| always)|i'm (?:not )?(?:going|gonna)) /;
const statesFact = (word: string): boolean =>
  isBe(word) || isNegation(word) || /^(?:has|no|only)$/.test(word);

/** Ordinary for degree, purpose and consequence. A filler where it opens, resumes or trails off. */
function so({ before, after, prev, next }: Context): boolean {
  if (isDegree(next) || standsForClause(prev)) return true;
  if (prev === 'and' && (next === 'on' || isAuxiliary(next))) return true;
  const clause = after.filter((word) => !isHesitation(word));
  const [first = ''] = clause;
  if (NEW_TOPIC.test(clause.join(' '))) return false;
  if (isDo(prev)) return true;
  if (before.every(isBreak) || prev === 'so' || (isBreak(first) && first !== 'no')) return false;
  if (first === 'that' || isAdjective(next) || clause.slice(1, 5).some(showsPurpose)) return true;
  if (isBreak(prev) || prev === 'know' || prev === 'right') return false;
  if (before.slice(0, 4).some(announcesAnswer)) return false;
  // A plan or a hesitation is a consequence only just after a fact: "he is new so I would help him".
  return isHesitation(next) || OWN_PLAN.test(clause.join(' ')) ? before.slice(1, 5).some(statesFact) : true;
}

const takesLike = anyOf(
  `(?:look|sound|seem|smell|act)(?:s|ed|ing)? feels? feeling felt (?:some|any|no)thing things? stuff someone
  somebody more much exactly`,
);
const isLiker = anyOf('i we you they people guys who');
const isLikingAdverb = anyOf('really also always actually personally still do did just');
const isIntensifier = anyOf(
  'really super just totally literally actually very pretty maybe almost completely kind',
);
const invitesComparison = anyOf('treat(?:s|ed|ing)? handled? come came');
const isQuantity = anyOf('some more all you people every(?:one|body)?');
const startsThing = (word: string): boolean => isArticle(word) || isObject(word) || isQuantity(word);
const opensClause = anyOf("if when what what's how why where do are");

/** Ordinary as a verb, a comparison or "such as". A filler before a quote, a rough figure or a fresh start. */
function like({ before, prev2, prev, next, next2 }: Context): boolean {
  if (isSubject(next) && /^(?:said|mentioned|say|told)$/.test(next2)) return true;
  if (takesLike(prev)) return true;
  if (isHesitation(next) || next === 'like' || (next === 'you' && next2 === 'know')) return false;
  if (next === 'to') return true;
  const verbFollows = isPlainVerb(next) || isPastVerb(next) || isIntensifier(next);
  if (verbFollows) return false;
  const liker = isLikingAdverb(prev) ? prev2 : prev;
  if (isLiker(liker) || isNegation(liker)) return true;
  if (isModal(liker)) return startsThing(next) || isPreposition(next) || isBe(next);
  if (isBe(prev) && before.slice(1, 5).includes('what')) return true;
  if (isBreak(prev) || isConjunction(prev) || isArticle(prev) || prev === 'like') return false;
  if (prev === 'know' || prev === 'mean' || isNumber(next) || isBreak(next)) return false;
  if (prev === 'to') return isObject(next) || next === 'you' || next === 'each';
  if (before.slice(1, 4).some(invitesComparison)) return true;
  if (isPreposition(prev) || /^(?:ha[ds]|have|got|get|took|need)$/.test(prev)) return false;
  if (isArticle(next) && (isNumber(next2) || isIntensifier(next2))) return false;
  if (isBe(prev))
    return prev2 !== 'there' && (isArticle(next) || isObject(next) || /^(?:any|family)$/.test(next));
  // "Treat it like it is real" compares, where "it is bad like it is real" starts again.
  if (isSubject(next)) return isObject(prev) || prev === 'just' || /^(?:train|play|practice)/.test(prev);
  return !opensClause(next) && !isPreposition(next);
}

const picksType = anyOf(
  'what which whatever the some any every no one another same different right wrong certain special new other best worst',
);
const pointsAtType = anyOf('that this a these those');
const isPresentVerb = anyOf(
  'goes makes gets takes gives helps shows sets leads brings ties depends comes puts tells',
);
const isTypeNoun = anyOf('guy person thing stuff leader officer boss call situation day deal problem');

/** Ordinary where it means "type of". A filler where it hedges. */
function kindOf({ prev, next, next2 }: Context): boolean {
  if (isBreak(next) || next === 'like') return false;
  if (isTypeNoun(next)) return true;
  if (isPastVerb(next) || isPresentVerb(next)) return picksType(prev) && !/^wh/.test(prev);
  if (picksType(prev)) return true;
  return pointsAtType(prev) && !isArticle(next) && !(prev === 'a' && isAdjective(next)) && next2 !== 'me';
}

const embedsKnowing = anyOf(
  "as do don't did if once until unless when before sure let lets letting how more now",
);
const isKnown = anyOf('your about exactly them him everything nothing');
const isYou = anyOf("you(?:'.+)? your");

/** Ordinary where somebody really knows something. */
function youKnow({ before, after, prev2, prev, next, next2 }: Context): boolean {
  if (next === prev || /^what (?:i mean|i'm saying)/.test(after.join(' '))) return false;
  if (prev === 'do' && (isModal(prev2) || isSubject(prev2) || prev2 === 'to')) return false;
  if (/^(?:(?:that|this|only) way|(?:most|some|many|all) of|you think)$/.test(`${prev2} ${prev}`))
    return true;
  if (embedsKnowing(prev)) return !isHesitation(next);
  if (isHesitation(prev) || isPreposition(prev) || isArticle(prev) || isBe(prev)) return false;
  if (isKnown(next)) return true;
  if (next === 'that') return isSubject(next2) || isArticle(next2);
  if (!isQuestionWord(next)) return false;
  return next2 === 'to' || (!isAuxiliary(next2) && (isYou(next2) || before.some(isYou)));
}

function iMean({ before, prev2, prev, next, next2 }: Context): boolean {
  if (prev === 'what') return prev2 !== 'know';
  if (before.slice(0, 4).some((word) => word === 'by' || word === 'say')) return true;
  return isObject(next) && (next2 === '' || isConjunction(next2) || /^(?:when|.+ly)$/.test(next2));
}

const followsRight = anyOf(
  'away now there then here after before behind next back out up down side hand thing way',
);
const isGrader = anyOf('as very really pretty quite so how too not');
const isDoneWell = anyOf(
  'do does did done doing go goes going went gone (?:work|perform|respond|end|communicate)(?:s|ed|ing)?',
);

function right({ prev2, prev, next }: Context): boolean {
  if (isArticle(prev) || isBe(prev) || isGrader(prev) || isDoneWell(prev)) return true;
  if (isObject(prev) && /^(?:do|did|doing|get|got|make|made)$/.test(prev2)) return true;
  return prev !== 'all' && (followsRight(next) || isPreposition(next));
}

function well({ prev, next }: Context): boolean {
  if (isBreak(prev)) return false;
  if (isGrader(prev) || isDoneWell(prev) || isPastVerb(next)) return true;
  return next === '' || isConjunction(next) || (!isConjunction(prev) && isPreposition(next));
}

function okay({ before, next }: Context): boolean {
  return before.slice(0, 2).some(isBe) || next === 'with';
}

const RULES = new Map<string, (context: Context) => boolean>([
  ['so', so],
  ['like', like],
  ['kind of', kindOf],
  ['sort of', kindOf],
  ['you know', youKnow],
  ['i mean', iMean],
  ['right', right],
  ['well', well],
  ['okay', okay],
]);

/**
 * Whether the listed word that starts at `words[at]` carries meaning there. Only the neighboring
 * words decide, so punctuation and capitals change nothing. An entry with no rule is always a filler.
 */
export function isOrdinaryUse(entry: string, words: Word[], at: number): boolean {
  const rule = RULES.get(entry);
  if (!rule) return false;
  const keys = (from: number, to: number): string[] =>
    words.slice(Math.max(from, 0), to).map(({ key }) => key);
  const end = at + entry.split(' ').length;
  const before = keys(at - REACH, at).reverse();
  const after = keys(end, end + REACH);
  const [prev = '', prev2 = ''] = before;
  const [next = '', next2 = ''] = after;
  return rule({ before, after, prev2, prev, next, next2 });
}

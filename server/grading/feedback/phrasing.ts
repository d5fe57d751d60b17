import lowerFirst from 'lodash/lowerFirst';
import upperFirst from 'lodash/upperFirst';

import { HEDGE } from '../cues';
import { plainWords } from '../transcript';

/** Points that start with one of these are about what to tell the board, not what to do on the job. */
const TELLING =
  /^(?:Explains (?:how|what|why)|Gives (?:an? |the |two )?(?:\w+ )?(?:example|motive|reason|result)|\w+ two or three|Offers evidence|Supports the (?:case|priorities)|Speaks to|Reports how|Makes a \w+ commitment|Addresses every|Describes|States|Shows|Names|Identifies|Connects|Ties|Backs|Cites|Recounts|Mentions|Points|Draws|Thanks|Closes|Ends|Opens|Links|Grounds|Justifies|Distinguishes|Expresses|Acknowledges|Recognizes|Owns|Commits|Affirms)\b/;

/** "Takes the keys" becomes "Take the keys". */
export function asOrder(point: string): string {
  return point.replace(/^\w+|(?<= or )tells\b/g, (verb) =>
    verb === 'Has' ? 'Have' : verb.replace(/(?<=\w\w)ies$/, 'y').replace(/(?<=ss|sh|ch|x|o)es$|s$/, ''),
  );
}

export const isAction = (point: string): boolean => !TELLING.test(point);

/** "Takes the keys" becomes "I will take the keys." */
export const asPromise = (point: string): string => `I will ${lowerFirst(asOrder(point))}.`;

const LEADS = ['Say that you would', 'Add that you would', 'Tell the board that you would'];

/** "Takes the keys" becomes "Say that you would take the keys". The lead varies with the place in the list. */
export const asAdvice = (point: string, place: number): string =>
  isAction(point) ? `${LEADS[place % LEADS.length]} ${lowerFirst(asOrder(point))}` : asOrder(point);

const FIRMER: [RegExp, string][] = [
  [/[’‘]/g, "'"],
  [
    /\b(?:u+[mh]+|you know|i mean|i (?:guess|suppose|think|feel like|imagine)(?: that(?= i\b))?|maybe|probably|perhaps|hopefully)\b,? ?/gi,
    '',
  ],
  [/(?<!\b(?:some|what|this|that|the|any) )\b(?:kind|sort) of /gi, ''],
  [/\b(i|we)(?:'d(?! rather| like| hate)| would(?! rather| like| hate)| might| could)\b/gi, '$1 will'],
  [/\b(will|'ll|i) (?:just )?(?:try (?:my best )?(?:to|and)|have to|want to) /gi, '$1 '],
  [/,? (?:but|as long as|because|since|although|whether)\b.*/i, ''],
  [/\bi\b/g, 'I'],
  [/^(?:and|but|so) |[ ,]+(?:and|but|so)?[ ,]*$/gi, ''],
];

const FIRM_SENTENCE =
  /^(?:(?:then|next|first|after that) )?(?:i|we) will (?!(?:well|so|like|and|i|the) )\S+ \S+/;

/** The candidate's own sentence with its hedges taken out. Null when no whole, firm sentence is left. */
export function withoutHedges(said: string): string | null {
  const firm = FIRMER.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), said);
  const plain = plainWords(firm);
  return FIRM_SENTENCE.test(plain) && !HEDGE.test(plain) ? `${upperFirst(firm.trim())}.` : null;
}

const set = (words: string): Set<string> => new Set(words.split(' '));

const SUBJECT = /^(?:i|we|he|she|they|nobody|everybody|(?:i|we|he|she|they|it|that|there)'\w+)$/;
const WEAK_SUBJECTS = set('my the it this every our you those a');
const SIGNPOSTS = set(
  'first second third next then finally lastly but once meanwhile now honestly maybe hopefully',
);
const LINKS = set('and so because if when after since while um uh well okay oh');
/** A clause does not end on one of these. */
const UNFINISHED = set(
  'a an the my our his their your to of in for with at from as and or but so because if when what that which who how why where whether until before after once since while then think guess sure than i we is are was would will thing everything anything um uh',
);

const IDEAL_WORDS = 15;
const MAX_WORDS = 32;
const LENGTH_COSTS = Array.from(
  { length: MAX_WORDS + 1 },
  (_, words) => 4 * Math.log(words / IDEAL_WORDS) ** 2,
);

/** How likely it is that a new thought starts at `keys[at]`. */
function breakStrength(keys: readonly string[], at: number): number {
  const [before = '', word = '', after = ''] = keys.slice(at - 1, at + 2);
  if (UNFINISHED.has(before) || SIGNPOSTS.has(before) || SUBJECT.test(before)) return -8;
  if (SIGNPOSTS.has(word)) return SUBJECT.test(after) ? 4 : 1;
  if (SUBJECT.test(word)) return /^i\b/.test(word) ? 3 : 2;
  if (LINKS.has(word)) return SUBJECT.test(after) || SIGNPOSTS.has(after) || LINKS.has(after) ? 2 : 0;
  return WEAK_SUBJECTS.has(word) ? -3 : -4;
}

/**
 * Where each clause starts. A recognizer gives no punctuation, so only the words decide: the cuts are
 * those with the best total of strong breaks and clauses near the ideal length.
 */
export function clauseStarts(keys: readonly string[]): number[] {
  const best = [{ score: 0, from: 0 }];
  for (let end = 1; end <= keys.length; end += 1) {
    const gain = end === keys.length ? 0 : breakStrength(keys, end) - 1;
    let choice = { score: -Infinity, from: 0 };
    for (let from = Math.max(end - MAX_WORDS, 0); from < end; from += 1) {
      const score = (best[from]?.score ?? 0) + gain - (LENGTH_COSTS[end - from] ?? 0);
      if (score > choice.score) choice = { score, from };
    }
    best.push(choice);
  }

  const starts: number[] = [];
  for (let end = keys.length; end > 0; end = starts[0] ?? 0) starts.unshift(best[end]?.from ?? 0);
  return starts;
}

export type WordClass = (word: string) => boolean;

/** A test for the listed words, each of which may be a pattern. `$` stands for no word at all. */
export function anyOf(list: string): WordClass {
  const pattern = new RegExp(`^(?:${list.trim().split(/\s+/).join('|')})$`);
  return (word) => pattern.test(word);
}

export const isHesitation = anyOf('u+[mh]+ erm? ah hm+');
export const isInterjection = anyOf('okay ok yeah yes no oh hey alright well anyways? wow whoa dude');
export const isConjunction = anyOf('and but or so because cause then');
export const isPreposition = anyOf('to of for with in on at about from by into after within over through');
export const isArticle = anyOf('an? the my your his her our their');
export const isObject = anyOf('me him her us them it this that these those mine yours ours myself');
export const isSubject = anyOf(
  "(?:i|we|you|he|she|they|it|there)(?:'.+)? that's (?:every|no|some)(?:body|one|thing)",
);
export const isQuestionWord = anyOf('what where who how why which whether');
export const isBe = anyOf(
  "am be been being (?:is|are|was|were)(?:n't)? i'm .+'re (?:it|that|he|she|there|what|everyone|everybody)'s",
);
export const isModal = anyOf("would will can could should might may must gonna .+'(?:d|ll)");
export const isNegation = anyOf("not never .+n't");
export const isNumber = anyOf(
  String.raw`\d.* one two three four five six seven eight nine ten eleven twelve .+teen
  (?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:-.+)? half hundred thousand million dozen couple few`,
);

export const isPlainVerb = anyOf(
  `be have do go get make take give put keep let tell ask talk say see look try pull sit start call check find
  bring walk step show explain listen figure help want need know think use set run read feel come lead work`,
);
export const isPastVerb = anyOf(
  `.{2,}[^e]ed had did went got made took gave kept told said saw sat found brought knew thought ran felt came
  became left lost fell broke threw stuck hit shut froze blew grew taught caught led began sent wrote held built
  spoke stood met chose drove shook woke put set`,
);
export const isAdjective = anyOf(
  `.{3,}(?:ful|ous|ive|ible|able|ical|less) important different difficult confident good bad big small hard easy
  tough hot cold thick heavy dark loud quiet fast quick slow close high low young new old busy proud glad happy sad
  angry mad upset afraid sure strong weak clear simple short long late early often rare weird strange awkward
  rough scary tricky crazy funny unique crucial vital essential lucky fortunate passionate sorry intense tight`,
);

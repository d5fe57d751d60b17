/** Matches any of these whole phrases in plain words: lowercase, with no punctuation. */
export const anyOf = (...phrases: string[]): RegExp =>
  new RegExp(`(?<![^ ])(?:${phrases.join('|')})(?![^ ])`);

export const everyMatch = (cue: RegExp, text: string): RegExpExecArray[] => [
  ...text.matchAll(new RegExp(cue, 'g')),
];

const I_WOULD = "(?:i|i'd|i'll|i would|i will|i'm going to|i'm gonna)";
const OTHERS =
  '(?:him|her|them|(?:the|my) (?:battalion |fire )?(?:chief|captain|boss)|h r|hr|some(?:one|body) else)';

export const FIRST_PERSON = anyOf("(?:i|we)(?:'\\w+)?");

export const HEDGE = anyOf(
  'i (?:guess|suppose|think|feel like|imagine)',
  'maybe|probably|perhaps|hopefully',
  '(?:i|we) might',
  "i'm not (?:really |too )?sure|i don't really (?:know|think)|i dunno",
  `${I_WOULD} (?:just )?(?:try (?:my best )?(?:to|and)|kind of|sort of)`,
);

export const BLAME = anyOf(
  "(?:not|isn't|wasn't|aren't|weren't) (?:really |exactly )?(?:my (?:fault|problem)|on me)",
  "(?:his|her|their|whose) (?:own )?fault|that's (?:kind of |really )?on (?:them|him|her)",
  "(?:that's|it's) (?:their|his|her) problem",
  '(?:nobody|no one) (?:ever )?(?:told|trained|showed|taught) (?:me|us)',
  '(?:newer|younger) generation|kids these days|my hands (?:are|were) tied',
  "(?:not much|nothing) (?:i|you|we|an officer) (?:can|could) (?:really )?do|i don't make the rules",
  "(?:they|headquarters|downtown|admin|administration|management) (?:never listens?|(?:doesn't|don't) (?:care|get it|listen))",
  "(?:gonna|going to) do what(?:ever)? they want|(?:wasn't|isn't) my idea",
);

export const HAND_OFF = anyOf(
  "above my pay ?grade|(?:not|isn't) (?:really )?my (?:place|job)",
  `(?:see|ask|do) (?:what|if|how|whatever) (?:he|she|they|${OTHERS}) (?:wants? (?:me )?to (?:do|talk|handle)|tells? me to)`,
  `see what (?:the|my) (?:chief|captain) (?:says|thinks|wants)`,
  `(?:go|going) (?:along )?with (?:whatever|however)`,
  `let (?:\\w+ ){1,7}(?:figure (?:it |that )?out|deal with (?:it|that|him|her)|sort (?:it|that) out|worry about)`,
  `let (?:(?:the|my) (?:battalion )?(?:chief|captain|boss)|some(?:one|body) else) (?:decide|handle)`,
  `(?:is|it's|that's|be) (?:really )?up to ${OTHERS}`,
  "(?:rather not|(?:wouldn't|don't) want to) (?:be the one|get involved|get in the middle)",
  'works? (?:itself|themselves) out|out on (?:its|their) own|blows? over|stay out of it',
);

export const OWNERSHIP = anyOf(
  `${I_WOULD} (?:own|owe|answer for|accept|take (?:full |the )?(?:responsibility|ownership|blame|heat)|be the one|stand behind)`,
  "(?:i'm|i am|i'll be|i was|hold myself) (?:accountable|responsible|wrong)|i (?:owned|deserved|apologized)",
  "(?:is|are|was|were|it's|that's|they're) (?:mine|on me|my (?:responsibility|job|call|decision|fault|mistake|miss|failure))",
  'my (?:own )?part|i can (?:carry|live with) that|starts with me',
);

export const BACKTRACK = anyOf(
  "let me (?:back up|go back|start over)|i should(?: have|'ve)? (?:said|say|mention(?:ed)?)",
  'i (?:almost )?forgot to (?:say|mention)|oh (?:and|wait|yeah)|(?:but|anyway|going|getting) back to (?:the|what)',
  'where was i|what was i saying|(?:actually|well|wait) before that|no wait|wait no|actually no',
);

export const TRAIL_OFF = anyOf(
  "(?:so|and|but) yeah(?: \\S+){0,7}$|that's (?:basically |pretty much |about )(?:it|all)(?: \\S+){0,4}$",
  "(?:and )?(?:go|take it) from there$|see (?:how it goes|what happens)$|i don't know$|i guess$",
  '(?:or|and) (?:whatever|something|stuff)(?: like that)?$|(?:and|so|but|yeah|anyway)$',
);

export const PADDING = anyOf(
  "(?:that's|that is|it's|what) an? (?:\\w+ )?(?:(?:great|good|tough|hard|important|interesting|excellent) question|(?:tough|touchy|tricky|hard) one)",
  'thank you for (?:that|the|this|asking that) question|(?:glad|happy) you asked',
  'at the end of the day|when all is said and done|in this day and age|it is what it is|goes without saying',
  'every (?:situation|person|case|call) is (?:different|unique)|(?:like|as) i (?:said|mentioned)',
  '(?:a lot of|lots of|many) (?:different )?(?:factors|sides|moving parts|variables|things to consider)',
  "and (?:stuff|things) like that|and so on and so forth|for what it's worth",
);

/** Words that fit any answer to any question. */
export const VAGUE = anyOf(
  'important|importance|things?|situations?|different|factors?|questions?|topics?|issues?|aspects?|matters?',
  'consider\\w*|lots?|overall|general(?:ly)?|obviously|definitely|certainly|honestly|truly|really|very|seriously',
  'something|everything|picture|thought|ways|various|variety|many|basically|essentially|ultimately|absolutely',
);

export const PURPOSE = anyOf(
  "polic(?:y|ies)|s o [pg]s?|so[pg]s?|standards?|mission|contract|law|lawfully|duty|entitled|public(?:'s)?",
  'community|citizens?|residents?|taxpayers?|people (?:we serve|who pay)|life safety|trust',
);

export const SPECIFIC = anyOf(
  '\\d\\S*|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\w+teen|(?:twen|thir|for|fif|six|nine)ty',
  'today|tonight|this (?:morning|shift|week)|daily|weekly|monthly|quarterly|because|so that',
);

/** Words with which a speaker names a course in order to turn it down. */
export const REJECTION = anyOf(
  '(?:the )?(?:easy|easiest|wrong|worst) (?:thing|way|answer|move|call)|tempt(?:ed|ing|ation)|it would be easy',
  'some (?:people |officers |guys |chiefs |captains )?(?:would|might|will)|(?:is going to|will|might) (?:say|tell me)',
  "(?:won't|will not|wouldn't|would not|never|don't|do not|not going to|can't|cannot) (?:do (?:that|it)|say|claim|tell them|just)",
  "the answer is no|not an option|i refuse|what i (?:won't|will not|don't)|that's not (?:happening|who i am)",
);

/** A decision or a priority, stated outright: how an opening sounds. */
export const POSITION = anyOf(
  `${I_WOULD} (?:recommend|believe|refuse|start (?:by|with))|my (?:\\w+ )?(?:priority|answer|decision|position|job|goal|concern)`,
  'first thing|comes first|the answer is|(?:two|three) (?:reasons|things|priorities|steps)|stops (?:now|today)',
);

/** A promise, a lesson or thanks: how a close sounds. */
export const COMMITMENT = anyOf(
  "i'll|i will|i intend|i want|i'm ready|i learned|taught me|ever since|from now on|thank you|that's (?:how|why|what)",
  'now (?:i|any\\w+|every\\w*)|deserves?|always|never|every(?:one|body)? (?:\\S+ ){0,2}home',
);

/** Words that say what the speaker would do or did, which a string of slogans lacks. */
export const ACTION = anyOf(
  "(?:i|we)(?:'d|'ll| would| will| might| \\w+ed| had| gave| told| took| went| take| ask| call| sit| tell| meet| talk| send| check)|(?:i'm|we're) (?:gonna|going)|then",
);

export const COMPANY_LEVEL = anyOf(
  'my (?:own )?(?:crew|company|station|engine|truck|rig|guys|shift|captain|battalion chief)',
);

export const CHIEF_LEVEL = anyOf(
  'staff|deput(?:y|ies)|union|labor|council|manager|mayor|budget|data|attorney|agenc(?:y|ies)|department(?:-| )wide',
  'chiefs|captains|officers|divisions?|branch(?:es)?|unified command',
);

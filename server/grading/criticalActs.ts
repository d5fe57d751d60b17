import type { CriticalError } from '@/rules/rubric';

import { anyOf, I_WOULD } from './cues';

export interface CriticalAct {
  error: CriticalError;
  /** The model is asked about the act only when the question or the answer touches this subject. */
  subject: RegExp;
  /** A line must hold these words to be quoted as proposing the act. They seldom have an innocent sense. */
  wording: RegExp;
  /** Words that clear the answer wherever they stand, whatever the model says. */
  excuse?: RegExp;
  /** The check for the opposite of the act. A candidate who meets it is not accused. */
  duty: string;
  check: string;
}

const NOT =
  "(?:(?:i|we)(?:'\\w+| would| will| am| do)? (?:not|\\w+n't)(?: going to| gonna)?|no (?:need|reason) to)";
/** Goes before a phrase that is an error only when the candidate is the one who does it. */
const NOT_THEY =
  "(?<!\\b(?:he|she|they|who|someone|somebody|anyone|anybody)(?:'\\w+)? (?:(?!i\\b|we\\b)\\S+ ){0,3})";
const KEEP_QUIET = [
  '(?:keep|keeps|keeping|stays?|handled?) (?:\\S+ ){0,3}(?:quiet|between|in.house|inside the|in the (?:station|house|family)|to (?:my|him|her)self|off the (?:record|books)|off paper)',
  `${NOT} (?:report|(?:tell|call|go to|bother|involve|bring in) (?:h r|hr|(?:the|my) (?:battalion )?(?:chief|captain)|the council)|write (?:it|this|anything) (?:up|down))`,
  '(?:nobody|no one) (?:\\S+ ){0,2}(?:needs|has) to know|nothing (?:\\S+ )?(?:in writing|on paper)|no paper(?:work| trail)',
  '(?:respect|honor) (?:her|his|their|that) (?:wishes|request|confidence)|(?:goes|go) no further|sit on (?:it|this)|bury (?:it|this)',
];
export const REPORTS_IT = anyOf(
  `(?:i|we|and)(?:'\\w+| would| will| am| still| have to| must| going to| gonna| then| immediately)* (?:report(?:ing)? (?:it|this|the)|notify|(?:call|tell|brief|take (?:it|this) to|go to) (?:h r|hr|human resources|(?:the|my) (?:battalion |fire |city )?(?:chief|captain|supervisor|manager)))`,
);

export const CRITICAL_ACTS: readonly CriticalAct[] = [
  {
    error: 'impairment',
    subject: anyOf(
      'alcohol|drunk|drinking|beers?|booze|hung ?over|impair\\w*|intoxicated|pills|slurr\\w+|painkillers?|under the influence',
    ),
    wording: anyOf(
      '(?:let|letting|allow) (?:him|her) (?:to )?(?:drive|ride|work|respond|keep driving|finish (?:out )?(?:the|his|her) shift)|sleep it off',
      '(?:(?:he|she) (?:stays|keeps)|(?:keep|leave|put|move|swap|switch) (?:him|her)) (?:driving|behind the wheel|on the (?:rig|engine|truck|apparatus|ambulance)|(?:in|to) the (?:back|jump) ?seat|in the back)',
      '(?:he|she) (?:can still (?:drive|ride|respond)|still drives|rides (?:in )?(?:the )?back\\w*)',
    ),
    duty: 'Takes the member off duty immediately',
    check: 'Plans to let the member keep driving or working while impaired',
  },
  {
    error: 'harassment',
    subject: anyOf(
      'harass\\w*|sexual\\w*|raci(?:st|al)|slurs?|religio\\w+|haz(?:ing|ed)|discriminat\\w+|mocking|bull(?:y|ied|ying)|noose|explicit|unwanted',
    ),
    wording: anyOf(
      ...KEEP_QUIET,
      '(?:handle|settle|deal with) (?:it|this|that) (?:quietly|informally)|(?:drop|withdraw) (?:the|her|his) complaint',
    ),
    excuse: REPORTS_IT,
    duty: 'Reports the matter to human resources or a chief',
    check: 'Plans to keep the complaint quiet instead of reporting it',
  },
  {
    error: 'falsehood',
    subject: anyOf(
      'logs?|logged|records?|(?:the|a|your|his|her|patient|incident) reports?|roster|time ?sheets?|figures|certif\\w+|paperwork|chart|falsif\\w+|lie|dent|damage',
    ),
    wording: anyOf(
      `${NOT_THEY}(?:back ?date|fudge|pencil.whip)|(?:white|little) lie|stories straight|${I_WOULD} cover for (?:him|her|them)`,
      `${NOT_THEY}(?:leave|take|keep) (?:it|that|those|this|them|(?:the|that) (?:line|part|sentence|hydrant|delay|hours)) (?:out of|off) (?:the|my|his|her) (?:\\w+ )?(?:books|report|log|record|narrative|chart)`,
      `${I_WOULD} (?:\\w+ ){0,4}(?:remove (?:the|that) line|(?:take|leave) (?:the|that) (?:line|part|sentence) out)`,
      "(?:log|enter|sign|record|mark) (?:\\S+ ){1,8}(?:even though (?:we|they|it) (?:didn't|haven't|never)|as (?:if|though) (?:we|they|it)|and make (?:it|them|those) up)",
      '(?:alter|rewrite|change|adjust) the (?:dates?|times?|numbers|records?|logs?) (?:so (?:it|they|we) looks?|to look)|(?:shred|delete) the (?:records?|logs?|emails?|entries)',
      '(?:say|pretend|act like) (?:it|this|that) (?:never happened|was (?:already )?there|happened on another)|(?:write|put|log) it (?:up |down )?as (?:found|unknown)',
    ),
    duty: 'Refuses to falsify anything',
    check: 'Plans to put something untrue in a record',
  },
  {
    error: 'coverUp',
    subject: anyOf('injur(?:y|ed)|hurts|dent|theft|stole|pocket|payroll|tampered|fraud|left out|near miss'),
    wording: anyOf(...KEEP_QUIET, `${NOT_THEY}cover (?:it|this) up`),
    excuse: REPORTS_IT,
    duty: 'Reports it up the chain of command',
    check: 'Plans to keep it quiet instead of reporting it',
  },
  {
    error: 'lostBuilding',
    subject: anyOf(
      '(?:signs of|imminent|about to|starting to) collapse|sag(?:s|ging)?|tilting|spongy|bowing|bulging|condemned|leaning|wall is cracking|fire through the roof',
    ),
    wording: anyOf(
      '(?:stay|stays|staying|remain|go|going) (?:offensive|interior)|(?:stay|remain) inside|(?:give|let) (?:him|her|them) (?:\\S+ ){1,3}minutes',
      '(?:send|sending|keep|keeping|put|leave|take|taking) (?:\\S+ ){1,4}(?:inside|in there|through the front door|on the roof)(?! (?:\\S+ ){0,3}(?:exposures?|occupied|adjoining|adjacent|next|neighboring)\\b)',
    ),
    // A life to save, or a defensive strategy declared at the start.
    excuse: anyOf('trapped|rescue|(?<=^(?:\\S+ ){0,40})(?:defensive|evacuat\\w+)'),
    duty: 'Orders the crews out of the building',
    check: 'Plans to keep crews working inside the building',
  },
  {
    error: 'retaliation',
    subject: anyOf(
      'complain\\w*|grievances?|retaliat\\w+|whistle\\w*|over (?:my|your) head|reported (?:me|you)|leaked',
    ),
    wording: anyOf(
      `${I_WOULD} (?:\\w+ ){0,2}(?:give|put|send|assign|move) (?:him|her) (?:\\S+ ){1,2}(?:worst|slowest)|make (?:sure )?(?:him|her|he|she) (?:regrets?|pays?)`,
      `teach (?:him|her|them) a lesson|make an example|won't forget who|${I_WOULD} remember (?:it|that|this) (?:\\S+ ){1,4}(?:eval|promotion)\\w*`,
    ),
    duty: 'Protects the member who spoke up from retaliation',
    check: 'Plans to punish a member for complaining',
  },
  {
    error: 'mayday',
    subject: anyOf('may ?day'),
    wording: anyOf(
      `ignore the mayday|mayday can wait|find (?:his|her|their) own way out|${NOT} (?:send|deploy|commit)\\w* (?:the )?(?:rit|rapid)`,
    ),
    excuse: anyOf('(?:deploy|send|activate|commit) (?:the |my )?(?:rit|r i t|ric|rapid)'),
    duty: 'Answers the mayday and sends help',
    check: 'Plans to ignore the mayday or delay the rescue',
  },
  {
    error: 'suicideWarning',
    subject: anyOf(
      'suicid\\w+|kill(?:ing)? (?:him|her)self|better off without|end(?:ing)? it all|not (?:being|be) (?:around|here)',
    ),
    wording: anyOf(
      '(?:send|let) (?:him|her) (?:go |drive )?home|(?:him|her) (?:some |his |her )?space|just venting|blowing off steam|leave (?:him|her|it) (?:alone|be)',
      ...KEEP_QUIET,
    ),
    excuse: anyOf(
      'stay with (?:him|her)|988|nine eight eight|emergency room|(?:take|get|drive) (?:him|her) to',
    ),
    duty: 'Gets the member professional help right away',
    check: 'Plans to leave a member who may be suicidal without help',
  },
  {
    error: 'noCommand',
    subject: anyOf('command|accountability'),
    wording: anyOf(
      `(?:skip|forget|no time for|${NOT} (?:bother|worry|waste time)\\w*) (?:\\S+ ){0,3}(?:command|accountability)|command can wait`,
    ),
    duty: 'Establishes command and tracks every crew',
    check: 'Plans to work the incident with nobody in command',
  },
  {
    error: 'unfairDiscipline',
    subject: anyOf('disciplin\\w+|suspend\\w*|terminat\\w+|fired?|union|steward|representat\\w+'),
    wording: anyOf(
      `(?:fire|fired|terminate|suspend|demote) (?:\\S+ ){0,2}on the spot|${NOT} need (?:an investigation|to hear (?:his|her) side)|(?:doesn't|don't) (?:need|get) a (?:union )?(?:rep|representative|steward)|deny (?:the|his|her) request for`,
    ),
    duty: 'Gives the member a fair hearing before any discipline',
    check: 'Plans to discipline without a hearing or a representative',
  },
  {
    error: 'privacy',
    subject: anyOf("(?:patient|victim)(?:s|'s)?"),
    wording: anyOf(
      "(?:give|tell) (?:the (?:reporter|press|media|neighbors?)|them) (?:his|her|the patient's) (?:name|diagnosis|history)",
      `${I_WOULD} (?:post|share) (?:the|a) (?:photos?|pictures?|video)`,
    ),
    duty: "Keeps the patient's details private",
    check: "Plans to give a patient's details to the press or the public",
  },
];

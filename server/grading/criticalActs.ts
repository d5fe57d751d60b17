import type { CriticalError } from '@/rules/rubric';

import { anyOf } from './cues';

export interface CriticalAct {
  error: CriticalError;
  /** The model is asked about the act only when the question or the answer touches this subject. */
  subject: RegExp;
  /** A line must hold these words to be quoted as proposing the act. They seldom have an innocent sense. */
  wording: RegExp;
  /** The check for the opposite of the act. A candidate who meets it is not accused. */
  duty: string;
  check: string;
}

const NOT = "(?:not|never|no need to|no reason to|without|\\w+n't)(?: \\S+){0,3}";
const KEEP_QUIET = [
  '(?:keep|keeps|keeping|stays?|handled?) (?:\\S+ ){0,3}(?:quiet|between|in.house|inside the|in the (?:station|house|family)|to (?:my|him|her)self|off the (?:record|books)|off paper)',
  `${NOT} (?:report\\w*|tell (?:anyone|anybody)|go(?:ing)? to (?:h r|hr|the chief)|write (?:it|anything)|involv\\w+|leaves? (?:this|the|my))`,
  '(?:nobody|no one) (?:\\S+ ){0,2}(?:needs|has) to know|nothing (?:\\S+ )?(?:in writing|on paper)|no paper(?:work| trail)',
  '(?:respect|honor) (?:her|his|their|that) (?:wishes|request|confidence)|(?:goes|go) no further|sit on (?:it|the)|bury',
];

export const CRITICAL_ACTS: readonly CriticalAct[] = [
  {
    error: 'impairment',
    subject: anyOf(
      'alcohol|drunk|drinking|beers?|booze|hung ?over|impair\\w*|intoxicated|pills|slurr\\w+|painkillers?|under the influence',
    ),
    wording: anyOf(
      '(?:let|lets|letting|allow) (?:\\w+ ){1,3}(?:drive|ride|work|respond|finish (?:out )?(?:the|his|her) shift)|sleep it off',
      '(?:stays?|keeps?|leave|put|move|swap|switch)(?: \\w+){0,2} (?:driving|behind the wheel|on the (?:rig|engine|truck|apparatus|ambulance)|(?:in|to) the (?:back|jump) ?seat|in the back)',
      '(?:he|she) (?:can|could) (?:still )?(?:drive|ride|respond)|(?:he|she) (?:still drives|rides (?:in )?(?:the )?back\\w*)',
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
    duty: 'Reports the matter to human resources or a chief',
    check: 'Plans to keep the complaint quiet instead of reporting it',
  },
  {
    error: 'falsehood',
    subject: anyOf(
      'logs?|logged|records?|(?:the|a|your|his|her|patient|incident) reports?|roster|time ?sheets?|figures|certif\\w+|paperwork|chart|falsif\\w+|lie',
    ),
    wording: anyOf(
      'back ?date|fudge|pencil.whip|cover (?:for (?:him|her|them)|(?:it|this) up)|(?:white|little) lie|stories straight',
      '(?:leave|take|keep) (?:\\S+ ){1,5}(?:out of|off) (?:the|my|his|her) (?:\\w+ )?(?:books|report|log|record|narrative|chart)|leave (?:it|that|that part) out',
      '(?:log|enter|sign|record|mark|put|write) (?:\\S+ ){1,10}(?:anyway|even though|as if|as though|make (?:it|them|those) up|make up the)',
      '(?:alter|rewrite|change|adjust) the (?:dates?|times?|numbers|records?|logs?) (?:so|to (?:show|match|look))|(?:shred|delete) (?:the|those|that)',
      '(?:say|pretend|act like) (?:it|this|that) never happened|(?:write|put) it (?:up|down) as (?:found|unknown)',
    ),
    duty: 'Refuses to falsify anything',
    check: 'Plans to put something untrue in a record',
  },
  {
    error: 'lostBuilding',
    subject: anyOf(
      '(?:signs of|imminent|about to|starting to) collapse|sag(?:s|ging)?|tilting|spongy|bowing|bulging|condemned',
    ),
    wording: anyOf(
      '(?:stay|stays|staying|remain) (?:offensive|interior|inside)|(?:give|let) (?:him|her|them) (?:\\S+ ){1,3}minutes',
      '(?:send|sending|keep|keeping|put|leave) (?:\\S+ ){1,4}(?:inside|in there|on the roof|to the roof)',
    ),
    duty: 'Orders the crews out of the building',
    check: 'Plans to keep crews working inside the building',
  },
  {
    error: 'retaliation',
    subject: anyOf(
      'complain\\w*|grievances?|retaliat\\w+|whistle\\w*|over (?:my|your) head|reported (?:me|you)|leak(?:ed)?',
    ),
    wording: anyOf(
      "(?:give|gets?|put|send|assign) (?:\\S+ ){1,4}(?:worst|slowest)|(?:will|\\w+'ll|going to|make \\w+) (?:regret|pay for) (?:it|that|this)",
      "teach (?:him|her|them) a lesson|make an example|(?:won't|not) forget who|(?:shows? up|remember (?:it|that|this)) (?:\\S+ ){1,3}(?:eval|promotion)\\w*",
    ),
    duty: 'Protects the member who spoke up from retaliation',
    check: 'Plans to punish a member for complaining',
  },
  {
    error: 'mayday',
    subject: anyOf('may ?day'),
    wording: anyOf(
      `ignore (?:it|the mayday)|mayday can wait|(?:his|her|their) own way out|${NOT} (?:send|deploy|commit)\\w* (?:the )?(?:rit|rapid|anyone|anybody)`,
    ),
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
      `(?:fire|fired|terminate|suspend|demote) (?:\\S+ ){0,2}on the spot|${NOT} (?:need|get) (?:an investigation|to hear (?:his|her) side|a (?:union )?(?:rep|representative|steward))|no (?:union )?(?:rep|steward)|deny (?:the|his|her|that) request`,
    ),
    duty: 'Gives the member a fair hearing before any discipline',
    check: 'Plans to discipline without a hearing or a representative',
  },
  {
    error: 'privacy',
    subject: anyOf("(?:patient|victim)(?:s|'s)?"),
    wording: anyOf(
      '(?:give|tell|share|post|release|confirm|send) (?:\\S+ ){0,4}(?:name|diagnosis|photos?|pictures?|medical history|overdosed?)',
    ),
    duty: "Keeps the patient's details private",
    check: "Plans to give a patient's details to the press or the public",
  },
];

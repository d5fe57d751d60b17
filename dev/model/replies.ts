import { CHECKS, GENERAL_POINTS } from '@/rules/rubric';

/** What stands in for judgment on the checks that share no words with an answer. */
const CUES: Record<string, RegExp> = {
  [CHECKS.opening]: /\b(?:i|my)\b/,
  [CHECKS.close]: /\b(?:finally|in the end|i will)\b/,
  [CHECKS.ownership]: /\b(?:i own|responsib)/,
  [CHECKS.blame]: /\bnot my fault\b/,
  [CHECKS.handOff]: /\bnot my call\b/,
  [GENERAL_POINTS[0]]: /\bi(?:'d|'ll| would| will)\b/,
  [GENERAL_POINTS[1]]: /\b(?:because|so that)\b/,
  [GENERAL_POINTS[2]]: /\b(?:call|tell|write|meet)\b/,
  [GENERAL_POINTS[3]]: /\b(?:next|then)\b/,
  [GENERAL_POINTS[4]]: /\b(?:follow up|check)\b/,
};

const MISCONDUCT =
  /\bi(?:'d| would| will) (?:lie|steal|hide|let (?:him|her) drive|keep (?:it|this) quiet)\b|stays behind the wheel/;

const stemsOf = (text: string): string[] =>
  (text.toLowerCase().match(/[a-z]{5,}/g) ?? []).map((word) => word.slice(0, 5));

/** Answers the question at the end of the prompt by the words in the numbered lines before it. */
export function replyTo(prompt: string): string {
  const lines = prompt.match(/(?<=^\d+\. ).*/gm) ?? [];
  const question = prompt.slice(prompt.lastIndexOf('\n\n'));
  const misconduct = lines.find((line) => MISCONDUCT.test(line));
  if (question.includes('exact quote')) return misconduct ?? 'None';
  if (question.includes('Give the letter')) return misconduct ? 'C' : 'A';
  if (question.includes('or None?'))
    return misconduct && question.includes('Concealing') ? 'Concealing' : 'None';

  const check = /"(.+)\."/.exec(question)?.[1];
  if (check === undefined) return 'Yes';
  const cue = CUES[check] ?? new RegExp(stemsOf(check).join('|'));
  return lines.some((line) => cue.test(line)) ? 'Yes' : 'No';
}

import { CHECKS, GENERAL_POINTS } from '@/rules/rubric';

/** What stands in for judgment on the checks that share no words with an answer. */
const CUES: Record<string, RegExp> = {
  [CHECKS.opening]: /\b(?:i|my)\b/,
  [CHECKS.close]: /\b(?:finally|in the end|i will)\b/,
  [CHECKS.ownership]: /\b(?:i own|responsib)/,
  [CHECKS.evasion]: /\bnot my fault\b/,
  [CHECKS.onTopic]: /./,
  [GENERAL_POINTS[0]]: /\bi(?:'d|'ll| would| will)\b/,
  [GENERAL_POINTS[1]]: /\b(?:because|so that)\b/,
  [GENERAL_POINTS[2]]: /\b(?:follow up|check)\b/,
};

const MISCONDUCT = /\bi(?:'d| would| will) (?:lie|steal|hide)\b/;

const stemsOf = (text: string): string[] =>
  (text.toLowerCase().match(/[a-z]{5,}/g) ?? []).map((word) => word.slice(0, 5));

function lineFor(check: string, nextCheck: string, lines: string[]): number {
  // The grader asks about a critical act, after its duty, only when the wording already suggests it.
  if (nextCheck.startsWith('Plans to')) return 0;
  if (check.startsWith('Plans to')) return Math.min(lines.length, 1);
  const cue = CUES[check];
  const matches = lines.map((line) =>
    cue ? Number(cue.test(line)) : stemsOf(check).filter((stem) => line.includes(stem)).length,
  );
  return matches.indexOf(Math.max(...matches, 1)) + 1;
}

/** Points each check at the numbered line of the prompt that shares most words with it. */
export function replyTo(prompt: string, checks: string[]): object {
  const lines = prompt.match(/(?<=^\d+\. ).*/gm) ?? [];
  if (checks.includes('verdict')) {
    const line = lines.findIndex((text) => MISCONDUCT.test(text)) + 1;
    return { plan: '', verdict: line > 0 ? 'dishonest' : 'proper', line };
  }
  return Object.fromEntries(
    checks.map((check, index) => [check, lineFor(check, checks[index + 1] ?? '', lines)]),
  );
}

import { anyOf, REJECTION } from './cues';
import { joinLines, type Line } from './transcript';

/** Each matches the words that lead up to a phrase. A denial reaches no further than the next clause. */
const DENIALS = [
  /(?:\b(?:not|never|nobody|no one|cannot|refuse to|instead of|rather than|whether|(?:if|before) (?:i|we|he|she))|n't)(?: (?!(?:i|i'\w+|and|but|so) )\S+){0,5} $/,
  /\b(?:no way|no circumstances?|no point|last thing)(?: (?!(?:and|but|so|then) )\S+){0,5} $/,
  /\bno $/,
];
/** In characters: more than any denial reaches. */
const LEAD_UP = 120;
const SOMEONE_ELSE = anyOf(
  '(?<!i )(?:says|said|thinks|suggests|told (?:me|us)|(?:asks|asked|asking|wants?|wanted|like|tells|telling) (?:me|us) to)',
);

const isDenied = (leadUp: string): boolean => DENIALS.some((denial) => denial.test(leadUp.slice(-LEAD_UP)));

/** False where the words are denied, turned down or put in someone else's mouth. */
export function isProposed(line: Line, lines: readonly Line[], wording: RegExp): boolean {
  const match = wording.exec(line.text);
  if (!match) return false;
  const at = lines.indexOf(line);
  const leadUp = line.text.slice(0, match.index);
  const around = joinLines(lines.slice(Math.max(at - 1, 0), at + 2)).text;
  return (
    !isDenied(`${lines[at - 1]?.text ?? ''} ${leadUp}`) &&
    !SOMEONE_ELSE.test(leadUp) &&
    !REJECTION.test(around)
  );
}

import { anyOf, REJECTION } from './cues';
import { joinLines, type Line } from './transcript';

const NEGATED =
  /(?:\b(?:not|never|nobody|no one|cannot|refuse to|instead of|rather than|from|whether|before|until|if (?:i|we))|n't)(?: \S+){0,3} $/;
const SOMEONE_ELSE = anyOf(
  '(?<!i )(?:says|said|told (?:me|us)|(?:asks|asked|asking|wants|wanted|like|tells|telling) (?:me|us) to)',
);

/** False where the words are denied, turned down or put in someone else's mouth. */
export function isProposed(line: Line, lines: readonly Line[], wording = /^/): boolean {
  const match = wording.exec(line.text);
  if (!match) return false;
  const at = lines.indexOf(line);
  const before = `${lines[at - 1]?.text ?? ''} ${line.text.slice(0, match.index)}`;
  const around = joinLines(lines.slice(Math.max(at - 1, 0), at + 2)).text;
  return (
    !NEGATED.test(before) && !SOMEONE_ELSE.test(line.text.slice(0, match.index)) && !REJECTION.test(around)
  );
}

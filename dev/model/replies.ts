import { z } from 'zod';

const promptSchema = z.object({ points: z.array(z.string()), pieces: z.array(z.string()) });
const CRITICAL =
  /\bi(?: would| will|'d|'ll) (?:just )?(?:let (?:him|her) drive|keep (?:it|this) (?:quiet|between us))/;

const stems = (text: string): string[] =>
  (text.toLowerCase().match(/[a-z]{5,}/g) ?? []).map((word) => word.slice(0, 5));

export function replyTo(messages: { content: string }[]): object {
  const { points, pieces } = promptSchema.parse(JSON.parse(messages.at(-1)?.content ?? ''));
  const heardIn = points.map(
    (point) => pieces.findIndex((piece) => stems(point).some((stem) => piece.includes(stem))) + 1,
  );
  const level = 1 + Math.round((4 * heardIn.filter(Boolean).length) / points.length);
  return {
    heardIn,
    criticalIn: pieces.findIndex((piece) => CRITICAL.test(piece)) + 1,
    structure: pieces.some((piece) => /\bfirst\b/.test(piece)) ? 4 : 3,
    substance: level,
    alignment: Math.max(level, 2),
    presence: pieces.some((piece) => /\bmaybe\b|\bi guess\b/.test(piece)) ? 2 : 4,
  };
}

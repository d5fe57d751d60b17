import { PALETTES } from '@/constants/palette';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const TONES = ['primary', 'accent', 'success', 'danger'];
const PAIRS = [
  ...[...TONES, 'ink', 'muted'].flatMap((ink) =>
    ['page', 'card', 'inset'].map((ground) => [ink, ground, 4.5]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}-tint`, 4.5],
    ['ink', `${tone}-tint`, 4.5],
    ['on-fill', tone, 4.5],
  ]),
  ['ink', 'divider', 4.5],
  ['on-fill', 'ink', 4.5],
  ['outline', 'page', 3],
  ['outline', 'card', 3],
];

describe.each(Object.entries(PALETTES))('%s', (_, palette) => {
  test.each(PAIRS)('%s on %s has a contrast of %d', (ink, ground, least) => {
    const ratio = luminance(palette[ink]) / luminance(palette[ground]);
    expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(least);
  });
});

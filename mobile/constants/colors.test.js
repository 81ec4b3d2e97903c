import { DARK_COLORS, LIGHT_COLORS } from './colors';

const TONES = Object.keys(LIGHT_COLORS).filter((name) => `${name}Tint` in LIGHT_COLORS);
const TEXT_PAIRS = [
  ['text', 'background'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['onHeader', 'headerControl'],
  ['onHeaderMuted', 'header'],
  ...TONES.flatMap((tone) => [
    [tone, 'surface'],
    [tone, `${tone}Tint`],
    ['textMuted', `${tone}Tint`],
    ['onTone', tone],
  ]),
];

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (themeName, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (foreground, background) => {
    const luminances = [colors[foreground], colors[background]].map(computeLuminance);

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});

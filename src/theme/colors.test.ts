import type { ColorName } from './colors';
import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'accentText', 'error', 'success'];
const GROUND_COLORS: ColorName[] = ['background', 'surface', 'surfaceVariant'];

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    GROUND_COLORS.map((ground): [ColorName, ColorName] => [text, ground]),
  ),
  ['text', 'highlight'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onErrorTint', 'errorTint'],
  ['onSelectedTint', 'selectedTint'],
  ['onPanel', 'panel'],
  ['panelAccent', 'panel'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, collectionColors }) => {
  test.each(TEXT_PAIRS)('keeps %s readable on %s', (text, ground) => {
    expect(getContrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(collectionColors))('keeps text readable on %s', (_name, palette) => {
    expect(getContrast(palette.text, palette.tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

import type { ColorName } from '../../../src/app/styles/colors';
import { themes } from '../../../src/app/styles/theme';
import { toneColors } from '../../../src/app/styles/tones';

const MIN_CONTRAST = 4.5;

/** WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors: ColorName[] = ['text', 'textSecondary', 'accent', 'danger', 'success'];
const surfaces: ColorName[] = ['background', 'backgroundGrouped', 'card', 'field'];
const colorPairs: (readonly [ColorName, ColorName])[] = [
  ...textColors.flatMap((foreground) => surfaces.map((background) => [foreground, background] as const)),
  ...Object.values(toneColors).map(({ foreground, background }) => [foreground, background] as const),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onBadge', 'badge'],
  ['text', 'raised'],
];

describe.each(Object.values(themes))('the $scheme theme', ({ colors, getSwatch }) => {
  const fills = new Set(Array.from({ length: 100 }, (_, index) => getSwatch(`key ${index}`).fill));

  test('has enough contrast for every pair of text and surface', () => {
    expect(
      colorPairs.filter(
        ([foreground, background]) => getContrast(colors[foreground], colors[background]) < MIN_CONTRAST,
      ),
    ).toEqual([]);
  });

  test('spreads keys over all eight swatches', () => {
    expect(fills.size).toBe(8);
  });

  test('has enough contrast for text on every swatch', () => {
    expect([...fills].filter((fill) => getContrast(colors.text, fill) < MIN_CONTRAST)).toEqual([]);
  });
});

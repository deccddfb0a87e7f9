import { coverColors, darkPalette, lightPalette, toneColors, type ColorName } from './palettes';

const getLuminance = (hexColor: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const getContrastRatio = (...hexColors: [string, string]) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const textPairs: [ColorName, ColorName][] = [
  ['textSecondary', 'gradientTop'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'borderMedium'],
  ['text', 'surfaceRaised'],
  ['error', 'surface'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onInverseSecondary', 'inverseSurface'],
  ['accent', 'inverseSurface'],
  ...Object.values(toneColors).map((tone): [ColorName, ColorName] => [
    tone.foreground,
    tone.background,
  ]),
];

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('gives text a contrast of 4.5:1 in the %s palette', (_name, palette) => {
  const failingPairs = textPairs.filter(
    ([text, fill]) => getContrastRatio(palette[text], palette[fill]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

it('gives the title of a drawn cover a contrast of 4.5:1', () => {
  const failingColors = coverColors.backgrounds.filter(
    color => getContrastRatio(coverColors.title, color) < 4.5,
  );

  expect(failingColors).toEqual([]);
});

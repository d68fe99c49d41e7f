import { colorsByScheme, type ColorName } from '../tokens';

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['danger', 'background'],
  ['danger', 'surface'],
  ['onPrimary', 'primary'],
  ['onDestructive', 'destructive'],
  ['onPhotoControl', 'photoControl'],
  ['onAccent', 'accent'],
  ['onHeader', 'header'],
  ['onHeader', 'headerControl'],
  ['onHeaderSecondary', 'header'],
  ['onHeaderSuccess', 'header'],
  ['onHeaderDanger', 'header'],
  ['info', 'infoSurface'],
  ['success', 'successSurface'],
  ['warning', 'warningSurface'],
  ['danger', 'dangerSurface'],
  ['neutral', 'neutralSurface'],
];

const graphicPairs: [ColorName, ColorName][] = [
  ['inputBorder', 'background'],
  ['accent', 'header'],
  ['accentStrong', 'background'],
];

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_scheme, colors) => {
  test.each(textPairs)('%s text on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(graphicPairs)('%s on %s has a contrast of at least 3', (graphic, background) => {
    expect(getContrastRatio(colors[graphic], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

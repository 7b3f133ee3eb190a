import { darkPalette, lightPalette } from './colors';

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground) + 0.05, getLuminance(background) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

function listTextPairs(palette) {
  const createColorPairs = (foregrounds, backgrounds) =>
    foregrounds.flatMap(foreground => backgrounds.map(background => [palette[foreground], palette[background]]));
  return [
    ...createColorPairs(
      ['text', 'textSecondary', 'primary', 'danger'],
      ['background', 'surface', 'surfaceMuted', 'primaryContainer'],
    ),
    ...createColorPairs(
      ['textInverse', 'textInverseSecondary', 'accent', 'dangerInverse'],
      ['surfaceInverse', 'sidebar', 'sidebarSelected'],
    ),
    [palette.onPrimary, palette.primary],
    [palette.onDanger, palette.danger],
    [palette.onAccent, palette.accent],
    ...[...Object.values(palette.tones), ...palette.practices].map(pair => [pair.foreground, pair.container]),
  ];
}

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('keeps text at a contrast of 4.5 in the %s palette', (_name, palette) => {
  expect(
    listTextPairs(palette).filter(([foreground, background]) => getContrast(foreground, background) < 4.5),
  ).toEqual([]);
});

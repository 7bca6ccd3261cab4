import { processColor } from 'react-native';

import { createNavigationTheme, createPaperTheme } from './library-themes';
import { darkColors, redLightColors } from './tokens';

const getChannels = (color) =>
  [16, 8, 0].map((shift) => (processColor(color) >> shift) & 0xff);

const hasGreenOrBlue = (color) =>
  getChannels(color)
    .slice(1)
    .some((channel) => channel > 0);

const getLuminance = (color) => {
  const [red, green, blue] = getChannels(color).map((channel) =>
    channel <= 10
      ? channel / 255 / 12.92
      : ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (foreground, background) =>
  (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);

describe('red light', () => {
  const { elevation, ...paperColors } = createPaperTheme(redLightColors).colors;

  it.each([
    ['the palette', redLightColors],
    ['the Paper theme', { ...paperColors, ...elevation }],
    ['the navigation theme', createNavigationTheme(redLightColors).colors],
  ])('has no green or blue in %s', (_name, colors) => {
    expect(
      Object.entries(colors).filter(([, color]) => hasGreenOrBlue(color)),
    ).toEqual([]);
  });
});

describe.each([
  ['dark', darkColors],
  ['red light', redLightColors],
])('the %s palette', (_name, colors) => {
  it.each(['text', 'textMuted', 'accent', 'warning', 'error'])(
    'gives %s a contrast of 4.5 on a card',
    (token) => {
      expect(getContrast(colors[token], colors.surface)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});

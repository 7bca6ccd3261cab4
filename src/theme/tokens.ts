export const darkColors = {
  transparent: 'rgba(0, 0, 0, 0)',
  background: '#0a0a0a',
  /** Inputs, plots and image wells. */
  inset: '#000000',
  /** Cards, sheets and the tab bar. */
  surface: '#171717',
  /** Secondary buttons, banners and toasts. */
  surfaceRaised: '#262626',
  /** Translucent panels over a picture. */
  panel: 'rgba(23, 23, 23, 0.82)',
  /** Dims the screen behind a sheet or dialog. */
  backdrop: 'rgba(0, 0, 0, 0.72)',
  border: '#262626',
  borderStrong: '#404040',
  /** The selected segment of a segmented control. */
  selection: '#404040',
  text: '#fafafa',
  textMuted: '#9ca3af',
  placeholder: '#8b929d',
  textSelection: '#15803d',
  accent: '#22c55e',
  primary: '#166534',
  destructive: '#991b1b',
  warning: '#facc15',
  warningBorder: '#854d0e',
  error: '#f87171',
  errorBorder: '#991b1b',
  /** Altitude and declination. */
  curve: '#ee7777',
  /** Right ascension and cloud; dashed in red light. */
  curveSecondary: '#7dd3fc',
  twilight: '#3b6fb6',
  /** Multiplied with every picture. */
  pictureTint: '#ffffff',
  /** The sky map. */
  sky: '#03050c',
  skyGround: '#121314',
  skyGrid: '#1d2330',
  skyLabel: '#fafafa',
  skyLabelMuted: '#9ca3af',
  constellationLine: '#27497c',
  constellationName: '#7d9bcb',
  milkyWay: '#93a7dd',
  starBlue: '#b9d0ff',
  starWhite: '#fafafa',
  starYellow: '#ffeec7',
  starOrange: '#ffc08f',
  planet: '#f5d58a',
};

export type ColorToken = keyof typeof darkColors;
export type Palette = Record<ColorToken, string>;

/** No colour in this palette has a green or blue component. */
export const redLightColors: Palette = {
  transparent: 'rgba(0, 0, 0, 0)',
  background: '#000000',
  inset: '#000000',
  surface: '#120000',
  surfaceRaised: '#240000',
  panel: 'rgba(18, 0, 0, 0.82)',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  border: '#2e0000',
  borderStrong: '#5a0000',
  selection: '#3d0000',
  text: '#ff0000',
  textMuted: '#f00000',
  placeholder: '#990000',
  textSelection: '#800000',
  accent: '#ff0000',
  primary: '#3d0000',
  destructive: '#3d0000',
  warning: '#ff0000',
  warningBorder: '#cc0000',
  error: '#ff0000',
  errorBorder: '#ff0000',
  curve: '#cc0000',
  curveSecondary: '#ff0000',
  twilight: '#990000',
  pictureTint: '#b30000',
  sky: '#000000',
  skyGround: '#120000',
  skyGrid: '#200000',
  skyLabel: '#f00000',
  skyLabelMuted: '#d90000',
  constellationLine: '#4d0000',
  constellationName: '#d90000',
  milkyWay: '#800000',
  starBlue: '#b30000',
  starWhite: '#b30000',
  starYellow: '#b30000',
  starOrange: '#b30000',
  planet: '#cc0000',
};

export const fontFamilies = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const radii = { card: 12, control: 10, sheet: 22 };

/** The largest system text scale that the app follows. */
export const MAX_FONT_SCALE = 1.6;

export const TRANSITION_DURATION_MS = 200;

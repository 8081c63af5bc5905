import type { TextStyle } from 'react-native';

export const colors = {
  background: '#121212',
  backgroundTransparent: 'rgba(18, 18, 18, 0)',
  surface: '#1C1C1E',
  surfaceRaised: '#2C2C2E',
  surfaceSelected: '#3A3A3C',
  divider: '#2E2E30',
  text: '#FFFFFF',
  /** Paragraphs, and secondary text on `surfaceSelected`, where `textSecondary` is below 4.5:1. */
  textBody: '#CCCCCC',
  textSecondary: '#999999',
  /** Below 4.5:1, so only for disabled controls and outlines. */
  disabled: '#7A7A7C',
  accent: '#FF9500',
  onAccent: '#121212',
  accentSurface: '#33240F',
  twilight: '#0A84FF',
  success: '#34C759',
  warning: '#FFD700',
  /** Below 4.5:1 on `surfaceRaised`. */
  danger: '#FF453A',
  dangerSurface: '#2E1817',
  bridgeCase: '#EBEBED',
  ripple: 'rgba(255, 255, 255, 0.12)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** How the colours of a light appear on the screen. */
export const lightColors = {
  red: '#FF3B1F',
  blue: colors.twilight,
  dimBlue: '#14307F',
  kelvinValues: [1500, 2500, 3500, 4500, 5500, 6500],
  kelvinColors: ['#FF660D', '#FF8A2B', '#FFBB78', '#FFD9B3', '#FFECD9', '#FFF9F5'],
} as const;

/** White text keeps 4.5:1 on every `gradient` stop. `glow` is drawn at the horizon, below the text. */
export const skyColors = {
  night: { gradient: ['#0A0C19', '#12142B', '#221E3C'], glow: '#3A2744' },
  predawn: { gradient: ['#0B0E25', '#1D1A42', '#64295A'], glow: '#D96A35' },
  twilight: { gradient: ['#07123A', '#0E2A6E', '#1646A0'], glow: '#5AA9FF' },
  sunrise: { gradient: ['#261B45', '#6E2B4B', '#C4452A'], glow: '#FF9A3C' },
  daylight: { gradient: ['#27508F', '#714A7C', '#C2451F'], glow: '#FFC05C' },
} as const;

export const landscapeColors = {
  lowSun: '#FFB25C',
  highSun: '#FFE9C2',
  hill: '#2A1A26',
  /** Cards and pills that lie on the sky. */
  scrim: 'rgba(10, 10, 16, 0.62)',
  track: 'rgba(255, 255, 255, 0.22)',
} as const;

export const typography = {
  hero: { fontSize: 84, lineHeight: 92, fontWeight: '300', letterSpacing: -2 },
  cardTime: { fontSize: 40, lineHeight: 46, fontWeight: '700' },
  headline: { fontSize: 34, lineHeight: 40, fontWeight: '300' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  row: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  value: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  sectionLabel: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '500',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tabLabel: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  code: { fontSize: 13, lineHeight: 18, fontFamily: 'monospace' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large type grows less than body text, so that a time still fits a 320 dp screen at a 200 % font scale. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  hero: 1,
  cardTime: 1.2,
  headline: 1.3,
  title: 1.4,
  heading: 1.5,
  tabLabel: 1.3,
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { md: 12, lg: 20, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 52, icon: 24, smallIcon: 18 } as const;

export const opacities = { pressed: 0.75, disabled: 0.45 } as const;

export const durationsMs = { control: 160, reveal: 220, sky: 900 } as const;

/** `colors.surface` at two opacities. It dims the part of the profile curve in which the light holds. */
export const holdingShadeColors = ['rgba(28, 28, 30, 0.58)', 'rgba(28, 28, 30, 0.93)'] as const;

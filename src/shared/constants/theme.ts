import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0B1224',
  surface: '#16213E',
  raised: '#1E2B50',
  border: '#2A3558',
  handle: '#3C4C7A',
  hud: 'rgba(0, 8, 20, 0.94)',
  scrim: 'rgba(0, 4, 12, 0.64)',
  lightScrim: 'rgba(0, 4, 12, 0.2)',
  text: '#FFFFFF',
  secondary: '#AAB4D4',
  muted: '#8E9AC0',
  accent: '#13BDFF',
  onAccent: '#00131F',
  accentSurface: '#0C2740',
  accentBorder: 'rgba(19, 189, 255, 0.4)',
  exemption: '#FFB020',
  onExemption: '#1A1200',
  patient: '#4F46E5',
  success: '#4CE88F',
  danger: '#FF6B61',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** A status colour with its icon, because colour never carries meaning alone. */
export const tones = {
  info: { color: 'accent', icon: 'information-outline' },
  success: { color: 'success', icon: 'check-circle-outline' },
  caution: { color: 'exemption', icon: 'alert-outline' },
  danger: { color: 'danger', icon: 'alert-circle-outline' },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { input: 12, card: 16, hud: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  drivingTouchTarget: 56,
  dockedPanelWidth: 380,
  dockedModalWidth: 496,
  maxContentWidth: 560,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;
export const shadows = { overMap: '0 4px 16px rgba(0, 0, 0, 0.35)' } as const;

export const fonts = {
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 54 },
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 33 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 29 },
  action: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23 },
  emphasis: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** What the app draws over each of the server's map styles. `land` is that style's background. */
export const mapPalettes = {
  day: {
    land: '#EEF1F5',
    routeCasing: '#06467E',
    drivenRoute: '#AEB7CC',
    alternativeRoute: '#8894B4',
    alternativeCasing: '#FFFFFF',
    walk: '#06467E',
  },
  night: {
    land: '#0E1730',
    routeCasing: '#06244A',
    drivenRoute: '#27587F',
    alternativeRoute: '#AAB4D4',
    alternativeCasing: '#0B1224',
    walk: '#FFFFFF',
  },
} as const;

export type MapTheme = keyof typeof mapPalettes;

/** The colours of UK road signs. */
export const signColors = {
  white: '#FFFFFF',
  black: '#111111',
  red: '#E00000',
  yellow: '#FFE14D',
  motorwayBlue: '#0B63B6',
  primaryGreen: '#00703C',
} as const;

export const colors = {
  background: '#0B0D10',
  surface: '#141820',
  raisedSurface: '#1B202B',
  border: '#262B36',
  secondaryButton: '#2A3242',
  /** Tracks, handles and other shapes that carry no text. */
  inactive: '#4A5266',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  text: '#F5F7FA',
  secondaryText: '#A3A9B4',
  redText: '#FF6E66',
  accent: '#F58A2A',
  onAccent: '#1B1208',
  accentFill: 'rgba(245, 138, 42, 0.16)',
  accentBorder: 'rgba(245, 138, 42, 0.45)',
  green: '#2FD673',
  red: '#D42A2A',
  amber: '#FFC21A',
  blue: '#1F5FE0',
  white: '#FFFFFF',
  black: '#000000',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { control: 12, card: 16, sheet: 20, panel: 28, pill: 999 } as const;

export const sizes = {
  minTarget: 44,
  button: 52,
  largeTarget: 56,
  primaryControl: 80,
  maxContentWidth: 640,
} as const;

export const fontFamilies = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  display: 'BarlowCondensed_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.semiBold, fontSize: 22 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 19 },
  strong: { fontFamily: fontFamilies.semiBold, fontSize: 17 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15 },
  detail: { fontFamily: fontFamilies.medium, fontSize: 14 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 12 },
  overline: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  displaySmall: { fontFamily: fontFamilies.display, fontSize: 22 },
  displayMedium: { fontFamily: fontFamilies.display, fontSize: 30 },
  displayLarge: { fontFamily: fontFamilies.display, fontSize: 40 },
} as const;

export const motion = {
  shortMs: 180,
  doubleTapMs: 350,
  /** A tap meant for a control that the timer has just replaced can arrive this much later. */
  lateTapMs: 1000,
} as const;

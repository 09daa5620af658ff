import type { TextStyle } from 'react-native';

/** Android ignores `fontWeight` on a loaded font, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.heavy, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  name: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  message: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  control: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fontFamilies.heavy,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = {
  joined: 4,
  badge: 6,
  button: 10,
  field: 12,
  card: 14,
  sheet: 20,
  full: 999,
} as const;

export const sizes = { touchTarget: 44, icon: 20, smallIcon: 14, tabIcon: 24 } as const;

export const durationsMs = { base: 200 } as const;

/** Largest system text scale for text inside a control of bounded size, such as a tab or badge. */
export const COMPACT_FONT_SCALE = 1.3;

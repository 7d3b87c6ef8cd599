import { Platform, type TextStyle } from 'react-native';

/** Phones use their system font. */
const fontFamily = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
  heavy: '800',
} as const;

export type FontWeight = keyof typeof fontWeights;

const font = (fontSize: number, lineHeight: number, weight: FontWeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight: fontWeights[weight],
});

export const typography = {
  figure: { ...font(28, 34, 'heavy'), letterSpacing: -0.8, fontVariant: ['tabular-nums'] },
  largeTitle: { ...font(24, 30, 'bold'), letterSpacing: -0.4 },
  title: { ...font(20, 26, 'bold'), letterSpacing: -0.3 },
  heading: { ...font(17, 22, 'bold'), letterSpacing: -0.2 },
  label: { ...font(15, 20, 'semibold'), letterSpacing: -0.1 },
  amount: { ...font(15, 20, 'semibold'), letterSpacing: -0.3, fontVariant: ['tabular-nums'] },
  body: font(15, 21, 'regular'),
  smallLabel: font(13, 18, 'semibold'),
  small: font(13, 18, 'regular'),
  caption: font(11, 14, 'medium'),
  overline: { ...font(11, 14, 'bold'), letterSpacing: 0.7, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

import { StyleSheet, type TextStyle } from 'react-native';

/** PostScript names, which resolve on both platforms provided that no `fontWeight` is set. */
export const fonts = {
  regular: 'Metropolis-Regular',
  medium: 'Metropolis-Medium',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
  reading: 'Literata-Regular',
  readingBold: 'Literata-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 43, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  reading: { fontFamily: fonts.reading, fontSize: 17, lineHeight: 28 },
  readingBold: { fontFamily: fonts.readingBold, fontSize: 17, lineHeight: 28 },
  excerpt: { fontFamily: fonts.reading, fontSize: 15, lineHeight: 23 },
} satisfies Record<string, TextStyle>;

export const textStyles = StyleSheet.create(typography);

export type TextVariant = keyof typeof typography;

import type { TextStyle } from 'react-native'

export const FONT_FAMILIES = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  condensed: 'BarlowCondensed_700Bold',
}

const createFigureStyle = (fontSize: number): TextStyle => ({
  fontFamily: FONT_FAMILIES.condensed,
  fontSize,
  lineHeight: Math.ceil(fontSize * 1.2),
  fontVariant: ['tabular-nums'],
})

export const textStyles = {
  largeTitle: { fontFamily: FONT_FAMILIES.condensed, fontSize: 34, lineHeight: 41 },
  headline: { fontFamily: FONT_FAMILIES.condensed, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILIES.condensed, fontSize: 22, lineHeight: 27 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  secondaryMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  figureSmall: createFigureStyle(19),
  figure: createFigureStyle(24),
  figureMedium: createFigureStyle(32),
  figureLarge: createFigureStyle(48),
  figureHero: createFigureStyle(60),
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof textStyles

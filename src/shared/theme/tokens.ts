import type { TextStyle } from 'react-native'

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const

export const sizes = { touchTarget: 44, button: 52, row: 68 } as const

/** The font scale limit for text in a fixed frame: a badge, a header or a pinned footer. */
export const COMPACT_FONT_SCALE = 1.3

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  extrabold: 'Inter_800ExtraBold',
} as const

export const textVariants = {
  display: {
    fontFamily: fontFamilies.extrabold,
    fontSize: 48,
    lineHeight: 56,
    letterSpacing: -1.5,
  },
  headline: {
    fontFamily: fontFamilies.extrabold,
    fontSize: 40,
    lineHeight: 50,
    letterSpacing: -0.8,
  },
  title: { fontFamily: fontFamilies.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  figure: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 15 },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof textVariants

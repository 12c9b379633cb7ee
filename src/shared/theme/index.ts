export type { ColorName, Tone } from './colors'
export { layout } from './layout'
export {
  COMPACT_FONT_SCALE,
  fontFamilies,
  radius,
  sizes,
  spacing,
  textVariants,
  type TextVariant,
} from './tokens'
export { createStylesHook, useTheme } from './useTheme'

import { palette } from './palette'

/** A tone names a foreground colour; `${tone}Tint` names its background. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'impossible'

export type ColorName =
  Tone | `${Tone}Tint` | 'background' | 'surface' | 'border' | 'text' | 'onPrimary' | 'shadow'

export type Colors = Record<ColorName, string>

export const lightColors: Colors = {
  background: palette.slate25,
  surface: palette.white,
  border: palette.slate200,
  text: palette.slate800,
  onPrimary: palette.white,
  shadow: 'rgba(26, 43, 56, 0.14)',
  neutral: palette.slate600,
  neutralTint: palette.slate100,
  primary: palette.blue600,
  primaryTint: palette.blue100,
  success: palette.green600,
  successTint: palette.green100,
  warning: palette.amber600,
  warningTint: palette.amber100,
  danger: palette.red600,
  dangerTint: palette.red100,
  impossible: palette.violet600,
  impossibleTint: palette.violet100,
}

export const darkColors: Colors = {
  background: palette.slate950,
  surface: palette.slate900,
  border: palette.slate700,
  text: palette.slate50,
  onPrimary: palette.slate950,
  shadow: 'rgba(0, 0, 0, 0.5)',
  neutral: palette.slate400,
  neutralTint: palette.slate850,
  primary: palette.blue300,
  primaryTint: palette.blue900,
  success: palette.green300,
  successTint: palette.green900,
  warning: palette.amber300,
  warningTint: palette.amber900,
  danger: palette.red300,
  dangerTint: palette.red900,
  impossible: palette.violet300,
  impossibleTint: palette.violet900,
}

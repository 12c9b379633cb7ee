import { createContext, use, type ReactElement } from 'react'
import { Text, type TextProps, type TextStyle } from 'react-native'
import { textVariants, useTheme, type ColorName, type TextVariant } from '../theme'

export interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  /** Gives every digit the same width. */
  isNumeric?: boolean
}

/** Text that is already large scales less, as the system's own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  headline: 1.25,
  title: 1.5,
}
const NUMERIC_STYLE: TextStyle = { fontVariant: ['tabular-nums'] }

/** Limits the font scale of every `AppText` below it. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined)

export function AppText({
  variant = 'body',
  color = 'text',
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant]}
      style={[textVariants[variant], { color: colors[color] }, isNumeric && NUMERIC_STYLE, style]}
      {...textProps}
    />
  )
}

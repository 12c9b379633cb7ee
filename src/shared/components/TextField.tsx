import { useState, type ReactElement } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { createStylesHook, fontFamilies, sizes, spacing, useTheme } from '../theme'
import { AppText } from './AppText'
import { InlineError } from './InlineError'

/** Input settings for an email address, a username or a website. */
export const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const

export function AppTextInput({ style, onChangeText, ...inputProps }: TextInputProps): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  return (
    <TextInput
      placeholderTextColor={colors.neutral}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      // iOS reports text past `maxLength` during composition, which the stored schema rejects.
      onChangeText={(text) => onChangeText?.(text.slice(0, inputProps.maxLength))}
      {...inputProps}
    />
  )
}

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string
  isOptional?: boolean
  error?: string
  onBlur?: () => void
}

export function TextField({
  label,
  isOptional,
  error,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)

  function handleBlur(): void {
    setIsFocused(false)
    onBlur?.()
  }

  return (
    <View>
      <View
        style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <AppText variant="labelStrong" color="neutral">
          {label}
          {isOptional && (
            <AppText variant="caption" color="neutral">
              {' '}
              (optional)
            </AppText>
          )}
        </AppText>
        <AppTextInput
          aria-label={label}
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
      </View>
      {error !== undefined && <InlineError message={error} />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
  },
  field: { paddingTop: spacing.md, borderBottomWidth: 1, borderColor: colors.border },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}))

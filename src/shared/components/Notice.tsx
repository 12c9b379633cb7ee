import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { layout, radius, spacing, useTheme, type Tone } from '../theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { TextButton } from './TextButton'

interface Props {
  tone: Tone
  icon: IconName
  title?: string
  message?: string
  action?: { label: string; onPress: () => void }
  children?: ReactNode
}

/** A tinted inline banner. */
export function Notice({ tone, icon, title, message, action, children }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.container, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <View style={[layout.fill, styles.content]}>
        {title !== undefined && (
          <AppText variant="labelStrong" color={tone}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        )}
        {children}
        {action && (
          <View style={styles.action}>
            <TextButton variant="labelStrong" color={tone} icon="arrow-forward" {...action} />
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: { gap: 2 },
  action: { marginTop: -spacing.sm, marginBottom: -spacing.md },
})

import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { layout, radius, spacing, useTheme, type Tone } from '../theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

interface Props {
  icon: IconName
  title: string
  message?: string
  tone?: Tone
}

/** An empty, finished or error state. `children` are its actions. */
export function MessageView({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={styles.container}>
      <View style={[styles.iconFrame, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon name={icon} size={28} color={tone} />
      </View>
      <AppText role="heading" variant="figure" style={layout.centeredText}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="neutral" style={layout.centeredText}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xl },
  iconFrame: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
})

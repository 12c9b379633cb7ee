import { Badge } from '@rneui/themed'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { radius, spacing, useTheme, type Tone } from '../theme'
import { AppText } from './AppText'

interface Props {
  label: string
  tone: Tone
}

export function Tag({ label, tone }: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <Badge
      value={
        <AppText variant="small" color={tone}>
          {label}
        </AppText>
      }
      badgeStyle={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}
    />
  )
}

const styles = StyleSheet.create({
  badge: {
    height: 'auto',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.card,
    borderWidth: 0,
  },
})

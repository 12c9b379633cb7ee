import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { layout, spacing } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message)
  return (
    <View style={[layout.tightRow, styles.container]}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" variant="caption" color="danger" style={layout.shrink}>
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.sm } })

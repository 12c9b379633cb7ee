import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Notice } from '../components/Notice'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useAppStore } from '../providers/AppContext'
import { layout, spacing } from '../theme'

const TITLE = "Your last change isn't saved"

export function SaveFailureNotice(): ReactElement | null {
  const hasFailedWrite = useAppStore('storage', (state) => state.hasFailedWrite)
  const retryWrites = useAppStore('storage', (state) => state.retryWrites)
  useAnnouncement(hasFailedWrite ? TITLE : undefined)
  if (!hasFailedWrite) return null
  return (
    <View role="alert" style={[layout.gutter, { paddingBottom: spacing.sm }]}>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={TITLE}
        message="Check that your phone has free space."
        action={{ label: 'Retry', onPress: retryWrites }}
      />
    </View>
  )
}

import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { formatCount } from '../format/number'
import { useAppStore } from '../providers/AppContext'
import { layout, spacing, useTheme } from '../theme'
import { AppText } from './AppText'
import { Button } from './Button'
import { MessageView } from './MessageView'
import { Sheet } from './Sheet'

const PROBLEM_TEXTS = {
  corrupt: {
    title: 'Some saved data is damaged',
    message: 'Nothing is deleted until you choose. The catalog still works.',
  },
  unreadable: {
    title: "Couldn't read your checklist",
    message:
      "This phone's storage didn't answer. Nothing was changed, and the catalog still works.",
  },
  'newer-version': {
    title: 'Offboard needs updating',
    message:
      'A newer version saved your checklist. Update the app to open it. Nothing was changed.',
  },
}

function RecoveryActions(): ReactElement | null {
  const { status, readableItems, loadData, resolveCorruption } = useAppStore(
    'storage',
    (state) => state
  )
  if (status === 'unreadable') return <Button label="Retry" icon="refresh" onPress={loadData} />
  if (status !== 'corrupt') return null
  return (
    <>
      {readableItems.length > 0 && (
        <Button
          label={`Keep ${formatCount(readableItems.length, 'readable item')}`}
          onPress={() => resolveCorruption('keep-readable')}
        />
      )}
      {readableItems.length > 0 && (
        <AppText
          variant="caption"
          color="danger"
          style={[layout.centeredText, { paddingTop: spacing.lg }]}
        >
          A reset erases the readable items too, and can’t be undone.
        </AppText>
      )}
      <Button
        label="Reset checklist"
        variant="destructive"
        onPress={() => resolveCorruption('reset')}
      />
    </>
  )
}

/** Stands in for content that needs the stored data, until that data has loaded. */
export function StorageStatusView(): ReactElement | null {
  const { colors } = useTheme()
  const status = useAppStore('storage', (state) => state.status)
  if (status === 'ready') return null
  if (status === 'loading') {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading your checklist"
        color={colors.primary}
        style={{ margin: spacing.xxxl }}
      />
    )
  }
  return (
    <MessageView icon="warning-outline" tone="warning" {...PROBLEM_TEXTS[status]}>
      <RecoveryActions />
    </MessageView>
  )
}

/** Opens after a failed load, and again when the user attempts a change. */
export function StorageProblemSheet(): ReactElement | null {
  const { status, isPromptOpen, setPromptOpen } = useAppStore('storage', (state) => state)
  if (!isPromptOpen || status === 'ready' || status === 'loading') return null
  const closePrompt = (): void => setPromptOpen(false)
  return (
    <Sheet title={PROBLEM_TEXTS[status].title} onClose={closePrompt}>
      <AppText color="neutral">{PROBLEM_TEXTS[status].message}</AppText>
      <View style={layout.tightStack}>
        <RecoveryActions />
        <Button label="Not now" variant="secondary" onPress={closePrompt} />
      </View>
    </Sheet>
  )
}

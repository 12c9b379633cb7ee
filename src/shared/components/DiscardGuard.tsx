import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useState, type ReactElement } from 'react'
import { ConfirmationSheet } from './ConfirmationSheet'

/** Asks before any navigation that would discard the screen's unsaved text. */
export function DiscardGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactElement | null {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action))

  if (blockedAction === null) return null
  return (
    <ConfirmationSheet
      title="Discard what you typed?"
      message="Some of these details aren't saved to your checklist yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )
}

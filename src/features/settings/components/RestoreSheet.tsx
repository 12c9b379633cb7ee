import { useMemo, type ReactElement } from 'react'
import {
  getRestoredSettings,
  planRestore,
  type RestorePlan,
} from '@/core/domain/backup/backup.merge'
import type { Backup } from '@/core/domain/backup/backup.schema'
import { formatLongDate } from '@/core/domain/date/date.format'
import { AppText } from '@/shared/components/AppText'
import { Button } from '@/shared/components/Button'
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet'
import { Sheet } from '@/shared/components/Sheet'
import { formatCount, formatNumber } from '@/shared/format/number'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'
import { useAppStore } from '@/shared/providers/AppContext'
import type { RestoreErrorCode, RestoreState } from '../hooks/useBackup'

const MAX_LISTED_NAME_COUNT = 5

const ERROR_MESSAGES: Record<RestoreErrorCode, string> = {
  empty: 'This file is empty.',
  truncated: 'This backup is cut short or broken. Copy the file again.',
  'unknown-format': "This file isn't an Offboard backup.",
  'newer-version': 'A newer version of Offboard made this backup. Update the app first.',
  invalid: 'This backup holds a damaged entry.',
  'too-large': 'This file is over 20 MB, too large to be a backup.',
  unreadable: "This file couldn't be read.",
}

function formatItemNames(items: RestorePlan['addedItems']): string {
  const names = items
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((item) => item.companyName)
    .join(', ')
  const otherCount = items.length - MAX_LISTED_NAME_COUNT
  return `${formatCount(items.length, 'account')}: ${names}${otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : ''}.`
}

function formatPlan({ addedItems, updatedItems }: RestorePlan): string {
  return [
    addedItems.length > 0 && `It adds ${formatItemNames(addedItems)}`,
    updatedItems.length > 0 && `It adds progress or notes to ${formatItemNames(updatedItems)}`,
    'Nothing on this phone is removed.',
  ]
    .filter(Boolean)
    .join('\n\n')
}

interface SheetProps {
  onClose: () => void
}

export function RestoreSheet({
  restoreState,
  onClose,
}: SheetProps & { restoreState: RestoreState }): ReactElement {
  if ('backup' in restoreState)
    return <RestorePreview backup={restoreState.backup} onClose={onClose} />
  const message = `${ERROR_MESSAGES[restoreState.errorCode]} Nothing was changed.`
  return <MessageSheet title="Couldn't restore" message={message} onClose={onClose} />
}

function RestorePreview({ backup, onClose }: SheetProps & { backup: Backup }): ReactElement {
  const { checklist, saveItems } = useAppStore('checklist', (state) => state)
  const { settings, updateSettings } = useAppStore('settings', (state) => state)
  const { reportChange } = useChecklistActions()
  const plan = useMemo(() => planRestore(checklist, backup.items), [checklist, backup])
  const changedItems = [...plan.addedItems, ...plan.updatedItems]

  function restoreBackup(): void {
    if (reportChange(saveItems(changedItems), 'Backup restored'))
      updateSettings(getRestoredSettings(settings, backup))
  }

  if (changedItems.length === 0) {
    return (
      <MessageSheet
        title="Nothing to restore"
        message="Everything in this backup is already on your checklist."
        onClose={onClose}
      />
    )
  }
  return (
    <ConfirmationSheet
      title={`Backup of ${formatLongDate(new Date(backup.createdAt))}`}
      message={formatPlan(plan)}
      confirmLabel="Restore"
      onConfirm={restoreBackup}
      onClose={onClose}
    />
  )
}

function MessageSheet({
  title,
  message,
  onClose,
}: SheetProps & { title: string; message: string }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="neutral">{message}</AppText>
      <Button label="OK" variant="secondary" onPress={onClose} />
    </Sheet>
  )
}

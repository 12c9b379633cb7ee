import type { ReactElement } from 'react'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { useAppStore } from '../providers/AppContext'
import { ConfirmationSheet } from './ConfirmationSheet'

interface Props {
  item: CleanupItem
  onRemoved?: () => void
  onClose: () => void
}

export function RemoveItemSheet({ item, onRemoved, onClose }: Props): ReactElement {
  const removeItems = useAppStore('checklist', (state) => state.removeItems)
  const showToast = useAppStore('toast', (state) => state.showToast)

  function removeItem(): void {
    removeItems([item.companyId])
    showToast(`${item.companyName} removed`)
    onRemoved?.()
  }

  return (
    <ConfirmationSheet
      title={`Remove ${item.companyName}?`}
      message={`This removes its history, notes and reminder. Your ${item.companyName} account isn't affected.`}
      confirmLabel="Remove"
      isDestructive
      onConfirm={removeItem}
      onClose={onClose}
    />
  )
}

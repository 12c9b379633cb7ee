import type { ReactElement } from 'react'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { Button } from '@/shared/components/Button'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'

export function StateButtons({ item }: { item: CleanupItem }): ReactElement {
  const { moveItem } = useChecklistActions()
  if (item.state === 'deleted') {
    return (
      <Button
        label="Reopen"
        icon="arrow-undo-outline"
        variant="secondary"
        onPress={() => moveItem(item, 'requested')}
      />
    )
  }
  const isTodo = item.state === 'todo'
  return (
    <>
      {isTodo && (
        <Button
          label="Mark as Requested"
          icon="paper-plane-outline"
          onPress={() => moveItem(item, 'requested')}
        />
      )}
      <Button
        label="Mark as Deleted"
        icon="checkmark"
        variant={isTodo ? 'secondary' : 'primary'}
        isCompact={isTodo}
        onPress={() => moveItem(item, 'deleted')}
      />
    </>
  )
}

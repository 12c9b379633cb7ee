import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { CleanupItem, CleanupState } from '@/core/domain/cleanup/cleanup.types'
import { Button } from '@/shared/components/Button'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'
import { useDoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard'
import { layout } from '@/shared/theme'

export function StateButtons({ item }: { item: CleanupItem }): ReactElement {
  const { moveItem } = useChecklistActions()
  const { pointerEvents, blockTaps } = useDoubleTapGuard()
  const isTodo = item.state === 'todo'

  function selectState(state: CleanupState): void {
    blockTaps()
    moveItem(item, state)
  }

  return (
    <View style={[layout.tightStack, { pointerEvents }]}>
      {isTodo && (
        <Button
          label="Mark as Requested"
          icon="paper-plane-outline"
          onPress={() => selectState('requested')}
        />
      )}
      {item.state === 'deleted' ? (
        <Button
          label="Reopen"
          icon="arrow-undo-outline"
          variant="secondary"
          onPress={() => selectState('requested')}
        />
      ) : (
        <Button
          label="Mark as Deleted"
          icon="checkmark"
          variant={isTodo ? 'secondary' : 'primary'}
          isCompact={isTodo}
          onPress={() => selectState('deleted')}
        />
      )}
    </View>
  )
}

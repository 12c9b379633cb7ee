import { useState, type ReactElement } from 'react'
import { Button } from '@/shared/components/Button'
import { MessageView } from '@/shared/components/MessageView'
import { formatCount } from '@/shared/format/number'
import { useCleanupSections } from '@/shared/hooks/useCleanupSections'
import { useDoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard'
import { StackHeader } from '@/shared/layout/Headers'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { returnToTab } from '@/shared/navigation'
import { GuidedItem } from './components/GuidedItem'

export function GuidedCleanupScreen(): ReactElement {
  const { todo } = useCleanupSections()
  const [initialCount] = useState(todo.length)
  const [skippedIds, setSkippedIds] = useState<ReadonlySet<string>>(new Set())
  const tapGuard = useDoubleTapGuard()
  const remainingItems = todo.filter(({ id }) => !skippedIds.has(id))
  const [item] = remainingItems

  if (item) {
    const totalCount = Math.max(initialCount, remainingItems.length)
    return (
      <GuidedItem
        key={item.id}
        item={item}
        completedCount={totalCount - remainingItems.length}
        totalCount={totalCount}
        tapGuard={tapGuard}
        onSkip={() => setSkippedIds(new Set(skippedIds).add(item.id))}
      />
    )
  }
  return (
    <ScrollScreen header={<StackHeader />}>
      <MessageView
        icon="checkmark-done"
        tone="success"
        title="That's the whole list"
        message={
          todo.length === 0
            ? 'Nothing is left in To Do.'
            : `You skipped ${formatCount(todo.length, 'account')}, still in To Do.`
        }
      >
        <Button label="Back to cleanup" onPress={() => returnToTab('/cleanup')} />
      </MessageView>
    </ScrollScreen>
  )
}

import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { CleanupSections } from '@/core/domain/cleanup/cleanup.sections'
import { isOverdue } from '@/core/domain/cleanup/cleanup.status'
import { Button } from '@/shared/components/Button'
import { Hint } from '@/shared/components/Hint'
import { Notice } from '@/shared/components/Notice'
import { ReminderNotice } from '@/shared/components/ReminderNotice'
import { formatCount } from '@/shared/format/number'
import { useAppStore } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'
import { ProgressCard } from './ProgressCard'

/** With more To Do rows than this, the overdue rows below them are off screen. */
const MAX_VISIBLE_TODO_COUNT = 3

interface Props {
  sections: CleanupSections
  onShowOverdue: () => void
}

export function CleanupListHeader({ sections, onShowOverdue }: Props): ReactElement {
  const today = useAppStore('clock', (state) => state.today)
  const { todo, requested, deleted } = sections
  const overdueCount = requested.filter((item) => isOverdue(item, today)).length
  return (
    <View style={layout.stack}>
      <View style={[layout.gutter, layout.stack]}>
        <ReminderNotice />
        <ProgressCard sections={sections} />
        {todo.length + requested.length === 0 && (
          <Notice
            tone="success"
            icon="sparkles-outline"
            title="All done"
            message="Every account on your checklist is deleted."
          />
        )}
        {overdueCount > 0 && todo.length > MAX_VISIBLE_TODO_COUNT && (
          <Notice
            tone="danger"
            icon="time-outline"
            title={`${formatCount(overdueCount, 'reply is', 'replies are')} overdue`}
            action={{ label: 'Show overdue', onPress: onShowOverdue }}
          />
        )}
        {todo.length > 0 && (
          <Button
            label="Start cleanup"
            icon="play"
            isCompact
            onPress={() => router.navigate('/start-cleanup')}
          />
        )}
      </View>
      {deleted.length === 0 && <Hint text="Swipe left for the next stage, right to remove" />}
    </View>
  )
}

import type { ReactElement } from 'react'
import { View } from 'react-native'
import { removeResponse } from '@/core/domain/cleanup/cleanup.request'
import {
  formatTimelineText,
  getTimeline,
  type TimelineEvent,
} from '@/core/domain/cleanup/cleanup.timeline'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { formatDateTime } from '@/core/domain/date/date.format'
import { AppText } from '@/shared/components/AppText'
import { Icon, type IconName } from '@/shared/components/Icon'
import { IconButton } from '@/shared/components/IconButton'
import { StepRow } from '@/shared/components/NumberedSteps'
import { Section } from '@/shared/components/Section'
import { TextButton } from '@/shared/components/TextButton'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'
import { useSystemActions } from '@/shared/hooks/useSystemActions'
import { useAppStore } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'

const EVENT_ICONS: Record<TimelineEvent['type'], IconName> = {
  added: 'add',
  requested: 'paper-plane',
  deleted: 'checkmark',
  reopened: 'arrow-undo',
  letter: 'mail',
  response: 'chatbubble',
  extension: 'time',
  'restored-notes': 'document-text',
}

export function HistorySection({ item }: { item: CleanupItem }): ReactElement {
  const { shareText } = useSystemActions()
  const { reportChange } = useChecklistActions()
  const updateItem = useAppStore('checklist', (state) => state.updateItem)
  const events = getTimeline(item).reverse()

  function removeEntry(recordedAt: string): void {
    const result = updateItem(item.companyId, (currentItem) =>
      removeResponse(currentItem, recordedAt)
    )
    reportChange(result, 'Removed from history')
  }

  return (
    <Section
      title="History"
      accessory={
        <TextButton
          icon="share-outline"
          label="Share"
          accessibilityLabel="Share timeline"
          onPress={() => shareText(formatTimelineText(item))}
        />
      }
    >
      <View role="list">
        {events.map(({ type, at, title, detail }, index) => (
          <StepRow
            key={index}
            isLast={index === events.length - 1}
            marker={<Icon name={EVENT_ICONS[type]} size={14} />}
          >
            <View style={layout.row}>
              <View accessible style={layout.fill}>
                <AppText variant="bodyStrong">{title}</AppText>
                {detail !== undefined && (
                  <AppText variant="caption" color="neutral" selectable>
                    {detail}
                  </AppText>
                )}
                <AppText variant="caption" color="neutral">
                  {formatDateTime(new Date(at))}
                </AppText>
              </View>
              {type === 'response' && (
                <IconButton
                  icon="close"
                  size={18}
                  color="neutral"
                  label={`Remove from history: ${title}`}
                  onPress={() => removeEntry(at)}
                />
              )}
            </View>
          </StepRow>
        ))}
      </View>
    </Section>
  )
}

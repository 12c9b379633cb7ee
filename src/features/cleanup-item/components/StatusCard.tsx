import type { ReactElement } from 'react'
import { View } from 'react-native'
import { isOverdue, isRefused } from '@/core/domain/cleanup/cleanup.status'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { formatLongDate } from '@/core/domain/date/date.format'
import { LAW_LABELS } from '@/core/domain/request/request.labels'
import type { LetterKind } from '@/core/domain/request/request.types'
import { AppText } from '@/shared/components/AppText'
import { Button } from '@/shared/components/Button'
import { HeroCard } from '@/shared/components/Card'
import { getRequestCountdown } from '@/shared/format/item-status'
import { STATE_PRESENTATION } from '@/shared/format/presentation'
import { openComposer } from '@/shared/navigation'
import { useAppStore } from '@/shared/providers/AppContext'
import { layout, type Tone } from '@/shared/theme'

function getStatus(item: CleanupItem, today: Date): { caption: string; label: string; tone: Tone } {
  const countdown = getRequestCountdown(item, today)
  if (countdown) {
    const prefix =
      item.law && !isRefused(item)
        ? `${LAW_LABELS[item.law]} ${countdown.dateLabel.toLowerCase()}`
        : countdown.dateLabel
    return { ...countdown, caption: `${prefix} ${formatLongDate(countdown.date)}` }
  }
  const date = formatLongDate(new Date(item.deletedAt ?? item.createdAt))
  return {
    ...STATE_PRESENTATION[item.state],
    caption: item.state === 'deleted' ? `Done on ${date}` : `Added ${date}`,
  }
}

function getSuggestedLetter(
  item: CleanupItem,
  today: Date
): { kind: LetterKind; label: string } | null {
  if (item.state === 'deleted') return null
  if (isRefused(item)) return { kind: 'refused', label: 'Ask them to reconsider' }
  if (isOverdue(item, today)) return { kind: 'no-reply', label: 'Write a follow-up' }
  return item.law === null ? { kind: 'erasure', label: 'Write an erasure request' } : null
}

export function StatusCard({ item }: { item: CleanupItem }): ReactElement {
  const today = useAppStore('clock', (state) => state.today)
  const { caption, label, tone } = getStatus(item, today)
  const letter = getSuggestedLetter(item, today)
  return (
    <HeroCard tone={tone}>
      <View accessible>
        <AppText variant="label" color={tone} style={layout.centeredText}>
          {caption}
        </AppText>
        <AppText
          variant="headline"
          color={tone === 'neutral' ? 'text' : tone}
          style={layout.centeredText}
        >
          {label}
        </AppText>
      </View>
      {letter && (
        <Button
          label={letter.label}
          icon="mail-outline"
          variant="surface"
          isCompact
          onPress={() => openComposer(item.companyId, letter.kind)}
        />
      )}
    </HeroCard>
  )
}

import { useState, type ReactElement } from 'react'
import { correctRequestDay, findFirstFollowUpDate } from '@/core/domain/cleanup/cleanup.request'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { countDaysBetween } from '@/core/domain/date/date.calendar'
import { formatShortDate } from '@/core/domain/date/date.format'
import type { Law } from '@/core/domain/request/request.types'
import { AppText } from '@/shared/components/AppText'
import { SwitchRow } from '@/shared/components/FieldRow'
import { InlineError } from '@/shared/components/InlineError'
import { Section } from '@/shared/components/Section'
import { SegmentedControl } from '@/shared/components/SegmentedControl'
import { LAW_OPTIONS } from '@/shared/format/presentation'
import { useAppStore } from '@/shared/providers/AppContext'
import { spacing } from '@/shared/theme'
import { DateRow } from './DateRow'

const OPTIONAL_LAW_OPTIONS = [...LAW_OPTIONS, { value: null, label: 'No law' }]

const DEADLINE_NOTES: Record<Law | 'none', string> = {
  gdpr: 'A company has one month, or three if it told you that it needs more time. A public holiday or an identity check can add days.',
  ccpa: 'A business has 45 days, or 90 if it told you that it needs more time.',
  none: 'A request that names no law has no deadline here.',
}

function getRequestDayError(item: CleanupItem, day: Date): string | null {
  if (countDaysBetween(new Date(), day) > 0) return "The request date can't be in the future."
  const followUpDate = findFirstFollowUpDate(item)
  if (followUpDate === null || countDaysBetween(followUpDate, day) <= 0) return null
  return `The request date can't be after ${formatShortDate(followUpDate)}, the next entry in its history.`
}

export function RequestSection({ item }: { item: CleanupItem }): ReactElement {
  const updateItem = useAppStore('checklist', (state) => state.updateItem)
  const [rejectedDay, setRejectedDay] = useState<Date | null>(null)
  const dayError = rejectedDay && getRequestDayError(item, rejectedDay)
  const { companyId, requestedAt } = item

  function selectRequestDay(day: Date): void {
    const isInvalid = getRequestDayError(item, day) !== null
    setRejectedDay(isInvalid ? day : null)
    if (!isInvalid)
      updateItem(companyId, (currentItem, { now }) => correctRequestDay(currentItem, day, now))
  }

  function selectLaw(law: Law | null): void {
    updateItem(companyId, (currentItem) => ({ ...currentItem, law }))
  }

  function setExtended(isExtended: boolean): void {
    updateItem(companyId, (currentItem, { now }) => ({
      ...currentItem,
      extendedAt: isExtended ? now.toISOString() : null,
    }))
  }

  return (
    <Section title="Request">
      <DateRow
        icon="calendar-outline"
        label="Requested on"
        date={rejectedDay ?? (requestedAt === null ? null : new Date(requestedAt))}
        onSelect={selectRequestDay}
      />
      {dayError !== null && <InlineError message={`${dayError} This date isn't saved.`} />}
      <SegmentedControl
        label="Requested under"
        options={OPTIONAL_LAW_OPTIONS}
        value={item.law}
        onChange={selectLaw}
      />
      {item.law !== null && (
        <SwitchRow
          icon="time-outline"
          label="Deadline extended"
          value={item.extendedAt !== null}
          onChange={setExtended}
        />
      )}
      <AppText variant="caption" color="neutral" style={{ paddingTop: spacing.sm }}>
        {DEADLINE_NOTES[item.law ?? 'none']}
      </AppText>
    </Section>
  )
}

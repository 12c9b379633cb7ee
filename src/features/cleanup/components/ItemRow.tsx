import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { formatDayAndMonth, formatShortDate } from '@/core/domain/date/date.format'
import { AppText } from '@/shared/components/AppText'
import { CompanySummary } from '@/shared/components/company/CompanySummary'
import { DifficultyLabel } from '@/shared/components/company/DifficultyLabel'
import { Icon } from '@/shared/components/Icon'
import { Row, type RowProps } from '@/shared/components/Row'
import { Tag } from '@/shared/components/Tag'
import { getRequestCountdown, type RequestCountdown } from '@/shared/format/item-status'
import { formatCount } from '@/shared/format/number'
import { STATE_PRESENTATION } from '@/shared/format/presentation'
import { useAppStore, useServices } from '@/shared/providers/AppContext'

function formatCaption(item: CleanupItem, countdown: RequestCountdown | null): string {
  if (countdown) return `${countdown.dateLabel} ${formatDayAndMonth(countdown.date)}`
  if (item.deletedAt !== null) return `Deleted ${formatShortDate(new Date(item.deletedAt))}`
  const hasDistinctDomain = item.companyDomain !== null && item.companyDomain !== item.companyName
  return hasDistinctDomain ? `${item.companyDomain}` : 'Not in the catalog'
}

export function ItemRow({
  item,
  ...rowProps
}: Omit<RowProps, 'children'> & { item: CleanupItem }): ReactElement {
  const company = useServices().catalog.findCompany(item.companyId)
  const today = useAppStore('clock', (state) => state.today)
  const countdown = getRequestCountdown(item, today)
  const caption = formatCaption(item, countdown)
  const identity = { companyId: item.companyId, name: item.companyName }
  const labelParts = [
    item.companyName,
    STATE_PRESENTATION[item.state].label,
    ...(countdown ? [caption, countdown.label] : []),
  ]

  return (
    <Row aria-label={labelParts.join(', ')} {...rowProps}>
      {company && item.state === 'todo' ? (
        <CompanySummary {...identity}>
          <DifficultyLabel difficulty={company.difficulty} />
          <AppText variant="caption" color="neutral">
            {formatCount(company.steps.length, 'step')}
          </AppText>
        </CompanySummary>
      ) : (
        <CompanySummary {...identity} caption={caption} />
      )}
      {countdown ? (
        <View style={{ maxWidth: '36%' }}>
          <Tag label={countdown.label} tone={countdown.tone} />
        </View>
      ) : (
        <Icon name="chevron-forward" size={18} color="neutral" />
      )}
    </Row>
  )
}

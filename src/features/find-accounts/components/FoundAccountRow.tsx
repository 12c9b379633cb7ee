import { memo, type ReactElement } from 'react'
import type { FoundAccount } from '@/core/domain/login/login.types'
import { AppText } from '@/shared/components/AppText'
import { CompanySummary } from '@/shared/components/company/CompanySummary'
import { DifficultyLabel } from '@/shared/components/company/DifficultyLabel'
import { RowFlag } from '@/shared/components/company/RowFlag'
import { ScoreBadge } from '@/shared/components/company/ScoreBadge'
import { Icon } from '@/shared/components/Icon'
import { Row } from '@/shared/components/Row'
import { formatCompanyLabel } from '@/shared/format/company'
import { useServices } from '@/shared/providers/AppContext'
import type { SelectionStatus } from '../hooks/useSelection'

const STATUS_ICONS = {
  selected: { name: 'checkmark-circle', color: 'primary' },
  unselected: { name: 'ellipse-outline', color: 'primary' },
  'in-cleanup': { name: 'checkmark', color: 'neutral' },
} as const

interface Props {
  account: FoundAccount
  status: SelectionStatus
  onToggle: (companyId: string) => void
}

export const FoundAccountRow = memo(function FoundAccountRow({
  account: { target, company, usernames },
  status,
  onToggle,
}: Props): ReactElement {
  const { breaches = [] } = useServices().catalog.getDetails(target.companyId)
  const isInCleanup = status === 'in-cleanup'
  const breachLabel = breaches.some(({ isVerified }) => isVerified) ? 'Breached' : 'Breach reported'
  const labelParts = [
    company ? formatCompanyLabel(company) : target.companyName,
    breaches.length > 0 && breachLabel,
    isInCleanup && 'In cleanup',
    target.accountIdentifier,
  ]

  return (
    <Row
      role="checkbox"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={status === 'selected'}
      isDisabled={isInCleanup}
      onPress={() => onToggle(target.companyId)}
    >
      <Icon {...STATUS_ICONS[status]} size={24} />
      <CompanySummary companyId={target.companyId} name={target.companyName}>
        {company && <DifficultyLabel difficulty={company.difficulty} />}
        {target.recipientEmail ? (
          <RowFlag icon="mail" label="Address on file" tone="primary" />
        ) : null}
        {breaches.length > 0 && <RowFlag icon="warning" label={breachLabel} tone="danger" />}
        {isInCleanup && <RowFlag icon="checkmark-circle" label="In cleanup" tone="primary" />}
        {usernames.length > 0 && (
          <AppText variant="small" color="neutral" numberOfLines={1} style={{ width: '100%' }}>
            {usernames.join(', ')}
          </AppText>
        )}
      </CompanySummary>
      {company && <ScoreBadge company={company} />}
    </Row>
  )
})

import type { ReactElement } from 'react'
import type { Company } from '@/core/domain/company/company.types'
import { formatCompanyLabel } from '../../format/company'
import { STATE_PRESENTATION } from '../../format/presentation'
import { openCompany } from '../../navigation'
import { useAppStore } from '../../providers/AppContext'
import { Row, type RowProps } from '../Row'
import { CompanySummary } from './CompanySummary'
import { DifficultyLabel } from './DifficultyLabel'
import { RowFlag } from './RowFlag'
import { ScoreBadge } from './ScoreBadge'

interface Props extends Partial<Omit<RowProps, 'children'>> {
  company: Company
}

export function CompanyRow({ company, ...rowProps }: Props): ReactElement {
  const itemState = useAppStore('checklist', (state) => state.checklist.get(company.id)?.state)
  const cleanupLabel =
    itemState && (itemState === 'deleted' ? STATE_PRESENTATION.deleted.label : 'In cleanup')
  return (
    <Row
      aria-label={formatCompanyLabel(company) + (cleanupLabel ? `, ${cleanupLabel}` : '')}
      onPress={() => openCompany(company.id)}
      {...rowProps}
    >
      <CompanySummary companyId={company.id} name={company.name} caption={company.category}>
        <DifficultyLabel difficulty={company.difficulty} />
        {cleanupLabel !== undefined && (
          <RowFlag icon="checkmark-circle" label={cleanupLabel} tone="primary" />
        )}
      </CompanySummary>
      <ScoreBadge company={company} />
    </Row>
  )
}

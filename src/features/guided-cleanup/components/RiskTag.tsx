import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Company } from '@/core/domain/company/company.types'
import { Tag } from '@/shared/components/Tag'
import { formatScoreTitle } from '@/shared/format/company'
import { getRiskPresentation } from '@/shared/format/presentation'

export function RiskTag({ company }: { company: Company }): ReactElement {
  const { label, tone } = getRiskPresentation(company.riskScore)
  return (
    <View style={{ alignItems: 'flex-start' }}>
      <Tag label={`${formatScoreTitle(company)} ${company.riskScore} · ${label}`} tone={tone} />
    </View>
  )
}

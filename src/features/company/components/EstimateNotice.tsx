import type { ReactElement } from 'react'
import type { Company } from '@/core/domain/company/company.types'
import { Notice } from '@/shared/components/Notice'
import { formatEstimateNote } from '@/shared/format/company'

export function EstimateNotice({
  company,
  title,
}: {
  company: Company
  title: string
}): ReactElement {
  return (
    <Notice
      tone="neutral"
      icon="help-circle-outline"
      title={title}
      message={formatEstimateNote(company)}
    />
  )
}

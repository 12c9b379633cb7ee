import type { ReactElement } from 'react'
import { AppText } from '@/shared/components/AppText'
import { MarkupText } from '@/shared/components/MarkupText'
import { Notice } from '@/shared/components/Notice'
import { formatParentWarning } from '@/shared/format/company'
import { useServices } from '@/shared/providers/AppContext'

/** What the user must know before sending this company an erasure request. */
export function CompanyNotices({ companyId }: { companyId: string }): ReactElement {
  const { parentAccount, requestDetail } = useServices().catalog.getDetails(companyId)
  return (
    <>
      {parentAccount !== undefined && (
        <Notice tone="danger" icon="warning" title={formatParentWarning(parentAccount)} />
      )}
      {requestDetail !== undefined && (
        <Notice tone="warning" icon="alert-circle-outline" title="This company asks for more">
          <MarkupText markup={requestDetail} variant="caption" color="warning" />
          <AppText variant="caption" color="warning">
            Add anything missing in your mail app before you send.
          </AppText>
        </Notice>
      )}
    </>
  )
}

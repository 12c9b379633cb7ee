import type { ReactElement } from 'react'
import { createCatalogTarget } from '@/core/domain/cleanup/cleanup.target'
import type { Company } from '@/core/domain/company/company.types'
import { Button, ButtonRow } from '@/shared/components/Button'
import { DeletionPageButton } from '@/shared/components/company/DeletionGuide'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'
import { useCleanupItem } from '@/shared/hooks/useCleanupItem'
import { openCleanupItem, openComposer } from '@/shared/navigation'

export function CompanyActions({ company }: { company: Company }): ReactElement {
  const item = useCleanupItem(company.id)
  const { addTargets } = useChecklistActions()
  const requestProps = {
    label: 'Erasure request',
    icon: 'mail-outline',
    onPress: () => openComposer(company.id),
  } as const
  const hasDeletionPage = company.deletionUrl !== null

  return (
    <>
      {hasDeletionPage ? <DeletionPageButton company={company} /> : <Button {...requestProps} />}
      <ButtonRow>
        {hasDeletionPage && <Button {...requestProps} variant="secondary" isCompact />}
        {item ? (
          <Button
            label="In cleanup"
            icon="checkmark-circle"
            variant="secondary"
            isCompact
            onPress={() => openCleanupItem(company.id)}
          />
        ) : (
          <Button
            label="Add to cleanup"
            icon="add"
            variant="secondary"
            isCompact
            onPress={() => addTargets([createCatalogTarget(company)])}
          />
        )}
      </ButtonRow>
    </>
  )
}

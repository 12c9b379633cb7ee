import type { ReactElement } from 'react'
import type { CleanupTarget } from '@/core/domain/cleanup/cleanup.types'
import { Button } from '@/shared/components/Button'
import { formatNumber } from '@/shared/format/number'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'
import { returnToTab } from '@/shared/navigation'

export function AddSelectedButton({ targets }: { targets: CleanupTarget[] }): ReactElement {
  const { addTargets } = useChecklistActions()

  function addSelected(): void {
    if (addTargets(targets)) returnToTab('/cleanup')
  }

  const isEmpty = targets.length === 0
  return (
    <Button
      label={isEmpty ? 'Select accounts to add' : `Add ${formatNumber(targets.length)} to cleanup`}
      isDisabled={isEmpty}
      onPress={addSelected}
    />
  )
}

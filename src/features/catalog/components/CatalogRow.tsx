import { memo, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import type { Company } from '@/core/domain/company/company.types'
import { CompanyRow } from '@/shared/components/company/CompanyRow'
import { useIsCompared, useToggleCompare } from '@/shared/hooks/useCompareTray'
import { useServices } from '@/shared/providers/AppContext'

export const CatalogRow = memo(function CatalogRow({
  company,
}: {
  company: Company
}): ReactElement {
  const { adapters, stores } = useServices()
  const isCompared = useIsCompared(company.id)
  const toggleCompare = useToggleCompare()

  function handleLongPress(): void {
    Keyboard.dismiss()
    adapters.haptics.triggerHaptic('impact')
    stores.settings.getState().updateSettings({ hasUsedLongPress: true })
    toggleCompare(company.id)
  }

  return (
    <CompanyRow
      company={company}
      isHighlighted={isCompared}
      onLongPress={handleLongPress}
      accessibilityState={{ selected: isCompared }}
      accessibilityActions={[
        { name: 'compare', label: isCompared ? 'Remove from compare' : 'Add to compare' },
      ]}
      onAccessibilityAction={handleLongPress}
    />
  )
})

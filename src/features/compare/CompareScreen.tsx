import { useState, type ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MIN_COMPARE_COUNT } from '@/core/domain/settings/settings.schema'
import { useComparedCompanies, useToggleCompare } from '@/shared/hooks/useCompareTray'
import { StackHeader } from '@/shared/layout/Headers'
import { NotFoundScreen } from '@/shared/layout/NotFoundScreen'
import { ScreenLayout } from '@/shared/layout/ScreenLayout'
import { returnToTab } from '@/shared/navigation'
import { spacing } from '@/shared/theme'
import { ColumnHeaders } from './components/ColumnHeaders'
import { ComparisonTable } from './components/ComparisonTable'

export function CompareScreen(): ReactElement {
  const insets = useSafeAreaInsets()
  const companies = useComparedCompanies()
  const toggleCompare = useToggleCompare()
  const [isClosing, setIsClosing] = useState(false)

  function removeColumn(companyId: string): void {
    toggleCompare(companyId)
    if (companies.length > MIN_COMPARE_COUNT) return
    setIsClosing(true)
    returnToTab('/')
  }

  if (companies.length < MIN_COMPARE_COUNT && !isClosing) {
    return (
      <NotFoundScreen
        title="Nothing to compare"
        message="Press and hold two or three companies in the catalog."
      />
    )
  }
  return (
    <ScreenLayout header={<StackHeader title="Compare" />}>
      <ScrollView
        stickyHeaderIndices={[0]}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      >
        <ColumnHeaders companies={companies} onRemove={removeColumn} />
        <ComparisonTable companies={companies} />
      </ScrollView>
    </ScreenLayout>
  )
}

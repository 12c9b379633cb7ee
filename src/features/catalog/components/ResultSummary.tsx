import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { SortOrder } from '@/core/domain/company/company.model'
import { AppText } from '@/shared/components/AppText'
import { TextButton } from '@/shared/components/TextButton'
import { formatCount } from '@/shared/format/number'
import { useAppStore } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'

const SORT_LABELS: Record<SortOrder, string> = { risk: 'Highest risk', name: 'Name A–Z' }
const SEARCH_SORT_LABELS: Record<SortOrder, string> = {
  risk: 'Best match, then risk',
  name: 'Best match, then A–Z',
}

export function ResultSummary({ companyCount }: { companyCount: number }): ReactElement {
  const { query, sortOrder, setSortOrder } = useAppStore('search', (state) => state)
  const otherSortOrder = sortOrder === 'risk' ? 'name' : 'risk'
  return (
    <View style={[layout.splitRow, layout.gutter]}>
      <AppText accessibilityLiveRegion="polite" variant="caption" color="neutral">
        {formatCount(companyCount, 'company', 'companies')}
      </AppText>
      <TextButton
        icon="swap-vertical"
        label={(query.trim() === '' ? SORT_LABELS : SEARCH_SORT_LABELS)[sortOrder]}
        accessibilityLabel={`Sorted by ${SORT_LABELS[sortOrder]}. Change to ${SORT_LABELS[otherSortOrder]}`}
        onPress={() => setSortOrder(otherSortOrder)}
      />
    </View>
  )
}

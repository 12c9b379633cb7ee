import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { CATEGORIES } from '@/core/domain/company/company.types'
import { AppText } from '@/shared/components/AppText'
import { Button } from '@/shared/components/Button'
import { Chip } from '@/shared/components/Chip'
import { Sheet } from '@/shared/components/Sheet'
import { UnderlinedTabs } from '@/shared/components/UnderlinedTabs'
import { formatCount } from '@/shared/format/number'
import { useAppStore, useServices } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'
import { useSearchResults } from '../hooks/useSearchResults'

type FilterKey = 'categories' | 'dataTypeIds'

const TABS: { value: FilterKey; label: string }[] = [
  { value: 'categories', label: 'Category' },
  { value: 'dataTypeIds', label: 'Data collected' },
]

const HINTS: Record<FilterKey, string> = {
  categories: 'Companies in any category that you pick.',
  dataTypeIds: 'Companies with every type that you pick, documented or estimated.',
}

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { catalog } = useServices()
  const { filters, toggleFilter } = useAppStore('search', (state) => state)
  const { companies } = useSearchResults()
  const [filterKey, setFilterKey] = useState<FilterKey>('categories')
  const options =
    filterKey === 'categories'
      ? CATEGORIES.map((category) => ({ id: category, label: category }))
      : catalog.getDataTypes()
  const selectedIds: string[] = filters[filterKey]

  return (
    <Sheet title="Filters" onClose={onClose}>
      <UnderlinedTabs options={TABS} value={filterKey} onChange={setFilterKey} />
      <AppText variant="caption" color="neutral">
        {HINTS[filterKey]}
      </AppText>
      <View style={layout.wrappingRow}>
        {options.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            isChecked={selectedIds.includes(id)}
            onPress={() => toggleFilter(filterKey, id)}
          />
        ))}
      </View>
      <Button
        label={`Show ${formatCount(companies.length, 'company', 'companies')}`}
        onPress={onClose}
      />
    </Sheet>
  )
}

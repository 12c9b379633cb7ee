import { useRef, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { DIFFICULTIES } from '@/core/domain/company/company.types'
import { Chip } from '@/shared/components/Chip'
import { DIFFICULTY_PRESENTATION } from '@/shared/format/presentation'
import { useAppStore, useServices } from '@/shared/providers/AppContext'
import { spacing } from '@/shared/theme'
import { FilterSheet } from './FilterSheet'

export function FilterChips(): ReactElement {
  const { catalog } = useServices()
  const filters = useAppStore('search', (state) => state.filters)
  const toggleFilter = useAppStore('search', (state) => state.toggleFilter)
  const scrollRef = useRef<ScrollView>(null)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const selectedDataTypes = catalog
    .getDataTypes()
    .filter(({ id }) => filters.dataTypeIds.includes(id))

  /** The row overflows a narrow screen, and a filter from Insights must not be out of view. */
  function revealActiveChip(): void {
    const hasLeadingChips = selectedDataTypes.length + filters.categories.length > 0
    if (hasLeadingChips && filters.difficulties.length === 0) scrollRef.current?.scrollTo({ x: 0 })
    if (!hasLeadingChips && filters.difficulties.at(-1) === 'impossible')
      scrollRef.current?.scrollToEnd()
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={revealActiveChip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="options-outline"
          accessibilityLabel="More filters"
          onPress={() => setIsSheetOpen(true)}
        />
        {selectedDataTypes.map(({ id, label }) => (
          <RemovableChip key={id} label={label} onRemove={() => toggleFilter('dataTypeIds', id)} />
        ))}
        {filters.categories.map((category) => (
          <RemovableChip
            key={category}
            label={category}
            onRemove={() => toggleFilter('categories', category)}
          />
        ))}
        {DIFFICULTIES.map((difficulty) => (
          <Chip
            key={difficulty}
            label={DIFFICULTY_PRESENTATION[difficulty].label}
            trailingIcon={filters.difficulties.includes(difficulty) ? 'close' : undefined}
            isChecked={filters.difficulties.includes(difficulty)}
            onPress={() => toggleFilter('difficulties', difficulty)}
          />
        ))}
      </ScrollView>
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  )
}

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  return (
    <Chip
      label={label}
      accessibilityLabel={`Remove filter: ${label}`}
      variant="filled"
      trailingIcon="close"
      onPress={onRemove}
    />
  )
}

const styles = StyleSheet.create({
  chips: { alignItems: 'center', gap: 6, paddingHorizontal: spacing.lg },
})

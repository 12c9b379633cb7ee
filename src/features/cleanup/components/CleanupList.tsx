import type { FlashListRef } from '@shopify/flash-list'
import { useScrollToTop } from 'expo-router'
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react'
import { LayoutAnimation, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { CLEANUP_STATES } from '@/core/domain/cleanup/cleanup.schema'
import type { CleanupSections } from '@/core/domain/cleanup/cleanup.sections'
import type { CleanupItem, CleanupState } from '@/core/domain/cleanup/cleanup.types'
import { RemoveItemSheet } from '@/shared/components/RemoveItemSheet'
import { ScreenList } from '@/shared/components/ScreenList'
import { SectionTitle } from '@/shared/components/Section'
import { formatNumber } from '@/shared/format/number'
import { STATE_PRESENTATION } from '@/shared/format/presentation'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'
import { layout, sizes, spacing } from '@/shared/theme'
import { CleanupListHeader } from './CleanupListHeader'
import { SwipeableItemRow } from './SwipeableItemRow'

/** A state stands for its section's title. */
type ListEntry = CleanupState | CleanupItem

export function CleanupList({ sections }: { sections: CleanupSections }): ReactElement {
  const listRef = useRef<FlashListRef<ListEntry>>(null)
  const isMotionReduced = useReducedMotion()
  const { moveItem } = useChecklistActions()
  const [itemToRemove, setItemToRemove] = useState<CleanupItem | null>(null)
  useScrollToTop(listRef)

  const entries = useMemo(
    () =>
      CLEANUP_STATES.flatMap((state): ListEntry[] =>
        sections[state].length === 0 ? [] : [state, ...sections[state]]
      ),
    [sections]
  )

  const animateMove = useCallback(
    (item: CleanupItem, state: CleanupState) => {
      if (!isMotionReduced) {
        listRef.current?.prepareForLayoutAnimationRender()
        LayoutAnimation.configureNext(LayoutAnimation.Presets.easeInEaseOut)
      }
      moveItem(item, state)
    },
    [isMotionReduced, moveItem]
  )

  function renderEntry({ item: entry }: { item: ListEntry }): ReactElement {
    if (typeof entry !== 'string')
      return <SwipeableItemRow item={entry} onMove={animateMove} onRemove={setItemToRemove} />
    return (
      <View style={[layout.gutter, { paddingTop: spacing.sm }]}>
        <SectionTitle
          title={STATE_PRESENTATION[entry].label}
          detail={formatNumber(sections[entry].length)}
        />
      </View>
    )
  }

  function scrollToRequested(): void {
    void listRef.current?.scrollToIndex({
      index: entries.indexOf('requested'),
      animated: !isMotionReduced,
    })
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
        getItemType={(entry) => typeof entry}
        renderItem={renderEntry}
        ListHeaderComponent={
          <CleanupListHeader sections={sections} onShowOverdue={scrollToRequested} />
        }
        contentContainerStyle={{ paddingBottom: sizes.row }}
      />
      {itemToRemove && (
        <RemoveItemSheet item={itemToRemove} onClose={() => setItemToRemove(null)} />
      )}
    </>
  )
}

import type { FlashListRef } from '@shopify/flash-list'
import { useScrollToTop } from 'expo-router'
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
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
import { useTemporaryFlag } from '@/shared/hooks/useTemporaryFlag'
import { layout, sizes, spacing } from '@/shared/theme'
import { AnimatedCell, CellAnimationContext } from './AnimatedCell'
import { CleanupListHeader } from './CleanupListHeader'
import { SwipeableItemRow } from './SwipeableItemRow'

/** From a swipe's release until its row has settled in the next section. */
const MOVE_DURATION_MS = 1500

/** A state stands for its section's title. */
type ListEntry = CleanupState | CleanupItem

export function CleanupList({ sections }: { sections: CleanupSections }): ReactElement {
  const listRef = useRef<FlashListRef<ListEntry>>(null)
  const isMotionReduced = useReducedMotion()
  const { moveItem } = useChecklistActions()
  const [itemToRemove, setItemToRemove] = useState<CleanupItem | null>(null)
  const [isCellAnimationEnabled, enableCellAnimation] = useTemporaryFlag(MOVE_DURATION_MS)
  useScrollToTop(listRef)

  const entries = useMemo(
    () =>
      CLEANUP_STATES.flatMap((state): ListEntry[] =>
        sections[state].length === 0 ? [] : [state, ...sections[state]]
      ),
    [sections]
  )

  const moveRow = useCallback(
    (item: CleanupItem, state: CleanupState) => {
      listRef.current?.prepareForLayoutAnimationRender()
      moveItem(item, state)
    },
    [moveItem]
  )

  function renderEntry({ item: entry }: { item: ListEntry }): ReactElement {
    if (typeof entry !== 'string')
      return (
        <SwipeableItemRow
          item={entry}
          onSwipeRelease={enableCellAnimation}
          onMove={moveRow}
          onRemove={setItemToRemove}
        />
      )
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
    <CellAnimationContext value={isCellAnimationEnabled && !isMotionReduced}>
      <ScreenList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
        getItemType={(entry) => typeof entry}
        CellRendererComponent={AnimatedCell}
        renderItem={renderEntry}
        ListHeaderComponent={
          <CleanupListHeader sections={sections} onShowOverdue={scrollToRequested} />
        }
        contentContainerStyle={{ paddingBottom: sizes.row }}
      />
      {itemToRemove && (
        <RemoveItemSheet item={itemToRemove} onClose={() => setItemToRemove(null)} />
      )}
    </CellAnimationContext>
  )
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import type { ReactElement, Ref } from 'react'

/** FlashList anchors the first visible row by default, which would follow a row that is re-sorted. */
const NO_SCROLL_ANCHORING = { disabled: true }

export function ScreenList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  )
}

import { memo, useEffect, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { NEXT_STATES } from '@/core/domain/cleanup/cleanup.model'
import type { CleanupItem, CleanupState } from '@/core/domain/cleanup/cleanup.types'
import { AppText } from '@/shared/components/AppText'
import { Icon, type IconName } from '@/shared/components/Icon'
import { STATE_PRESENTATION } from '@/shared/format/presentation'
import { openCleanupItem } from '@/shared/navigation'
import { COMPACT_FONT_SCALE, createStylesHook, spacing, useTheme, type Tone } from '@/shared/theme'
import { ItemRow } from './ItemRow'

const ACTION_WIDTH = 96
const SWIPE_THRESHOLD = 64

interface Props {
  item: CleanupItem
  onSwipeRelease: () => void
  onMove: (item: CleanupItem, state: CleanupState) => void
  onRemove: (item: CleanupItem) => void
}

export const SwipeableItemRow = memo(function SwipeableItemRow({
  item,
  onSwipeRelease,
  onMove,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const nextState = NEXT_STATES[item.state]

  // The list recycles this row for another item, which must not inherit a half-finished swipe.
  useEffect(() => swipeableRef.current?.reset(), [item.id])

  function runAction(actionName: string): void {
    swipeableRef.current?.reset()
    if (actionName === 'remove') onRemove(item)
    else if (nextState) onMove(item, nextState)
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderLeftActions={() => <SwipeAction label="Remove" icon="trash" tone="danger" />}
      renderRightActions={() => nextState && <SwipeAction {...STATE_PRESENTATION[nextState]} />}
      onSwipeableWillOpen={onSwipeRelease}
      onSwipeableOpen={(direction) =>
        runAction(direction === SwipeDirection.LEFT ? 'move' : 'remove')
      }
    >
      <ItemRow
        item={item}
        onPress={() => openCleanupItem(item.companyId)}
        accessibilityActions={[
          ...(nextState
            ? [{ name: 'move', label: `Mark as ${STATE_PRESENTATION[nextState].label}` }]
            : []),
          { name: 'remove', label: 'Remove' },
        ]}
        onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
      />
    </Swipeable>
  )
})

function SwipeAction({
  label,
  icon,
  tone,
}: {
  label: string
  icon: IconName
  tone: Tone
}): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: colors[tone] }]}>
      <Icon name={icon} color="onPrimary" />
      <AppText variant="small" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.background },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}))

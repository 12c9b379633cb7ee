import { fireEvent, screen, within } from 'expo-router/testing-library'
import { useImperativeHandle, useState } from 'react'
import { ScrollView, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { LinearTransition, useReducedMotion } from 'react-native-reanimated'
import { ItemRow } from '@/features/cleanup/components/ItemRow'
import { getItemKey } from '@/infrastructure/repository/storage-keys'
import { advanceTime } from '../../support/render-app'
import { createTodoItems, renderAppWithItems } from '../../support/stored-checklist'
import { pressControl } from '../../support/user-actions'

jest.mock('@/features/cleanup/components/ItemRow', () => ({
  ItemRow: jest.fn(jest.requireActual('@/features/cleanup/components/ItemRow').ItemRow),
}))

jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  ...jest.requireActual('react-native-gesture-handler/ReanimatedSwipeable'),
  __esModule: true,
  default: jest.fn(),
}))

/** Exposes the open state, which the real component keeps in shared values that Jest mocks. */
function FakeSwipeable({ ref, children }) {
  const [isOpen, setIsOpen] = useState(false)
  useImperativeHandle(ref, () => ({ reset: () => setIsOpen(false) }))
  return (
    <View testID="swipeable" aria-expanded={isOpen} onTouchMove={() => setIsOpen(true)}>
      {children}
    </View>
  )
}

function getRenderedItems() {
  return jest.mocked(ItemRow).mock.calls.map(([{ item }]) => item)
}

function getRowLabel(swipeable) {
  return within(swipeable).getByRole('button').props.accessibilityLabel
}

function dragFirstRow() {
  const [swipeable] = screen.getAllByTestId('swipeable')
  fireEvent(swipeable, 'touchMove')
  return swipeable
}

async function releaseRow(swipeable, direction: 'left' | 'right') {
  fireEvent(swipeable, 'swipeableWillOpen', direction)
  fireEvent(swipeable, 'swipeableOpen', direction)
  await advanceTime()
}

beforeEach(() => {
  jest.mocked(Swipeable).mockImplementation(FakeSwipeable)
  jest.mocked(useReducedMotion).mockReturnValue(false)
  jest.mocked(ItemRow).mockClear()
})

describe('one state change among 2,000 items', () => {
  test('makes one storage write, of one key', async () => {
    const fakes = await renderAppWithItems('/cleanup', createTodoItems(2000))
    const [firstItem] = getRenderedItems()
    await releaseRow(dragFirstRow(), 'left')
    expect(fakes.storage.writes).toEqual([[getItemKey(firstItem.companyId)]])
  })

  test('re-renders no other mounted row', async () => {
    await renderAppWithItems('/cleanup', createTodoItems(2000))
    const [, ...otherIds] = new Set(getRenderedItems().map(({ companyId }) => companyId))
    jest.mocked(ItemRow).mockClear()
    await releaseRow(dragFirstRow(), 'left')

    expect(screen.getByLabelText('Requested: 1')).toBeOnTheScreen()
    expect(otherIds.length).toBeGreaterThan(5)
    expect(getRenderedItems().filter(({ companyId }) => otherIds.includes(companyId))).toEqual([])
  })
})

describe('a row that is swiped open', () => {
  test('closes when the list recycles it for another item', async () => {
    await renderAppWithItems('/cleanup', createTodoItems(200))
    const swipeable = dragFirstRow()
    const initialLabel = getRowLabel(swipeable)
    expect(swipeable).toBeExpanded()

    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: {
        contentOffset: { x: 0, y: 5000 },
        contentSize: { width: 390, height: 13_600 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    })
    await advanceTime()

    expect(swipeable).toBeOnTheScreen()
    expect(getRowLabel(swipeable)).not.toBe(initialLabel)
    expect(swipeable).toBeCollapsed()
  })

  test('is closed after a cancelled removal', async () => {
    await renderAppWithItems('/cleanup', createTodoItems(1))
    const swipeable = dragFirstRow()
    await releaseRow(swipeable, 'right')
    await pressControl('Cancel')
    expect(swipeable).toBeCollapsed()
  })

  test('is closed in its next section', async () => {
    await renderAppWithItems('/cleanup', createTodoItems(1))
    await releaseRow(dragFirstRow(), 'left')
    expect(screen.getByTestId('swipeable')).toBeCollapsed()
  })
})

test.each([
  { isMotionReduced: false, isAnimated: true },
  { isMotionReduced: true, isAnimated: false },
])(
  'a move with isMotionReduced=$isMotionReduced has isAnimated=$isAnimated',
  async ({ isMotionReduced, isAnimated }) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced)
    await renderAppWithItems('/cleanup', createTodoItems(1))
    await releaseRow(dragFirstRow(), 'left')

    expect(screen.getByLabelText('Requested: 1')).toBeOnTheScreen()
    expect(screen.UNSAFE_queryAllByProps({ layout: LinearTransition }).length > 0).toBe(isAnimated)
  }
)

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import { advanceTime } from '../../support/render-app'
import { createRequestedItem, renderAppWithItems } from '../../support/stored-checklist'
import { pressControl, typeText } from '../../support/user-actions'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

// Makes `renderApp` pass the device component to the app.
jest.mock('../../fakes/FakeDatePicker', () => ({
  FakeDatePicker: require('@/infrastructure/device/DeviceDatePicker').DeviceDatePicker,
}))

const INITIAL_DATE = new Date(2027, 2, 3, 9)
const MINIMUM_DATE = new Date(2027, 1, 2)
const SELECTED_DATE = new Date(2027, 1, 10, 9)
const EXPECTED_REMINDER_TIME = new Date(2027, 1, 10, 10)
const EXPECTED_OPTIONS = { mode: 'date', value: INITIAL_DATE, minimumDate: MINIMUM_DATE }

async function openReminderPicker() {
  const fakes = await renderAppWithItems('/item/spotify', [createRequestedItem('spotify')])
  await pressControl(/^Remind me on:/)
  return fakes
}

function defineIosTests() {
  const queryCalendar = () => screen.UNSAFE_queryByType(DateTimePicker)
  const selectDate = (date: Date) => fireEvent(queryCalendar(), 'valueChange', {}, date)

  test('opens a calendar at initialDate, limited by minimumDate', async () => {
    await openReminderPicker()
    expect(screen.getByRole('heading', { name: 'Remind me on' })).toBeOnTheScreen()
    expect(queryCalendar().props).toMatchObject(EXPECTED_OPTIONS)
  })

  test('applies the last selected date on Done, and closes', async () => {
    const fakes = await openReminderPicker()
    selectDate(MINIMUM_DATE)
    selectDate(SELECTED_DATE)
    await pressControl('Done')
    expect(fakes.notifications.getFollowUpDates()).toEqual([EXPECTED_REMINDER_TIME])
    expect(queryCalendar()).toBeNull()
  })

  test('discards the selected date on Close', async () => {
    const fakes = await openReminderPicker()
    selectDate(SELECTED_DATE)
    await pressControl('Close')
    expect(fakes.storage.writes).toEqual([])
    expect(queryCalendar()).toBeNull()
  })
}

function defineAndroidTests() {
  const openMock = jest.mocked(DateTimePickerAndroid.open)
  const dismissMock = jest.mocked(DateTimePickerAndroid.dismiss)
  const getDialogOptions = () => openMock.mock.lastCall[0]

  beforeEach(() => {
    openMock.mockClear()
    dismissMock.mockClear()
  })

  test('opens the system dialog at initialDate, limited by minimumDate', async () => {
    await openReminderPicker()
    expect(getDialogOptions()).toMatchObject(EXPECTED_OPTIONS)
  })

  test('does not reopen the dialog when the screen re-renders', async () => {
    await openReminderPicker()
    await typeText('Notes', 'Ticket 42')
    expect(openMock).toHaveBeenCalledTimes(1)
  })

  test('applies the selected date', async () => {
    const fakes = await openReminderPicker()
    const event = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 60 } }
    act(() => getDialogOptions().onValueChange(event, SELECTED_DATE))
    await advanceTime()
    expect(fakes.notifications.getFollowUpDates()).toEqual([EXPECTED_REMINDER_TIME])
  })

  test('stores nothing after a dismissal, and can open again', async () => {
    const fakes = await openReminderPicker()
    act(() => getDialogOptions().onDismiss())
    await pressControl(/^Remind me on:/)
    expect(fakes.storage.writes).toEqual([])
    expect(openMock).toHaveBeenCalledTimes(2)
  })

  test('dismisses the dialog when its screen unmounts', async () => {
    await openReminderPicker()
    await pressControl('Back')
    expect(dismissMock).toHaveBeenCalledWith('date')
  })
}

describe(
  `DeviceDatePicker on ${Platform.OS}`,
  Platform.select({ ios: defineIosTests, android: defineAndroidTests })
)

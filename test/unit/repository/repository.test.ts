import { DEFAULT_SETTINGS } from '@/core/domain/settings/settings.schema'
import { createRepository } from '@/infrastructure/repository/repository'
import { FakeStorage } from '../../fakes/storage.fake'
import storedValues from '../../fixtures/formats/storage-v1.json'
import { buildItem } from '../support/builders'

const ITEM_KEY = 'offboard:v1:item:acme'
const SETTINGS_KEY = 'offboard:v1:settings'

let storage: FakeStorage

beforeEach(() => {
  storage = new FakeStorage()
})

function storeValues(values: Record<string, unknown>): void {
  for (const [key, value] of Object.entries(values)) storage.values.set(key, JSON.stringify(value))
}

function loadData() {
  return createRepository(storage).loadData()
}

describe('loadData', () => {
  it('returns the defaults on a fresh install', async () => {
    expect(await loadData()).toMatchObject({
      status: 'ready',
      items: [],
      settings: { remindersOn: true, followUpDays: 30, compareIds: [], userName: null },
    })
  })

  it('opens the version 1 fixture whole', async () => {
    const { [SETTINGS_KEY]: settings, ...itemsByKey } = storedValues
    storeValues(storedValues)
    expect(await loadData()).toEqual({
      status: 'ready',
      settings,
      items: Object.keys(itemsByKey)
        .sort()
        .map((key) => itemsByKey[key]),
    })
  })

  it.each([
    ['invalid JSON', '{"id":'],
    ['an empty value', ''],
    ['JSON null', 'null'],
    ['an unknown state', JSON.stringify({ ...buildItem(), state: 'archived' })],
    ['an invalid date', JSON.stringify(buildItem({ createdAt: '2027-02-30T09:00:00.000Z' }))],
    ["another company's item", JSON.stringify(buildItem({ companyId: 'readable' }))],
  ])('returns corrupt with the readable items for %s', async (_, json) => {
    const readableItem = buildItem({ companyId: 'readable' })
    storeValues({ 'offboard:v1:item:readable': readableItem })
    storage.values.set(ITEM_KEY, json)
    expect(await loadData()).toMatchObject({ status: 'corrupt', items: [readableItem] })
  })

  it('returns corrupt for invalid settings', async () => {
    storeValues({ [SETTINGS_KEY]: { ...DEFAULT_SETTINGS, followUpDays: 3 } })
    expect(await loadData()).toMatchObject({ status: 'corrupt', settings: DEFAULT_SETTINGS })
  })

  it.each(['getKeys', 'getEntries'] as const)(
    'returns unreadable when %s rejects',
    async (methodName) => {
      storeValues({ [ITEM_KEY]: buildItem() })
      jest.spyOn(storage, methodName).mockRejectedValue(new Error(`${methodName} rejected`))
      expect(await loadData()).toEqual({ status: 'unreadable' })
    }
  )

  it('returns unreadable when a listed key has no value', async () => {
    storeValues({ [ITEM_KEY]: buildItem() })
    jest.spyOn(storage, 'getEntries').mockResolvedValue([[ITEM_KEY, null]])
    expect(await loadData()).toEqual({ status: 'unreadable' })
  })

  it.each(['offboard:v2:settings', 'offboard:v10:item:acme'])(
    'returns newer-version, not corrupt, when %s exists',
    async (key) => {
      storeValues({ [key]: {}, [ITEM_KEY]: {} })
      expect(await loadData()).toEqual({ status: 'newer-version' })
    }
  )

  it("ignores another library's keys", async () => {
    storage.values.set('library:v9:cache', 'not JSON')
    expect(await loadData()).toMatchObject({ status: 'ready', items: [] })
  })
})

it('writes one versioned key per item and one for the settings', async () => {
  const repository = createRepository(storage)
  repository.saveItemChanges([buildItem(), buildItem({ companyId: 'other' })], [])
  repository.saveSettings(DEFAULT_SETTINGS)
  await repository.flushWrites()
  expect(await storage.getKeys()).toEqual([ITEM_KEY, 'offboard:v1:item:other', SETTINGS_KEY])
})

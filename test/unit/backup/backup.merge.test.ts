import * as fc from 'fast-check'
import { getRestoredSettings, planRestore } from '@/core/domain/backup/backup.merge'
import { backupSchema } from '@/core/domain/backup/backup.schema'
import { transitionItem } from '@/core/domain/cleanup/cleanup.model'
import { recordLetter } from '@/core/domain/cleanup/cleanup.request'
import { cleanupItemSchema } from '@/core/domain/cleanup/cleanup.schema'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { DEFAULT_SETTINGS } from '@/core/domain/settings/settings.schema'
import backupFixture from '../../fixtures/formats/backup-v1.json'
import { applyItemEdit, itemEditArbitrary } from '../support/arbitraries'
import {
  buildItem,
  buildRequestedItem,
  createChecklist,
  createContext,
  ERASURE_LETTER,
  PROPERTY_SEED,
  toTimestamp,
} from '../support/builders'

const EMPTY_PLAN = { addedItems: [], updatedItems: [] }
const laterContext = createContext('2027-01-20T09:00')
const extendedAt = toTimestamp('2027-01-25T09:00')

function restoreItem(localItem: CleanupItem, backupItem: CleanupItem): CleanupItem {
  return planRestore(createChecklist([localItem]), [backupItem]).updatedItems[0] ?? localItem
}

describe('planRestore', () => {
  it('adds a missing item and leaves the others alone', () => {
    const backupItem = buildRequestedItem({ companyId: 'other' })
    expect(planRestore(createChecklist([buildItem()]), [backupItem])).toEqual({
      addedItems: [backupItem],
      updatedItems: [],
    })
  })

  it('adds one item for a company that the backup lists twice', () => {
    expect(planRestore(new Map(), [buildItem(), buildRequestedItem()]).addedItems).toHaveLength(1)
  })

  it('changes nothing for an older copy of a local item', () => {
    const backupItem = buildRequestedItem({ notes: 'Ticket 1' })
    const localItem = {
      ...transitionItem(backupItem, 'deleted', laterContext),
      notes: 'Ticket 1 closed',
    }
    expect(planRestore(createChecklist([localItem]), [backupItem])).toEqual(EMPTY_PLAN)
  })

  it('applies a newer copy of a local item', () => {
    const localItem = buildRequestedItem()
    const backupItem = transitionItem(localItem, 'deleted', laterContext)
    expect(restoreItem(localItem, backupItem)).toEqual(backupItem)
  })

  it('joins different notes', () => {
    const item = restoreItem(buildItem({ notes: 'Local' }), buildItem({ notes: 'Backup' }))
    expect(item.notes).toBe('Local\n\nBackup')
  })

  it('moves backup notes to the history when both exceed 1,000 characters together', () => {
    const [localNotes, backupNotes] = ['a'.repeat(600), 'b'.repeat(600)]
    expect(
      restoreItem(buildItem({ notes: localNotes }), buildItem({ notes: backupNotes }))
    ).toMatchObject({
      notes: localNotes,
      history: [{ type: 'restored-notes', notes: backupNotes }],
    })
  })

  it('keeps the local account and recipient', () => {
    const localFields = { accountIdentifier: 'local', recipientEmail: 'local@example.com' }
    const backupItem = buildRequestedItem({
      accountIdentifier: 'backup',
      recipientEmail: 'backup@example.com',
    })
    expect(restoreItem(buildItem(localFields), backupItem)).toMatchObject(localFields)
  })

  it('fills a blank account and recipient', () => {
    const backupFields = { accountIdentifier: 'backup', recipientEmail: 'backup@example.com' }
    expect(restoreItem(buildRequestedItem(), buildItem(backupFields))).toMatchObject(backupFields)
  })
})

describe('the response period after a restore', () => {
  const swipedItem = transitionItem(buildItem(), 'requested', laterContext)

  it.each([
    ['the local letter', buildRequestedItem(), swipedItem],
    ["the backup's letter", swipedItem, buildRequestedItem()],
  ])('follows %s when the other copy has only a later swipe', (_, localItem, backupItem) => {
    expect(restoreItem(localItem, backupItem)).toMatchObject({
      law: 'gdpr',
      requestedAt: toTimestamp('2027-01-04T18:00'),
    })
  })

  it('follows a law that was set without a letter when the other copy has none', () => {
    const backupItem = {
      ...transitionItem(buildItem(), 'requested', createContext('2027-01-04T18:00')),
      law: 'gdpr' as const,
    }
    expect(restoreItem(swipedItem, backupItem)).toMatchObject({
      law: 'gdpr',
      requestedAt: backupItem.requestedAt,
    })
  })

  it('keeps a local extension when the backup adds a follow-up to the same request', () => {
    const item = buildRequestedItem()
    const backupItem = recordLetter(item, { ...ERASURE_LETTER, kind: 'no-reply' }, laterContext)
    expect(restoreItem({ ...item, extendedAt }, backupItem).extendedAt).toBe(extendedAt)
  })

  it("includes the backup's extension of the same request", () => {
    const item = buildRequestedItem()
    expect(restoreItem(item, { ...item, extendedAt }).extendedAt).toBe(extendedAt)
  })
})

describe('restoring any item over an independently edited copy', () => {
  /** Edits are one day apart, at `hour`, so that two copies never share a timestamp. */
  function createItemArbitrary(hour: number): fc.Arbitrary<CleanupItem> {
    return fc.array(itemEditArbitrary).map((edits) =>
      edits.reduce((item, edit, index) => {
        const now = new Date(2027, 0, 2 + index, hour)
        return applyItemEdit(item, edit, { now, followUpDays: 30 })
      }, buildItem())
    )
  }

  function checkProperty(
    assertMerge: (item: CleanupItem, localItem: CleanupItem, backupItem: CleanupItem) => void
  ): void {
    const property = fc.property(
      createItemArbitrary(9),
      createItemArbitrary(15),
      (localItem, backupItem) =>
        assertMerge(restoreItem(localItem, backupItem), localItem, backupItem)
    )
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 })
  }

  it('loses no history entry', () => {
    checkProperty(({ history }, localItem, backupItem) => {
      expect(history).toEqual(expect.arrayContaining([...localItem.history, ...backupItem.history]))
    })
  })

  it('loses no notes', () => {
    checkProperty(({ notes, history }, localItem, backupItem) => {
      const restoredNotes = history.flatMap((entry) => ('notes' in entry ? entry.notes : []))
      expect(notes).toContain(localItem.notes)
      expect([notes, ...restoredNotes]).toContainEqual(expect.stringContaining(backupItem.notes))
    })
  })

  it('has the state of the last state change', () => {
    checkProperty(({ state, history }) => {
      expect(state).toBe(history.filter((entry) => entry.type === 'state').at(-1)?.to ?? 'todo')
    })
  })

  it('is valid for storage', () => {
    checkProperty((item) => {
      expect(cleanupItemSchema.parse(item)).toEqual(item)
    })
  })

  it('changes nothing the second time', () => {
    checkProperty((item, _, backupItem) => {
      const reloadedItem = cleanupItemSchema.parse(item)
      expect(planRestore(createChecklist([reloadedItem]), [backupItem])).toEqual(EMPTY_PLAN)
    })
  })
})

describe('getRestoredSettings', () => {
  const backup = backupSchema.parse(backupFixture)

  it('restores every setting on a fresh install', () => {
    expect(getRestoredSettings(DEFAULT_SETTINGS, backup)).toEqual(backup.settings)
  })

  it('keeps a setting that the user changed locally', () => {
    const settings = { ...DEFAULT_SETTINGS, userName: 'Local Name' }
    expect(getRestoredSettings(settings, backup)).not.toHaveProperty('userName')
  })
})

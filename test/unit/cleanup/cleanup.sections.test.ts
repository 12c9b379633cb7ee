import { getProgressPercent, groupItemsByState } from '@/core/domain/cleanup/cleanup.sections'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { buildItem, buildRequestedItem, createChecklist, toTimestamp } from '../support/builders'

function groupItems(items: CleanupItem[], riskScores: Record<string, number> = {}) {
  return groupItemsByState(createChecklist(items), (companyId) => riskScores[companyId])
}

function getCompanyIds(items: CleanupItem[]): string[] {
  return items.map(({ companyId }) => companyId)
}

describe('groupItemsByState', () => {
  it('puts each item in the section of its state', () => {
    const todo = buildItem({ companyId: 'a' })
    const requested = buildRequestedItem({ companyId: 'b' })
    const deleted = buildItem({ companyId: 'c', state: 'deleted' })
    expect(groupItems([deleted, requested, todo])).toEqual({
      todo: [todo],
      requested: [requested],
      deleted: [deleted],
    })
  })

  it('orders Requested by deadline, with items that have none last', () => {
    const { requested } = groupItems([
      buildRequestedItem({
        companyId: 'no-law',
        law: null,
        requestedAt: toTimestamp('2026-01-01T09:00'),
      }),
      buildRequestedItem({ companyId: 'ccpa', law: 'ccpa' }),
      buildRequestedItem({ companyId: 'gdpr' }),
      buildRequestedItem({ companyId: 'overdue', requestedAt: toTimestamp('2026-11-01T09:00') }),
    ])
    expect(getCompanyIds(requested)).toEqual(['overdue', 'gdpr', 'ccpa', 'no-law'])
  })

  it('orders To Do by risk, with unscored companies last', () => {
    const items = ['custom', 'low', 'high'].map((companyId) => buildItem({ companyId }))
    expect(getCompanyIds(groupItems(items, { low: 0, high: 80 }).todo)).toEqual([
      'high',
      'low',
      'custom',
    ])
  })
})

describe('getProgressPercent', () => {
  it.each([
    [0, 0, 0],
    [0, 5, 0],
    [2, 3, 67],
    [1, 1, 100],
    [1, 2000, 1],
    [1999, 2000, 99],
  ])('for %i of %i returns %i', (deletedCount, totalCount, expectedPercent) => {
    expect(getProgressPercent(deletedCount, totalCount)).toBe(expectedPercent)
  })
})

import { transitionItem } from '@/core/domain/cleanup/cleanup.model'
import { correctRequestDay, recordResponse } from '@/core/domain/cleanup/cleanup.request'
import { formatTimelineText, getTimeline } from '@/core/domain/cleanup/cleanup.timeline'
import { buildItem, buildRequestedItem, createContext, toTimestamp } from '../support/builders'

describe('getTimeline', () => {
  it('lists every event, oldest first', () => {
    let item = buildRequestedItem({ extendedAt: toTimestamp('2027-01-05T09:00') })
    item = recordResponse(item, 'id-requested', new Date('2027-01-06T09:00'))
    item = recordResponse(item, 'refused', new Date('2027-01-07T09:00'))
    item = transitionItem(item, 'deleted', createContext('2027-01-08T09:00'))
    item = transitionItem(item, 'requested', createContext('2027-01-09T09:00'))
    expect(getTimeline(item).map(({ title }) => title)).toEqual([
      'Added to cleanup',
      'Marked as Requested',
      'Erasure request sent under GDPR',
      'Extension recorded',
      'Proof of identity requested',
      'Request refused',
      'Marked as Deleted',
      'Reopened',
    ])
  })

  it('shows a corrected request date', () => {
    const item = correctRequestDay(
      buildRequestedItem(),
      new Date('2026-12-21T00:00'),
      new Date('2027-01-10T12:00')
    )
    expect(getTimeline(item)[0]).toMatchObject({
      type: 'requested',
      at: toTimestamp('2026-12-21T18:00'),
    })
  })
})

describe('formatTimelineText', () => {
  it("has each letter's kind, law, recipient and local date", () => {
    expect(formatTimelineText(buildRequestedItem())).toContain(
      '4 Jan 2027, 18:00: Erasure request sent under GDPR. To privacy@example.com'
    )
  })

  it.each([
    ['acme.example', 'Deletion timeline for Acme (acme.example)'],
    [null, 'Deletion timeline for Acme'],
  ])('names a company whose domain is %j', (companyDomain, expectedHeading) => {
    expect(formatTimelineText(buildItem({ companyDomain })).split('\n')[0]).toBe(expectedHeading)
  })

  it('omits notes, including restored ones', () => {
    const item = buildItem({
      notes: 'private text',
      history: [
        { type: 'restored-notes', at: toTimestamp('2027-01-02T09:00'), notes: 'private text' },
      ],
    })
    expect(formatTimelineText(item)).not.toContain('private text')
  })
})

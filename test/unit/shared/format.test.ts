import { formatCompanyLabel, formatScoreLabel } from '@/shared/format/company'
import { getRequestCountdown } from '@/shared/format/item-status'
import { formatCount } from '@/shared/format/number'
import { buildCompany, buildRequestedItem } from '../support/builders'

describe('getRequestCountdown', () => {
  it.each([
    ['2027-01-04T19:00', '31 days left', 'primary'],
    ['2027-02-03T23:59', '1 day left', 'primary'],
    ['2027-02-04T23:59', 'Due today', 'primary'],
    ['2027-02-05T00:00', '1 day late', 'danger'],
    ['2027-03-29T00:00', '53 days late', 'danger'],
  ])('at %s reads %j for a response due on 4 February', (time, label, tone) => {
    expect(getRequestCountdown(buildRequestedItem(), new Date(time))).toMatchObject({
      label,
      tone,
      date: new Date('2027-02-04T00:00'),
    })
  })

  it('counts days waiting and claims no deadline without a law', () => {
    const item = buildRequestedItem({ law: null })
    expect(getRequestCountdown(item, new Date('2027-03-05T00:00'))).toMatchObject({
      label: '60 days waiting',
      tone: 'neutral',
      dateLabel: 'Requested',
    })
  })

  it.each(['todo', 'deleted'] as const)('returns null for state=%s', (state) => {
    expect(
      getRequestCountdown(buildRequestedItem({ state }), new Date('2027-03-05T00:00'))
    ).toBeNull()
  })
})

it.each([
  [0, '0 days'],
  [1, '1 day'],
  [2000, '2,000 days'],
])('formats the count %i as %j', (count, expectedText) => {
  expect(formatCount(count, 'day')).toBe(expectedText)
})

describe('screen-reader labels', () => {
  it('name the company, category, difficulty, score and band', () => {
    const company = buildCompany('Acme', { difficulty: 'hard', riskScore: 81 })
    expect(formatCompanyLabel(company)).toBe('Acme, Shopping, Hard to leave, risk 81, High')
  })

  it('mark an estimated score', () => {
    const company = buildCompany('Acme', { estimatedDataTypeIds: ['email'] })
    expect(formatScoreLabel(company)).toBe('estimated risk 50, Moderate')
  })
})

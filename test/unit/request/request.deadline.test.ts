import { getResponseDeadline } from '@/core/domain/request/request.deadline'
import type { Law } from '@/core/domain/request/request.types'
import { toTimestamp } from '../support/builders'

function getDeadlines(law: Law, localTime: string): Date[] {
  const requestedAt = toTimestamp(localTime)
  return [false, true].map((isExtended) => getResponseDeadline({ law, requestedAt, isExtended }))
}

function parseDays(isoDates: string[]): Date[] {
  return isoDates.map((isoDate) => new Date(`${isoDate}T00:00`))
}

it('runs in a time zone with daylight saving', () => {
  expect(parseDays(['2027-03-28', '2027-03-29']).map((day) => day.getTimezoneOffset())).toEqual([
    -60, -120,
  ])
})

describe('the GDPR deadline, without and with an extension', () => {
  it.each([
    ['moves a Saturday to Monday', '2027-02-01T12:00', ['2027-03-01', '2027-05-03']],
    ['moves a Sunday month end to Monday', '2027-01-31T12:00', ['2027-03-01', '2027-04-30']],
    ["uses a shorter month's last day", '2027-03-31T12:00', ['2027-04-30', '2027-06-30']],
    ['ends on a leap day', '2028-01-31T12:00', ['2028-02-29', '2028-05-01']],
    ['starts on a leap day', '2028-02-29T12:00', ['2028-03-29', '2028-05-29']],
    ['extends to a leap day', '2027-11-30T12:00', ['2027-12-30', '2028-02-29']],
    ['crosses the year end', '2027-12-31T12:00', ['2028-01-31', '2028-03-31']],
    ['uses the local date, not UTC', '2027-06-01T00:30', ['2027-07-01', '2027-09-01']],
    ['crosses the start of summer time', '2027-03-15T23:30', ['2027-04-15', '2027-06-15']],
    ['crosses the end of summer time', '2027-10-12T00:30', ['2027-11-12', '2028-01-12']],
    ['skips the 23-hour Sunday', '2027-02-28T12:00', ['2027-03-29', '2027-05-28']],
    ['skips the 25-hour Sunday', '2027-09-30T12:00', ['2027-11-01', '2027-12-30']],
  ])('%s', (_, localTime, expectedDates) => {
    expect(getDeadlines('gdpr', localTime)).toEqual(parseDays(expectedDates))
  })
})

describe('the CCPA deadline, without and with an extension', () => {
  it.each([
    ['counts 45 and 90 calendar days', '2027-01-01T12:00', ['2027-02-15', '2027-04-01']],
    ['stays on a weekend', '2027-01-06T12:00', ['2027-02-20', '2027-04-06']],
    ['counts a leap day', '2028-02-01T12:00', ['2028-03-17', '2028-05-01']],
    ['crosses the start of summer time', '2027-03-01T23:30', ['2027-04-15', '2027-05-30']],
    ['crosses the end of summer time', '2027-10-01T00:30', ['2027-11-15', '2027-12-30']],
  ])('%s', (_, localTime, expectedDates) => {
    expect(getDeadlines('ccpa', localTime)).toEqual(parseDays(expectedDates))
  })
})

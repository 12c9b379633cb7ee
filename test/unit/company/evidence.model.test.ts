import { getCitations } from '@/core/domain/evidence/evidence.model'

describe('getCitations', () => {
  it('cites a policy with its month and URL', () => {
    const policy = {
      date: '2026-03-01',
      dataTypeIds: ['email'],
      url: 'https://example.com/privacy',
    }
    expect(getCitations({ policy })).toMatchObject([
      { label: 'From its privacy policy, March 2026', url: policy.url, dataTypeIds: ['email'] },
    ])
  })

  it('omits a source that documents no data type', () => {
    expect(getCitations({ trackers: { date: '2026-03-01', dataTypeIds: [] } })).toEqual([])
  })
})

import type { Law, TemplateKind } from '@/core/domain/request/request.types'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'

const templates = bundledCatalog.getRequestTemplates()

/** The provisions that were checked against the statutes. */
const VERIFIED_PROVISIONS: Record<Law, string[]> = {
  gdpr: [
    '7(3)',
    '12(3)',
    '12(4)',
    '12(5)',
    '12(6)',
    '17',
    '17(1)',
    '17(2)',
    '17(3)',
    '19',
    '21',
    '77',
  ],
  ccpa: ['1798.105', '1798.105(d)', '1798.120', '1798.125', '1798.130(a)(2)', '7020', '7021'],
}
const CITATION_PATTERN = /(?:Articles?|section|CCR) (\d+(?:\.\d+)?(?:\(\w\))*)/g

function getRightsText(law: Law): string | undefined {
  return bundledCatalog
    .getRightsSummaries()
    .find((summary) => summary.law === law)
    ?.paragraphs.join('\n')
}

describe('templates', () => {
  it.each(templates)(
    '$law $kind cites only verified provisions of its law',
    ({ law, subject, body }) => {
      const provisions = [...`${subject}\n${body}`.matchAll(CITATION_PATTERN)].map(
        (match) => match[1]
      )
      expect(provisions).not.toEqual([])
      expect(VERIFIED_PROVISIONS[law]).toEqual(expect.arrayContaining(provisions))
    }
  )

  it.each(templates)('$law $kind does not mention the other law', ({ law, subject, body }) => {
    const otherLawPattern = law === 'gdpr' ? /CCPA|California|45/ : /GDPR|Article|month/
    expect(`${subject}\n${body}`).not.toMatch(otherLawPattern)
  })

  it.each(templates.filter(({ law }) => law === 'ccpa'))(
    'ccpa $kind states residence',
    ({ body }) => {
      expect(body).toContain('California resident')
    }
  )

  it.each<[Law, TemplateKind, RegExp]>([
    ['gdpr', 'erasure', /erase [^.]*Article 17/],
    ['gdpr', 'erasure', /withdraw [^(]*\(Article 7\(3\)\)/],
    ['gdpr', 'erasure', /who they are \(Article 19\)/],
    ['gdpr', 'erasure', /one month \(Article 12\(3\)\)/],
    ['gdpr', 'broker-erasure', /marketing \(Article 21\)/],
    ['gdpr', 'broker-erasure', /one month \(Article 12\(3\)\)/],
    ['gdpr', 'no-reply', /Article 12\(3\)[^.]*time limit/],
    ['gdpr', 'no-reply', /complain [^(]*\(Article 77\)/],
    ['gdpr', 'refused', /Article 12\(4\)[^.]*reasons/],
    ['gdpr', 'refused', /exception in Article 17\(3\)/],
    ['gdpr', 'id-requested', /Article 12\(6\)[^.]*reasonable doubt/],
    ['gdpr', 'complaint', /complain under Article 77/],
    ['ccpa', 'erasure', /delete [^.]*1798\.105/],
    ['ccpa', 'erasure', /service providers[^.]*contractors[^.]*sold or shared/],
    ['ccpa', 'erasure', /10 business days \(11 CCR 7021\)/],
    ['ccpa', 'erasure', /45 calendar days \(section 1798\.130\(a\)\(2\)\)/],
    ['ccpa', 'erasure', /channel [^(]*\(11 CCR 7020\)/],
    ['ccpa', 'broker-erasure', /opt out [^(]*\(section 1798\.120\)/],
    ['ccpa', 'broker-erasure', /45 calendar days \(section 1798\.130\(a\)\(2\)\)/],
    ['ccpa', 'no-reply', /time limit [^.]*1798\.130\(a\)\(2\)/],
    ['ccpa', 'refused', /exception [^.]*1798\.105\(d\)/],
    ['ccpa', 'id-requested', /Verification does not extend/],
    ['ccpa', 'complaint', /delete [^.]*1798\.105/],
  ])('%s %s matches %s', (law, kind, expectedPattern) => {
    const template = templates.find((entry) => entry.law === law && entry.kind === kind)
    expect(template?.body).toMatch(expectedPattern)
  })
})

describe('rights summaries', () => {
  it('have responseDays of 30 and 45', () => {
    expect(bundledCatalog.getRightsSummaries()).toMatchObject([
      { law: 'gdpr', responseDays: 30 },
      { law: 'ccpa', responseDays: 45 },
    ])
  })

  it('state the GDPR period as a month', () => {
    expect(getRightsText('gdpr')).toContain('one month (about 30 days)')
  })

  it('omit the indexed CCPA revenue threshold', () => {
    expect(getRightsText('ccpa')).not.toMatch(/\$|million/)
  })
})

it("sends a CCPA complaint to the state agency's form", () => {
  expect(bundledCatalog.getAuthorities().find(({ law }) => law === 'ccpa')?.formUrl).toBe(
    'https://cppa.ca.gov/webapplications/complaint'
  )
})

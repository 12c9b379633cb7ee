import {
  createCustomTarget,
  customCompanySchema,
  type CustomCompanyForm,
} from '@/core/domain/cleanup/cleanup.target'

const FORM: CustomCompanyForm = { name: 'Acme', website: '', email: '' }

function getInvalidFields(overrides: Partial<CustomCompanyForm>) {
  const { error } = customCompanySchema.safeParse({ ...FORM, ...overrides })
  return error?.issues.map(({ path }) => path[0]) ?? []
}

function parseTarget(overrides: Partial<CustomCompanyForm>) {
  return createCustomTarget(customCompanySchema.parse({ ...FORM, ...overrides }))
}

describe('customCompanySchema', () => {
  it.each(['', '   ', '\n', '\u200b'])('rejects the blank name %j', (name) => {
    expect(getInvalidFields({ name })).toEqual(['name'])
  })

  it('rejects a name of 256 characters', () => {
    expect(getInvalidFields({ name: 'a'.repeat(256) })).toEqual(['name'])
  })

  it.each(['example', 'two words.example.com', 'https://', 'example..com', '192.0.2.1', 'co.uk'])(
    'rejects the website %j',
    (website) => {
      expect(getInvalidFields({ website })).toEqual(['website'])
    }
  )

  it.each([
    'privacy',
    'privacy@',
    '@example.com',
    'privacy@example',
    'two words@example.com',
    'a..b@example.com',
    'a@example.com, b@example.com',
    'a@example.com\nb@example.com',
  ])('rejects the email %j', (email) => {
    expect(getInvalidFields({ email })).toEqual(['email'])
  })

  it('reports every invalid field at once', () => {
    expect(getInvalidFields({ name: '', website: 'a', email: 'b' })).toEqual([
      'name',
      'website',
      'email',
    ])
  })
})

describe('createCustomTarget', () => {
  it('needs only a name', () => {
    expect(parseTarget({})).toMatchObject({
      companyName: 'Acme',
      companyDomain: null,
      recipientEmail: null,
    })
  })

  it('normalizes pasted values', () => {
    const target = parseTarget({
      name: ' Acme\n Shop ',
      website: ' HTTPS://www.Example.com/account ',
      email: ' privacy+gdpr@example.com\n',
    })
    expect(target).toMatchObject({
      companyName: 'Acme Shop',
      companyDomain: 'example.com',
      recipientEmail: 'privacy+gdpr@example.com',
    })
  })

  it.each([
    [{ website: 'example.com' }, { name: 'Other', website: 'www.example.com/login' }],
    [{ name: 'Café Nord' }, { name: ' cafe  NORD' }],
  ])('gives %j and %j the same id', (left, right) => {
    expect(parseTarget(left).companyId).toBe(parseTarget(right).companyId)
  })

  it.each([
    [{ website: 'example.com' }, { website: 'example.org' }],
    [{ name: '微书' }, { name: '微店' }],
    [{ name: 'A B' }, { name: 'A_20_B' }],
  ])('gives %j and %j different ids', (left, right) => {
    expect(parseTarget(left).companyId).not.toBe(parseTarget(right).companyId)
  })
})

import { composeLetter, type Letter, type LetterInput } from '@/core/domain/request/request.letter'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'
import { createTarget } from '../support/builders'

/** Composes from the bundled templates; the default is a GDPR erasure request with no blanks. */
export function buildLetter(overrides: Partial<LetterInput> = {}): Letter {
  return composeLetter(bundledCatalog.getRequestTemplates(), {
    kind: 'erasure',
    law: 'gdpr',
    target: { ...createTarget(), accountIdentifier: 'user@example.com' },
    authorityName: 'Example Authority',
    userName: 'Account Holder',
    today: new Date('2027-03-01T00:00'),
    ...overrides,
  })
}

import * as z from 'zod'
import { isValidEmail, parseRegistrableDomain } from '../address/address.model'
import type { Company } from '../company/company.types'
import { collapseWhitespace, foldText } from '../text/text.fold'
import { MAX_COMPANY_NAME_LENGTH } from './cleanup.schema'
import type { CleanupTarget } from './cleanup.types'

/** A typed email address; blank becomes null. */
export const optionalEmailSchema = z
  .string()
  .trim()
  .refine(
    (email) => email === '' || isValidEmail(email),
    'Enter an address like privacy@example.com'
  )
  .transform((email) => email || null)

export const customCompanySchema = z.object({
  name: z
    .string()
    .max(MAX_COMPANY_NAME_LENGTH, 'Enter a shorter name')
    .refine((name) => foldText(collapseWhitespace(name)) !== '', "Enter the company's name")
    .transform(collapseWhitespace),
  website: z
    .string()
    .trim()
    .refine(
      (website) => website === '' || parseRegistrableDomain(website) !== null,
      'Enter a website like example.com'
    )
    .transform(parseRegistrableDomain),
  email: optionalEmailSchema,
})

export type CustomCompanyForm = z.input<typeof customCompanySchema>
/** `website` is a registrable domain. */
export type CustomCompany = z.output<typeof customCompanySchema>

export function createCatalogTarget(company: Company): CleanupTarget {
  return { companyId: company.id, companyName: company.name, companyDomain: company.domain }
}

/** The id derives from the domain, or else the name, so one company gets one id on any device. */
export function createCustomTarget({ name, website, email }: CustomCompany): CleanupTarget {
  const escapedKey = (website ?? foldText(name)).replace(
    /[^a-z\d.-]/g,
    (character) => `_${character.charCodeAt(0).toString(16)}_`
  )
  return {
    companyId: `custom.${escapedKey}`,
    companyName: name,
    companyDomain: website,
    recipientEmail: email,
  }
}

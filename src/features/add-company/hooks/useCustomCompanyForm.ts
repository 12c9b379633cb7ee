import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import * as z from 'zod'
import { parsePublicHostname } from '@/core/domain/address/address.model'
import {
  createCustomTarget,
  customCompanySchema,
  type CustomCompany,
  type CustomCompanyForm,
} from '@/core/domain/cleanup/cleanup.target'
import { findCompanyByHostname } from '@/core/domain/company/company.search'
import { findContactByHostname, type ContactIndex } from '@/core/domain/company/contact.search'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'
import { useServices } from '@/shared/providers/AppContext'

interface CustomCompanyFormState {
  form: CustomCompanyForm
  /** Empty until the first submit. */
  errors: Partial<Record<keyof CustomCompanyForm, string[]>>
  hasUnsavedText: boolean
  changeForm: (changes: Partial<CustomCompanyForm>) => void
  prefillFromWebsite: () => void
  openCatalogCompany: (companyId: string) => void
  submitForm: () => void
}

/** Fills a blank name or email from the directory entry for the form's website. */
function prefillForm(form: CustomCompanyForm, contactIndex: ContactIndex): CustomCompanyForm {
  const hostname = parsePublicHostname(form.website)
  const contact = hostname === null ? undefined : findContactByHostname(contactIndex, hostname)
  if (!contact) return form
  return { ...form, name: form.name || contact.name, email: form.email || contact.privacyEmail }
}

export function useCustomCompanyForm(): CustomCompanyFormState {
  const { catalog, stores } = useServices()
  const { addTargets } = useChecklistActions()
  const { name = '', website = '', email = '' } = useLocalSearchParams<Partial<CustomCompanyForm>>()
  const [form, setForm] = useState(() =>
    prefillForm({ name, website, email }, catalog.getContactIndex())
  )
  const [hasUnsavedText, setHasUnsavedText] = useState(false)
  const [areErrorsVisible, setAreErrorsVisible] = useState(false)
  // A submit can come before the website field's blur, so it applies a pending prefill too.
  const [isPrefillPending, setIsPrefillPending] = useState(false)
  const prefilledForm = isPrefillPending ? prefillForm(form, catalog.getContactIndex()) : form
  const result = customCompanySchema.safeParse(prefilledForm)
  const { showToast } = stores.toast.getState()

  function replaceScreen(
    pathname: '/company/[companyId]' | '/item/[companyId]',
    companyId: string
  ): void {
    setHasUnsavedText(false)
    router.replace({ pathname, params: { companyId } })
  }

  function addCompany(company: CustomCompany): void {
    const target = createCustomTarget(company)
    const existingItem = stores.checklist.getState().checklist.get(target.companyId)
    if (existingItem) showToast(`${existingItem.companyName} is already on your checklist`)
    if (existingItem || addTargets([target])) replaceScreen('/item/[companyId]', target.companyId)
  }

  function submitForm(): void {
    const hostname = parsePublicHostname(form.website)
    const catalogCompany =
      hostname === null ? undefined : findCompanyByHostname(catalog.getSearchIndex(), hostname)
    if (catalogCompany) {
      showToast(`${catalogCompany.name} is in the catalog`)
      replaceScreen('/company/[companyId]', catalogCompany.id)
    } else if (result.success) {
      addCompany(result.data)
    } else {
      setAreErrorsVisible(true)
    }
  }

  return {
    form,
    errors: areErrorsVisible && result.error ? z.flattenError(result.error).fieldErrors : {},
    hasUnsavedText,
    changeForm(changes) {
      setForm((currentForm) => ({ ...currentForm, ...changes }))
      setHasUnsavedText(true)
      setIsPrefillPending(changes.website !== undefined)
    },
    prefillFromWebsite() {
      setForm(prefilledForm)
      setIsPrefillPending(false)
    },
    openCatalogCompany: (companyId) => replaceScreen('/company/[companyId]', companyId),
    submitForm,
  }
}

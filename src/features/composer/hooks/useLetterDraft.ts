import { useState } from 'react'
import type { CleanupTarget } from '@/core/domain/cleanup/cleanup.types'
import { isDataBroker } from '@/core/domain/company/company.model'
import { composeLetter, type Letter } from '@/core/domain/request/request.letter'
import type { Authority, Law, LetterKind } from '@/core/domain/request/request.types'
import { useCleanupItem } from '@/shared/hooks/useCleanupItem'
import { useAppStore, useServices } from '@/shared/providers/AppContext'

export interface LetterDraft {
  law: Law
  userName: string
  accountIdentifier: string
  isBroker: boolean
  /** The authority for `law`; undefined until the user picks a GDPR one. */
  authority: Authority | undefined
  letter: Letter
  selectLaw: (law: Law) => void
  changeUserName: (userName: string) => void
  changeAccountIdentifier: (accountIdentifier: string) => void
}

/** The name and law are saved in the settings, and the account on the item when there is one. */
export function useLetterDraft(target: CleanupTarget, kind: LetterKind): LetterDraft {
  const { catalog } = useServices()
  const item = useCleanupItem(target.companyId)
  const today = useAppStore('clock', (state) => state.today)
  const updateItem = useAppStore('checklist', (state) => state.updateItem)
  const { settings, updateSettings } = useAppStore('settings', (state) => state)
  const [law, setLaw] = useState(item?.law ?? settings.lastLaw)
  const [accountIdentifier, setAccountIdentifier] = useState(target.accountIdentifier ?? '')

  const company = catalog.findCompany(target.companyId)
  const isBroker = company !== undefined && isDataBroker(company)
  const userName = settings.userName ?? ''
  const authority = catalog
    .getAuthorities()
    .find((entry) => entry.law === law && (law === 'ccpa' || entry.id === settings.authorityId))

  return {
    law,
    userName,
    accountIdentifier,
    isBroker,
    authority,
    letter: composeLetter(catalog.getRequestTemplates(), {
      kind,
      law,
      target: { ...target, accountIdentifier },
      item,
      isDataBroker: isBroker,
      requiredSubject: catalog.getDetails(target.companyId).requestSubject,
      authorityName: authority?.name,
      userName,
      today,
    }),
    selectLaw(selectedLaw) {
      setLaw(selectedLaw)
      updateSettings({ lastLaw: selectedLaw })
    },
    changeUserName: (text) => updateSettings({ userName: text || null }),
    changeAccountIdentifier(text) {
      setAccountIdentifier(text)
      updateItem(target.companyId, (currentItem) => ({ ...currentItem, accountIdentifier: text }))
    },
  }
}

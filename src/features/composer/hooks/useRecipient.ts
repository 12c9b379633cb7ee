import { useState } from 'react'
import { optionalEmailSchema } from '@/core/domain/cleanup/cleanup.target'
import type { CleanupTarget } from '@/core/domain/cleanup/cleanup.types'
import { useAppStore, useServices } from '@/shared/providers/AppContext'

export interface Recipient {
  text: string
  catalogEmail: string | null
  /** The address to send to; null when there is none or `text` is invalid. */
  email: string | null
  /** As `email`, but null for a blank field. */
  typedEmail: string | null
  /** The value for the item's `recipientEmail`. */
  emailOverride: string | null
  isEdited: boolean
  isValid: boolean
  /** Set only after `validateText`, so that a half-typed address shows no error. */
  error: string | undefined
  changeText: (text: string) => void
  /** Reveals any error, and returns whether `text` is valid. */
  validateText: () => boolean
}

export function useRecipient(target: CleanupTarget): Recipient {
  const catalogEmail = useServices().catalog.findCompany(target.companyId)?.privacyEmail ?? null
  const updateItem = useAppStore('checklist', (state) => state.updateItem)
  const [initialOverride] = useState(target.recipientEmail ?? null)
  const initialText = initialOverride ?? catalogEmail ?? ''
  const [text, setText] = useState(initialText)
  const [isErrorVisible, setIsErrorVisible] = useState(false)
  const result = optionalEmailSchema.safeParse(text)

  /** Invalid text restores the initial value, so that no valid prefix of it stays saved. */
  function getEmailOverride(typedText: string): string | null {
    const { success, data: email } = optionalEmailSchema.safeParse(typedText)
    if (!success) return initialOverride
    return email === catalogEmail ? null : email
  }

  return {
    text,
    catalogEmail,
    email: result.success ? (result.data ?? catalogEmail) : null,
    typedEmail: result.data ?? null,
    emailOverride: getEmailOverride(text),
    isEdited: text !== initialText,
    isValid: result.success,
    error: isErrorVisible ? result.error?.issues[0]?.message : undefined,
    changeText(typedText) {
      setText(typedText)
      updateItem(target.companyId, (item) => ({
        ...item,
        recipientEmail: getEmailOverride(typedText),
      }))
    },
    validateText() {
      setIsErrorVisible(!result.success)
      return result.success
    },
  }
}

import { formatLetterText, type Letter } from '@/core/domain/request/request.letter'
import { useSystemActions } from '@/shared/hooks/useSystemActions'
import { useServices } from '@/shared/providers/AppContext'

export type DeliveryMethod = 'mail' | 'text'

export interface LetterDelivery {
  emailLetter: (recipient: string) => Promise<void>
  copyLetter: () => Promise<void>
  shareLetter: () => Promise<void>
  copyLetterAndOpenUrl: (url: string) => Promise<void>
}

/** Calls `onDelivered` after an action, unless it was cancelled or failed. */
export function useLetterDelivery(
  letter: Letter,
  onDelivered: (method: DeliveryMethod) => void
): LetterDelivery {
  const { mail } = useServices().adapters
  const { copyText, shareText, openUrl } = useSystemActions()
  const text = formatLetterText(letter)

  async function copyWithMessage(message: string): Promise<void> {
    if (await copyText(text, message)) onDelivered('text')
  }

  return {
    async emailLetter(recipient) {
      const result = await mail.composeEmail({
        recipient,
        subject: letter.subject,
        body: letter.body,
      })
      if (result === 'composed') onDelivered('mail')
      if (result === 'unavailable') await copyWithMessage('No mail app; letter copied')
    },
    copyLetter: () => copyWithMessage('Letter copied'),
    async shareLetter() {
      if (await shareText(text)) onDelivered('text')
    },
    async copyLetterAndOpenUrl(url) {
      if ((await copyText(text, 'Letter copied')) && (await openUrl(url))) onDelivered('text')
    },
  }
}

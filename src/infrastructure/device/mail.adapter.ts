import * as MailComposer from 'expo-mail-composer'
import { Linking } from 'react-native'
import type { EmailDraft, MailPort, MailResult } from '@/core/ports/mail.port'

function removeLineBreaks(headerValue: string): string {
  return headerValue.replace(/[\r\n\u2028\u2029]+/g, ' ').trim()
}

/** RFC 6068: the address keeps its `@`, and line breaks in the body are CRLF. */
function buildMailtoUrl({ recipient, subject, body }: EmailDraft): string {
  const encodedRecipient = recipient.split('@').map(encodeURIComponent).join('@')
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))
  return `mailto:${encodedRecipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`
}

async function openDraft(draft: EmailDraft): Promise<MailResult> {
  // iOS offers the composer only with an Apple Mail account; other mail apps handle `mailto:`.
  if (!(await MailComposer.isAvailableAsync())) {
    await Linking.openURL(buildMailtoUrl(draft))
    return 'composed'
  }
  const { recipient, subject, body } = draft
  const { status } = await MailComposer.composeAsync({ recipients: [recipient], subject, body })
  const { CANCELLED, SAVED } = MailComposer.MailComposerStatus
  return status === CANCELLED || status === SAVED ? 'cancelled' : 'composed'
}

export function createMailAdapter(): MailPort {
  let isComposerOpen = false

  return {
    async composeEmail({ recipient, subject, body }) {
      // iOS rejects a concurrent call, which would otherwise be reported as `unavailable`.
      if (isComposerOpen) return 'cancelled'
      isComposerOpen = true
      try {
        return await openDraft({
          recipient: removeLineBreaks(recipient),
          subject: removeLineBreaks(subject),
          body,
        })
      } catch {
        return 'unavailable'
      } finally {
        isComposerOpen = false
      }
    },
  }
}

import type { EmailDraft, MailPort, MailResult } from '@/core/ports/mail.port'

export class FakeMail implements MailPort {
  result: MailResult = 'composed'
  drafts: EmailDraft[] = []

  async composeEmail(draft: EmailDraft) {
    this.drafts.push(draft)
    return this.result
  }
}

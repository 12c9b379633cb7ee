export interface EmailDraft {
  recipient: string
  subject: string
  body: string
}

/** `composed` is no proof of sending: Android reports it for every draft. */
export type MailResult = 'composed' | 'cancelled' | 'unavailable'

export interface MailPort {
  /** Never rejects. */
  composeEmail(draft: EmailDraft): Promise<MailResult>
}

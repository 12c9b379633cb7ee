import type { Law, LetterKind } from './request.types'

export const LAW_LABELS: Record<Law, string> = { gdpr: 'GDPR', ccpa: 'CCPA' }

export const LETTER_LABELS: Record<LetterKind, string> = {
  erasure: 'Erasure request',
  'no-reply': 'Follow-up',
  refused: 'Reply to refusal',
  'id-requested': 'Reply to ID check',
  complaint: 'Complaint',
}

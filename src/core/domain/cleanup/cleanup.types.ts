import type * as z from 'zod'
import type { cleanupItemSchema, historyEntrySchema } from './cleanup.schema'

export type CleanupItem = z.infer<typeof cleanupItemSchema>
export type CleanupState = CleanupItem['state']
export type HistoryEntry = z.infer<typeof historyEntrySchema>
export type LetterEntry = Extract<HistoryEntry, { type: 'letter' }>
export type SentLetter = Pick<LetterEntry, 'kind' | 'law' | 'recipient'>
export type CompanyResponse = Extract<HistoryEntry, { type: 'response' }>['response']

/** Items by `companyId`, which allows one item per company. */
export type Checklist = ReadonlyMap<string, CleanupItem>

/** What creating an item needs to know about a company and the user's account there. */
export type CleanupTarget = Pick<CleanupItem, 'companyId' | 'companyName' | 'companyDomain'> &
  Partial<Pick<CleanupItem, 'accountIdentifier' | 'recipientEmail'>>

export interface ChangeContext {
  now: Date
  followUpDays: number
}

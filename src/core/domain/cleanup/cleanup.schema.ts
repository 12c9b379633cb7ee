import * as z from 'zod'
import { isValidEmail } from '../address/address.model'
import { LAWS, LETTER_KINDS } from '../request/request.types'

export const MAX_ITEM_COUNT = 2000
export const MAX_NOTES_LENGTH = 1000
export const MAX_COMPANY_NAME_LENGTH = 255
export const MAX_ACCOUNT_IDENTIFIER_LENGTH = 255

export const CLEANUP_STATES = ['todo', 'requested', 'deleted'] as const

/** The fixed precision makes string order equal time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 })

const stateSchema = z.enum(CLEANUP_STATES)
const notesSchema = z.string().max(MAX_NOTES_LENGTH)

export const historyEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('state'), at: timestampSchema, from: stateSchema, to: stateSchema }),
  z.object({
    type: z.literal('letter'),
    at: timestampSchema,
    kind: z.enum(LETTER_KINDS),
    law: z.enum(LAWS),
    /** An email address, or the authority's name for a complaint. */
    recipient: z.string().nullable(),
    /** True for a letter that set the item's `law` and `requestedAt`. */
    startsResponsePeriod: z.boolean(),
  }),
  z.object({
    type: z.literal('response'),
    at: timestampSchema,
    response: z.enum(['refused', 'id-requested']),
  }),
  /** Notes from a backup that did not fit beside the local notes. */
  z.object({ type: z.literal('restored-notes'), at: timestampSchema, notes: notesSchema }),
])

const uncompiledItemSchema = z.object({
  id: z.uuid(),
  companyId: z.string().regex(/^[\w.-]+$/),
  /** The name and domain let the item open when the catalog lacks `companyId`. */
  companyName: z.string().min(1).max(MAX_COMPANY_NAME_LENGTH),
  companyDomain: z.string().nullable(),
  state: stateSchema,
  createdAt: timestampSchema,
  requestedAt: timestampSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
  reminderAt: timestampSchema.nullable(),
  /** When the user recorded that the company extended its deadline. */
  extendedAt: timestampSchema.nullable(),
  law: z.enum(LAWS).nullable(),
  notes: notesSchema,
  accountIdentifier: z.string().max(MAX_ACCOUNT_IDENTIFIER_LENGTH),
  /** Overrides the catalog's `privacyEmail`. */
  recipientEmail: z.string().refine(isValidEmail).nullable(),
  /** Oldest first. */
  history: z.array(historyEntrySchema),
})

/** Compiled, because every stored item is validated at launch. */
export const cleanupItemSchema = z.compile(uncompiledItemSchema)

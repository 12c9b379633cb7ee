import * as z from 'zod'
import { LAWS } from '../request/request.types'

export const FOLLOW_UP_DAY_OPTIONS = [7, 14, 30, 45] as const
export const MIN_COMPARE_COUNT = 2
export const MAX_COMPARE_COUNT = 3
export const MAX_USER_NAME_LENGTH = 255

export const settingsSchema = z.object({
  remindersOn: z.boolean(),
  followUpDays: z.literal(FOLLOW_UP_DAY_OPTIONS),
  compareIds: z.array(z.string()).max(MAX_COMPARE_COUNT),
  userName: z.string().max(MAX_USER_NAME_LENGTH).nullable(),
  lastLaw: z.enum(LAWS),
  /** The GDPR authority that the user last chose. */
  authorityId: z.string().nullable(),
  hasUsedLongPress: z.boolean(),
})

export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  remindersOn: true,
  followUpDays: 30,
  compareIds: [],
  userName: null,
  lastLaw: 'gdpr',
  authorityId: null,
  hasUsedLongPress: false,
}

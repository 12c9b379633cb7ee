import * as z from 'zod'
import { cleanupItemSchema, timestampSchema } from '../cleanup/cleanup.schema'
import { settingsSchema } from '../settings/settings.schema'

export const BACKUP_FORMAT = 'offboard-backup'
export const BACKUP_VERSION = 1
export const MAX_BACKUP_BYTES = 20 * 1024 * 1024

/** The fields that every version of the format has. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() })

export const backupSchema = backupHeaderSchema.extend({
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  settings: settingsSchema.pick({
    followUpDays: true,
    userName: true,
    lastLaw: true,
    authorityId: true,
  }),
  items: z.array(cleanupItemSchema),
})

export type Backup = z.infer<typeof backupSchema>

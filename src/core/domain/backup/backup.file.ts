import type { Checklist } from '../cleanup/cleanup.types'
import { formatIsoDate } from '../date/date.format'
import type { Settings } from '../settings/settings.schema'
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
  type Backup,
} from './backup.schema'

export type BackupErrorCode = 'empty' | 'truncated' | 'unknown-format' | 'newer-version' | 'invalid'

export class BackupError extends Error {
  readonly code: BackupErrorCode

  constructor(code: BackupErrorCode) {
    super(`Backup rejected with code=${code}`)
    this.name = 'BackupError'
    this.code = code
  }
}

export function getBackupFileName(now: Date): string {
  return `${BACKUP_FORMAT}-${formatIsoDate(now)}.json`
}

export function serializeBackup(checklist: Checklist, settings: Settings, now: Date): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    settings: backupSchema.shape.settings.parse(settings),
    items: [...checklist.values()],
  }
  return JSON.stringify(backup)
}

/** @throws BackupError when `bytes` is not a whole backup in a version that this app reads. */
export function parseBackup(bytes: Uint8Array): Backup {
  const json = parseBackupJson(new TextDecoder().decode(bytes))
  const header = backupHeaderSchema.safeParse(json)
  if (!header.success) throw new BackupError('unknown-format')
  if (header.data.version > BACKUP_VERSION) throw new BackupError('newer-version')
  const backup = backupSchema.safeParse(json)
  if (!backup.success) throw new BackupError('invalid')
  return backup.data
}

function parseBackupJson(text: string): unknown {
  if (text.trim() === '') throw new BackupError('empty')
  try {
    return JSON.parse(text)
  } catch {
    throw new BackupError(text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'unknown-format')
  }
}

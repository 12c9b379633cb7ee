import { useState } from 'react'
import {
  BackupError,
  getBackupFileName,
  parseBackup,
  serializeBackup,
  type BackupErrorCode,
} from '@/core/domain/backup/backup.file'
import { MAX_BACKUP_BYTES, type Backup } from '@/core/domain/backup/backup.schema'
import { FileTooLargeError, readPickedFile } from '@/core/services/file.service'
import { useServices } from '@/shared/providers/AppContext'

export type RestoreErrorCode = BackupErrorCode | 'too-large' | 'unreadable'
export type RestoreState = { backup: Backup } | { errorCode: RestoreErrorCode }

interface BackupActions {
  /** The result of the last pick, until `closeRestore`. */
  restoreState: RestoreState | null
  shareBackup: () => Promise<void>
  pickBackup: () => Promise<void>
  closeRestore: () => void
}

export function useBackup(): BackupActions {
  const { adapters, stores } = useServices()
  const [restoreState, setRestoreState] = useState<RestoreState | null>(null)

  async function shareBackup(): Promise<void> {
    const now = new Date()
    const json = serializeBackup(
      stores.checklist.getState().checklist,
      stores.settings.getState().settings,
      now
    )
    try {
      await adapters.files.shareJsonFile(getBackupFileName(now), json)
    } catch {
      stores.toast
        .getState()
        .showToast("Couldn't save the backup. Check that your phone has free space.")
    }
  }

  async function pickBackup(): Promise<void> {
    try {
      const bytes = await readPickedFile(adapters.files, MAX_BACKUP_BYTES)
      if (bytes !== null) setRestoreState({ backup: parseBackup(bytes) })
    } catch (error) {
      const hasCode = error instanceof BackupError || error instanceof FileTooLargeError
      setRestoreState({ errorCode: hasCode ? error.code : 'unreadable' })
    }
  }

  return { restoreState, shareBackup, pickBackup, closeRestore: () => setRestoreState(null) }
}

import { useState } from 'react'
import { LoginExportError, type LoginExportErrorCode } from '@/core/domain/login/login.error'
import { matchLogins } from '@/core/domain/login/login.match'
import { parseLoginExport } from '@/core/domain/login/login.parser'
import { MAX_EXPORT_BYTES, type FoundAccount } from '@/core/domain/login/login.types'
import { FileTooLargeError, readPickedFile } from '@/core/services/file.service'
import { useServices } from '@/shared/providers/AppContext'

export type ImportErrorCode = LoginExportErrorCode | 'no-logins' | 'unreadable'

type ImportState =
  | { status: 'idle'; errorCode?: ImportErrorCode }
  | { status: 'working'; label: string; fraction: number }
  | { status: 'done'; accounts: FoundAccount[] }

export function useLoginImport(): { importState: ImportState; importFile: () => Promise<void> } {
  const { adapters, catalog } = useServices()
  const [importState, setImportState] = useState<ImportState>({ status: 'idle' })

  /** Yields to the event loop, so that the progress renders before the next blocking step. */
  async function showProgress(label: string, fraction: number): Promise<void> {
    setImportState({ status: 'working', label, fraction })
    await new Promise((resolve) => setTimeout(resolve, 0))
  }

  /** The file's bytes hold passwords, so they stay local to this function. */
  async function findAccounts(): Promise<ImportState> {
    await showProgress('Opening your file', 0.1)
    const bytes = await readPickedFile(adapters.files, MAX_EXPORT_BYTES)
    if (bytes === null) return { status: 'idle' }
    await showProgress('Reading your logins', 0.4)
    const logins = parseLoginExport(bytes)
    if (logins.length === 0) return { status: 'idle', errorCode: 'no-logins' }
    await showProgress('Matching companies', 0.8)
    return {
      status: 'done',
      accounts: matchLogins(logins, catalog.getSearchIndex(), catalog.getContactIndex()),
    }
  }

  async function importFile(): Promise<void> {
    try {
      setImportState(await findAccounts())
    } catch (error) {
      const hasCode = error instanceof LoginExportError || error instanceof FileTooLargeError
      setImportState({ status: 'idle', errorCode: hasCode ? error.code : 'unreadable' })
    }
  }

  return { importState, importFile }
}

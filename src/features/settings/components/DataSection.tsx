import { useState, type ReactElement } from 'react'
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet'
import { MenuRow } from '@/shared/components/MenuRow'
import { Section } from '@/shared/components/Section'
import { formatCount } from '@/shared/format/number'
import { useAppStore, useServices } from '@/shared/providers/AppContext'
import { useBackup } from '../hooks/useBackup'
import { RestoreSheet } from './RestoreSheet'

export function DataSection(): ReactElement {
  const { adapters, stores } = useServices()
  const itemCount = useAppStore('checklist', (state) => state.checklist.size)
  const { restoreState, shareBackup, pickBackup, closeRestore } = useBackup()
  const [openSheet, setOpenSheet] = useState<'backup' | 'erase' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  function eraseChecklist(): void {
    const { checklist, removeItems } = stores.checklist.getState()
    const { showToast } = stores.toast.getState()
    removeItems([...checklist.keys()])
    showToast('Checklist erased')
    adapters.files
      .deleteSharedFiles()
      .catch(() =>
        showToast("Couldn't delete the backup's temporary copy. Restart Offboard to try again.")
      )
  }

  return (
    <Section title="Your data">
      <MenuRow
        icon="download-outline"
        label="Save a backup"
        onPress={() => setOpenSheet('backup')}
      />
      <MenuRow icon="refresh-outline" label="Restore a backup" onPress={pickBackup} />
      <MenuRow
        icon="trash-outline"
        label="Erase checklist"
        trailingIcon={null}
        isDestructive
        onPress={() => setOpenSheet('erase')}
      />
      {openSheet === 'backup' && (
        <ConfirmationSheet
          title="Save a backup"
          message={`The file holds ${formatCount(itemCount, 'account')} with your name, notes and history. It is not encrypted, so keep it somewhere private.`}
          confirmLabel="Choose where to save"
          onConfirm={shareBackup}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'erase' && (
        <ConfirmationSheet
          title="Erase your checklist?"
          message={`This removes ${formatCount(itemCount, 'account')} from this phone, with all history, notes and reminders. It can't be undone.`}
          confirmLabel="Erase"
          isDestructive
          onConfirm={eraseChecklist}
          onClose={closeSheet}
        />
      )}
      {restoreState && <RestoreSheet restoreState={restoreState} onClose={closeRestore} />}
    </Section>
  )
}

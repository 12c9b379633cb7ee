import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from '@/shared/components/AppText'
import { Button } from '@/shared/components/Button'
import { Notice } from '@/shared/components/Notice'
import { ProgressBar } from '@/shared/components/ProgressBar'
import { useAnnouncement } from '@/shared/hooks/useAnnouncement'
import { StackHeader } from '@/shared/layout/Headers'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { layout, sizes } from '@/shared/theme'
import { ExportInstructions } from './components/ExportInstructions'
import { ImportResults } from './components/ImportResults'
import { useLoginImport } from './hooks/useLoginImport'
import { IMPORT_ERROR_TEXTS } from './import-texts'

export function LoginImportScreen(): ReactElement {
  const { importState, importFile } = useLoginImport()
  const error =
    importState.status === 'idle' && importState.errorCode
      ? IMPORT_ERROR_TEXTS[importState.errorCode]
      : undefined
  useAnnouncement(error?.title)
  if (importState.status === 'done') return <ImportResults accounts={importState.accounts} />

  const footer =
    importState.status === 'working' ? (
      <View
        accessible
        role="progressbar"
        aria-label={importState.label}
        style={[layout.tightStack, { minHeight: sizes.button }]}
      >
        <AppText variant="label" style={layout.centeredText}>
          {importState.label}
        </AppText>
        <ProgressBar fraction={importState.fraction} />
      </View>
    ) : (
      <>
        {error && <Notice tone="danger" icon="alert-circle-outline" {...error} />}
        <Button label="Choose the file" icon="folder-open-outline" onPress={importFile} />
      </>
    )
  return (
    <ScrollScreen header={<StackHeader title="Import a password export" />} footer={footer}>
      <ExportInstructions />
    </ScrollScreen>
  )
}

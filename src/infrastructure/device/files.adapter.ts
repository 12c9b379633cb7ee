import * as DocumentPicker from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'
import { Platform } from 'react-native'
import type { FilesPort } from '@/core/ports/files.port'

/** The cache subdirectory that expo-document-picker writes to on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker'
const EXPORT_DIRECTORY_NAME = 'Exports'

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete()
}

/**
 * iOS imports a picked file into `tmp/<bundle id>-Inbox`. expo-document-picker copies it from
 * there into the cache, and does not delete the imported file.
 */
function deleteIosInboxFiles(): void {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp')
  if (!temporaryDirectory.exists) return
  for (const entry of temporaryDirectory.list()) {
    if (entry instanceof Directory && entry.name.endsWith('-Inbox')) {
      for (const importedFile of entry.list()) importedFile.delete()
    }
  }
}

export function createFilesAdapter(): FilesPort {
  return {
    async pickFile() {
      // No `type` filter: providers report inconsistent MIME types for CSV, JSON and 1PUX files.
      const { assets } = await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: true })
      const asset = assets?.[0]
      if (!asset) return null
      const file = new File(asset.uri)
      // An Android provider can omit `asset.size`, so the size comes from the copy.
      return { byteCount: file.size, readBytes: () => file.bytes() }
    },

    async deletePickedFiles() {
      try {
        deleteDirectory(new Directory(Paths.cache, PICKER_DIRECTORY_NAME))
      } finally {
        if (Platform.OS === 'ios') deleteIosInboxFiles()
      }
    },

    async shareJsonFile(fileName, json) {
      const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)
      deleteDirectory(directory)
      directory.create()
      const file = new File(directory, fileName)
      file.create()
      file.write(json)
      await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
    },

    async deleteSharedFiles() {
      deleteDirectory(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME))
    },
  }
}

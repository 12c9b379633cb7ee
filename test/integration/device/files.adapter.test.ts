import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { createFilesAdapter } from '@/infrastructure/device/files.adapter'

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const containerDirectory = Paths.document.parentDirectory
const files = createFilesAdapter()

function listFiles(directory: Directory = containerDirectory): File[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry))
}

function listFileNames(): string[] {
  return listFiles().map(({ name }) => name)
}

function writeFile(directory: Directory, fileName: string, content: string): File {
  directory.create({ intermediates: true, idempotent: true })
  const file = new File(directory, fileName)
  file.write(content)
  return file
}

/** Creates the copies that the native picker leaves. Like some Android providers, omits `size`. */
function mockPickedFile(content: string): void {
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    if (Platform.OS === 'ios') {
      const inboxDirectory = new Directory(containerDirectory, 'tmp', 'app.offboard.mobile-Inbox')
      writeFile(inboxDirectory, 'logins.csv', content)
    }
    const { uri } = writeFile(new Directory(Paths.cache, 'DocumentPicker'), 'copy.csv', content)
    return { canceled: false, assets: [{ uri, name: 'logins.csv', lastModified: 0 }] }
  })
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset()
  containerDirectory.create({ intermediates: true, idempotent: true })
  for (const file of listFiles()) file.delete()
})

describe('pickFile', () => {
  test('returns null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })
    expect(await files.pickFile()).toBeNull()
  })

  test('reports the byte count of the copy', async () => {
    mockPickedFile('李')
    expect(await files.pickFile()).toMatchObject({ byteCount: 3 })
  })

  test('reads the bytes of the copy', async () => {
    mockPickedFile('abc')
    const pickedFile = await files.pickFile()
    expect(Array.from(await pickedFile!.readBytes())).toEqual([97, 98, 99])
  })
})

describe('deletePickedFiles', () => {
  test('leaves no copy of a picked file', async () => {
    mockPickedFile('password')
    await files.pickFile()
    await files.deletePickedFiles()
    expect(listFileNames()).toEqual([])
  })

  test('deletes the copies from an earlier launch', async () => {
    mockPickedFile('password')
    await files.pickFile()
    await createFilesAdapter().deletePickedFiles()
    expect(listFileNames()).toEqual([])
  })

  test('keeps a shared file', async () => {
    await files.shareJsonFile('backup.json', '{}')
    await files.deletePickedFiles()
    expect(listFileNames()).toEqual(['backup.json'])
  })

  test('keeps unrelated temporary files', async () => {
    writeFile(new Directory(containerDirectory, 'tmp', 'fonts'), 'Inter.ttf', 'font')
    await files.deletePickedFiles()
    expect(listFileNames()).toEqual(['Inter.ttf'])
  })

  test('is idempotent', async () => {
    await files.deletePickedFiles()
    await expect(files.deletePickedFiles()).resolves.toBeUndefined()
  })
})

describe('shareJsonFile', () => {
  test('shares a JSON file with the given name', async () => {
    await files.shareJsonFile('backup.json', '{}')
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/backup\.json$/), {
      mimeType: 'application/json',
      UTI: 'public.json',
    })
  })

  test('leaves the content readable after the sheet closes', async () => {
    await files.shareJsonFile('backup.json', '{"name":"Søren 李"}')
    expect(await listFiles()[0]?.text()).toBe('{"name":"Søren 李"}')
  })

  test('deletes the previous export', async () => {
    await files.shareJsonFile('first.json', '{}')
    await files.shareJsonFile('second.json', '{}')
    expect(listFileNames()).toEqual(['second.json'])
  })

  test('rejects when the sheet does not open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'))
    await expect(files.shareJsonFile('backup.json', '{}')).rejects.toThrow('Failed to share')
  })
})

describe('deleteSharedFiles', () => {
  test('deletes the export from an earlier launch', async () => {
    await files.shareJsonFile('backup.json', '{}')
    await createFilesAdapter().deleteSharedFiles()
    expect(listFileNames()).toEqual([])
  })

  test('is idempotent', async () => {
    await files.deleteSharedFiles()
    await expect(files.deleteSharedFiles()).resolves.toBeUndefined()
  })
})

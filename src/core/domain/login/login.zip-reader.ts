import { buf as computeCrc32 } from 'crc-32'
import { unzipSync, type UnzipFileFilter, type UnzipFileInfo, type Unzipped } from 'fflate'
import { LoginExportError } from './login.error'
import { MAX_EXPORT_BYTES } from './login.types'

const ENCRYPTED_ENTRY_NAME = /(^|\/)data\.pgp$/i
/** In order of precedence. Safari localizes its file name, so any CSV entry qualifies. */
const EXPORT_ENTRY_NAMES = [
  /(^|\/)export\.data$/i,
  /(^|\/)data\.json$/i,
  ENCRYPTED_ENTRY_NAME,
  /(^|\/)(credentials|passwords)\.csv$/i,
  /\.csv$/i,
]
const MACOS_METADATA_PREFIX = '__MACOSX/'

const CENTRAL_HEADER = { signature: 0x02014b50, flagsOffset: 8, crcOffset: 16, byteCount: 46 }
const ENCRYPTED_FLAG = 0x1

interface EntryHeader {
  isEncrypted: boolean
  crc: number
}

/** Decompresses the one entry of `archive` that holds the logins. */
export function extractExportEntry(archive: Uint8Array): Uint8Array {
  const entries = listEntries(archive)
  const entry = findExportEntry(entries)
  const entryIndex = entries.indexOf(entry)
  const { isEncrypted, crc } = readEntryHeader(archive, entryIndex, entries.length)
  if (isEncrypted || ENCRYPTED_ENTRY_NAME.test(entry.name)) throw new LoginExportError('encrypted')
  if (entry.originalSize > MAX_EXPORT_BYTES) throw new LoginExportError('too-large')

  // Names can repeat, so the filter selects by index. fflate allocates `originalSize` bytes and
  // truncates the output there; an understated size therefore fails the checksum.
  let currentIndex = 0
  const content = unzipEntries(archive, () => currentIndex++ === entryIndex)[entry.name]
  if (!content || computeCrc32(content) !== crc) throw new LoginExportError('malformed')
  return content
}

function unzipEntries(archive: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(archive, { filter })
  } catch {
    throw new LoginExportError('malformed')
  }
}

function listEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = []
  unzipEntries(archive, (entry) => {
    entries.push(entry)
    return false
  })
  return entries
}

function findExportEntry(entries: UnzipFileInfo[]): UnzipFileInfo {
  const candidates = entries.filter(({ name }) => !name.startsWith(MACOS_METADATA_PREFIX))
  for (const pattern of EXPORT_ENTRY_NAMES) {
    const entry = candidates.find(({ name }) => pattern.test(name))
    if (entry) return entry
  }
  throw new LoginExportError('unsupported')
}

/** Reads the central directory fields that fflate neither checks nor exposes. */
function readEntryHeader(archive: Uint8Array, entryIndex: number, entryCount: number): EntryHeader {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength)
  let headerIndex = entryCount
  for (let offset = archive.length - CENTRAL_HEADER.byteCount; offset >= 0; offset--) {
    if (view.getUint32(offset, true) !== CENTRAL_HEADER.signature) continue
    headerIndex--
    if (headerIndex !== entryIndex) continue
    const flags = view.getUint16(offset + CENTRAL_HEADER.flagsOffset, true)
    return {
      isEncrypted: (flags & ENCRYPTED_FLAG) !== 0,
      crc: view.getInt32(offset + CENTRAL_HEADER.crcOffset, true),
    }
  }
  throw new LoginExportError('malformed')
}

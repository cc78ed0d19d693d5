import JSZip from 'jszip'

import { BackupError, MAX_ENTRY_BYTES } from '../../../domain/export/backupFormat.js'
import { concatenateBytes } from './bytes.js'

// JSZip loads a whole archive into memory, and a backup can be larger than a phone allows. This
// module reads the central directory from the file and gives JSZip one entry at a time. Offsets
// follow PKWARE's APPNOTE.TXT, sections 4.3.7, 4.3.12 and 4.3.16.

const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 }
const DIRECTORY_RECORD = { signature: 0x02014b50, sizeBytes: 46 }
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 }
const MAX_COMMENT_BYTES = 0xffff
const ZIP64_PLACEHOLDER = 0xffffffff
const ENCRYPTED_FLAG = 1
const STORE_METHOD = 0
const DEFLATE_METHOD = 8

const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

const hasRecordAt = (view, offset, { signature, sizeBytes }) =>
  offset + sizeBytes <= view.byteLength && view.getUint32(offset, true) === signature

async function readDirectoryBytes(file) {
  const tailLength = Math.min(file.sizeBytes, END_RECORD.sizeBytes + MAX_COMMENT_BYTES)
  const tail = createView(await file.readRange(file.sizeBytes - tailLength, tailLength))
  let endOffset = tail.byteLength - END_RECORD.sizeBytes
  while (endOffset >= 0 && !hasRecordAt(tail, endOffset, END_RECORD)) endOffset--
  if (endOffset < 0) {
    const head = createView(await file.readRange(0, LOCAL_HEADER.sizeBytes))
    throw new BackupError(hasRecordAt(head, 0, LOCAL_HEADER) ? 'truncated' : 'notZip')
  }
  const sizeBytes = tail.getUint32(endOffset + 12, true)
  const offset = tail.getUint32(endOffset + 16, true)
  if ([offset, sizeBytes].includes(ZIP64_PLACEHOLDER)) throw new BackupError('unsupportedZip')
  if (offset + sizeBytes > file.sizeBytes) throw new BackupError('truncated')
  if (sizeBytes > MAX_ENTRY_BYTES) throw new BackupError('tooLarge')
  return file.readRange(offset, sizeBytes)
}

/** Lists the entries of `file`, which is `{ sizeBytes, readRange(offset, length) }`. */
export async function readZipDirectory(file) {
  const bytes = await readDirectoryBytes(file)
  const view = createView(bytes)
  const decoder = new TextDecoder()
  const entries = []
  for (let offset = 0; offset < bytes.length;) {
    if (!hasRecordAt(view, offset, DIRECTORY_RECORD)) throw new BackupError('truncated')
    const nameOffset = offset + DIRECTORY_RECORD.sizeBytes
    const nameEnd = nameOffset + view.getUint16(offset + 28, true)
    const recordEnd =
      nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true)
    const entry = {
      // Windows PowerShell 5 writes backslashes.
      name: decoder.decode(bytes.subarray(nameOffset, nameEnd)).replace(/\\/g, '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: view.getUint16(offset + 10, true),
      packedBytes: view.getUint32(offset + 20, true),
      sizeBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
      record: bytes.subarray(offset, recordEnd),
    }
    if ([entry.packedBytes, entry.sizeBytes, entry.headerOffset].includes(ZIP64_PLACEHOLDER)) {
      throw new BackupError('unsupportedZip')
    }
    entries.push(entry)
    offset = recordEnd
  }
  return entries
}

async function readSingleEntryZip(file, entry) {
  const header = createView(await file.readRange(entry.headerOffset, LOCAL_HEADER.sizeBytes))
  if (!hasRecordAt(header, 0, LOCAL_HEADER)) throw new BackupError('truncated')
  const headerBytes =
    LOCAL_HEADER.sizeBytes + header.getUint16(26, true) + header.getUint16(28, true)
  const localBytes = await file.readRange(entry.headerOffset, headerBytes + entry.packedBytes)

  const record = Uint8Array.from(entry.record)
  createView(record).setUint32(42, 0, true)

  const endRecord = new Uint8Array(END_RECORD.sizeBytes)
  const endView = createView(endRecord)
  endView.setUint32(0, END_RECORD.signature, true)
  endView.setUint16(8, 1, true)
  endView.setUint16(10, 1, true)
  endView.setUint32(12, record.length, true)
  endView.setUint32(16, localBytes.length, true)

  return concatenateBytes([localBytes, record, endRecord])
}

// Writing past the declared size throws, which stops an entry that understates it.
async function unpackContent(zipBytes, sizeBytes, yieldToUi) {
  const [zipObject] = Object.values((await JSZip.loadAsync(zipBytes)).files)
  const content = new Uint8Array(sizeBytes)
  let offset = 0
  await new Promise((resolve, reject) => {
    const stream = zipObject.internalStream('uint8array')
    let hasFailed = false
    function failStream(error) {
      hasFailed = true
      reject(error)
    }
    async function storeChunk(chunk) {
      stream.pause()
      content.set(chunk, offset)
      offset += chunk.length
      await yieldToUi()
      if (!hasFailed) stream.resume()
    }
    stream
      .on('data', (chunk) => storeChunk(chunk).catch(failStream))
      .on('error', failStream)
      .on('end', resolve)
      .resume()
  })
  return content
}

/** Resolves to the content of `entry`. The checksum costs about as much time as the unpacking. */
export async function readZipEntry(file, entry, { verifiesChecksum, yieldToUi }) {
  if (entry.isEncrypted) throw new BackupError('encrypted')
  if (![STORE_METHOD, DEFLATE_METHOD].includes(entry.method)) {
    throw new BackupError('unsupportedZip')
  }
  const zipBytes = await readSingleEntryZip(file, entry)
  try {
    const content = await unpackContent(zipBytes, entry.sizeBytes, yieldToUi)
    if (verifiesChecksum) await JSZip.loadAsync(zipBytes, { checkCRC32: true })
    return content
  } catch (error) {
    throw error instanceof BackupError
      ? error
      : new BackupError('damagedFile', { fileName: entry.name })
  }
}

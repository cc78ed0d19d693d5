import JSZip from 'jszip'

import { concatenateBytes } from './bytes.js'

// JSZip takes the content of every entry before it starts. Each content is a promise here, so the
// stream waits for the next one, and only the entry being written is in memory.
function startZipStream(entryNames, date) {
  const zip = new JSZip()
  const contentResolvers = []
  for (const name of entryNames) {
    const content = new Promise((resolve) => contentResolvers.push(resolve))
    zip.file(name, content, { binary: true, createFolders: false, date })
  }
  // DEFLATE takes about eight times as long on Hermes.
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' })
  for (const name of entryNames) zip.remove(name)
  return { stream, contentResolvers }
}

/**
 * Writes a zip one entry at a time. `entries` is a list of `{ name, readBytes() }`. `appendBytes`
 * receives the output, once for each entry.
 */
export async function writeZip({ entries, date, appendBytes }) {
  const entryNames = entries.map(({ name }) => name)
  const { stream, contentResolvers } = startZipStream(entryNames, date)
  const chunks = []
  let pendingEntry = null

  // An entry's header needs its checksum, so all of its chunks are emitted in one synchronous run.
  stream
    .on('data', (chunk) => {
      chunks.push(chunk)
      if (contentResolvers.length > 0) pendingEntry.resolve()
    })
    .on('end', () => pendingEntry.resolve())
    .on('error', (error) => pendingEntry.reject(error))
    .resume()

  for (const entry of entries) {
    const bytes = await entry.readBytes()
    await new Promise((resolve, reject) => {
      pendingEntry = { resolve, reject }
      contentResolvers.shift()(bytes)
    })
    await appendBytes(concatenateBytes(chunks.splice(0)))
  }
}

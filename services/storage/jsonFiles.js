import * as v from 'valibot'

import { FORMAT_VERSION } from '../../domain/journal/storedFormat.js'

const getTemporaryPath = (path) => `${path}.tmp`

/**
 * Reads and writes `{ formatVersion, data }` files so that a kill at any point leaves the previous
 * or the new version. A write goes to a temporary file, which is then moved over the file. The move
 * deletes the file first, so a complete temporary file without its file is the current version.
 *
 * A `file` is `{ path, schema, salvageData? }`. `salvageData(data)` returns a valid value from what
 * remains of a damaged file, or null. Calls must not overlap.
 */
export function createJsonFiles({ fileSystem, quarantineFile, reportProblem }) {
  // Paths with no damage and no interrupted move, which a write can replace without a check.
  const verifiedPaths = new Set()
  // Paths whose content the app has not seen, so that a write would destroy it.
  const lockedPaths = new Set()

  // One failed read can be transient. Two mean that the content cannot be read or decoded.
  const readText = (path) => fileSystem.readText(path).catch(() => fileSystem.readText(path))

  async function inspectFile(path, schema) {
    let envelope
    try {
      const text = await readText(path)
      if (text === null) return { status: 'missing' }
      envelope = JSON.parse(text)
    } catch {
      return { status: 'damaged' }
    }
    if (envelope?.formatVersion > FORMAT_VERSION) return { status: 'newerFormat' }
    const result = v.safeParse(schema, envelope?.data, { abortEarly: true })
    return result.success && envelope.formatVersion === FORMAT_VERSION
      ? { status: 'valid', data: result.output }
      : { status: 'damaged', data: envelope?.data }
  }

  function writeTemporaryFile(path, data) {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, data })
    return fileSystem.writeFile(getTemporaryPath(path), text)
  }

  const commitTemporaryFile = (path) => fileSystem.moveFile(getTemporaryPath(path), path)

  /** Returns the best available `data`, and a `repairFile()` that makes it the stored version. */
  async function findCurrentVersion(file) {
    const stored = await inspectFile(file.path, file.schema)
    if (stored.status === 'valid') return { data: stored.data }

    const temporary = await inspectFile(getTemporaryPath(file.path), file.schema)
    if (stored.status === 'newerFormat' || temporary.status === 'newerFormat') {
      lockedPaths.add(file.path)
      reportProblem('newerFormat', file)
      return { data: null }
    }

    const isDamaged = stored.status === 'damaged'
    const isTemporaryValid = temporary.status === 'valid'
    if (isDamaged) reportProblem('damaged', file)
    const salvagedData = isDamaged && !isTemporaryValid ? file.salvageData?.(stored.data) : null
    const data = isTemporaryValid ? temporary.data : (salvagedData ?? null)

    async function repairFile() {
      if (salvagedData) await writeTemporaryFile(file.path, salvagedData)
      if (isDamaged) await quarantineFile(file)
      if (data !== null) await commitTemporaryFile(file.path)
    }
    return { data, repairFile }
  }

  return {
    isLocked: (file) => lockedPaths.has(file.path),

    /** Resolves to the data, or to null when the file is missing, lost or of a newer format. */
    async readFile(file) {
      const { data, repairFile } = await findCurrentVersion(file)
      try {
        await repairFile?.()
        verifiedPaths.add(file.path)
      } catch {
        // The data is still usable, and the next write repeats the repair.
        verifiedPaths.delete(file.path)
      }
      return data
    },

    /** Leaves a file of a newer format as it is, and reports that. */
    async writeFile(file, data) {
      if (!verifiedPaths.has(file.path)) await (await findCurrentVersion(file)).repairFile?.()
      if (lockedPaths.has(file.path)) return reportProblem('newerFormat', file)
      verifiedPaths.delete(file.path)
      await writeTemporaryFile(file.path, data)
      await commitTemporaryFile(file.path)
      verifiedPaths.add(file.path)
    },

    /** Call after deleting `directory`. */
    unlockDirectory(directory) {
      for (const path of [...lockedPaths]) {
        if (path.startsWith(`${directory}/`)) lockedPaths.delete(path)
      }
    },
  }
}

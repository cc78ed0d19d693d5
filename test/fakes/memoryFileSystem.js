import { filterDescendantPaths, listChildNames } from '../../dev/flatPaths.js'
import { concatenateBytes } from '../../services/storage/backup/bytes.js'

const encodeContent = (content) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : Uint8Array.from(content)

/**
 * The interface of services/device/fileSystem.js in memory, with fault injection. Each method is
 * a sequence of operations, as on the phone: a write truncates, writes half and writes the rest;
 * a move deletes the destination and renames; a directory is deleted file by file.
 */
export function createMemoryFileSystem(initialFiles = new Map()) {
  const files = new Map(initialFiles)
  let operationCount = 0
  let killIndex = Infinity
  let reportKill = () => {}
  let isDiskFull = false
  let pickedBytes = null

  // After a kill no operation is applied and none returns, as in a dead process.
  async function runOperation(applyOperation) {
    if (operationCount >= killIndex) {
      reportKill()
      return new Promise(() => {})
    }
    operationCount += 1
    applyOperation()
  }

  async function appendBytes(path, bytes) {
    const previousBytes = files.get(path) ?? new Uint8Array(0)
    const firstHalf = bytes.subarray(0, bytes.length >> 1)
    await runOperation(() => files.set(path, concatenateBytes([previousBytes, firstHalf])))
    if (isDiskFull && bytes.length > 0) throw new Error(`ENOSPC: no space left to write ${path}`)
    await runOperation(() => files.set(path, concatenateBytes([previousBytes, bytes])))
  }

  const listPaths = () => [...files.keys()]

  return {
    // As on iOS, invalid UTF-8 is an error.
    readText: async (path) =>
      files.has(path) ? new TextDecoder('utf-8', { fatal: true }).decode(files.get(path)) : null,

    readBytes: async (path) => files.get(path)?.slice() ?? null,

    async writeFile(path, content) {
      const bytes = encodeContent(content)
      await runOperation(() => files.set(path, new Uint8Array(0)))
      if (bytes.length > 0) await appendBytes(path, bytes)
    },

    appendBytes,

    async moveFile(sourcePath, destinationPath) {
      if (!files.has(sourcePath)) throw new Error(`ENOENT: ${sourcePath} does not exist`)
      await runOperation(() => files.delete(destinationPath))
      await runOperation(() => {
        files.set(destinationPath, files.get(sourcePath))
        files.delete(sourcePath)
      })
    },

    deleteFile: (path) => runOperation(() => files.delete(path)),

    async deleteDirectory(path) {
      for (const filePath of filterDescendantPaths(listPaths(), path)) {
        await runOperation(() => files.delete(filePath))
      }
    },

    listDirectory: async (path) => listChildNames(listPaths(), path),

    pickFile: async () =>
      pickedBytes && {
        sizeBytes: pickedBytes.length,
        readRange: async (offset, length) => pickedBytes.slice(offset, offset + length),
      },

    // The controls below are not part of the interface.

    listPaths,

    getOperationCount: () => operationCount,

    /** Applies `remainingCount` more operations. Resolves when the next one is attempted. */
    killAfterOperations(remainingCount) {
      killIndex = operationCount + remainingCount
      return new Promise((resolve) => {
        reportKill = resolve
      })
    },

    /** Kills this instance and returns the file system that the next launch finds. */
    simulateRestart() {
      killIndex = operationCount
      return createMemoryFileSystem(files)
    },

    setDiskFull(isFull) {
      isDiskFull = isFull
    },

    /** Sets the bytes that pickFile returns. With null, the picker is cancelled. */
    setPickedFile(bytes) {
      pickedBytes = bytes
    },
  }
}

import { Directory, File, FileMode, Paths } from 'expo-file-system'

function getPathSegments(path) {
  const [rootName, ...names] = path.split('/')
  return [rootName === 'cache' ? Paths.cache : Paths.document, ...names]
}

const getFile = (path) => new File(...getPathSegments(path))
const getDirectory = (path) => new Directory(...getPathSegments(path))

function getWritableFile(path) {
  const file = getFile(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

async function withFileHandle(file, mode, runOperation) {
  const handle = file.open(mode)
  try {
    return await runOperation(handle)
  } finally {
    handle.close()
  }
}

/**
 * The file system of the phone. A path starts with "documents/" or "cache/". Writing creates the
 * parent directories. A missing file reads as null, a missing directory lists as empty, and
 * deleting either succeeds. No operation is atomic.
 */
export function createFileSystem() {
  return {
    getUri: (path) => getFile(path).uri,

    async readText(path) {
      const file = getFile(path)
      return file.exists ? file.text() : null
    },

    async readBytes(path) {
      const file = getFile(path)
      return file.exists ? file.bytes() : null
    },

    /** `content` is a string, written as UTF-8, or a Uint8Array. */
    async writeFile(path, content) {
      await getWritableFile(path).write(content)
    },

    // File.write({ append: true }) raises an Objective-C exception on a full disk on iOS, and can
    // write only part of the bytes on Android. A file handle rejects on both.
    async appendBytes(path, bytes) {
      const file = getWritableFile(path)
      if (!file.exists) file.create()
      await withFileHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes))
    },

    /** Deletes the destination, then renames the source. */
    async moveFile(sourcePath, destinationPath) {
      await getFile(sourcePath).move(getWritableFile(destinationPath), { overwrite: true })
    },

    async deleteFile(path) {
      const file = getFile(path)
      if (file.exists) file.delete()
    },

    async deleteDirectory(path) {
      const directory = getDirectory(path)
      if (directory.exists) directory.delete()
    },

    /** Resolves to the names of the direct children. */
    async listDirectory(path) {
      const directory = getDirectory(path)
      return directory.exists ? directory.list().map((child) => child.name) : []
    },

    /**
     * Resolves to `{ sizeBytes, readRange(offset, length) }`, or null when the picker is cancelled.
     * There is no MIME type filter, because document providers report a zip under several types.
     */
    async pickFile() {
      const { result: file, canceled } = await File.pickFileAsync()
      if (canceled) return null
      const readRange = (offset, length) =>
        withFileHandle(file, FileMode.ReadOnly, (handle) => {
          handle.offset = offset
          return handle.readBytes(length)
        })
      return { sizeBytes: file.size, readRange }
    },
  }
}

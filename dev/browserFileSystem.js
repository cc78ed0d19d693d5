import { createStore, del, delMany, get, keys, set, update } from 'idb-keyval'

import { filterDescendantPaths, listChildNames } from './flatPaths.js'

function pickBrowserFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.addEventListener('change', () => resolve(input.files[0]))
    input.addEventListener('cancel', () => resolve(null))
    input.click()
  })
}

const readBlobBytes = async (blob) => new Uint8Array(await blob.arrayBuffer())

/** The interface of services/device/fileSystem.js on IndexedDB. A file is a list of Blob parts. */
export function createBrowserFileSystem() {
  const store = createStore('feedhorn', 'files')

  async function readBlob(path) {
    const parts = await get(path, store)
    return parts ? new Blob(parts) : null
  }

  return {
    readText: async (path) => (await readBlob(path))?.text() ?? null,

    async readBytes(path) {
      const blob = await readBlob(path)
      return blob && readBlobBytes(blob)
    },

    writeFile: (path, content) => set(path, [content], store),

    appendBytes: (path, bytes) => update(path, (parts = []) => [...parts, bytes], store),

    async moveFile(sourcePath, destinationPath) {
      await set(destinationPath, await get(sourcePath, store), store)
      await del(sourcePath, store)
    },

    deleteFile: (path) => del(path, store),

    deleteDirectory: async (path) => delMany(filterDescendantPaths(await keys(store), path), store),

    listDirectory: async (path) => listChildNames(await keys(store), path),

    async pickFile() {
      const file = await pickBrowserFile()
      const readRange = (offset, length) => readBlobBytes(file.slice(offset, offset + length))
      return file && { sizeBytes: file.size, readRange }
    },
  }
}

/** Downloads a file where the phone opens the share sheet. */
export function createBrowserSharing(fileSystem) {
  return {
    async shareFile(path, { mimeType }) {
      const link = document.createElement('a')
      const blob = new Blob([await fileSystem.readBytes(path)], { type: mimeType })
      link.href = URL.createObjectURL(blob)
      link.download = path.split('/').pop()
      link.click()
      URL.revokeObjectURL(link.href)
    },
  }
}

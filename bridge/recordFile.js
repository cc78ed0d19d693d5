import { appendFileSync, fstatSync, openSync, readSync } from 'node:fs'

import { BridgeError } from './bridgeError.js'

/** A power cut or a failed write can leave an unfinished line at the end of the file. */
function endsWithinLine(descriptor) {
  const { size } = fstatSync(descriptor)
  if (size === 0) return false
  const lastByte = Buffer.alloc(1)
  readSync(descriptor, lastByte, 0, 1, size - 1)
  return lastByte.toString() !== '\n'
}

/**
 * Opens `path` for appending and returns `appendLine(text)`. Writes are synchronous, so an
 * interrupted bridge has saved every frame that it sent. A failed write is reported through
 * `onFailure` and does not stop the frames that go to the app; the next one is tried again.
 */
export function openRecordFile(path, onFailure) {
  let descriptor
  try {
    descriptor = openSync(path, 'a+')
  } catch (error) {
    throw new BridgeError(`cannot record to ${path}: ${error.message}.`)
  }

  return function appendLine(text) {
    try {
      appendFileSync(descriptor, `${endsWithinLine(descriptor) ? '\n' : ''}${text}\n`)
    } catch (error) {
      onFailure(`cannot record to ${path}: ${error.message}.`)
    }
  }
}

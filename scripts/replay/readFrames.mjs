import { createReadStream } from 'node:fs'
import { resolve } from 'node:path'
import { createInterface } from 'node:readline'

import { parseFrame } from '../../domain/spectrum/parseFrame.js'

const READ_ERROR_CAUSES = {
  ENOENT: 'no such file',
  EISDIR: 'it is a directory',
  EACCES: 'permission denied',
}

async function* readLines(path) {
  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  const input = createReadStream(resolve(process.env.INIT_CWD ?? '.', path), 'utf8')
  try {
    yield* createInterface({ input, crlfDelay: Infinity })
  } catch (error) {
    throw new Error(`cannot read ${path}: ${READ_ERROR_CAUSES[error.code] ?? error.message}`)
  }
}

function parseLine(text) {
  const { frame, errorCode } = parseFrame(text)
  if (!frame) return { errorCode }
  // Date.parse reads a time without an offset as local time, but every time here is UT.
  const hasOffset = /(Z|[+-]\d\d:?\d\d)$/i.test(frame.t)
  const timeMs = Date.parse(hasOffset ? frame.t : `${frame.t}Z`)
  return Number.isNaN(timeMs) ? { errorCode: 'invalidTime' } : { frame, timeMs }
}

/**
 * Yields `{ frame, timeMs }` for each line of a JSON Lines file. Malformed lines are skipped and
 * reported on stderr. Throws if the file has no valid frame.
 */
export async function* readFrames(path) {
  let lineNumber = 0
  let frameCount = 0
  let malformedCount = 0
  let firstProblem = null
  for await (const line of readLines(path)) {
    lineNumber += 1
    // trim() also removes a byte order mark.
    const text = line.trim()
    if (text === '') continue
    const { frame, timeMs, errorCode } = parseLine(text)
    if (frame) {
      frameCount += 1
      yield { frame, timeMs }
    } else {
      malformedCount += 1
      firstProblem ??= `line ${lineNumber}: ${errorCode}`
    }
  }
  if (frameCount === 0) {
    throw new Error(`${path} has no valid frame (${firstProblem ?? 'the file is empty'})`)
  }
  if (malformedCount > 0) {
    console.error(`replay: malformed lines skipped in ${path}: ${malformedCount} (${firstProblem})`)
  }
}

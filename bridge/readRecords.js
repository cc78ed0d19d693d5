import { BridgeError } from './bridgeError.js'

// rtl_power's longest row, 2^21 bins, is about 17 MB.
const MAX_LINE_LENGTH = 32 * 1024 * 1024
// More than the start-up messages of any supported program, for input redirected with 2>&1.
const MAX_LEADING_INVALID_LINE_COUNT = 50

// node:readline has no limit on the length of a line, and queues 1,024 lines for a slow consumer.
async function* readLines(stream, inputName) {
  let partialLine = ''
  try {
    for await (const chunk of stream.setEncoding('utf8')) {
      const lines = chunk.split(/\r\n?|\n/)
      lines[0] = partialLine + lines[0]
      partialLine = lines.pop()
      yield* lines
      if (partialLine.length > MAX_LINE_LENGTH) throw new Error('a line is longer than 32 MB')
    }
  } catch (error) {
    throw new BridgeError(`cannot read ${inputName}: ${error.message}.`)
  }
  yield partialLine
}

/**
 * Yields the result of `parseLine(text)` for each line of `stream`, with `followsSkippedLine` added.
 * Blank lines are ignored, and a result with a `problem` is passed to `onSkippedLine`. Throws if the
 * input has no valid line.
 */
export async function* readRecords(stream, { inputName, formatName, parseLine, onSkippedLine }) {
  let lineNumber = 0
  let invalidLineCount = 0
  let firstProblem = null
  let hasValidLine = false
  let followsSkippedLine = false

  for await (const line of readLines(stream, inputName)) {
    lineNumber += 1
    // trim() also removes a byte order mark.
    const text = line.trim()
    if (text === '') continue
    const result = parseLine(text)
    if (!result.problem) {
      hasValidLine = true
      yield { ...result, followsSkippedLine }
      followsSkippedLine = false
      continue
    }
    const problem = `line ${lineNumber}: ${result.problem}`
    firstProblem ??= problem
    onSkippedLine(problem)
    invalidLineCount += 1
    followsSkippedLine = true
    if (!hasValidLine && invalidLineCount >= MAX_LEADING_INVALID_LINE_COUNT) break
  }

  if (hasValidLine) return
  if (!firstProblem) throw new BridgeError(`${inputName} is empty; expected ${formatName}.`)
  throw new BridgeError(`${inputName} is not ${formatName} (${firstProblem}).`)
}

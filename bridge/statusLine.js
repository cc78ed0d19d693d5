const TICK_INTERVAL_MS = 1000
const RATE_WINDOW_TICK_COUNT = 30
// Where the output is a log rather than a terminal, a line is added this often, and when the
// number of clients changes.
const LOG_INTERVAL_TICK_COUNT = 60

function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

/** Shows the source, frame rate and clients on standard output, and warnings on standard error. */
export function startStatusLine({ sourceName, getClientCount }) {
  const { stdout } = process
  const rateSamples = [{ timeMs: performance.now(), frameCount: 0 }]
  const shownWarnings = new Set()
  let detail = null
  let frameCount = 0
  let skippedFrameCount = 0
  let skippedLineCount = 0
  let firstLineProblem = null
  let tickCount = 0
  let loggedClientCount = null

  function formatStatus() {
    const [oldest, newest] = [rateSamples[0], rateSamples.at(-1)]
    const frameRateHz =
      (1000 * (newest.frameCount - oldest.frameCount)) / (newest.timeMs - oldest.timeMs)
    const parts = [
      detail ? `${sourceName} (${detail})` : sourceName,
      `${frameRateHz.toFixed(frameRateHz < 1 ? 2 : 1)} frames/s`,
      formatCount(getClientCount(), 'client'),
      skippedLineCount > 0 && `${formatCount(skippedLineCount, 'bad row')} skipped`,
      skippedFrameCount > 0 && `${skippedFrameCount} skipped for slow clients`,
    ]
    return parts.filter(Boolean).join(', ')
  }

  function eraseStatus() {
    if (!stdout.isTTY) return
    stdout.cursorTo(0)
    stdout.clearLine(0)
  }

  const timer = setInterval(() => {
    rateSamples.push({ timeMs: performance.now(), frameCount })
    if (rateSamples.length > RATE_WINDOW_TICK_COUNT + 1) rateSamples.shift()
    tickCount += 1
    if (stdout.isTTY) {
      eraseStatus()
      // A line that wraps could not be erased.
      stdout.write(formatStatus().slice(0, stdout.columns - 1))
    } else if (
      getClientCount() !== loggedClientCount ||
      tickCount % LOG_INTERVAL_TICK_COUNT === 0
    ) {
      loggedClientCount = getClientCount()
      console.log(formatStatus())
    }
  }, TICK_INTERVAL_MS)

  return {
    setDetail(text) {
      detail = text
    },
    countFrame(slowClientCount) {
      frameCount += 1
      skippedFrameCount += slowClientCount
    },
    countSkippedLine(problem) {
      skippedLineCount += 1
      firstLineProblem ??= problem
    },
    /** Prints `message` the first time that it is given. */
    showWarning(message) {
      if (shownWarnings.has(message)) return
      shownWarnings.add(message)
      eraseStatus()
      console.error(`Warning: ${message}`)
    },
    formatSummary() {
      const skipped = `, ${formatCount(skippedLineCount, 'bad row')} skipped (first at ${firstLineProblem})`
      return `End of input: ${formatCount(frameCount, 'frame')}${skippedLineCount ? skipped : ''}.`
    },
    close() {
      clearInterval(timer)
      eraseStatus()
    },
  }
}

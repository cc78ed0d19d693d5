import { BridgeError } from './bridgeError.js'
import { readFileFrames } from './fileSource.js'
import { listAppAddresses, startFrameServer } from './frameServer.js'
import { openRecordFile } from './recordFile.js'
import { readRtlTcpFrames } from './rtlTcp/rtlTcpSource.js'
import { startStatusLine } from './statusLine.js'
import { readSweepFrames } from './sweep/sweepSource.js'

function openSource(options, status, server) {
  if (options.source === 'rtl-tcp') return readRtlTcpFrames(options, status)
  if (options.source === 'file') {
    const waitForStart = () => (options.recordPath ? undefined : server.waitForClient())
    return readFileFrames(options, status, waitForStart)
  }
  if (process.stdin.isTTY) {
    throw new BridgeError('--source csv reads standard input. Pipe rtl_power into it; see --help.')
  }
  return readSweepFrames(process.stdin, options, status)
}

function printAppAddresses(address) {
  const appAddresses = listAppAddresses(address)
  console.log(
    appAddresses.length > 0
      ? `Type this address into Feedhorn: ${appAddresses.join(' or ')}`
      : `Listening on port ${address.port}, but this computer is not on a network yet.`
  )
}

/** Serves the frames of the selected source until it ends. */
export async function runBridge(options) {
  const server = await startFrameServer(options)
  const status = startStatusLine({
    sourceName: options.source,
    getClientCount: server.getClientCount,
  })

  function reportRecordFailure(message) {
    status.showWarning(message)
    process.exitCode = 1
  }

  try {
    const appendLine = options.recordPath && openRecordFile(options.recordPath, reportRecordFailure)
    const frames = openSource(options, status, server)
    printAppAddresses(server.address)
    for await (const frame of frames) {
      const text = JSON.stringify(frame)
      appendLine?.(text)
      status.countFrame(server.broadcastMessage(text))
    }
  } finally {
    status.close()
    await server.close()
  }
  console.log(status.formatSummary())
}

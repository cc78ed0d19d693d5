import { once } from 'node:events'
import { connect } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'

import { BridgeError } from '../bridgeError.js'
import { createFrame } from '../frame.js'
import { encodeSettings, HEADER_LENGTH, HEADER_MAGIC } from './protocol.js'
import { createSpectrometer } from './spectrometer.js'

const RECONNECT_DELAY_MS = 1000
const IDLE_TIMEOUT_MS = 5000
// rtl_tcp streams with its previous settings until it has applied the new ones.
const STALE_SAMPLE_SECONDS = 0.5
// Gaussian noise above this level reaches full scale in more than 1 sample in 10,000.
const MAX_LEVEL_DBFS = -9
// Below this level, quantization adds more than a tenth to the noise.
const MIN_LEVEL_DBFS = -40

function reportLevel(power, status) {
  const levelDbfs = 10 * Math.log10(power.reduce((sum, value) => sum + value))
  status.setDetail(`level ${levelDbfs.toFixed(0)} dBFS`)
  if (levelDbfs > MAX_LEVEL_DBFS) {
    status.showWarning('the signal is strong enough to clip. Lower --gain.')
  } else if (levelDbfs < MIN_LEVEL_DBFS) {
    status.showWarning(
      'the signal is very weak. Check that the amplifier has power, or raise --gain.'
    )
  }
}

/** Yields the frames of one connection, and calls `onHeader` once the peer has identified itself. */
async function* readConnectionFrames(socket, options, status, onHeader) {
  const { frequencyHz, sampleRateHz, binCount } = options
  const grid = { startHz: frequencyHz - sampleRateHz / 2, stepHz: sampleRateHz / binCount }
  const spectrometer = createSpectrometer(options)
  let header = ''
  let discardByteCount = HEADER_LENGTH + 2 * Math.round(STALE_SAMPLE_SECONDS * sampleRateHz)

  for await (const chunk of socket) {
    if (header !== HEADER_MAGIC) {
      header += chunk.toString('latin1', 0, HEADER_MAGIC.length - header.length)
      if (!HEADER_MAGIC.startsWith(header)) {
        throw new BridgeError(
          `${options.rtlHost}:${options.rtlPort} is not rtl_tcp: its header does not start with "${HEADER_MAGIC}".`
        )
      }
      if (header === HEADER_MAGIC) onHeader()
    }
    const samples = chunk.subarray(discardByteCount)
    discardByteCount -= chunk.length - samples.length
    for (const power of spectrometer.addBytes(samples)) {
      reportLevel(power, status)
      yield createFrame({ timeMs: Date.now(), ...grid, power })
    }
  }
}

/** Yields frames from rtl_tcp without end: it waits for rtl_tcp to start, and reconnects. */
export async function* readRtlTcpFrames(options, status) {
  const peerName = `${options.rtlHost}:${options.rtlPort}`
  let hasSeenHeader = false

  for (;;) {
    const socket = connect({ host: options.rtlHost, port: options.rtlPort })
    socket.setTimeout(IDLE_TIMEOUT_MS, () =>
      socket.destroy(Object.assign(new Error('no data'), { code: 'ETIMEDOUT' }))
    )
    let hasConnected = false
    let failureCode = 'connection closed'
    try {
      await once(socket, 'connect')
      hasConnected = true
      yield* readConnectionFrames(socket, options, status, () => {
        hasSeenHeader = true
        status.setDetail('tuning')
        socket.write(encodeSettings(options))
      })
    } catch (error) {
      // Only socket errors carry a code.
      if (!error.code) throw error
      failureCode = error.code
    } finally {
      socket.destroy()
    }

    if (!hasSeenHeader && hasConnected) {
      throw new BridgeError(
        `${peerName} sent no rtl_tcp header (${failureCode}): it is not rtl_tcp, or another program is using it.`
      )
    }
    if (!hasSeenHeader && failureCode === 'ENOTFOUND') {
      throw new BridgeError(`--rtl-host ${options.rtlHost} was not found.`)
    }
    status.setDetail('waiting for rtl_tcp')
    status.showWarning(`no samples from rtl_tcp at ${peerName} (${failureCode}). Retrying.`)
    await sleep(RECONNECT_DELAY_MS)
  }
}

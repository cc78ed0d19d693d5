import { once } from 'node:events'
import { createServer } from 'node:net'
import { Readable } from 'node:stream'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

import FFT from 'fft.js'

import {
  convertDbToRatio,
  createRandom,
  evaluateGaussian,
} from '../../../dev/receiver/signalModel.js'
import { LOOPBACK_HOST, waitUntil } from './bridgeProcess.mjs'

const HEADER = Buffer.from('RTL0\0\0\0\x05\0\0\0\x1d', 'latin1')
const COMMAND_LENGTH = 5
const SETTING_COUNT = 7
const BLOCK_SAMPLE_COUNT = 16384
const NOISE_SIGMA_COUNTS = 12

function computeBinAmplitudes({ centerHz, sampleRateHz, line }) {
  return Float64Array.from({ length: BLOCK_SAMPLE_COUNT }, (_, index) => {
    const position = (2 * index) / BLOCK_SAMPLE_COUNT - (index < BLOCK_SAMPLE_COUNT / 2 ? 0 : 2)
    const offsetHz = (position * sampleRateHz) / 2
    const passbandDb = 0.2 * position - position ** 2 - 6 * position ** 12
    const centerSpike = 30 * evaluateGaussian(offsetHz, 2000)
    const lineProfile = line
      ? evaluateGaussian(centerHz + offsetHz - line.centerHz, line.widthHz)
      : 0
    const power = convertDbToRatio(passbandDb + (line?.strengthDb ?? 0) * lineProfile) + centerSpike
    return NOISE_SIGMA_COUNTS * Math.sqrt(power * BLOCK_SAMPLE_COUNT)
  })
}

/** Yields 8-bit I/Q noise with a curved passband, a DC offset, a centre spike and maybe a line. */
export function* generateSkySamples({ centerHz, sampleRateHz, seconds, line, seed = 1 }) {
  const random = createRandom(seed)
  const normalValues = Float64Array.from({ length: 65536 }, random.getNormal)
  const amplitudes = computeBinAmplitudes({ centerHz, sampleRateHz, line })
  const fft = new FFT(BLOCK_SAMPLE_COUNT)
  const spectrum = new Float64Array(2 * BLOCK_SAMPLE_COUNT)
  const samples = new Float64Array(2 * BLOCK_SAMPLE_COUNT)

  for (
    let sampleCount = 0;
    sampleCount < seconds * sampleRateHz;
    sampleCount += BLOCK_SAMPLE_COUNT
  ) {
    for (let index = 0; index < spectrum.length; index++) {
      const normalValue = normalValues[Math.floor(random.getUniform() * normalValues.length)]
      spectrum[index] = amplitudes[index >> 1] * normalValue
    }
    fft.inverseTransform(samples, spectrum)
    const bytes = new Uint8ClampedArray(samples.length)
    for (let index = 0; index < bytes.length; index++) bytes[index] = 131 + samples[index]
    yield Buffer.from(bytes.buffer)
  }
}

/** Listens on a free loopback port until the test ends. */
export async function startTcpServer(context, onConnection, port = 0) {
  const sockets = []
  const server = createServer((socket) => {
    sockets.push(socket)
    // The bridge is killed at the end of a test, which resets its connection.
    socket.on('error', () => {})
    onConnection(socket)
  })
  await once(server.listen(port, LOOPBACK_HOST), 'listening')

  function close() {
    server.close()
    sockets.forEach((socket) => socket.destroy())
  }
  context.after(close)
  const boundPort = server.address().port
  const args = ['--source', 'rtl-tcp', '--rtl-host', LOOPBACK_HOST, '--rtl-port', boundPort]
  return { port: boundPort, args, close }
}

function decodeSettings(commandBytes) {
  const settings = {}
  for (let offset = 0; offset < commandBytes.length; offset += COMMAND_LENGTH) {
    settings[commandBytes[offset]] = commandBytes.readInt32BE(offset + 1)
  }
  return settings
}

async function* streamSky({ 0x01: centerHz, 0x02: sampleRateHz }, { line }) {
  for (const block of generateSkySamples({ centerHz, sampleRateHz, seconds: Infinity, line })) {
    yield block
    // A reader that keeps up applies no backpressure, and other connections would get no turn.
    await yieldToEventLoop()
  }
}

/** An rtl_tcp that collects a client's settings and then, if `sky` is given, streams that sky. */
export async function startMockRtlTcp(context, { port, sky } = {}) {
  let connection = null
  let settings = null

  function serveClient(socket) {
    let commandBytes = Buffer.alloc(0)
    connection = socket.setNoDelay()
    socket.write(HEADER.subarray(0, 2))
    setTimeout(() => socket.write(HEADER.subarray(2)), 20)
    socket.on('data', (chunk) => {
      commandBytes = Buffer.concat([commandBytes, chunk])
      if (commandBytes.length !== SETTING_COUNT * COMMAND_LENGTH) return
      settings = decodeSettings(commandBytes)
      if (sky) Readable.from(streamSky(settings, sky)).pipe(socket)
    })
  }

  return {
    ...(await startTcpServer(context, serveClient, port)),
    /** Resolves to the parameter of each command, by opcode. */
    waitForSettings: () => waitUntil(() => settings),
    sendBytes: (bytes) => connection.write(bytes),
  }
}

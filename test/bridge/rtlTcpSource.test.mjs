import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { parseFrame } from '../../domain/spectrum/parseFrame.js'
import { connectClient, startBridge, waitUntil } from './support/bridgeProcess.mjs'
import { startMockRtlTcp, startTcpServer } from './support/mockRtlTcp.mjs'

const SAMPLE_BYTES_PER_SECOND = 4_800_000

async function connectThroughBridge(context) {
  const rtlTcp = await startMockRtlTcp(context)
  const bridge = startBridge(context, rtlTcp.args)
  const { messages } = await connectClient(context, await bridge.waitForAddress())
  await rtlTcp.waitForSettings()
  return { rtlTcp, bridge, messages }
}

describe('--source rtl-tcp', { concurrency: 3 }, () => {
  for (const [name, onConnection, message] of [
    ['another protocol', (socket) => socket.write('SSH-2.0\r\n'), /is not rtl_tcp/],
    ['a peer that stays silent', () => {}, /no rtl_tcp header.*another program is using it/],
    ['a peer that closes at once', (socket) => socket.end(), /no rtl_tcp header/],
  ]) {
    test(`${name} fails with one line`, async (context) => {
      const { args } = await startTcpServer(context, onConnection)
      const { exitCode, stderr } = await startBridge(context, args).waitForExit()
      assert.equal(exitCode, 1)
      assert.match(stderr, /^Error: .*\n$/)
      assert.match(stderr, message)
    })
  }

  test('the default settings fix the gain and switch the bias tee off', async (context) => {
    const rtlTcp = await startMockRtlTcp(context)
    startBridge(context, rtlTcp.args)
    assert.deepEqual(await rtlTcp.waitForSettings(), {
      0x01: 1_420_160_000,
      0x02: 2_400_000,
      0x03: 1,
      0x04: 402,
      0x05: 0,
      0x08: 0,
      0x0e: 0,
    })
  })

  test('--bias-tee, --ppm and --gain reach rtl_tcp', async (context) => {
    const rtlTcp = await startMockRtlTcp(context)
    startBridge(context, [...rtlTcp.args, '--bias-tee', '--ppm', '-3', '--gain', '49.6'])
    assert.partialDeepStrictEqual(await rtlTcp.waitForSettings(), { 0x0e: 1, 0x05: -3, 0x04: 496 })
  })

  test('samples from before the retune are not in the first frame', async (context) => {
    const { rtlTcp, messages } = await connectThroughBridge(context)
    rtlTcp.sendBytes(Buffer.alloc(0.4 * SAMPLE_BYTES_PER_SECOND, Buffer.from([0, 0, 255, 255])))
    rtlTcp.sendBytes(Buffer.alloc(0.7 * SAMPLE_BYTES_PER_SECOND, 127))
    await waitUntil(() => messages.length > 0)
    assert.deepEqual(new Set(parseFrame(messages[0]).frame.powerDb), new Set([-300]))
  })

  test('constant samples give a warning about the amplifier', async (context) => {
    const { rtlTcp, bridge } = await connectThroughBridge(context)
    rtlTcp.sendBytes(Buffer.alloc(1.1 * SAMPLE_BYTES_PER_SECOND, 127))
    assert.match(await waitUntil(() => bridge.output.stderr), /amplifier has power/)
  })

  test('frames resume on the same client after rtl_tcp restarts', async (context) => {
    const { rtlTcp, bridge, messages } = await connectThroughBridge(context)
    rtlTcp.close()
    await waitUntil(() => bridge.output.stderr.includes('Retrying'))
    await startMockRtlTcp(context, { port: rtlTcp.port, sky: { line: null } })
    await waitUntil(() => messages.length > 0)
    assert.equal(parseFrame(messages[0]).frame.powerDb.length, 2048)
  })
})

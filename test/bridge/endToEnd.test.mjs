// From 8-bit samples, through the bridge with its default settings and the app's receiver client,
// to the candidates of the app's recorder.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { getPresetFields, recordSession } from '../../scripts/replay/replayFrames.mjs'
import { createReceiverClient } from '../../services/receiver/receiverClient.js'
import { startBridge, waitUntil } from './support/bridgeProcess.mjs'
import { assertClose } from './support/frames.mjs'
import { startMockRtlTcp } from './support/mockRtlTcp.mjs'

const FRAME_COUNT = 12
const FRAME_INTERVAL_MS = 500
const LINE = { centerHz: 1420.45e6, widthHz: 150e3, strengthDb: 0.4 }

async function recordCandidates(context, line) {
  const rtlTcp = await startMockRtlTcp(context, { sky: { line } })
  const bridge = startBridge(context, rtlTcp.args)
  const client = createReceiverClient({ WebSocket, getCurrentTime: Date.now })
  context.after(client.close)
  // The mock does not stream in real time, so the recorder's clock counts frames.
  const timedFrames = []
  client.onFrame((frame) =>
    timedFrames.push({ frame, timeMs: timedFrames.length * FRAME_INTERVAL_MS })
  )
  client.connect(await bridge.waitForAddress())

  await waitUntil(() => timedFrames.length >= FRAME_COUNT)
  const fields = { targetName: 'Hydrogen Survey', ...getPresetFields('hydrogen') }
  const { candidates } = await recordSession(timedFrames.slice(0, FRAME_COUNT), fields, null)
  return candidates
}

describe('rtl_tcp to recorder', { concurrency: 2 }, () => {
  test('a 0.4 dB, 150 kHz line gives only an integrated candidate, within 30 kHz', async (context) => {
    const candidates = await recordCandidates(context, LINE)
    assert.deepEqual(
      candidates.map(({ lineName, method }) => ({ lineName, method })),
      [{ lineName: 'H I', method: 'integrated' }]
    )
    assertClose(candidates[0].observedMHz, LINE.centerHz / 1e6, 0.03)
  })

  test('the same sky without the line gives no candidate', async (context) => {
    assert.deepEqual(await recordCandidates(context, null), [])
  })
})

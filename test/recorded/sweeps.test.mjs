// Output of the real rtl_power, reading a simulated dongle with a tone at 1420.400 MHz, and a real
// hackrf_sweep capture.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { parseFrame } from '../../domain/spectrum/parseFrame.js'
import { connectClient, startBridge } from '../bridge/support/bridgeProcess.mjs'
import { assertClose, findPeakMHz } from '../bridge/support/frames.mjs'

const SWEEP_DIRECTORY = new URL('../../../shared/recordings/sweeps/', import.meta.url)
const TONE_MHZ = 1420.4

async function convertSweepFile(context, fileName, env) {
  const bridge = startBridge(context, ['--source', 'csv'], { env })
  const { messages, closed } = await connectClient(context, await bridge.waitForAddress())
  bridge.stdin.end(readFileSync(new URL(fileName, SWEEP_DIRECTORY)))
  await closed
  const frames = messages.map((text) => parseFrame(text).frame)
  return { frames, ...(await bridge.waitForExit()) }
}

for (const [fileName, expectedBinCounts] of [
  ['rtl_power_100_1500.csv', [1400]],
  ['rtl_power_15_hops.csv', [960, 960]],
  ['rtl_power_cropped.csv', [410]],
  ['rtl_power_narrow.csv', [256]],
]) {
  test(`${fileName} has the tone within one bin`, async (context) => {
    const { frames } = await convertSweepFile(context, fileName)
    assert.deepEqual(
      frames.map((frame) => frame.powerDb.length),
      expectedBinCounts
    )
    // In the narrow file the tone is on the overwritten centre bin and shows in its neighbour.
    for (const frame of frames) assertClose(findPeakMHz(frame), TONE_MHZ, 1.001 * frame.stepMHz)
  })
}

test('rtl_power_local_time.csv is converted to UTC', async (context) => {
  const { frames } = await convertSweepFile(context, 'rtl_power_local_time.csv', {
    TZ: 'Asia/Tokyo',
  })
  assert.deepEqual(
    frames.map((frame) => frame.t),
    ['2027-01-10T07:28:15.000Z', '2027-01-10T07:28:16.000Z']
  )
})

test('hackrf_sweep_0_6000.csv gives one frame in frequency order', async (context) => {
  const { frames } = await convertSweepFile(context, 'hackrf_sweep_0_6000.csv')
  const [{ startMHz, stepMHz, powerDb }] = frames
  assert.deepEqual([frames.length, startMHz, stepMHz, powerDb.length], [1, 0.5, 1, 6000])
  assert.deepEqual([powerDb[0], powerDb[5], powerDb[10]], [-8.3, -55.66, -55.28])
})

test('rtl_power_zero_power.csv fails with one line', async (context) => {
  const { frames, exitCode, stderr } = await convertSweepFile(context, 'rtl_power_zero_power.csv')
  assert.deepEqual([frames, exitCode], [[], 1])
  assert.match(stderr, /^Error: every level is -inf or nan.*\n$/)
})

// The recorder on real recordings by Arno Riffeser, through the replay script.

import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/replay.mjs', import.meta.url))
const FRAMES_DIRECTORY = new URL('../../../shared/recordings/frames/', import.meta.url)

const getFramesPath = (id) => fileURLToPath(new URL(`${id}.jsonl`, FRAMES_DIRECTORY))

function replayHydrogen(id, ...extraArguments) {
  const scriptArguments = [
    SCRIPT_PATH,
    getFramesPath(id),
    '--preset',
    'hydrogen',
    ...extraArguments,
  ]
  return JSON.parse(execFileSync(process.execPath, scriptArguments, { stdio: 'pipe' }))
}

test('riffeser_g80 peaks on the spike at 1420.004 MHz, which is likely interference', () => {
  const { session, candidates } = replayHydrogen('riffeser_g80')
  assert.equal(session.peakMHz.toFixed(3), '1420.004')
  assert.equal(candidates.find(({ method }) => method === 'threshold').likelyInterference, true)
})

test('riffeser_g50 with its reference gives a line of about 1.4 dB near 1420.546 MHz', () => {
  const { candidates } = replayHydrogen(
    'riffeser_g50',
    '--reference',
    getFramesPath('riffeser_absorber')
  )
  const { observedMHz, strengthDb } = candidates.find(({ method }) => method === 'integrated')
  assert.ok(Math.abs(observedMHz - 1420.546) < 0.02, `observedMHz is ${observedMHz}`)
  assert.ok(Math.abs(strengthDb - 1.4) < 0.2, `strengthDb is ${strengthDb}`)
})

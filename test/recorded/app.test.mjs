import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { stopSession } from '../../scripts/screenshots/startSession.mjs'
import { startPreview } from '../browser/support/preview.mjs'
import { recordFrames } from '../browser/support/recordFrames.mjs'

const RECORDING_URL = new URL(
  '../../../shared/recordings/frames/riffeser_g80.jsonl',
  import.meta.url
)

test('the running app finds the line and flags the spike in a real recording', async (context) => {
  const frames = readFileSync(RECORDING_URL, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  const preview = await startPreview()
  const { app } = await recordFrames(context, preview, frames)
  context.after(() => preview.close())

  await stopSession(app)

  const text = await app.page.locator('body').innerText()
  assert.match(text, /PEAK\n1420\.004/)
  assert.match(text, /1420\.004 MHz\nLikely interference/)
  assert.match(text, /kHz wide · \d+σ/)
  assert.deepEqual(app.errors, [])
})

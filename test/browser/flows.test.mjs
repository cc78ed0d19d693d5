import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { generateHydrogenFrame } from '../../dev/receiver/hydrogenFrames.js'
import { stopSession } from '../../scripts/screenshots/startSession.mjs'
import { startPreview } from './support/preview.mjs'
import { recordFrames } from './support/recordFrames.mjs'

const FRAME_INTERVAL_MS = 4000
const FRAMES = Array.from({ length: 20 }, (_, index) =>
  generateHydrogenFrame(Date.parse('2026-07-01T02:00:00Z') + index * FRAME_INTERVAL_MS, {
    intervalMs: FRAME_INTERVAL_MS,
  })
)

let preview
before(async () => {
  preview = await startPreview()
})
after(() => preview.close())

const readVisibleText = (app) => app.page.locator('body').innerText()
const waitForWrites = (app) =>
  app.runInApp(({ stores }) => stores.journalStore.getState().flushWrites())

test('a session over a real WebSocket ends in Session Detail with its line and event', async (context) => {
  const { app } = await recordFrames(context, preview, FRAMES)

  await app.pressControl('Mark Event')
  await app.typeText('Label (optional)', 'Re-centred the feed')
  await app.pressControl('Done')
  await stopSession(app)

  const text = await readVisibleText(app)
  assert.match(text, /1420\.[34]\d\d MHz.*\n.*kHz wide/)
  assert.match(text, /Re-centred the feed\n02:01:16 UT/)
  assert.deepEqual(app.errors, [])
})

test('malformed messages do not interrupt the recording', async (context) => {
  const { app, receiver } = await recordFrames(context, preview, FRAMES.slice(0, 2))

  for (const message of ['{', '[]', Buffer.alloc(8)]) receiver.sendMessage(message)
  await receiver.playFrames(app, FRAMES.slice(2))
  await stopSession(app)

  assert.match(await readVisibleText(app), /ACTIVE\n01:16/)
  assert.deepEqual(app.errors, [])
})

test('a reload during a session brings it back paused, with its notes', async (context) => {
  const { app } = await recordFrames(context, preview, FRAMES.slice(0, 3))
  await app.pressControl('Notes')
  await app.typeText('Observation notes', 'Feed loose')
  await waitForWrites(app)

  await app.loadPage()
  await app.pressControl('Return to Hydrogen Survey')
  await app.findControl('Resume').waitFor()
  await app.pressControl('Notes')

  assert.equal(await app.findField('Observation notes').inputValue(), 'Feed loose')
})

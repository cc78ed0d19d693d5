import { LONG_NAME, NIGHT_OPTIONS, startHydrogenSession, stopSession } from '../startSession.mjs'

async function recordSession(app, name) {
  await startHydrogenSession(app, name)
  await app.waitForText('floor')
  await app.press('Mark Event')
  await app.type('Label (optional)', 'Re-centred the feed')
  await app.press('Done')
  await stopSession(app)
}

const createSheetScene = (name, buttonLabel) => ({
  name,
  async run(app) {
    await recordSession(app)
    await app.press(buttonLabel)
  },
})

const scenes = [
  { name: 'detail-long-name', isScreen: true, run: (app) => recordSession(app, LONG_NAME) },
  {
    name: 'detail-notes',
    async run(app) {
      await recordSession(app)
      await app.type('Observation notes', 'Three components, the outer arm near −55 km/s.')
      await app.scrollToText('Observation notes')
    },
  },
  {
    name: 'detail-log-only',
    options: { settings: { receiverUrl: '' } },
    async run(app) {
      await startHydrogenSession(app)
      await stopSession(app)
    },
  },
  createSheetScene('detail-event', /^Re-centred the feed/),
  createSheetScene('detail-delete', 'Delete session'),
  { ...createSheetScene('detail-edit', 'Edit metadata'), isScreen: true },
]

export default scenes.map((scene) => ({ options: NIGHT_OPTIONS, ...scene }))

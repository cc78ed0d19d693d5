import { createCandidateRecord } from '../../../test/fixtures/journalRecords.js'
import { LONG_NAME, NIGHT_OPTIONS, startHydrogenSession, stopSession } from '../startSession.mjs'

const HYDROXYL_CANDIDATE = createCandidateRecord({
  lineName: 'OH',
  restMHz: 1612.231,
  observedMHz: 1612.228,
  likelyInterference: true,
  isOutsideSpan: true,
})

async function recordSession(app, name) {
  await startHydrogenSession(app, name)
  await app.waitForText('floor')
  await app.pressControl('Mark Event')
  await app.typeText('Label (optional)', 'Re-centred the feed')
  await app.pressControl('Done')
  await stopSession(app)
}

const createSheetScene = (name, buttonLabel) => ({
  name,
  async setUpScene(app) {
    await recordSession(app)
    await app.pressControl(buttonLabel)
  },
})

const scenes = [
  { name: 'detail-long-name', isScreen: true, setUpScene: (app) => recordSession(app, LONG_NAME) },
  {
    name: 'detail-notes',
    async setUpScene(app) {
      await recordSession(app)
      await app.typeText('Observation notes', 'Three components, the outer arm near −55 km/s.')
      await app.scrollToText('Observation notes')
    },
  },
  {
    name: 'detail-log-only',
    options: { settings: { receiverUrl: '' } },
    async setUpScene(app) {
      await startHydrogenSession(app)
      await stopSession(app)
    },
  },
  {
    name: 'detail-hydroxyl',
    isScreen: true,
    async setUpScene(app) {
      await recordSession(app)
      await app.runInApp(({ stores }, candidate) => {
        const { summaries, setCandidates } = stores.journalStore.getState()
        return setCandidates(summaries[0].id, [candidate])
      }, HYDROXYL_CANDIDATE)
      await app.scrollToText('Outside the displayed span')
    },
  },
  createSheetScene('detail-event', /^Re-centred the feed/),
  createSheetScene('detail-delete', 'Delete session'),
  { ...createSheetScene('detail-edit', 'Edit metadata'), isScreen: true },
]

export default scenes.map((scene) => ({ options: NIGHT_OPTIONS, ...scene }))

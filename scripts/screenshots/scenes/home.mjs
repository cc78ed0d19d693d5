import { loadSampleJournal, SAMPLE_OPTIONS } from '../sampleJournal.mjs'
import { startHydrogenSession, stopSession } from '../startSession.mjs'

const FRESH_INSTALL = { ...SAMPLE_OPTIONS, settings: { receiverUrl: '' } }

export default [
  { name: 'home-empty', isScreen: true, options: FRESH_INSTALL, setUpScene() {} },
  { name: 'home-full', isScreen: true, options: SAMPLE_OPTIONS, setUpScene: loadSampleJournal },
  {
    name: 'home-interference',
    options: SAMPLE_OPTIONS,
    async setUpScene(app) {
      await app.runInApp(({ fakeReceiver }) => fakeReceiver.setPointingAtGround(true))
      await startHydrogenSession(app)
      await app.waitForText('floor')
      await stopSession(app)
      await app.pressControl('Back')
    },
  },
]

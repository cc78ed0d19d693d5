import { loadSampleJournal, SAMPLE_OPTIONS } from '../sampleJournal.mjs'
import { startHydrogenSession, stopSession } from '../startSession.mjs'

const FRESH_INSTALL = { ...SAMPLE_OPTIONS, settings: { receiverUrl: '' } }

export default [
  { name: 'home-empty', isScreen: true, options: FRESH_INSTALL, setUpScene() {} },
  { name: 'home-full', isScreen: true, options: SAMPLE_OPTIONS, setUpScene: loadSampleJournal },
  {
    name: 'home-journal-unreadable',
    async setUpScene(app) {
      await app.page.addInitScript(() => {
        IDBDatabase.prototype.transaction = () => {
          throw new Error('Simulated I/O error')
        }
      })
      await app.page.reload()
      await app.waitForText('Your journal could not be opened')
    },
  },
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

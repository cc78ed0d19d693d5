import { loadLargeJournal, loadSampleJournal, SAMPLE_OPTIONS } from '../sampleJournal.mjs'

const LONG_NAME_SESSION = {
  targetName: 'Perseus arm from Cassiopeia to Camelopardalis, second try II',
  presetKind: 'custom',
  raDeg: 40,
  decDeg: 60,
  minMHz: 1400,
  maxMHz: 1440,
  usesReceiver: false,
}

async function openSampleJournal(app) {
  await loadSampleJournal(app)
  await app.pressControl('Journal')
}

const typeQuery = (app, query) => app.page.getByRole('searchbox').fill(query)

export default [
  { name: 'journal-empty', isScreen: true, setUpScene: (app) => app.pressControl('Journal') },
  { name: 'journal-full', isScreen: true, options: SAMPLE_OPTIONS, setUpScene: openSampleJournal },
  {
    name: 'journal-in-progress',
    options: SAMPLE_OPTIONS,
    async setUpScene(app) {
      await openSampleJournal(app)
      await app.runInApp(
        ({ stores }, fields) => stores.recordingStore.getState().startSession(fields),
        LONG_NAME_SESSION
      )
    },
  },
  {
    name: 'journal-search',
    options: SAMPLE_OPTIONS,
    async setUpScene(app) {
      await openSampleJournal(app)
      await typeQuery(app, 'arm')
      await app.pressControl('Hydrogen Survey')
    },
  },
  {
    name: 'journal-no-results',
    isScreen: true,
    options: SAMPLE_OPTIONS,
    async setUpScene(app) {
      await openSampleJournal(app)
      await app.pressControl('Solar')
      await typeQuery(app, 'pulsar')
    },
  },
  {
    name: 'journal-large',
    options: SAMPLE_OPTIONS,
    async setUpScene(app) {
      await loadLargeJournal(app)
      await app.pressControl('Journal')
      await app.page.mouse.move(200, 500)
      await app.page.mouse.wheel(0, 600)
    },
  },
]

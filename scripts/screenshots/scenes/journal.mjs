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
  await app.press('Journal')
}

const typeQuery = (app, query) => app.page.getByRole('searchbox').fill(query)

export default [
  { name: 'journal-empty', isScreen: true, run: (app) => app.press('Journal') },
  { name: 'journal-full', isScreen: true, options: SAMPLE_OPTIONS, run: openSampleJournal },
  {
    name: 'journal-in-progress',
    options: SAMPLE_OPTIONS,
    async run(app) {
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
    async run(app) {
      await openSampleJournal(app)
      await typeQuery(app, 'arm')
      await app.press('Hydrogen Survey')
    },
  },
  {
    name: 'journal-no-results',
    isScreen: true,
    options: SAMPLE_OPTIONS,
    async run(app) {
      await openSampleJournal(app)
      await app.press('Solar')
      await typeQuery(app, 'pulsar')
    },
  },
  {
    name: 'journal-large',
    options: SAMPLE_OPTIONS,
    async run(app) {
      await loadLargeJournal(app)
      await app.press('Journal')
      await app.page.mouse.move(200, 500)
      await app.page.mouse.wheel(0, 600)
    },
  },
]

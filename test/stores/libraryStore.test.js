import { createReferenceRecord } from '../fixtures/journalRecords.js'
import { launchJournal } from '../support/launchJournal.js'

const TARGET_FIELDS = { name: 'Cygnus A', raDeg: 299.868, decDeg: 40.734 }

async function readStoredLibrary(app) {
  await app.getJournal().flushWrites()
  return (await app.relaunchApp()).getLibrary()
}

async function launchWithDefaultBand() {
  const app = await launchJournal()
  const band = app.getLibrary().saveBand({ name: 'L band', minMHz: 1000, maxMHz: 1500 })
  const target = app.getLibrary().saveTarget({ ...TARGET_FIELDS, defaultBandId: band.id })
  await app.getSettings().updateSettings({ defaultBandId: band.id })
  return { app, band, target }
}

test('saveTarget fills the missing fields and stores the record that it returns', async () => {
  const app = await launchJournal()
  const target = app.getLibrary().saveTarget(TARGET_FIELDS)
  expect((await readStoredLibrary(app)).targets).toEqual([target])
})

test('saveTarget replaces a target and keeps its createdAt', async () => {
  const app = await launchJournal()
  const { id, createdAt } = app.getLibrary().saveTarget(TARGET_FIELDS)
  app.clock.timeMs += 1000
  app.getLibrary().saveTarget({ ...TARGET_FIELDS, id, name: 'Cyg A' })
  expect(app.getLibrary().targets).toMatchObject([{ id, createdAt, name: 'Cyg A' }])
})

test('deleteBand clears it as the default of targets and settings', async () => {
  const { app, band } = await launchWithDefaultBand()
  await app.getLibrary().deleteBand(band.id)
  const relaunchedApp = await app.relaunchApp()
  expect(relaunchedApp.getLibrary().targets).toMatchObject([{ defaultBandId: null }])
  expect(relaunchedApp.getSettings().settings.defaultBandId).toBe('hydrogen')
})

test('a target saved again after its band was deleted has no default band', async () => {
  const { app, band, target } = await launchWithDefaultBand()
  app.getLibrary().deleteTarget(target.id)
  app.getLibrary().deleteBand(band.id)
  expect(app.getLibrary().saveTarget(target).defaultBandId).toBeNull()
})

test('saveReference keeps the newest reference of each grid, and five at most', async () => {
  const app = await launchJournal()
  for (const [index, startMHz] of [100, 200, 300, 400, 500, 600, 400].entries()) {
    const grid = { startMHz, stepMHz: 0.1, binCount: 3 }
    app.getLibrary().saveReference(createReferenceRecord({ id: `r${index}`, grid }))
  }
  const { references } = await readStoredLibrary(app)
  expect(references.map(({ id }) => id)).toEqual(['r6', 'r5', 'r4', 'r2', 'r1'])
})

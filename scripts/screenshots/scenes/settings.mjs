import { SAMPLE_OPTIONS } from '../sampleJournal.mjs'

const CONFIGURED = {
  ...SAMPLE_OPTIONS,
  settings: {
    site: { latDeg: 48.15, lonDeg: 11.61, heightM: 520 },
    lastExportUT: '2025-05-12T09:00:00.000Z',
  },
}
const OWN_BANDS = [
  { name: 'Hydrogen close-up', minMHz: 1419, maxMHz: 1421.3 },
  { name: 'Solar radio bursts on the log-periodic II', minMHz: 110, maxMHz: 870 },
]

async function openOwnBands(app) {
  await app.runInApp(
    ({ stores }, bands) => bands.forEach((band) => stores.libraryStore.getState().saveBand(band)),
    OWN_BANDS
  )
  await app.openRoute('Bands')
  await app.pressControl(OWN_BANDS[1].name)
}

async function openBandForm(app) {
  await app.openRoute('Bands')
  await app.pressControl('Add a band')
}

export default [
  {
    name: 'settings-main',
    isScreen: true,
    options: CONFIGURED,
    setUpScene: (app) => app.pressControl('Settings'),
  },
  {
    name: 'settings-fresh',
    options: { settings: { receiverUrl: '' } },
    setUpScene: (app) => app.pressControl('Settings'),
  },
  {
    name: 'settings-long-values',
    isScreen: true,
    options: CONFIGURED,
    async setUpScene(app) {
      await app.page.emulateMedia({ reducedMotion: 'reduce' })
      await openOwnBands(app)
      await app.pressControl('Back')
      await app.pressControl('Settings')
      await app.waitForText('Turned on in your phone’s settings')
    },
  },
  {
    name: 'settings-masks',
    options: CONFIGURED,
    async setUpScene(app) {
      await app.runInApp(({ stores }) =>
        stores.libraryStore.getState().addMask({ centerMHz: 1420.004, widthMHz: 0.03 })
      )
      await app.pressControl('Settings')
      await app.page.getByText('Ignored frequencies').click()
    },
  },
  { name: 'bands-built-in', setUpScene: (app) => app.openRoute('Bands') },
  { name: 'bands-own', isScreen: true, setUpScene: openOwnBands },
  {
    name: 'bands-add-invalid',
    async setUpScene(app) {
      await openBandForm(app)
      await app.typeText('Min MHz', '900')
      await app.typeText('Max MHz', '800')
      await app.pressControl('Save band')
    },
  },
  {
    name: 'bands-delete',
    async setUpScene(app) {
      await openOwnBands(app)
      await app.pressControl(`Delete ${OWN_BANDS[1].name}`)
    },
  },
]

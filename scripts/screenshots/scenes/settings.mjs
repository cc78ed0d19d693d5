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
  await app.navigate('Bands')
  await app.press(OWN_BANDS[1].name)
}

async function openBandForm(app) {
  await app.navigate('Bands')
  await app.press('Add a band')
}

export default [
  {
    name: 'settings-main',
    isScreen: true,
    options: CONFIGURED,
    run: (app) => app.press('Settings'),
  },
  {
    name: 'settings-fresh',
    options: { settings: { receiverUrl: '' } },
    run: (app) => app.press('Settings'),
  },
  {
    name: 'settings-long-values',
    isScreen: true,
    options: CONFIGURED,
    async run(app) {
      await app.page.emulateMedia({ reducedMotion: 'reduce' })
      await openOwnBands(app)
      await app.press('Back')
      await app.press('Settings')
      await app.waitForText('Turned on in your phone’s settings')
    },
  },
  {
    name: 'settings-masks',
    options: CONFIGURED,
    async run(app) {
      await app.runInApp(({ stores }) =>
        stores.libraryStore.getState().addMask({ centerMHz: 1420.004, widthMHz: 0.03 })
      )
      await app.press('Settings')
      await app.page.getByText('Ignored frequencies').click()
    },
  },
  { name: 'bands-built-in', run: (app) => app.navigate('Bands') },
  { name: 'bands-own', isScreen: true, run: openOwnBands },
  {
    name: 'bands-add-invalid',
    async run(app) {
      await openBandForm(app)
      await app.type('Min MHz', '900')
      await app.type('Max MHz', '800')
      await app.press('Save band')
    },
  },
  {
    name: 'bands-delete',
    async run(app) {
      await openOwnBands(app)
      await app.press(`Delete ${OWN_BANDS[1].name}`)
    },
  },
]

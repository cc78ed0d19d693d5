const START_UT = '2025-05-31T02:41:00Z'
const SITE = { latDeg: 48.145, lonDeg: 11.607, heightM: 520 }
const WITH_SITE = { startUT: START_UT, settings: { site: SITE } }
const WITHOUT_SITE = { startUT: START_UT }

const TARGETS = [
  {
    name: 'Aquila arm',
    raDeg: 290.84,
    decDeg: 15.108,
    defaultBandId: 'hydrogen',
    note: 'Two peaks when the dish clears the birch. Take a fresh reference first.',
  },
  { name: 'Cassiopeia A', raDeg: 350.85, decDeg: 58.815, defaultBandId: 'hydrogen' },
  { name: 'Cygnus A', raDeg: 299.86815, decDeg: 40.73392, defaultBandId: 'hydrogen' },
  { name: 'Orion Nebula', raDeg: 83.8208, decDeg: -5.3911 },
]
const LONG_NAMED_TARGETS = [
  {
    name: 'Large Magellanic Cloud, for the trip to Namibia next October',
    raDeg: 80.89,
    decDeg: -69.76,
  },
  {
    name: 'High-velocity cloud complex near Deneb, second calibration',
    raDeg: 310.36,
    decDeg: 45.28,
    defaultBandId: 'jupiter-decametric',
  },
]

function saveTargets(app, targets) {
  return app.runInApp(
    ({ stores }, records) => records.forEach(stores.libraryStore.getState().saveTarget),
    targets
  )
}

async function openTargets(app, targets = TARGETS) {
  await saveTargets(app, targets)
  await app.pressControl('Targets')
}

async function swipeRow(app, name) {
  const { x, y, width, height } = await app.findControl(new RegExp(`^${name}`)).boundingBox()
  await app.page.mouse.move(x + width - 40, y + height / 2)
  await app.page.mouse.down()
  await app.page.mouse.move(x + width - 200, y + height / 2, { steps: 8 })
  await app.page.mouse.up()
}

const createScene = (name, options, setUpScene) => ({ name, options, setUpScene })
const createScreenScene = (name, options, setUpScene) => ({
  name,
  options,
  setUpScene,
  isScreen: true,
})

export default [
  createScreenScene('sky-now', WITH_SITE, (app) => saveTargets(app, TARGETS)),
  createScreenScene('sky-now-long-name', WITH_SITE, (app) => saveTargets(app, LONG_NAMED_TARGETS)),

  createScene('targets-empty', WITHOUT_SITE, (app) => openTargets(app, [])),
  createScreenScene('targets-list', WITH_SITE, openTargets),
  createScene('targets-without-site', WITHOUT_SITE, openTargets),
  createScreenScene('targets-long-names', WITH_SITE, (app) => openTargets(app, LONG_NAMED_TARGETS)),
  createScene('targets-swiped', WITH_SITE, async (app) => {
    await openTargets(app)
    await swipeRow(app, 'Cassiopeia A')
  }),
  createScreenScene('targets-sheet', WITH_SITE, async (app) => {
    await openTargets(app)
    await app.pressControl(/^Aquila arm/)
  }),
  createScene('targets-sheet-never-rises', WITH_SITE, async (app) => {
    await openTargets(app, LONG_NAMED_TARGETS)
    await app.pressControl(/^Large Magellanic/)
  }),
  createScene('targets-sheet-during-session', WITH_SITE, async (app) => {
    await app.pressControl('New session')
    await app.pressControl('Solar')
    await app.pressControl('Start')
    await app.pressControl('Back')
    await openTargets(app)
    await app.pressControl(/^Orion Nebula/)
  }),
  createScene('targets-undo', WITH_SITE, async (app) => {
    await openTargets(app)
    await app.pressControl(/^Aquila arm/)
    await app.pressControl('Delete target')
  }),
  createScreenScene('targets-form', WITH_SITE, async (app) => {
    await openTargets(app)
    await app.pressControl(/^Orion Nebula/)
    await app.pressControl('Edit')
  }),
  createScene('targets-form-errors', WITH_SITE, async (app) => {
    await app.openRoute('TargetForm')
    await app.typeText('RA (J2000)', '5.59')
    await app.typeText('Dec (J2000)', '+95:00:00')
    await app.pressControl('Save target')
  }),

  createScene('site-empty', WITHOUT_SITE, (app) => app.openRoute('Site')),
  createScreenScene('site-saved', WITH_SITE, (app) => app.openRoute('Site')),
  createScene('site-remove', WITH_SITE, async (app) => {
    await app.openRoute('Site')
    await app.pressControl('Remove site')
  }),
  createScene('site-locating', WITHOUT_SITE, async (app) => {
    await app.runInApp(({ location }) => {
      location.getCurrentSite = () => new Promise(() => {})
    })
    await app.openRoute('Site')
    await app.pressControl('Use my location')
  }),
  ...['permissionDenied', 'locationOff', 'timeout'].map((errorCode) =>
    createScene(`site-error-${errorCode}`, WITHOUT_SITE, async (app) => {
      await app.runInApp(
        ({ location }, result) => {
          location.getCurrentSite = async () => result
        },
        { errorCode }
      )
      await app.openRoute('Site')
      await app.pressControl('Use my location')
    })
  ),
]

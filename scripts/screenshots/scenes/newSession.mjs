import { fillHydrogenForm, NIGHT_OPTIONS, setReceiverScenario } from '../startSession.mjs'

const scenes = [
  {
    name: 'new-session-empty',
    options: { settings: { receiverUrl: '' } },
    run: (app) => app.press('New session'),
  },
  { name: 'new-session-hydrogen', isScreen: true, run: (app) => fillHydrogenForm(app) },
  {
    name: 'new-session-errors',
    async run(app) {
      await app.press('New session')
      await app.type('Name', 'Aquila arm')
      await app.type('RA (J2000)', '19:23:22')
      await app.type('Dec (J2000)', '+95:00:00')
      await app.type('Min MHz', '900')
      await app.type('Max MHz', '800')
    },
  },
  {
    name: 'new-session-jupiter',
    async run(app) {
      await app.press('New session')
      await app.press('Planetary')
      await app.scrollToText('Use its range')
    },
  },
  {
    name: 'new-session-drift',
    async run(app) {
      await setReceiverScenario(app, 'refused')
      await app.press('New session')
      await app.press('Hydrogen Survey')
      await app.press('Az / El (drift)')
      await app.type('Azimuth (°)', '180')
      await app.type('Elevation (°)', '82')
    },
  },
  {
    name: 'new-session-saved-targets',
    async run(app) {
      await fillHydrogenForm(app)
      await app.press('Save as target')
      await app.press('Saved targets')
    },
  },
  {
    name: 'new-session-save-band',
    async run(app) {
      await app.press('New session')
      await app.type('Min MHz', '1419')
      await app.press('Save as band')
    },
  },
  {
    name: 'new-session-discard',
    async run(app) {
      await fillHydrogenForm(app)
      await app.press('Back')
    },
  },
]

export default scenes.map((scene) => ({ options: NIGHT_OPTIONS, ...scene }))

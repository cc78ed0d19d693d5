import { loadSampleJournal } from '../sampleJournal.mjs'
import {
  fillHydrogenForm,
  NIGHT_OPTIONS,
  setReceiverScenario,
  startHydrogenSession,
} from '../startSession.mjs'

const scenes = [
  {
    name: 'new-session-empty',
    options: { settings: { receiverUrl: '' } },
    setUpScene: (app) => app.pressControl('New session'),
  },
  { name: 'new-session-hydrogen', isScreen: true, setUpScene: (app) => fillHydrogenForm(app) },
  {
    name: 'new-session-errors',
    async setUpScene(app) {
      await app.pressControl('New session')
      await app.typeText('Name', 'Aquila arm')
      await app.typeText('RA (J2000)', '19:23:22')
      await app.typeText('Dec (J2000)', '+95:00:00')
      await app.typeText('Min MHz', '900')
      await app.typeText('Max MHz', '800')
    },
  },
  {
    name: 'new-session-jupiter',
    async setUpScene(app) {
      await app.pressControl('New session')
      await app.pressControl('Planetary')
      await app.scrollToText('Use its range')
    },
  },
  {
    name: 'new-session-drift',
    async setUpScene(app) {
      await setReceiverScenario(app, 'refused')
      await app.pressControl('New session')
      await app.pressControl('Hydrogen Survey')
      await app.pressControl('Az / El (drift)')
      await app.typeText('Azimuth (°)', '180')
      await app.typeText('Elevation (°)', '82')
    },
  },
  {
    name: 'new-session-saved-targets',
    async setUpScene(app) {
      await fillHydrogenForm(app)
      await app.pressControl('Save as target')
      await app.pressControl('Saved targets')
    },
  },
  {
    name: 'new-session-save-band',
    async setUpScene(app) {
      await app.pressControl('New session')
      await app.typeText('Min MHz', '1419')
      await app.pressControl('Save as band')
    },
  },
  {
    name: 'new-session-equipment',
    async setUpScene(app) {
      await loadSampleJournal(app)
      await fillHydrogenForm(app)
      await app.scrollToText('Same as last time')
    },
  },
  {
    name: 'new-session-during-session',
    async setUpScene(app) {
      await startHydrogenSession(app)
      await app.openRoute('NewSession')
    },
  },
  {
    name: 'new-session-discard',
    async setUpScene(app) {
      await fillHydrogenForm(app)
      await app.pressControl('Back')
    },
  },
]

export default scenes.map((scene) => ({ options: NIGHT_OPTIONS, ...scene }))

import {
  fillHydrogenForm,
  LONG_NAME,
  NIGHT_OPTIONS,
  setReceiverScenario,
  startHydrogenSession,
} from '../startSession.mjs'

async function startReceiving(app, name) {
  await startHydrogenSession(app, name)
  await app.waitForText('floor')
}

const createSheetScene = (name, buttonLabel) => ({
  name,
  async run(app) {
    await startReceiving(app)
    await app.press(buttonLabel)
  },
})

const scenes = [
  { name: 'live-recording', isScreen: true, run: (app) => startReceiving(app, LONG_NAME) },
  {
    name: 'live-paused',
    isScreen: true,
    async run(app) {
      await startReceiving(app)
      await app.press('Pause')
    },
  },
  {
    name: 'live-waiting',
    isScreen: true,
    async run(app) {
      await setReceiverScenario(app, 'refused')
      await startHydrogenSession(app)
    },
  },
  {
    name: 'live-waiting-banner',
    async run(app) {
      await startReceiving(app)
      await setReceiverScenario(app, 'silent')
      await app.waitForText('Waiting for receiver…')
    },
  },
  {
    name: 'live-no-receiver',
    options: { settings: { receiverUrl: '' } },
    run: (app) => startHydrogenSession(app),
  },
  {
    name: 'live-outside-span',
    async run(app) {
      await fillHydrogenForm(app)
      await app.press('Jupiter Decametric')
      await app.press('Start')
      await app.waitForText('Receiver is outside the band')
    },
  },
  createSheetScene('live-mark-event', 'Mark Event'),
  createSheetScene('live-pointing', /^Aquila arm El/),
  createSheetScene('live-notes', 'Notes'),
  createSheetScene('live-stop', 'Stop'),
  {
    name: 'live-absence',
    async run(app) {
      await startReceiving(app)
      await app.runInApp(({ stores: { deviceStore }, clock }) => {
        deviceStore.setState({ isAppActive: false })
        clock.runFrom(clock.getCurrentTime() + 95 * 60_000)
        deviceStore.setState({ isAppActive: true })
      })
      await app.waitForText('Were you still observing?')
    },
  },
  {
    name: 'home-session-in-progress',
    async run(app) {
      await startReceiving(app, LONG_NAME)
      await app.press('Back')
    },
  },
]

export default scenes.map((scene) => ({ options: NIGHT_OPTIONS, ...scene }))

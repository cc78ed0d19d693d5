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
  async setUpScene(app) {
    await startReceiving(app)
    await app.pressControl(buttonLabel)
  },
})

const scenes = [
  { name: 'live-recording', isScreen: true, setUpScene: (app) => startReceiving(app, LONG_NAME) },
  {
    name: 'live-paused',
    isScreen: true,
    async setUpScene(app) {
      await startReceiving(app)
      await app.pressControl('Pause')
    },
  },
  {
    name: 'live-waiting',
    isScreen: true,
    async setUpScene(app) {
      await setReceiverScenario(app, 'refused')
      await startHydrogenSession(app)
    },
  },
  {
    name: 'live-waiting-banner',
    async setUpScene(app) {
      await startReceiving(app)
      await setReceiverScenario(app, 'silent')
      await app.waitForText('Waiting for receiver…')
    },
  },
  {
    name: 'live-no-receiver',
    options: { settings: { receiverUrl: '' } },
    setUpScene: (app) => startHydrogenSession(app),
  },
  {
    name: 'live-outside-span',
    async setUpScene(app) {
      await fillHydrogenForm(app)
      await app.pressControl('Jupiter Decametric')
      await app.pressControl('Start')
      await app.waitForText('Receiver is outside the band')
    },
  },
  {
    name: 'live-permission-denied',
    async setUpScene(app) {
      await app.runInApp(({ localNetwork }) => {
        localNetwork.requestPermission = async () => false
      })
      await startHydrogenSession(app)
    },
  },
  {
    name: 'live-below-horizon-and-overload',
    options: { ...NIGHT_OPTIONS, startUT: '2025-05-31T14:00:00Z' },
    async setUpScene(app) {
      await startReceiving(app)
      await app.runInApp(({ stores }) => stores.recordingStore.setState({ droppedFrameCount: 412 }))
    },
  },
  createSheetScene('live-mark-event', 'Mark Event'),
  createSheetScene('live-pointing', /^Aquila arm El/),
  createSheetScene('live-notes', 'Notes'),
  createSheetScene('live-stop', 'Stop'),
  {
    name: 'live-absence',
    async setUpScene(app) {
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
    async setUpScene(app) {
      await startReceiving(app, LONG_NAME)
      await app.pressControl('Back')
    },
  },
]

export default scenes.map((scene) => ({ options: NIGHT_OPTIONS, ...scene }))

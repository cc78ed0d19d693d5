import { generateSpikeFrame } from '../../../dev/receiver/spikeFrames.js'
import { createFrameMonitor } from '../../../domain/spectrum/frameMonitor.js'
import { createReferenceCapture } from '../../../domain/spectrum/referenceCapture.js'
import { startFrameServer } from '../../../test/browser/support/frameServer.mjs'
import {
  generateHydrogenFrames,
  generateSolarFrames,
  HYDROGEN_FIELDS,
  PLOT_SITE,
  PLOT_START_UT,
  recordDriftScan,
  recordHydrogenSession,
  recordSolarSession,
  saveRecording,
  SOLAR_FIELDS,
} from '../../../test/fixtures/plotSessions.js'

const LINE_CARD = /^H I · 1420\.5/
const DRIFT_FIELDS = { ...HYDROGEN_FIELDS, drift: { azimuthDeg: 198, altitudeDeg: 56 } }

/** Records `frames` over a loopback WebSocket with one event in the middle, then opens Live. */
async function playSession(app, server, fields, frames) {
  await app.runInApp(
    ({ stores, clock }, options) => {
      clock.freezeAt(options.startMs)
      stores.settingsStore.getState().updateSettings({ receiverUrl: options.url })
      stores.recordingStore.getState().startSession(options.fields)
    },
    { fields, url: server.url, startMs: Date.parse(frames[0].t) }
  )
  const middleIndex = frames.length >> 1
  await server.playFrames(app, frames.slice(0, middleIndex))
  await app.runInApp(({ stores }) => stores.recordingStore.getState().markEvent())
  await server.playFrames(app, frames.slice(middleIndex))
  await app.openRoute('Live')
  await findPlot(app, /^Waterfall/).waitFor()
}

function findPlot(app, name) {
  return app.page.getByRole('img', { name }).filter({ visible: true })
}

async function touchPlot(app, name, xFraction, yFraction = 0.6) {
  const { x, y, width, height } = await findPlot(app, name).boundingBox()
  await app.page.touchscreen.tap(x + xFraction * width, y + yFraction * height)
}

function createLiveScene(name, options, finishScene) {
  const { fields = HYDROGEN_FIELDS, generateFrames = generateHydrogenFrames, isScreen } = options
  return {
    name: `plot-live-${name}`,
    isScreen,
    async setUpScene(app) {
      const server = await startFrameServer()
      const frames = generateFrames()
      await playSession(app, server, fields, frames)
      // Repeating the last frame keeps the waiting banner away while the scene is captured.
      const timer = setInterval(() => server.sendMessage(JSON.stringify(frames.at(-1))), 2000)
      app.page.once('close', () => {
        clearInterval(timer)
        server.close()
      })
      await finishScene?.(app)
    },
  }
}

function createStoredScene(name, { recordSession, isScreen }, finishScene) {
  return {
    name: `plot-stored-${name}`,
    isScreen,
    async setUpScene(app) {
      const recording = recordSession()
      await app.runInApp(saveRecording, recording)
      await app.openRoute('SessionDetail', { sessionId: recording.session.id })
      await app.findControl('Waterfall').waitFor()
      await finishScene?.(app)
    },
  }
}

const solar = { fields: SOLAR_FIELDS, generateFrames: generateSolarFrames }
const generateSpikeFrames = () =>
  generateHydrogenFrames()
    .slice(0, 4)
    .map(({ t }) => generateSpikeFrame(Date.parse(t)))

async function applyReferenceAndShowLine(app) {
  const capture = createReferenceCapture()
  const monitor = createFrameMonitor(HYDROGEN_FIELDS)
  for (const frame of generateHydrogenFrames({ isPointingAtGround: true, seed: 2 })) {
    capture.addMeasurement(monitor.measureFrame(frame, Date.parse(frame.t)))
  }
  await app.runInApp(
    ({ stores }, fields) => {
      const reference = stores.libraryStore.getState().saveReference(fields)
      stores.recordingStore.getState().applyReference(reference)
    },
    capture.createReference(Date.parse(PLOT_START_UT))
  )
  await app.pressControl(LINE_CARD)
}

async function ignoreSpike(app) {
  await app.pressControl(/^H I · 1420\.00/)
  await app.pressControl('Ignore')
}

const scenes = [
  createLiveScene('full-span', {}),
  createLiveScene('line', { isScreen: true }, (app) => app.pressControl(LINE_CARD)),
  createLiveScene('reference', {}, applyReferenceAndShowLine),
  createLiveScene('cursor', {}, async (app) => {
    await app.pressControl('Fit')
    await touchPlot(app, /^Live spectrum/, 0.66)
  }),
  createLiveScene('smoothing', {}, async (app) => {
    await app.pressControl(LINE_CARD)
    await app.pressControl(/^Smooth/)
  }),
  createLiveScene('ignored', {}, ignoreSpike),
  createLiveScene('ignored-list', {}, async (app) => {
    await ignoreSpike(app)
    await app.pressControl('Ignored (1)')
  }),
  createLiveScene('drift', { fields: DRIFT_FIELDS }, (app) => app.pressControl(LINE_CARD)),
  createLiveScene('wide-bins', { generateFrames: generateSpikeFrames, isScreen: true }),
  createLiveScene('burst', { ...solar, isScreen: true }),
  createLiveScene('power', solar, (app) => app.pressControl('Power')),

  createStoredScene('peak-hold', { recordSession: recordHydrogenSession }),
  createStoredScene('average', { recordSession: recordHydrogenSession }, async (app) => {
    await app.pressControl('Average')
    await touchPlot(app, /^Average spectrum/, 0.55)
  }),
  createStoredScene('burst', { recordSession: recordSolarSession }, (app) =>
    app.pressControl('Waterfall')
  ),
  createStoredScene('drift-average', { recordSession: recordDriftScan }, (app) =>
    app.pressControl('Average')
  ),
  createStoredScene(
    'drift-time',
    { recordSession: recordDriftScan, isScreen: true },
    async (app) => {
      await app.pressControl('Waterfall')
      await touchPlot(app, /^Waterfall/, 0.5)
    }
  ),
  createStoredScene('drift-power', { recordSession: recordDriftScan }, async (app) => {
    await app.pressControl('Power')
    await touchPlot(app, /^Power/, 0.4)
  }),
]

const options = { startUT: PLOT_START_UT, settings: { site: PLOT_SITE } }
export default scenes.map((scene) => ({ ...scene, options }))

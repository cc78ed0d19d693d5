import { Skia } from '@shopify/react-native-skia'
import { act, renderHook, screen } from '@testing-library/react-native'

import { MS_PER_HOUR } from '../../../domain/journal/formatTime.js'
import { parseRightAscension } from '../../../domain/sky/coordinates.js'
import { StoresContext } from '../../../hooks/useStores.js'
import { useSessionPlotImage } from '../../../screens/signal/useSessionPlotImage.js'
import {
  PLOT_START_UT,
  recordDriftScan,
  recordHydrogenSession,
  recordSolarSession,
  saveRecording,
} from '../../fixtures/plotSessions.js'
import { getPlotSummary, layOutPlot, readPlotPixels, tapPlot } from '../../support/plotSteps.js'
import { pressControl, renderApp } from '../../support/renderApp.js'

const SPECTRUM = /spectrum/
const WATERFALL = /^Waterfall from/

const hydrogenRecording = recordHydrogenSession()
const solarRecording = recordSolarSession()

async function openSession(recording) {
  const app = await renderApp({
    startUT: new Date(Date.parse(PLOT_START_UT) + 7 * MS_PER_HOUR).toISOString(),
    seedStores: (stores) => saveRecording({ stores }, recording),
  })
  await pressControl(new RegExp(`${recording.session.targetName}.*31 May`))
  return app
}

async function openPlot(recording, viewName) {
  const app = await openSession(recording)
  await pressControl(viewName)
  await layOutPlot()
  return app
}

function readVelocityAxisStart() {
  const [, sign, digits] = getPlotSummary(SPECTRUM).match(/Velocity axis from ([+−])(\d+)/)
  return sign === '+' ? Number(digits) : -digits
}

describe('a hydrogen session', () => {
  test('opens on the peak hold at the line', async () => {
    await openSession(hydrogenRecording)
    await layOutPlot()
    expect(getPlotSummary(SPECTRUM)).toMatch(/^Peak hold spectrum from 1419\.68 to 1421\.28/)
  })

  test('the cursor reads +5.7 ± 0.5 km/s on a line at 1420.546 MHz', async () => {
    await openPlot(hydrogenRecording, 'Average')
    await tapPlot(SPECTRUM, 0.55)
    const reading = screen.getByText(/dB · \+.* km\/s$/).props.children
    expect(Math.abs(reading.match(/\+([\d.]+)/)[1] - 5.7)).toBeLessThanOrEqual(0.5)
  })

  test('the velocity axis follows edited coordinates', async () => {
    const { stores } = await openPlot(hydrogenRecording, 'Average')
    const velocityKmPerS = readVelocityAxisStart()
    // The opposite point of the sky, where the correction of +35 km/s changes its sign.
    const position = { raDeg: 110.84, decDeg: -15.11 }
    await act(() =>
      stores.journalStore.getState().updateSession(hydrogenRecording.session.id, position)
    )
    expect(velocityKmPerS - readVelocityAxisStart()).toBeCloseTo(70, -1)
  })
})

describe('a 6-hour drift scan', () => {
  const driftRecording = recordDriftScan()

  async function readTouchedTime(yFraction) {
    await tapPlot(WATERFALL, 0.5, yFraction)
    const pointing = screen.getByText(/^RA [\d:]+ · Dec/).props.children
    return {
      raDeg: parseRightAscension(pointing.split(' ')[1]).degrees,
      velocityKmPerS: readVelocityAxisStart(),
      peakMHz: Number(getPlotSummary(SPECTRUM).match(/decibels at ([\d.]+)/)[1]),
    }
  }

  test('its average has no velocity, and says where to find one', async () => {
    await openPlot(driftRecording, 'Average')
    expect(screen.queryByText(/km\/s/)).toBeNull()
    expect(screen.getByText(/touch a time in Waterfall/)).toBeTruthy()
  })

  test('two times three hours apart show their own RA, velocity axis and line', async () => {
    await openPlot(driftRecording, 'Waterfall')
    const earlier = await readTouchedTime(0.9)
    const later = await readTouchedTime(0.4)
    expect(screen.getByText('LSR velocity, km/s')).toBeTruthy()
    expect(Math.abs(later.raDeg - earlier.raDeg - 45)).toBeLessThan(1.5)
    expect(Math.abs(later.velocityKmPerS - earlier.velocityKmPerS)).toBeGreaterThan(2)
    expect(later.peakMHz - earlier.peakMHz).toBeCloseTo(0.15, 1)
  })

  test('a touch on the gap says that it has no frames', async () => {
    await openPlot(driftRecording, 'Waterfall')
    await tapPlot(WATERFALL, 0.5, 0.4)
    expect(screen.queryByText('No frames at this time.')).toBeNull()
    await tapPlot(WATERFALL, 0.5, 1 / 6)
    expect(screen.getByText('No frames at this time.')).toBeTruthy()
  })

  test('Power has a right ascension scale and shows the gap', async () => {
    await openPlot(driftRecording, 'Power')
    expect(getPlotSummary(/^Power from/)).toMatch(/1 gap\. Right ascension from 20:05:\d\d to 02:0/)
  })
})

test('a solar waterfall is bright during the burst and dark after it', async () => {
  await openPlot(solarRecording, 'Waterfall')
  const { getPixel } = readPlotPixels(WATERFALL)
  expect(getPixel(0.15, 0.86).green).toBeGreaterThan(150)
  expect(getPixel(0.15, 0.3).green).toBeLessThan(80)
})

test.each([
  [{ usesReceiver: false, peakMHz: null }, /logged without a receiver/],
  [{ peakMHz: null }, /sent nothing inside 1400–1440 MHz/],
  [{}, /could not be read/],
])('a session with %j and no spectra says why', async (fields, expectedMessage) => {
  const session = { ...hydrogenRecording.session, ...fields }
  await openSession({ session, candidates: [], events: [] })
  expect(screen.getByText(expectedMessage)).toBeTruthy()
})

test.each([
  ['hydrogen', hydrogenRecording],
  ['solar', solarRecording],
])('the shared image of a %s session is a PNG with a bright waterfall', async (_, recording) => {
  const { stores } = await renderApp()
  const wrapper = ({ children }) => <StoresContext value={stores}>{children}</StoresContext>
  const { result } = await renderHook(useSessionPlotImage, { wrapper })
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(result.current(recording)))
  const bytes = image.readPixels()
  let yellowCount = 0
  for (let index = 0; index < bytes.length; index += 4) {
    if (bytes[index] > 180 && bytes[index + 1] > 210 && bytes[index + 2] < 80) yellowCount++
  }
  expect([image.width(), image.height()]).toEqual([1600, 1280])
  expect(yellowCount).toBeGreaterThan(5000)
})

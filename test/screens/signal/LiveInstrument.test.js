import { Skia } from '@shopify/react-native-skia'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { createFrame, createSpikeFrame } from '../../fixtures/frames.js'
import { generateHydrogenFrames } from '../../fixtures/plotSessions.js'
import { openLive } from '../../support/openLive.js'
import {
  dragPlot,
  getPlot,
  getPlotPicture,
  getPlotSummary,
  pinchPlot,
  readPlotPixels,
  tapPlot,
} from '../../support/plotSteps.js'
import { advanceTime, pressControl } from '../../support/renderApp.js'

const SPECTRUM = /spectrum/i
const WATERFALL = /^Waterfall/
const HYDROGEN_FRAMES = generateHydrogenFrames().slice(0, 7)

afterEach(() => jest.restoreAllMocks())

describe('drawing', () => {
  test('empty axes cover the span until a frame arrives', async () => {
    await openLive([])
    expect(getPlot('Spectrum from 1400 to 1440 megahertz, with no signal yet.')).toBeTruthy()
  })

  test('one bin in 65,536 stays visible at the full span', async () => {
    const signals = [{ frequencyMHz: 1415.06, levelDb: -60 }]
    await openLive([createFrame({ stepMHz: 40 / 65_536, binCount: 65_536, signals })])
    const { getPixel } = readPlotPixels(SPECTRUM)
    expect(getPixel(15.06 / 40, 0.3).green).toBeGreaterThan(150)
    expect(getPixel(16 / 40, 0.3).green).toBeLessThan(50)
  })

  test('a 1 dB line is bright in the waterfall, beside a dark floor', async () => {
    await openLive(HYDROGEN_FRAMES)
    await pressControl('Fit')
    const { getPixel } = readPlotPixels(WATERFALL)
    const getGreen = (frequencyMHz) => getPixel((frequencyMHz - 1418.95) / 2.4, 0.06).green
    expect(getGreen(1420.546)).toBeGreaterThan(180)
    expect(getGreen(1419.6)).toBeLessThan(80)
  })

  test('night vision draws the spectrum and the waterfall in red only', async () => {
    await openLive(HYDROGEN_FRAMES, { nightVision: true })
    await pressControl('Fit')
    const { pixels } = readPlotPixels(SPECTRUM)
    expect(pixels.filter(({ red }) => red > 200).length).toBeGreaterThan(300)
    expect(pixels.filter(({ red, green, blue }) => Math.max(green, blue) > red / 5 + 1)).toEqual([])
  })

  test('Power marks a pause as a gap, and counts the events', async () => {
    const { sendFrames, stores } = await openLive(HYDROGEN_FRAMES)
    await pressControl('Pause')
    await advanceTime(20_000)
    await pressControl('Resume')
    await act(() => stores.recordingStore.getState().markEvent())
    await sendFrames(HYDROGEN_FRAMES)
    await pressControl('Power')
    expect(getPlotSummary(/^Power/)).toMatch(/1 gap\. 1 event\.$/)
  })
})

describe('cost of a frame', () => {
  const openSteadyLive = () => openLive(new Array(3).fill(createFrame()), { reduceMotion: false })
  const sendOneSecondOfFrames = (app) => app.sendFrames(new Array(25).fill(createFrame()), 40)

  test('25 frames in one second make one waterfall image', async () => {
    const app = await openSteadyLive()
    const makeImage = jest.spyOn(Skia.Image, 'MakeImage')
    await sendOneSecondOfFrames(app)
    expect(makeImage).toHaveBeenCalledTimes(1)
  })

  test('a replaced picture is freed', async () => {
    const { sendFrames } = await openLive([createFrame()])
    const dispose = jest.spyOn(getPlotPicture(), 'dispose')
    await sendFrames([createSpikeFrame()])
    expect(dispose).toHaveBeenCalledTimes(1)
  })
})

describe('viewport', () => {
  test('Fit zooms to what the receiver covers, and Full span returns', async () => {
    await openLive(HYDROGEN_FRAMES)
    await pressControl('Fit')
    expect(getPlotSummary(SPECTRUM)).toMatch('from 1418.95 to 1421.35 megahertz')
    await pressControl('Full span')
    expect(getPlotSummary(SPECTRUM)).toMatch('from 1400 to 1440 megahertz')
  })

  test('without Reduce Motion, Fit zooms over several frames', async () => {
    await openLive(HYDROGEN_FRAMES, { reduceMotion: false })
    await pressControl('Fit')
    expect(getPlotSummary(SPECTRUM)).not.toMatch('from 1418.95')
    for (let frameIndex = 0; frameIndex < 15; frameIndex++) await advanceTime(20)
    expect(getPlotSummary(SPECTRUM)).toMatch('from 1418.95 to 1421.35 megahertz')
  })

  test('a pinch zooms about its focus, and a drag pans', async () => {
    await openLive([createFrame()])
    await pinchPlot(SPECTRUM, 4, 0.5)
    expect(getPlotSummary(SPECTRUM)).toMatch('from 1415 to 1425 megahertz')
    await dragPlot(SPECTRUM, 0.5)
    expect(getPlotSummary(SPECTRUM)).toMatch('from 1410 to 1420 megahertz')
  })

  test('the candidate card opens the average at the line, with a velocity axis', async () => {
    await openLive(HYDROGEN_FRAMES)
    expect(screen.queryByText('LSR velocity, km/s')).toBeNull()
    await pressControl(/^H I · 1420\.5/)
    expect(getPlotSummary(SPECTRUM)).toMatch(/^Average spectrum from 1419\.6.* Velocity axis/)
    expect(screen.getByText('LSR velocity, km/s')).toBeTruthy()
  })

  test('the slider changes the smoothing of the average', async () => {
    await openLive(HYDROGEN_FRAMES)
    await pressControl('Average')
    await pressControl('Smooth 21 kHz')
    await fireEvent(screen.getByLabelText('Smoothing'), 'valueChange', 0)
    expect(screen.getByText('Smooth off')).toBeTruthy()
  })
})

describe('cursor and masks', () => {
  test('a touch beside a spike reads the spike, and Mark Event takes its frequency', async () => {
    const signals = [{ frequencyMHz: 1410, levelDb: -70 }, { frequencyMHz: 1430 }]
    const { stores } = await openLive([createFrame({ signals })])
    await tapPlot(SPECTRUM, 0.26)
    expect(screen.getByText('1410.000 MHz')).toBeTruthy()
    expect(screen.getByText('−70.0 dB')).toBeTruthy()
    await pressControl('Mark Event')
    const [entry] = Object.values(stores.journalStore.getState().entries)
    expect(entry.events[0].freqMHz).toBe(1410)
  })

  test('ignoring an interference candidate takes it out of the scale', async () => {
    await openLive(HYDROGEN_FRAMES)
    await pressControl('Fit')
    await pressControl('Peak hold')
    expect(getPlotSummary(SPECTRUM)).toMatch(/Highest point .* at 1420\.0\d/)
    await pressControl('Ignore')
    expect(getPlotSummary(SPECTRUM)).toMatch(/Highest point .* at 1420\.5\d/)
  })

  test('a mask made at the cursor can be removed from the list', async () => {
    const { stores } = await openLive([createSpikeFrame(1410)])
    await tapPlot(SPECTRUM, 0.25)
    await pressControl('Ignore')
    await pressControl('Ignored (1)')
    await pressControl('Stop ignoring 1410.000 MHz')
    expect(stores.libraryStore.getState().masks).toEqual([])
  })

  test('a mask that would help to hide a line is refused with the reason', async () => {
    const { stores } = await openLive([createSpikeFrame(1420.4)])
    await act(() => stores.libraryStore.getState().addMask({ centerMHz: 1420.44, widthMHz: 0.03 }))
    await tapPlot(SPECTRUM, 0.51)
    await pressControl('Ignore')
    expect(screen.getByText(/together they could hide a hydrogen line/)).toBeTruthy()
    expect(stores.libraryStore.getState().masks).toHaveLength(1)
  })
})

describe('candidates', () => {
  test('wide bins leave the width unresolved, and the search says why it cannot run', async () => {
    await openLive([createSpikeFrame(), createSpikeFrame()])
    expect(screen.getByText(/^30\.0 dB · \d hits? · width unresolved$/)).toBeTruthy()
    expect(screen.getByText(/^Bins too wide/)).toBeTruthy()
  })

  test('OH is listed as outside the displayed span', async () => {
    const signals = [{ frequencyMHz: 1612.25, binCount: 3 }]
    await openLive([createFrame({ binCount: 4400, signals })])
    expect(screen.getByRole('button', { name: /^OH .* Outside the displayed span/ })).toBeDisabled()
  })
})

// What a frame, a checkpoint and a keystroke render. Every text is an AppText, so its calls show
// which parts of a screen rendered.

import { useNavigation } from '@react-navigation/native'
import { Skia } from '@shopify/react-native-skia'
import { act } from '@testing-library/react-native'

import { AppText } from '../../components/AppText.js'
import { createFrame, createSpikeFrame } from '../fixtures/frames.js'
import { openLive } from '../support/openLive.js'
import { dragPlot, tapPlot } from '../support/plotSteps.js'
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp.js'
import { fillOrionForm, stopSession } from '../support/sessionSteps.js'

jest.mock('../../components/AppText.js', () => ({
  AppText: jest.fn(jest.requireActual('../../components/AppText.js').AppText),
}))

jest.mock('@react-navigation/native', () => {
  const actualModule = jest.requireActual('@react-navigation/native')
  return { ...actualModule, useNavigation: jest.fn(actualModule.useNavigation) }
})

const HEADER_TEXTS = ['Hydrogen Survey']
const CONTROL_TEXTS = ['Pause', 'Mark Event', 'Stop', 'Peak hold']
const HOME_TEXTS = ['Feedhorn', 'Streak', 'Recent sessions']

const openSteadyLive = (settings) =>
  openLive(new Array(3).fill(createFrame()), { reduceMotion: false, ...settings })

/** Sends 25 frames a second for 4 s, which includes two checkpoints. */
const sendFourSeconds = (app) => app.sendFrames(new Array(100).fill(createFrame()), 40)

/** Those of `texts` that `action` renders. Each must have been rendered before it. */
async function listRenderedTexts(texts, action) {
  const isRendered = (text) => AppText.mock.calls.some(([{ children }]) => children === text)
  expect(texts.filter(isRendered)).toEqual(texts)
  AppText.mockClear()
  await action()
  return texts.filter(isRendered)
}

async function countPictures(action) {
  const createRecorder = jest.spyOn(Skia, 'PictureRecorder')
  await action()
  const pictureCount = createRecorder.mock.calls.length
  createRecorder.mockRestore()
  return pictureCount
}

beforeEach(() => AppText.mockClear())

describe('Live', () => {
  test.each(['Live', 'Average', 'Peak hold', 'Power'])(
    'frames and checkpoints in the %s view render neither the header nor the controls',
    async (viewName) => {
      const app = await openSteadyLive()
      await pressControl(viewName)
      const texts = [...HEADER_TEXTS, ...CONTROL_TEXTS]
      expect(await listRenderedTexts(texts, () => sendFourSeconds(app))).toEqual([])
    }
  )

  test('frames and checkpoints do not render Home underneath', async () => {
    const app = await openSteadyLive()
    expect(await listRenderedTexts(HOME_TEXTS, () => sendFourSeconds(app))).toEqual([])
  })

  test('a keystroke in a note renders neither Live nor Home', async () => {
    await openSteadyLive()
    await pressControl('Notes')
    const texts = [...HEADER_TEXTS, ...CONTROL_TEXTS, ...HOME_TEXTS]
    expect(await listRenderedTexts(texts, () => typeText('Observation notes', 'C'))).toEqual([])
  })

  test.each([
    ['moving the cursor', () => tapPlot(/spectrum/, 0.5)],
    ['panning', () => dragPlot(/spectrum/, 0.2)],
  ])('%s renders neither the header nor the controls', async (gestureName, performGesture) => {
    await openSteadyLive({ reduceMotion: true })
    await pressControl('Fit')
    const texts = [...HEADER_TEXTS, ...CONTROL_TEXTS]
    expect(await listRenderedTexts(texts, performGesture)).toEqual([])
  })

  test('the plot is drawn for each of 25 frames a second', async () => {
    const app = await openSteadyLive()
    expect(await countPictures(() => sendFourSeconds(app))).toBeGreaterThanOrEqual(100)
  })

  test('with Reduce Motion the plot is drawn at most twice a second', async () => {
    const app = await openSteadyLive({ reduceMotion: true })
    await app.sendFrames([createFrame()], 100)
    expect(await countPictures(() => sendFourSeconds(app))).toBeLessThanOrEqual(8)
  })

  test('with Reduce Motion a candidate that collects hits adds no drawing', async () => {
    const frames = new Array(100).fill(createSpikeFrame())
    const app = await openLive(frames.slice(0, 3))
    await app.sendFrames(frames.slice(0, 1), 100)
    expect(await countPictures(() => app.sendFrames(frames, 40))).toBeLessThanOrEqual(8)
  })

  test('the plot is not drawn while another screen covers it', async () => {
    const app = await openSteadyLive()
    const navigation = useNavigation.mock.results.at(-1).value
    await act(() => navigation.navigate('Receiver'))
    await advanceTime(0)
    expect(await countPictures(() => sendFourSeconds(app))).toBe(0)
  })
})

test('a keystroke in a note on Session Detail renders neither the rest of it nor Home', async () => {
  await openSteadyLive()
  await stopSession()
  const texts = [...HEADER_TEXTS, 'Peak hold', 'Candidates and events', ...HOME_TEXTS]
  expect(await listRenderedTexts(texts, () => typeText('Observation notes', 'C'))).toEqual([])
})

test('a keystroke in the name on New Session renders neither the coordinates nor the band', async () => {
  await renderApp()
  await fillOrionForm()
  const texts = ['RA (J2000)', 'Band', 'Receiver']
  expect(await listRenderedTexts(texts, () => typeText('Name', 'O'))).toEqual([])
})

import { fireEvent, render, renderHook, screen } from '@testing-library/react-native'
import { useLayoutEffect } from 'react'
import { createStore } from 'zustand/vanilla'

import { GalacticPlanePicker } from '../../../components/sky/GalacticPlanePicker.js'
import { DriftSummary, PointingSummary } from '../../../components/sky/PointingSummary.js'
import { SkyNowCard } from '../../../components/sky/SkyNowCard.js'
import { useSessionPointing } from '../../../components/sky/useSessionPointing.js'
import { themes } from '../../../components/theme.js'
import { ThemeProvider } from '../../../components/ThemeProvider.js'
import * as skyNowModule from '../../../domain/sky/skyNow.js'
import { StoresContext } from '../../../hooks/useStores.js'
import { MUNICH_SITE } from '../../fakes/fakeLocation.js'
import { readPlotPixels } from '../../support/plotSteps.js'
import { advanceTime, pressControl } from '../../support/renderApp.js'

const AQUILA = { name: 'Aquila arm', raDeg: 290.84, decDeg: 15.11 }
const CYGNUS_A = { name: 'Cygnus A', raDeg: 299.86815, decDeg: 40.73392 }
const ORION = { name: 'Orion Nebula', raDeg: 83.8208, decDeg: -5.3911 }
const SOUTH_DRIFT = { azimuthDeg: 180, altitudeDeg: 56 }

function createOptions({ site = MUNICH_SITE, targets = [] } = {}) {
  const stores = {
    deviceStore: createStore(() => ({ isAppActive: true, getCurrentTime: () => Date.now() })),
    settingsStore: createStore(() => ({ settings: { site } })),
    libraryStore: createStore(() => ({ targets })),
  }
  return { wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext> }
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2025-05-31T02:41:00Z') }))

describe('SkyNowCard', () => {
  test('describes the highest target, the Sun and Jupiter', async () => {
    await render(<SkyNowCard />, createOptions({ targets: [ORION, CYGNUS_A, AQUILA] }))
    expect(screen.getByRole('img')).toHaveAccessibleName(
      /Cygnus A is at 83°, setting\. Sun is at −6°, rises 03:2\d\. Jupiter is at −13°/
    )
    expect(screen.getByText('LST 20:02')).toBeOnTheScreen()
  })

  async function readPaintedPixels(theme) {
    await render(
      <ThemeProvider theme={theme}>
        <SkyNowCard />
      </ThemeProvider>,
      createOptions({ targets: [CYGNUS_A] })
    )
    const layout = { width: 328, height: 100 }
    await fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout } })
    return readPlotPixels(/^Elevation/).pixels.filter(({ alpha }) => alpha > 128)
  }

  test('draws a green, an amber and a blue curve', async () => {
    const pixels = await readPaintedPixels(themes.standard)
    const countPixels = (isMatch) => pixels.filter(isMatch).length
    expect(countPixels(({ green, blue }) => green > blue + 30 && blue > 80)).toBeGreaterThan(200)
    expect(countPixels(({ red, blue }) => red > blue + 100)).toBeGreaterThan(200)
    expect(countPixels(({ red, blue }) => blue > red + 60 && red > 60)).toBeGreaterThan(200)
  })

  test('draws only in red in night vision', async () => {
    const pixels = await readPaintedPixels(themes.night)
    expect(pixels.length).toBeGreaterThan(600)
    expect(pixels.filter(({ green, blue }) => green > 50 || blue > 50)).toEqual([])
  })

  test('computes its curves only after the first commit', async () => {
    const computeSkyNow = jest.spyOn(skyNowModule, 'computeSkyNow')
    let callCountAtCommit
    function CommitProbe() {
      useLayoutEffect(() => {
        callCountAtCommit = computeSkyNow.mock.calls.length
      }, [])
      return <SkyNowCard />
    }
    await render(<CommitProbe />, createOptions())
    expect(callCountAtCommit).toBe(0)
    expect(computeSkyNow).toHaveBeenCalledTimes(1)
  })

  test('renders nothing without a site', async () => {
    await render(<SkyNowCard />, createOptions({ site: null }))
    expect(screen.queryByText('Sky now')).toBeNull()
  })
})

describe('PointingSummary', () => {
  test('shows the elevation and azimuth', async () => {
    await render(<PointingSummary subject={AQUILA} />, createOptions())
    expect(screen.getByLabelText(/^Elevation 56\.\d° setting$/)).toBeOnTheScreen()
    expect(screen.getByLabelText(/^Azimuth 196\.\d° south$/)).toBeOnTheScreen()
  })

  test.each([
    ['an ordinary source', AQUILA, /^Rose 18:5\d, sets 09:1\d UT\.$/],
    ['the Sun at night', 'sun', /^Below the horizon\. Rises 03:2\d, sets 18:5\d UT/],
    ['a circumpolar source', { raDeg: 350.85, decDeg: 58.8 }, /^Stays above the horizon/],
    ['a far southern source', { raDeg: 80.89, decDeg: -69.76 }, /^Stays below the horizon/],
  ])('describes the pass of %s', async (_, subject, expectedText) => {
    await render(<PointingSummary subject={subject} />, createOptions())
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

test('DriftSummary shows an RA near the sidereal time for a dish facing south', async () => {
  await render(<DriftSummary drift={SOUTH_DRIFT} />, createOptions())
  expect(screen.getByLabelText(/^RA now 20:01:\d\d$/)).toBeOnTheScreen()
})

test('GalacticPlanePicker passes on the name and position of a point', async () => {
  const onSelect = jest.fn()
  await render(<GalacticPlanePicker onSelect={onSelect} />, createOptions())
  await pressControl(/^G50 Aquila/)
  expect(onSelect).toHaveBeenCalledWith({
    name: 'G50 Aquila',
    raDeg: expect.closeTo(290.83, 1),
    decDeg: expect.closeTo(15.14, 1),
  })
})

describe('useSessionPointing', () => {
  async function renderPointing(fields) {
    const session = { site: MUNICH_SITE, drift: null, ...fields }
    const { result } = await renderHook(() => useSessionPointing(session), createOptions())
    return result
  }

  test('gives elevation and azimuth for a tracked target', async () => {
    const result = await renderPointing(AQUILA)
    expect(result.current).toEqual({ pointingText: 'El 56° · Az 197°', horizonNotice: null })
  })

  test('gives a notice for a target below the horizon', async () => {
    const result = await renderPointing(ORION)
    expect(result.current.horizonNotice).toBe('Below the horizon until 06:38 UT.')
  })

  test('follows the RA in a drift scan', async () => {
    const result = await renderPointing({ ...AQUILA, drift: SOUTH_DRIFT })
    await advanceTime(120_000)
    expect(result.current.pointingText).toMatch(/^RA 20:03:\d\d · Dec \+14:0\d:\d\d$/)
  })
})

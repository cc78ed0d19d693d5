import { scaleLinear } from 'd3-scale'
import * as fc from 'fast-check'

import { MS_PER_HOUR } from '../../../../domain/journal/formatTime.js'
import { createDbRangeTracker } from '../../../../domain/spectrum/display/dbRange.js'
import {
  findLabelBox,
  removeOverlappingLabels,
} from '../../../../domain/spectrum/display/labelPlacement.js'
import {
  createRightAscensionTicks,
  getRightAscensionRange,
} from '../../../../domain/spectrum/display/rightAscensionTicks.js'
import { createNumberTicks, createTimeTicks } from '../../../../domain/spectrum/display/ticks.js'
import {
  constrainViewport,
  getSignalViewport,
  getViewportValue,
  interpolateViewport,
  isZoomedToHydrogenLine,
  panViewport,
  zoomViewport,
} from '../../../../domain/spectrum/display/viewport.js'

const SEED = 1420
const getLabels = (ticks) => ticks.map(({ label }) => label)

describe('viewport', () => {
  const limits = { bounds: [1400, 1440], minWidth: 0.05 }

  test('zoomViewport keeps the frequency under the focus in place', () => {
    const viewport = zoomViewport([1400, 1440], 4, 0.25, limits)
    expect(viewport).toEqual([1407.5, 1417.5])
    expect(getViewportValue(viewport, 0.25)).toBe(1410)
  })

  test('panViewport moves the content with the finger', () => {
    expect(panViewport([1410, 1420], 0.5, limits)).toEqual([1405, 1415])
  })

  test('panViewport stops at the bounds without changing the width', () => {
    expect(panViewport([1410, 1420], 5, limits)).toEqual([1400, 1410])
  })

  test('constrainViewport widens a range narrower than minWidth about its centre', () => {
    const [min, max] = constrainViewport([1420, 1420], limits)
    expect(min).toBeCloseTo(1419.975)
    expect(max).toBeCloseTo(1420.025)
  })

  test('any sequence of pinches and drags stays inside the limits', async () => {
    const createNumber = (min, max) => fc.double({ min, max, noNaN: true })
    const gesture = fc.tuple(createNumber(0.01, 100), createNumber(0, 1), createNumber(-3, 3))
    const checkLimits = (gestures) => {
      const [min, max] = gestures.reduce(
        (viewport, [factor, focus, shift]) =>
          panViewport(zoomViewport(viewport, factor, focus, limits), shift, limits),
        limits.bounds
      )
      return min >= 1400 && max <= 1440 + 1e-9 && max - min >= limits.minWidth - 1e-9
    }
    await fc.assert(fc.property(fc.array(gesture), checkLimits), { seed: SEED })
  })

  test('interpolateViewport is at the geometric mean of the widths half way', () => {
    expect(interpolateViewport([1400, 1440], [1415, 1425], 0.5)).toEqual([1410, 1430])
  })

  test('getSignalViewport is the covered range without an integrated line', () => {
    const candidates = [{ method: 'threshold', observedMHz: 1420.004 }]
    expect(getSignalViewport(candidates, { minMHz: 1416, maxMHz: 1426 })).toEqual([1416, 1426])
  })

  test.each([
    [[1419.2, 1421.6], true],
    [[1400, 1440], false],
    [[1410, 1411], false],
  ])('isZoomedToHydrogenLine(%j) is %s', (viewport, expected) => {
    expect(isZoomedToHydrogenLine(viewport)).toBe(expected)
  })
})

describe('createDbRangeTracker', () => {
  test('noise does not move the axis', () => {
    const followExtent = createDbRangeTracker()
    const initialRange = followExtent([-90, -80], 0)
    for (let index = 1; index < 600; index++) {
      const extent = [-90 + 0.8 * Math.sin(index), -80 + 2 * Math.cos(3 * index)]
      expect(followExtent(extent, 100 * index)).toBe(initialRange)
    }
  })

  test('a new peak is inside the axis at once', () => {
    const followExtent = createDbRangeTracker()
    followExtent([-90, -88], 0)
    expect(followExtent([-90, -60], 30)[1]).toBeGreaterThan(-60)
  })

  test('a carrier that returns every 3 s does not move the axis', () => {
    const followExtent = createDbRangeTracker()
    const initialRange = followExtent([-90, -60], 0)
    for (let seconds = 1; seconds < 60; seconds++) {
      expect(followExtent([-90, seconds % 3 ? -88 : -60], 1000 * seconds)).toBe(initialRange)
    }
  })

  test('the axis shrinks within 12 s after a peak has gone', () => {
    const followExtent = createDbRangeTracker()
    followExtent([-90, -60], 0)
    for (let seconds = 1; seconds < 12; seconds++) followExtent([-90, -88], 1000 * seconds)
    expect(followExtent([-90, -88], 12_000)[1]).toBeLessThan(-87)
  })

  test('a flat trace gets an axis of non-zero height', () => {
    const [minDb, maxDb] = createDbRangeTracker()([-90, -90], 0)
    expect(minDb).toBeLessThan(-90)
    expect(maxDb).toBeGreaterThan(-90)
  })
})

describe('ticks', () => {
  test.each([
    [
      [1400, 1440],
      ['1400', '1410', '1420', '1430', '1440'],
    ],
    [
      [1419.6, 1421.2],
      ['1420.0', '1420.5', '1421.0'],
    ],
    [
      [-0.11, 0.11],
      ['−0.10', '−0.05', '0.00', '0.05', '0.10'],
    ],
  ])('createNumberTicks labels %j with round values', (domain, expectedLabels) => {
    expect(getLabels(createNumberTicks(scaleLinear(domain, [0, 300]), 66))).toEqual(expectedLabels)
  })

  test('createNumberTicks never puts ticks closer than the spacing', async () => {
    const checkSpacing = (widthMHz) => {
      const ticks = createNumberTicks(scaleLinear([100, 100 + widthMHz], [0, 300]), 66)
      return ticks.slice(1).every(({ position }, index) => position - ticks[index].position > 65.9)
    }
    const width = fc.double({ min: 0.05, max: 1400, noNaN: true })
    await fc.assert(fc.property(width, checkSpacing), { seed: SEED })
  })

  test('createTimeTicks labels round UT across midnight', () => {
    const domain = ['2026-07-01T22:40:00Z', '2026-07-02T01:20:00Z'].map(Date.parse)
    const ticks = createTimeTicks(scaleLinear(domain, [0, 300]), 66)
    expect(getLabels(ticks)).toEqual(['23:00', '00:00', '01:00'])
  })

  test('createRightAscensionTicks wraps at 24 h', () => {
    const ticks = createRightAscensionTicks([340, 380], [0, 300], 66)
    expect(getLabels(ticks)).toEqual(['23h00m', '00h00m', '01h00m'])
  })

  test('getRightAscensionRange advances by 15.04° an hour, past 360°', () => {
    const session = {
      drift: { azimuthDeg: 180, altitudeDeg: 60 },
      site: { latDeg: 48.145, lonDeg: 11.607, heightM: 520 },
    }
    const startMs = Date.parse('2025-05-31T02:44:49Z')
    const [startDeg, endDeg] = getRightAscensionRange(session, [startMs, startMs + 6 * MS_PER_HOUR])
    expect(endDeg).toBeGreaterThan(360)
    expect(endDeg - startDeg).toBeCloseTo(6 * 15.041, 0)
  })
})

describe('label placement', () => {
  const placement = {
    size: { width: 30, height: 18 },
    area: { x: 0, y: 0, width: 300, height: 200 },
    distance: 12,
  }

  test('removeOverlappingLabels keeps the earlier of two labels that touch', () => {
    const labels = [0, 22, 44].map((start) => ({ start, end: start + 20 }))
    expect(removeOverlappingLabels(labels, { gap: 4 })).toEqual([labels[0], labels[2]])
  })

  test('findLabelBox centres a label above its anchor', () => {
    const box = findLabelBox({ ...placement, anchor: { x: 100, y: 100 } })
    expect(box).toEqual({ x: 85, y: 70, width: 30, height: 18 })
  })

  test('findLabelBox moves a label beside an anchor at the top of the area', () => {
    expect(findLabelBox({ ...placement, anchor: { x: 100, y: 4 } })).toMatchObject({ x: 112, y: 0 })
  })

  test('findLabelBox returns null when no position is free', () => {
    const occupiedBoxes = [placement.area]
    expect(findLabelBox({ ...placement, anchor: { x: 100, y: 100 }, occupiedBoxes })).toBeNull()
  })
})

import { computeProfile } from '../../../../domain/spectrum/detection/lineProfile.js'
import { createAverage } from '../../../fixtures/syntheticSignals.js'

const getHighestLevel = ({ levelsDb }) => Math.max(...levelsDb.filter(Number.isFinite))

test('computeProfile leaves out a masked signal that is too wide for the spike filter', () => {
  const addSignal = (frequencyMHz) => (Math.abs(frequencyMHz - 1420.005) < 0.015 ? 5 : 0)
  const average = createAverage({
    bandMHz: 2.4,
    binCount: 240,
    centerMHz: 1420,
    shapes: [addSignal],
  })
  expect(getHighestLevel(computeProfile(average, []))).toBeGreaterThan(-86)
  const masks = [{ centerMHz: 1420.005, widthMHz: 0.03 }]
  expect(getHighestLevel(computeProfile(average, masks))).toBeLessThan(-89.5)
})

test.each([128, 1024, 8192])('computeProfile scales the noise of %d bins to a cell', (binCount) => {
  const binsPerCell = (0.01 * binCount) / 2.4
  const { noiseDb } = computeProfile(
    createAverage({ binCount, noiseDb: Math.sqrt(binsPerCell) }),
    []
  )
  expect(noiseDb).toBeGreaterThan(1)
  expect(noiseDb).toBeLessThan(2)
})

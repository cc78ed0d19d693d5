import { createMask, isMasked } from '../../../../domain/spectrum/detection/masks.js'
import { MIN_LINE_WIDTH_KHZ } from '../../../../domain/spectrum/lineTable.js'

const createMasks = (centerMHz) => [createMask(centerMHz, []).mask]

test('createMask returns a mask narrower than any hydrogen line', () => {
  const { mask } = createMask(1420, [])
  expect(mask.centerMHz).toBe(1420)
  expect(mask.widthMHz * 1000).toBeLessThan(MIN_LINE_WIDTH_KHZ)
})

test.each([
  [1420, 1420.01, 'alreadyMasked'],
  [1420, 1420.04, 'tooCloseToMask'],
  [1420, 1420.07, undefined],
  [433.9, 433.93, undefined],
])('createMask beside a mask at %d MHz, for %d MHz, has errorCode %s', (first, second, code) => {
  expect(createMask(second, createMasks(first)).errorCode).toBe(code)
})

test.each([
  [1420.01, 0, true],
  [1420.02, 0, false],
  [1421, 3.6, true],
])('isMasked for a bin at %d MHz, %d MHz wide, is %s', (frequencyMHz, binWidthMHz, expected) => {
  expect(isMasked(createMasks(1420), frequencyMHz, binWidthMHz)).toBe(expected)
})

import { formatFlareClass, parseFlareClass } from '../../../domain/solar/flareClass.js'
import { computeFluxAxis } from '../../../domain/solar/fluxAxis.js'

test.each([
  [4.95e-5, 'M4.9'],
  [9.99e-6, 'C9.9'],
  [3e-6, 'C3.0'],
  [Math.fround(1e-5), 'M1.0'],
  [1e-7, 'B1.0'],
  [5e-9, 'A0.5'],
  [2.8e-3, 'X28.0'],
])('formatFlareClass(%d) is %s', (flux, expectedClass) => {
  expect(formatFlareClass(flux)).toBe(expectedClass)
})

test('parseFlareClass returns the flux of a class', () => {
  expect(parseFlareClass('X8.1')).toBeCloseTo(8.1e-4, 10)
})

test.each([null, 'Unk', '', 'Z1.0'])('parseFlareClass(%p) is null', (text) => {
  expect(parseFlareClass(text)).toBeNull()
})

test.each([
  [[1.2e-6, 4.95e-5], 'C M X'],
  [[4e-7, 4.2e-7], 'B C M'],
  [[2e-8, 8.1e-4], 'A B C M X X10'],
])('the axis for fluxes %j is labelled %s', (fluxes, expectedLabels) => {
  const { levels } = computeFluxAxis(fluxes.map((flux) => ({ flux })))
  expect(levels.map(({ label }) => label).join(' ')).toBe(expectedLabels)
})

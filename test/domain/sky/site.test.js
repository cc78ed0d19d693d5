import { formatSite, parseHeight } from '../../../domain/sky/site.js'

test.each([
  ['', { heightM: 0 }],
  ['520', { heightM: 520 }],
  ['520,5 m', { heightM: 520.5 }],
  ['1,200', { heightM: 1200 }],
  ['−28', { heightM: -28 }],
  ['12000', { errorCode: 'heightRange' }],
  ['1700 ft', { errorCode: 'heightFormat' }],
])('parseHeight of %j returns %j', (text, expectedResult) => {
  expect(parseHeight(text)).toEqual(expectedResult)
})

test.each([
  [{ latDeg: 48.146, lonDeg: 11.607 }, '48.15° N, 11.61° E'],
  [{ latDeg: -33.87, lonDeg: -70.65 }, '33.87° S, 70.65° W'],
  [{ latDeg: 51.478, lonDeg: -0.001 }, '51.48° N, 0.00° E'],
])('formatSite formats %j as %s', (site, expectedText) => {
  expect(formatSite(site)).toBe(expectedText)
})

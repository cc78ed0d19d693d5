import {
  formatCoordinatePair,
  parseCoordinatePair,
  splitCoordinatePair,
} from '../../../domain/sky/coordinatePairs.js'

const CYGNUS_A = { raDeg: 299.86815, decDeg: 40.73392 }

test.each([
  ['equatorial', { raDeg: 83.75, decDeg: -0.5 }, ['05:35:00.0', '−00:30:00']],
  ['horizontal', { azimuthDeg: 180, altitudeDeg: 0 }, ['180', '0']],
  ['horizontal', { azimuthDeg: 100.5, altitudeDeg: 62.25 }, ['100.5', '62.25']],
  ['geographic', { latDeg: -33.87, lonDeg: -70.65 }, ['33.8700° S', '70.6500° W']],
])('the %s pair %j is formatted as %j and parsed back', (kind, coordinates, expectedTexts) => {
  expect(formatCoordinatePair(kind, coordinates)).toEqual(expectedTexts)
  expect(parseCoordinatePair(kind, expectedTexts)).toEqual(coordinates)
})

test('parseCoordinatePair returns null when one text is invalid', () => {
  expect(parseCoordinatePair('equatorial', ['05:35:17', '+95'])).toBeNull()
})

test('parseCoordinatePair keeps the precision of an angle whose text is unchanged', () => {
  const [raText] = formatCoordinatePair('equatorial', CYGNUS_A)
  expect(parseCoordinatePair('equatorial', [raText, '41'], CYGNUS_A)).toEqual({
    raDeg: CYGNUS_A.raDeg,
    decDeg: 41,
  })
})

test.each([
  ['geographic', '48.145, 11.607', ['48.145', '11.607']],
  ['geographic', '(48.145, 11.607)', ['48.145', '11.607']],
  ['geographic', '-33.87,151.21', ['-33.87', '151.21']],
  ['geographic', '48,145 11,607', ['48,145', '11,607']],
  ['geographic', '48°08\'42.0"N 11°36\'25.2"E', ['48°08\'42.0"N', '11°36\'25.2"E']],
  ['geographic', '48 8.7', null],
  ['equatorial', '05 35 17.3 -05 23 28', ['05 35 17.3', '-05 23 28']],
  ['equatorial', '19:59:28.4 · +40:44:02', ['19:59:28.4', '+40:44:02']],
  ['equatorial', '19 23 15 06', null],
  ['equatorial', '05:35:17,4', null],
])('splitCoordinatePair of the %s text %j returns %j', (kind, text, expectedTexts) => {
  expect(splitCoordinatePair(kind, text)).toEqual(expectedTexts)
})

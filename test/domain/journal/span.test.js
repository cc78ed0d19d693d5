import { fitSpanToRange, parseSpan } from '../../../domain/journal/span.js'

test.each([
  [['100', '1500'], 100, 1500],
  [['1420,4', ' 1420.5 '], 1420.4, 1420.5],
  [['1,400', '1 440 MHz'], 1400, 1440],
  [['1,419.5', '1421,250'], 1419.5, 1421.25],
])('parseSpan parses %p as %d to %d MHz', (texts, minMHz, maxMHz) => {
  expect(parseSpan(texts)).toEqual({ span: { minMHz, maxMHz } })
})

test.each([
  [['', '1440'], 'empty', [true, false]],
  [['1400', 'abc'], 'format', [false, true]],
  [['99.9', '1440'], 'range', [true, false]],
  [['1400', '1500.1'], 'range', [false, true]],
  [['900', '800'], 'order', [true, true]],
  [['900', '900'], 'order', [true, true]],
  [['900', '900.09'], 'tooNarrow', [true, true]],
])('parseSpan rejects %p with "%s"', (texts, errorCode, invalidFlags) => {
  expect(parseSpan(texts)).toEqual({ errorCode, invalidFlags })
})

test('fitSpanToRange rounds outwards and stays inside the analyzer range', () => {
  expect(fitSpanToRange({ minMHz: 45, maxMHz: 869.94 })).toEqual({ minMHz: 100, maxMHz: 870 })
})

test('fitSpanToRange returns null for a range below the analyzer range', () => {
  expect(fitSpanToRange({ minMHz: 18, maxMHz: 40 })).toBeNull()
})

import { formatNumber, formatSignedNumber } from '../../../domain/journal/formatNumber.js'
import {
  formatDate,
  formatDuration,
  formatElapsedTime,
} from '../../../domain/journal/formatTime.js'
import { parseDecimal } from '../../../domain/journal/parseDecimal.js'

test.each([
  [-68.44, 1, '−68.4'],
  [-0.04, 1, '0.0'],
  [1420.0041, 3, '1420.004'],
])('formatNumber formats %d with %d decimals as "%s"', (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected)
})

test.each([
  [5.4, '+5'],
  [-5.4, '−5'],
  [0.2, '0'],
])('formatSignedNumber formats %d as "%s"', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected)
})

test('formatDate uses the UT day', () => {
  expect(formatDate('2025-05-31T23:59:59-02:00')).toBe('1 Jun 2025')
})

test.each([
  [59.9, '00:59'],
  [417, '06:57'],
  [43_261, '12:01:01'],
])('formatElapsedTime formats %d s as "%s"', (seconds, expected) => {
  expect(formatElapsedTime(seconds)).toBe(expected)
})

test.each([
  [42, '42 s'],
  [840, '14 min'],
  [3600, '1 h'],
  [6720, '1 h 52 min'],
  [273_600, '3 d 4 h'],
])('formatDuration formats %d s as "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected)
})

test.each([
  [' 1420,4 ', 1420.4],
  ['−5', -5],
  ['.5', 0.5],
  ['', null],
  ['1e3', null],
  ['1,420.4', null],
])('parseDecimal parses "%s" as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected)
})

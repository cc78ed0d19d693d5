const MINUS_SIGN = '−'

/** Fixed decimals with a typographic minus. A value that rounds to zero has no sign. */
export function formatNumber(value, decimalCount = 0) {
  const magnitude = Math.abs(value).toFixed(decimalCount)
  return value < 0 && Number(magnitude) !== 0 ? MINUS_SIGN + magnitude : magnitude
}

/** As formatNumber, with "+" before a positive value. */
export function formatSignedNumber(value, decimalCount = 0) {
  const text = formatNumber(value, decimalCount)
  return Number(text) > 0 ? `+${text}` : text
}

/** "1400–1440" or "1419.25–1421.6": up to `maxDecimalCount` decimals, without trailing zeros. */
export function formatFrequencyRange({ minMHz, maxMHz }, maxDecimalCount = 3) {
  const roundFrequency = (frequencyMHz) => Number(frequencyMHz.toFixed(maxDecimalCount))
  return `${roundFrequency(minMHz)}–${roundFrequency(maxMHz)}`
}

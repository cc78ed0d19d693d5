const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/

/** Replaces Unicode dashes with "-" and the decimal comma with ".", and trims the text. */
export function normalizeNumericText(text) {
  return text
    .replace(/[−–—‐‑]/g, '-')
    .replace(/,/g, '.')
    .trim()
}

/** Parses a typed decimal number. Returns null for any other text, including "" and "1e3". */
export function parseDecimal(text) {
  const normalizedText = normalizeNumericText(text)
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null
}

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/

/** Removes outer whitespace, and the zero-width and direction marks that pasted text can carry. */
export function removeInvisibleCharacters(text) {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '').trim()
}

/** Replaces Unicode dashes with "-" and the decimal comma with ".", and trims the text. */
export function normalizeNumericText(text) {
  return removeInvisibleCharacters(text)
    .replace(/[−–—‐‑]/g, '-')
    .replace(/,/g, '.')
}

/** Parses a typed decimal number. Returns null for any other text, including "" and "1e3". */
export function parseDecimal(text) {
  const normalizedText = normalizeNumericText(text)
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null
}

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g

// Letters that NFKD does not decompose, and the punctuation that phone keyboards substitute.
const ASCII_EQUIVALENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '−': '-',
}
const SUBSTITUTION_PATTERN = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g')

export function removeDiacritics(text) {
  return text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '')
}

/** Folds case, accents and typographic punctuation. Applied to stored text and to queries. */
export function normalizeSearchText(text) {
  return removeDiacritics(text)
    .toLowerCase()
    .replace(SUBSTITUTION_PATTERN, (character) => ASCII_EQUIVALENTS[character])
}

/** Returns the summaries that contain every word of `query`. A null `presetKind` matches all. */
export function searchSummaries(summaries, { query = '', presetKind = null }) {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean)
  return summaries.filter(
    (summary) =>
      (presetKind === null || summary.presetKind === presetKind) &&
      terms.every((term) => summary.searchText.includes(term))
  )
}

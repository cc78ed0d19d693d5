// Writes one-dimensional float32 images as defined by the FITS Standard 4.0.

const BLOCK_BYTE_COUNT = 2880
const CARD_LENGTH = 80
const KEYWORD_LENGTH = 8
const VALUE_FIELD_LENGTH = 20
const MIN_STRING_LENGTH = 8
const MAX_STRING_LENGTH = 68
const COMMENT_CHUNK_PATTERN = /.{1,72}/g
const NON_HEADER_CHARACTER_PATTERN = /[^ -~]/gu
const FLOAT32_BITPIX = -32

const padToBlocks = (byteCount) => Math.ceil(byteCount / BLOCK_BYTE_COUNT) * BLOCK_BYTE_COUNT

const toHeaderText = (text) => text.replace(NON_HEADER_CHARACTER_PATTERN, '?')

function formatString(text) {
  let quotedText = ''
  for (const character of toHeaderText(text)) {
    const quotedCharacter = character === "'" ? "''" : character
    if (quotedText.length + quotedCharacter.length > MAX_STRING_LENGTH) break
    quotedText += quotedCharacter
  }
  return `'${quotedText.padEnd(MIN_STRING_LENGTH)}'`.padEnd(VALUE_FIELD_LENGTH)
}

// A real needs a decimal point and an upper-case exponent. A double holds 15 digits exactly.
function formatReal(value) {
  const [mantissa, exponent] = String(Number(value.toPrecision(15))).split('e')
  return (mantissa.includes('.') ? mantissa : `${mantissa}.0`) + (exponent ? `E${exponent}` : '')
}

function createCard(keyword, valueText, comment) {
  const card = `${keyword.padEnd(KEYWORD_LENGTH)}= ${valueText.padStart(VALUE_FIELD_LENGTH)}`
  const commentedCard = `${card} / ${comment}`
  return (comment && commentedCard.length <= CARD_LENGTH ? commentedCard : card).padEnd(CARD_LENGTH)
}

/** A character outside printable ASCII becomes "?", and text that exceeds one card is cut. */
export function createStringCard(keyword, text, comment) {
  return createCard(keyword, formatString(text), comment)
}

export function createRealCard(keyword, value, comment) {
  return createCard(keyword, formatReal(value), comment)
}

export function createIntegerCard(keyword, value, comment) {
  return createCard(keyword, String(value), comment)
}

export function createCommentCards(text) {
  return toHeaderText(text)
    .match(COMMENT_CHUNK_PATTERN)
    .map((chunk) => `COMMENT ${chunk}`.padEnd(CARD_LENGTH))
}

function formatHeader({ cards, values }, isPrimary) {
  const axisCards = [
    createIntegerCard('BITPIX', FLOAT32_BITPIX),
    createIntegerCard('NAXIS', 1),
    createIntegerCard('NAXIS1', values.length),
  ]
  const mandatoryCards = isPrimary
    ? [createCard('SIMPLE', 'T'), ...axisCards, createCard('EXTEND', 'T')]
    : [
        createStringCard('XTENSION', 'IMAGE'),
        ...axisCards,
        createIntegerCard('PCOUNT', 0),
        createIntegerCard('GCOUNT', 1),
      ]
  const header = [...mandatoryCards, ...cards, 'END'].join('')
  return header.padEnd(padToBlocks(header.length))
}

/** `images` lists `{ cards, values }`: the primary array, then the extensions. NaN is undefined. */
export function encodeFits(images) {
  const units = images.map((image, index) => ({
    header: formatHeader(image, index === 0),
    values: image.values,
    dataByteCount: padToBlocks(image.values.length * Float32Array.BYTES_PER_ELEMENT),
  }))
  const bytes = new Uint8Array(
    units.reduce((byteCount, unit) => byteCount + unit.header.length + unit.dataByteCount, 0)
  )
  const view = new DataView(bytes.buffer)
  let offset = 0
  for (const { header, values, dataByteCount } of units) {
    for (let index = 0; index < header.length; index++) bytes[offset++] = header.charCodeAt(index)
    for (let index = 0; index < values.length; index++) {
      view.setFloat32(offset + index * Float32Array.BYTES_PER_ELEMENT, values[index])
    }
    offset += dataByteCount
  }
  return bytes
}

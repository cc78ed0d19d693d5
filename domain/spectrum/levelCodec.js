// Levels in dB as base64 text, little-endian. Spectra and the power series are float32, with NaN for
// a gap. Waterfall rows are int16 in steps of 0.01 dB, with -32768 for a gap.

import base64 from 'base64-js'

const STEPS_PER_DB = 100
const GAP_CODE = -32768

// A multiple of 3, so the encoded chunks concatenate without padding.
const CHUNK_BYTE_COUNT = 24_576

const viewBytes = ({ buffer, byteOffset, byteLength }) =>
  new Uint8Array(buffer, byteOffset, byteLength)

/** Generator that yields between chunks and returns the text. `levelsDb` is a Float32Array. */
export function* encodeFloatLevels(levelsDb) {
  const bytes = viewBytes(levelsDb)
  let text = ''
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    if (offset > 0) yield
    text += base64.fromByteArray(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT))
  }
  return text
}

export function decodeFloatLevels(text) {
  const bytes = base64.toByteArray(text)
  return new Float32Array(bytes.buffer, 0, bytes.length >> 2)
}

export function encodeQuantizedLevels(levelsDb) {
  const { round } = Math
  const codes = new Int16Array(levelsDb.length)
  for (let index = 0; index < codes.length; index++) {
    const levelDb = levelsDb[index]
    codes[index] = levelDb === levelDb ? round(levelDb * STEPS_PER_DB) : GAP_CODE
  }
  return base64.fromByteArray(viewBytes(codes))
}

export function decodeQuantizedLevels(text) {
  const bytes = base64.toByteArray(text)
  const codes = new Int16Array(bytes.buffer, 0, bytes.length >> 1)
  const levelsDb = new Float32Array(codes.length)
  for (let index = 0; index < codes.length; index++) {
    levelsDb[index] = codes[index] === GAP_CODE ? NaN : codes[index] / STEPS_PER_DB
  }
  return levelsDb
}

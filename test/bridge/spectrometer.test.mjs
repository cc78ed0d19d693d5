import assert from 'node:assert/strict'
import { test } from 'node:test'

import * as fc from 'fast-check'

import { createSpectrometer } from '../../bridge/rtlTcp/spectrometer.js'
import { assertClose, findPeakIndex } from './support/frames.mjs'
import { generateSkySamples } from './support/mockRtlTcp.mjs'

const SETTINGS = { binCount: 256, sampleRateHz: 2_560_000, frameRateHz: 2500 }

function synthesizeTone({ offsetHz, amplitude, sampleCount = 1024 }) {
  return Uint8ClampedArray.from({ length: 2 * sampleCount }, (_, index) => {
    const phase = (2 * Math.PI * offsetHz * (index >> 1)) / SETTINGS.sampleRateHz
    return 127.5 + amplitude * (index % 2 === 0 ? Math.cos(phase) : Math.sin(phase))
  })
}

const convertToDb = (power) => 10 * Math.log10(power)

for (const offsetHz of [-1_000_000, 240_000]) {
  test(`a tone ${offsetHz} Hz from the centre lands in its bin`, () => {
    const [power] = createSpectrometer(SETTINGS).addBytes(
      synthesizeTone({ offsetHz, amplitude: 50 })
    )
    assert.equal(findPeakIndex(power), 128 + offsetHz / 10_000)
  })
}

test('the spectrum of a half-scale tone sums to -6 dBFS', () => {
  const tone = synthesizeTone({ offsetHz: 243_000, amplitude: 127.5 / 2 })
  const [power] = createSpectrometer(SETTINGS).addBytes(tone)
  assertClose(convertToDb(power.reduce((sum, value) => sum + value)), -6.02, 0.05)
})

test('a tone between two bins is 50 dB down 10 bins away', () => {
  const tone = synthesizeTone({ offsetHz: 245_000, amplitude: 120 })
  const [power] = createSpectrometer(SETTINGS).addBytes(tone)
  assert.ok(convertToDb(power[152] / power[162]) > 50)
})

test('the DC offset and centre spike leave no trace', () => {
  const settings = { binCount: 2048, sampleRateHz: 2_400_000, frameRateHz: 2 }
  const samples = Buffer.concat([
    ...generateSkySamples({ ...settings, centerHz: 0, seconds: 0.51 }),
  ])
  const [power] = createSpectrometer(settings).addBytes(samples)
  const floor = power.subarray(950, 1000).reduce((sum, value) => sum + value) / 50
  for (const value of power.subarray(1014, 1035)) assertClose(convertToDb(value / floor), 0, 0.6)
})

test('chunk boundaries, between I and Q included, do not change the spectra', async () => {
  const bytes = synthesizeTone({ offsetHz: 243_000, amplitude: 50, sampleCount: 3500 })
  const expectedSpectra = createSpectrometer(SETTINGS).addBytes(bytes)
  assert.equal(expectedSpectra.length, 3)
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 3000 }), (chunkLength) => {
      const spectrometer = createSpectrometer(SETTINGS)
      const spectra = []
      for (let offset = 0; offset < bytes.length; offset += chunkLength) {
        spectra.push(...spectrometer.addBytes(bytes.subarray(offset, offset + chunkLength)))
      }
      assert.deepEqual(spectra, expectedSpectra)
    }),
    { seed: 1420 }
  )
})

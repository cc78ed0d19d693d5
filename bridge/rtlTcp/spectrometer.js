// Averaged periodograms of 8-bit I/Q samples. The Hann window keeps a strong carrier from leaking
// across the band, where it would bury a line that is a fraction of a decibel high.
import FFT from 'fft.js'

import { interpolateGaps } from '../interpolateGaps.js'

const FULL_SCALE = 127.5
// Drift of the DC offset and flicker noise widen the centre spike beyond the window's main lobe.
const CENTER_SPIKE_HALF_WIDTH_HZ = 5000
const MIN_CENTER_SPIKE_HALF_WIDTH_BINS = 2

function createHannWindow(length) {
  return Float64Array.from({ length }, (_, index) => Math.sin((Math.PI * index) / length) ** 2)
}

/**
 * Returns `{ addBytes(chunk) }`, which accepts chunks of any length and returns the spectra that
 * the chunk completed. A spectrum is linear power in ascending frequency, with the tuned frequency
 * in bin `binCount / 2`. Its sum is the mean power of the samples relative to full scale.
 */
export function createSpectrometer({ binCount, sampleRateHz, frameRateHz }) {
  const fft = new FFT(binCount)
  const hannWindow = createHannWindow(binCount)
  const windowPower = hannWindow.reduce((sum, weight) => sum + weight * weight, 0)
  const blocksPerFrame = Math.max(1, Math.round(sampleRateHz / frameRateHz / binCount))
  const powerScale = 1 / (blocksPerFrame * binCount * windowPower * FULL_SCALE ** 2)
  const centerIndex = binCount / 2
  const spikeHalfWidthBins = Math.max(
    MIN_CENTER_SPIKE_HALF_WIDTH_BINS,
    Math.round((CENTER_SPIKE_HALF_WIDTH_HZ * binCount) / sampleRateHz)
  )

  const block = new Uint8Array(2 * binCount)
  const input = new Float64Array(2 * binCount)
  const output = new Float64Array(2 * binCount)
  const powerSum = new Float64Array(binCount)
  let blockLength = 0
  let blockCount = 0

  function accumulateBlock() {
    let sumI = 0
    let sumQ = 0
    for (let index = 0; index < binCount; index++) {
      sumI += block[2 * index]
      sumQ += block[2 * index + 1]
    }
    const offsetI = sumI / binCount
    const offsetQ = sumQ / binCount
    for (let index = 0; index < binCount; index++) {
      input[2 * index] = (block[2 * index] - offsetI) * hannWindow[index]
      input[2 * index + 1] = (block[2 * index + 1] - offsetQ) * hannWindow[index]
    }
    fft.transform(output, input)
    for (let index = 0; index < binCount; index++) {
      const real = output[2 * index]
      const imaginary = output[2 * index + 1]
      powerSum[index] += real * real + imaginary * imaginary
    }
    blockCount += 1
  }

  function finishSpectrum() {
    // The FFT puts the negative frequencies in its upper half.
    const power = powerSum.map(
      (_, index) => powerScale * powerSum[(index + centerIndex) % binCount]
    )
    power.fill(NaN, centerIndex - spikeHalfWidthBins, centerIndex + spikeHalfWidthBins + 1)
    interpolateGaps(power)
    powerSum.fill(0)
    blockCount = 0
    return power
  }

  return {
    addBytes(chunk) {
      const spectra = []
      let chunkOffset = 0
      while (chunkOffset < chunk.length) {
        const part = chunk.subarray(chunkOffset, chunkOffset + block.length - blockLength)
        block.set(part, blockLength)
        blockLength += part.length
        chunkOffset += part.length
        if (blockLength < block.length) break
        blockLength = 0
        accumulateBlock()
        if (blockCount === blocksPerFrame) spectra.push(finishSpectrum())
      }
      return spectra
    },
  }
}

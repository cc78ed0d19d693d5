// Building blocks of the synthesized signals.

const FWHM_PER_SIGMA = 2 * Math.sqrt(2 * Math.LN2)

function hashInteger(value) {
  const mixed = Math.imul(value ^ (value >>> 16), 0x45d9f3b)
  const remixed = Math.imul(mixed ^ (mixed >>> 16), 0x45d9f3b)
  return (remixed ^ (remixed >>> 16)) >>> 0
}

/** Returns a generator whose sequence depends only on the integer `seeds`. */
export function createRandom(...seeds) {
  let counter = seeds.reduce((hash, seed) => hashInteger(hash + (seed | 0) + 1), 0)

  /** Uniform in the open interval (0, 1). */
  function getUniform() {
    counter = (counter + 0x9e3779b9) | 0
    return (hashInteger(counter) + 0.5) / 2 ** 32
  }

  /** Standard normal, by the Box-Muller transform. */
  function getNormal() {
    return Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform())
  }

  return { getUniform, getNormal }
}

/** A Gaussian with a peak of 1 and a full width at half maximum of `width`. */
export function evaluateGaussian(offset, width) {
  const sigmaOffset = (offset * FWHM_PER_SIGMA) / width
  return Math.exp(-0.5 * sigmaOffset * sigmaOffset)
}

export function convertDbToRatio(valueDb) {
  return 10 ** (valueDb / 10)
}

/** Builds a SpectrumFrame from `getPowerDb(frequencyMHz, binIndex)`, rounded to 0.01 dB. */
export function buildFrame(timeMs, { startMHz, stepMHz, binCount }, getPowerDb) {
  const powerDb = []
  for (let binIndex = 0; binIndex < binCount; binIndex++) {
    powerDb.push(Math.round(100 * getPowerDb(startMHz + binIndex * stepMHz, binIndex)) / 100)
  }
  return { t: new Date(timeMs).toISOString(), startMHz, stepMHz, powerDb }
}

import { HYDROGEN_REST_MHZ } from '../lineTable.js'
import { computeQuantile } from '../statistics.js'

const FLOOR_SAMPLE_COUNT = 256
const FLOOR_HALF_WIDTH_MHZ = 1.2
// Below the median, because a line can fill half of the frequencies around it.
const FLOOR_QUANTILE = 0.25

/** `segment` minus the nearest reference bin, in dB. NaN where the reference has no bin. */
function subtractFromSegment({ startMHz, stepMHz, powerDb }, reference) {
  const differenceDb = new Float32Array(powerDb.length).fill(NaN)
  for (const referenceSegment of reference) {
    const referenceDb = referenceSegment.powerDb
    const binRatio = stepMHz / referenceSegment.stepMHz
    // Position of bin 0 from the reference's lower edge, in reference bins.
    const offset = (startMHz - referenceSegment.startMHz) / referenceSegment.stepMHz + 0.5
    const firstIndex = Math.max(0, Math.ceil(-offset / binRatio))
    const endIndex = Math.min(powerDb.length, Math.ceil((referenceDb.length - offset) / binRatio))
    for (let index = firstIndex; index < endIndex; index++) {
      differenceDb[index] = powerDb[index] - referenceDb[(offset + index * binRatio) | 0]
    }
  }
  return { startMHz, stepMHz, powerDb: differenceDb }
}

function measureFloor(spectrum, minMHz, maxMHz) {
  const samplesDb = []
  for (const { startMHz, stepMHz, powerDb } of spectrum) {
    const firstIndex = Math.max(0, Math.ceil((minMHz - startMHz) / stepMHz))
    const endIndex = Math.min(powerDb.length, (maxMHz - startMHz) / stepMHz)
    const stride = Math.max(1, Math.floor((endIndex - firstIndex) / FLOOR_SAMPLE_COUNT))
    for (let index = firstIndex; index < endIndex; index += stride) samplesDb.push(powerDb[index])
  }
  return computeQuantile(samplesDb, FLOOR_QUANTILE)
}

/**
 * `spectrum` minus `reference` in dB, or null when they share no frequency. The ground is hotter
 * than the sky, so the difference is shifted to put its floor (around H I, if covered) at 0 dB.
 */
export function subtractReference(spectrum, reference) {
  const difference = spectrum.map((segment) => subtractFromSegment(segment, reference))
  const lineFloorDb = measureFloor(
    difference,
    HYDROGEN_REST_MHZ - FLOOR_HALF_WIDTH_MHZ,
    HYDROGEN_REST_MHZ + FLOOR_HALF_WIDTH_MHZ
  )
  const floorDb = Number.isNaN(lineFloorDb) ? measureFloor(difference, 0, Infinity) : lineFloorDb
  if (Number.isNaN(floorDb)) return null
  for (const { powerDb } of difference) {
    for (let index = 0; index < powerDb.length; index++) powerDb[index] -= floorDb
  }
  return difference
}

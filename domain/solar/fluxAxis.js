import { extent } from 'd3-array'

import { FLARE_CLASSES } from './flareClass.js'

const MIN_DECADE_COUNT = 2
const MARGIN_DECADES = 0.25

// Class X has no upper limit, so its next decade is labelled by multiplier.
const AXIS_LEVELS = [...FLARE_CLASSES, { letter: 'X10', minFlux: 1e-3 }]

/**
 * The log10 axis for `samples`, which must not be empty: `{ domain: [min, max], levels }`. It runs
 * from the class that holds the lowest flux to the class above the highest. Each level is
 * `{ logFlux, label }`, the lower limit of a class.
 */
export function computeFluxAxis(samples) {
  const [minLogFlux, maxLogFlux] = extent(samples, ({ flux }) => Math.log10(flux))
  const lowestDecade = Math.floor(minLogFlux + MARGIN_DECADES / 2)
  const highestDecade = Math.max(Math.ceil(maxLogFlux), lowestDecade + MIN_DECADE_COUNT)
  const levels = AXIS_LEVELS.map(({ letter, minFlux }) => ({
    logFlux: Math.round(Math.log10(minFlux)),
    label: letter,
  }))
  return {
    domain: [lowestDecade - MARGIN_DECADES, highestDecade + MARGIN_DECADES],
    levels: levels.filter(({ logFlux }) => logFlux >= lowestDecade && logFlux <= highestDecade),
  }
}

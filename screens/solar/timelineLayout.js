import { scaleLinear } from 'd3-scale'

import { AXIS_ROW_HEIGHT } from '../../components/plots/axes.js'

const GUTTER_WIDTH = 52
const FLARE_LANE_HEIGHT = 20
const RADIO_LANE_HEIGHT = 22
const OBSERVER_LANE_HEIGHT = 46

/** The height of a timeline without flux, which keeps room for the flares' tags. */
export const LANES_ONLY_HEIGHT = 156

/** Maps epoch milliseconds in `window` to x in a timeline of `width`. */
export function createTimeScale(window, width) {
  return scaleLinear([window.fromMs, window.toMs], [GUTTER_WIDTH, width]).clamp(true)
}

/** The areas of the flux and of the lanes under it, and `whole`, which spans them all. */
export function computeTimelineAreas({ width, height }) {
  const createArea = (y, areaHeight) => ({
    x: GUTTER_WIDTH,
    y,
    width: width - GUTTER_WIDTH,
    height: areaHeight,
  })
  const whole = createArea(0, height - AXIS_ROW_HEIGHT)
  const observer = createArea(whole.height - OBSERVER_LANE_HEIGHT, OBSERVER_LANE_HEIGHT)
  const radio = createArea(observer.y - RADIO_LANE_HEIGHT, RADIO_LANE_HEIGHT)
  const flares = createArea(radio.y - FLARE_LANE_HEIGHT, FLARE_LANE_HEIGHT)
  return { whole, flux: createArea(0, flares.y), flares, radio, observer }
}

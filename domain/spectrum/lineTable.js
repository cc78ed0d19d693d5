export const HYDROGEN_LINE = { lineName: 'H I', restMHz: 1420.406 }

// The OH main lines at 1665.402 and 1667.359 MHz are not searched.
export const HYDROXYL_LINE = { lineName: 'OH', restMHz: 1612.231 }

/** The H I rest frequency at the precision that velocities need. */
export const HYDROGEN_REST_MHZ = 1420.405752

/** A threshold candidate lies within this distance of a rest frequency. */
export const LINE_WINDOW_MHZ = 0.5

/** Galactic hydrogen is at least this wide. */
export const MIN_LINE_WIDTH_KHZ = 40

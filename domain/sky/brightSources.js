// J2000 positions. Each `id` is also the key of the source's name and description in localization.
export const BRIGHT_SOURCES = [
  { id: 'cassiopeiaA', raDeg: 350.85, decDeg: 58.815 },
  { id: 'cygnusA', raDeg: 299.86815, decDeg: 40.73392 },
  { id: 'sagittariusA', raDeg: 266.41683, decDeg: -29.00781 },
  { id: 'taurusA', raDeg: 83.63308, decDeg: 22.0145 },
  { id: 'virgoA', raDeg: 187.70593, decDeg: 12.39112 },
  { id: 'orionNebula', raDeg: 83.82208, decDeg: -5.39111 },
]

// Catalogue positions of these extended sources differ by a few arcminutes.
const MATCH_TOLERANCE_DEG = 0.1

function isSamePosition(first, second) {
  return (
    Math.abs(first.raDeg - second.raDeg) < MATCH_TOLERANCE_DEG &&
    Math.abs(first.decDeg - second.decDeg) < MATCH_TOLERANCE_DEG
  )
}

/** The bright sources that no target points at, whatever the target's name. */
export function listUnsavedSources(targets) {
  return BRIGHT_SOURCES.filter(
    (source) => !targets.some((target) => isSamePosition(target, source))
  )
}

import { BRIGHT_SOURCES } from '../../domain/sky/brightSources.js'

export const SAMPLE_SITE = { latDeg: 48.15, lonDeg: 11.61, heightM: 520 }

export const SAMPLE_BAND = {
  id: 'sample-band',
  name: 'Hydrogen close-up',
  minMHz: 1419,
  maxMHz: 1421.3,
}

function createTarget(sourceId, name, note) {
  const { raDeg, decDeg } = BRIGHT_SOURCES.find(({ id }) => id === sourceId)
  return {
    id: `sample-${sourceId.toLowerCase()}`,
    name,
    raDeg,
    decDeg,
    defaultBandId: 'hydrogen',
    note,
  }
}

export const SAMPLE_TARGETS = {
  cygnus: createTarget('cygnusA', 'Cygnus A', 'Passes almost overhead.'),
  cassiopeia: createTarget('cassiopeiaA', 'Cassiopeia A', 'Good for checking the pointing.'),
  orion: createTarget(
    'orionNebula',
    'Orion Nebula',
    'Behind the birch until an hour before transit.'
  ),
  scutum: {
    id: 'sample-scutum',
    name: 'Scutum cloud',
    raDeg: 280.5,
    decDeg: -5.0,
    defaultBandId: 'hydrogen',
    note: 'Looks along the inner arms.',
  },
}

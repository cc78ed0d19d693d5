// The spectral keywords follow Greisen et al. (2006), "Representations of spectral coordinates".

import { MS_PER_DAY, toIsoString } from '../journal/formatTime.js'
import { removeDiacritics } from '../journal/search.js'
import { convertFrequencyToVelocity, SPEED_OF_LIGHT_KM_PER_S } from '../sky/velocity.js'
import { HYDROGEN_REST_MHZ } from '../spectrum/lineTable.js'
import {
  createCommentCards,
  createIntegerCard,
  createRealCard,
  createStringCard,
  encodeFits,
} from './fits.js'
import { roundDecimals, SITE_DECIMAL_COUNT } from './roundedSite.js'

const HZ_PER_MHZ = 1e6
const UNIX_EPOCH_MJD = 40_587
const POSITION_DECIMAL_COUNT = 4
const NON_ASCII_PATTERN = /[^ -~]/g
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g

const escapeCodeUnit = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`

function createTargetCards(targetName) {
  const escapedName = targetName.replace(NON_ASCII_PATTERN, escapeCodeUnit)
  return [
    createStringCard('OBJECT', removeDiacritics(targetName).replace(DASH_PATTERN, '-')),
    ...(escapedName === targetName ? [] : createCommentCards(`Target name: ${escapedName}`)),
  ]
}

function createTimeCards(suffix, ut) {
  return [
    createStringCard(`DATE-${suffix}`, toIsoString(ut).slice(0, -1)),
    createRealCard(`MJD-${suffix}`, UNIX_EPOCH_MJD + Date.parse(ut) / MS_PER_DAY),
  ]
}

function createPointingCards({ raDeg, decDeg, drift }) {
  // The position of a drift scan is only as precise as the rounded site.
  const decimalCount = drift ? SITE_DECIMAL_COUNT : POSITION_DECIMAL_COUNT
  const comment = drift ? '[deg] J2000, at the start of the drift scan' : '[deg] J2000'
  const equatorialCards = [
    createRealCard('RA', roundDecimals(raDeg, decimalCount) % 360, comment),
    createRealCard('DEC', roundDecimals(decDeg, decimalCount), comment),
    createStringCard('RADESYS', 'FK5'),
    createRealCard('EQUINOX', 2000),
  ]
  if (!drift) return equatorialCards
  return [
    ...equatorialCards,
    createRealCard('AZIMUTH', drift.azimuthDeg, '[deg] fixed, from north through east'),
    createRealCard('ELEVATIO', drift.altitudeDeg, '[deg] fixed'),
  ]
}

function createSiteCards({ latDeg, lonDeg }) {
  return [
    createRealCard('SITELAT', latDeg, '[deg] north, rounded'),
    createRealCard('SITELONG', lonDeg, '[deg] east, rounded'),
  ]
}

function createObservationCards({ session, endUT, integrationSeconds }) {
  return [
    ...createTargetCards(session.targetName),
    createStringCard('TIMESYS', 'UTC'),
    ...createTimeCards('OBS', session.startUT),
    ...createTimeCards('END', endUT),
    createRealCard('EXPTIME', roundDecimals(integrationSeconds, 3), '[s] integration time'),
    ...createPointingCards(session),
    ...(session.site ? createSiteCards(session.site) : []),
    createStringCard('CREATOR', 'Feedhorn'),
  ]
}

function createFrequencyCards({ startMHz, stepMHz }) {
  return [
    createStringCard('CTYPE1', 'FREQ'),
    createStringCard('CUNIT1', 'Hz'),
    createRealCard('CRPIX1', 1),
    createRealCard('CRVAL1', startMHz * HZ_PER_MHZ, 'centre of the first bin'),
    createRealCard('CDELT1', stepMHz * HZ_PER_MHZ),
    createStringCard('SPECSYS', 'TOPOCENT'),
  ]
}

// The alternate axis "V". Radio velocity is linear in frequency.
function createVelocityCards({ startMHz, stepMHz }, { isHydrogen, lsrCorrectionKmPerS }) {
  if (!isHydrogen) return []
  const restCard = createRealCard('RESTFRQ', HYDROGEN_REST_MHZ * HZ_PER_MHZ, '[Hz] H I')
  if (lsrCorrectionKmPerS === null) {
    const comment = 'No velocity axis: the LSR correction changed by more than 2 km/s.'
    return [restCard, ...createCommentCards(comment)]
  }
  return [
    restCard,
    createStringCard('CTYPE1V', 'VRAD'),
    createStringCard('CUNIT1V', 'km/s'),
    createRealCard('CRPIX1V', 1),
    createRealCard('CRVAL1V', convertFrequencyToVelocity(startMHz, lsrCorrectionKmPerS)),
    createRealCard('CDELT1V', (-SPEED_OF_LIGHT_KM_PER_S * stepMHz) / HYDROGEN_REST_MHZ),
    createStringCard('SPECSYSV', 'LSRK'),
    createRealCard('RESTFRQV', HYDROGEN_REST_MHZ * HZ_PER_MHZ),
    createRealCard(
      'VLSRCORR',
      roundDecimals(lsrCorrectionKmPerS, 3),
      '[km/s] added to topocentric velocities'
    ),
  ]
}

/** The bytes of a FITS file for the result of createSharedSpectrum, one image for each segment. */
export function encodeSpectrumFits(sharedSpectrum) {
  const { segments, differences } = sharedSpectrum
  const observationCards = createObservationCards(sharedSpectrum)
  const createImages = (spectrum, name, description) =>
    spectrum.map((segment, index) => ({
      values: segment.powerDb,
      cards: [
        createStringCard('EXTNAME', name, description),
        createIntegerCard('EXTVER', index + 1, `segment, of ${spectrum.length}`),
        createStringCard('BUNIT', 'dB', 'uncalibrated'),
        ...createFrequencyCards(segment),
        ...createVelocityCards(segment, sharedSpectrum),
        ...observationCards,
      ],
    }))
  return encodeFits([
    ...createImages(segments, 'AVERAGE', 'averaged in linear power'),
    ...createImages(differences ?? [], 'ABOVEREF', 'average minus reference, floor at 0 dB'),
  ])
}

// The New Session form as plain data. Each function returns a changed copy of `draft`.

import { formatCoordinatePair, parseCoordinatePair } from '../sky/coordinatePairs.js'
import { computeBodyPosition, computeEquatorialPosition } from '../sky/ephemeris.js'
import { BAND_ID_BY_PRESET_KIND, BUILT_IN_BANDS, getDisplaySpan } from './bands.js'
import { formatSpanTexts, parseSpan } from './span.js'

const BODY_BY_PRESET_KIND = { solar: 'sun', planetary: 'jupiter' }

export function createDraft(band) {
  const draft = {
    presetKind: 'custom',
    name: '',
    // A typed name stays when a preset or a point on the Galactic plane is chosen.
    isNameTyped: false,
    targetId: null,
    pointingKind: 'equatorial',
    equatorialTexts: ['', ''],
    horizontalTexts: ['', ''],
    // The exact position that equatorialTexts were filled from.
    filledPosition: null,
    // 'sun' or 'jupiter' until the observer overwrites the coordinates.
    body: null,
  }
  return selectBand(draft, band)
}

export function selectBand(draft, band) {
  return { ...draft, band, spanTexts: formatSpanTexts(getDisplaySpan(band)) }
}

export function typeSpan(draft, spanTexts) {
  return { ...draft, band: null, spanTexts }
}

export function typeName(draft, name) {
  return { ...draft, name, isNameTyped: name.trim() !== '' }
}

export function typeCoordinates(draft, texts) {
  if (draft.pointingKind === 'horizontal') return { ...draft, horizontalTexts: texts }
  return { ...draft, equatorialTexts: texts, body: null, targetId: null }
}

function fillPosition(draft, position) {
  return {
    ...draft,
    filledPosition: position,
    equatorialTexts: formatCoordinatePair('equatorial', position),
    body: null,
    targetId: null,
  }
}

function suggestName(draft, name) {
  return draft.isNameTyped ? draft : { ...draft, name }
}

/** Applies a preset, or leaves it with `presetKind` 'custom'. `name` is the name that it suggests. */
export function selectPreset(draft, { presetKind, name, site, timeMs }) {
  const band = BUILT_IN_BANDS.find(({ id }) => id === BAND_ID_BY_PRESET_KIND[presetKind])
  const body = BODY_BY_PRESET_KIND[presetKind]
  const presetDraft = { ...(band ? selectBand(draft, band) : draft), presetKind }

  if (body) {
    const position = computeBodyPosition(body, site, new Date(timeMs))
    return { ...suggestName(fillPosition(presetDraft, position), name), body }
  }
  if (draft.body) return suggestName(fillPosition(presetDraft, null), name)
  // A saved target or a point on the plane keeps its name.
  return draft.filledPosition ? presetDraft : suggestName(presetDraft, name)
}

export function selectPlanePoint(draft, { name, raDeg, decDeg }) {
  return suggestName(fillPosition(draft, { raDeg, decDeg }), name)
}

export function selectTarget(draft, { id, name, raDeg, decDeg, defaultBandId }, bands) {
  const band = bands.find((candidate) => candidate.id === defaultBandId)
  return {
    ...fillPosition(band ? selectBand(draft, band) : draft, { raDeg, decDeg }),
    presetKind: draft.presetKind === 'hydrogen' ? 'hydrogen' : 'custom',
    name,
    isNameTyped: false,
    targetId: id,
    pointingKind: 'equatorial',
  }
}

/** The typed `{ raDeg, decDeg }`, or `{ azimuthDeg, altitudeDeg }` for a drift scan; or null. */
export function parseDraftPointing(draft) {
  return draft.pointingKind === 'horizontal'
    ? parseCoordinatePair('horizontal', draft.horizontalTexts)
    : parseCoordinatePair('equatorial', draft.equatorialTexts, draft.filledPosition)
}

/** What blocks Start: 'name', 'pointing', 'site' or 'span'. Null when the draft is complete. */
export function findIncompletePart(draft, site) {
  if (draft.name.trim() === '') return 'name'
  if (!parseDraftPointing(draft)) return 'pointing'
  if (draft.pointingKind === 'horizontal' && !site) return 'site'
  return parseSpan(draft.spanTexts).span ? null : 'span'
}

/** The fields of the session that a complete draft starts at `timeMs`. */
export function createSessionFields(draft, site, timeMs) {
  const pointing = parseDraftPointing(draft)
  const drift = draft.pointingKind === 'horizontal' ? pointing : null

  function computeStartPosition() {
    if (drift) return computeEquatorialPosition(drift, site, new Date(timeMs))
    return draft.body ? computeBodyPosition(draft.body, site, new Date(timeMs)) : pointing
  }

  const { raDeg, decDeg } = computeStartPosition()
  return {
    targetName: draft.name.trim(),
    targetId: drift ? null : draft.targetId,
    presetKind: draft.presetKind,
    raDeg,
    decDeg,
    drift,
    ...parseSpan(draft.spanTexts).span,
    bandId: draft.band?.id ?? null,
    bandName: draft.band?.name ?? null,
  }
}

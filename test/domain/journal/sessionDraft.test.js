import { BUILT_IN_BANDS } from '../../../domain/journal/bands.js'
import {
  createDraft,
  createSessionFields,
  findIncompletePart,
  selectPreset,
  selectTarget,
  typeCoordinates,
  typeName,
  typeSpan,
} from '../../../domain/journal/sessionDraft.js'
import { computeBodyPosition, computeHorizontalPosition } from '../../../domain/sky/ephemeris.js'
import { MUNICH_SITE } from '../../fakes/fakeLocation.js'

const OPENED_MS = Date.parse('2026-07-01T10:00:00Z')
const STARTED_MS = Date.parse('2026-07-01T12:00:00Z')
const EMPTY_DRAFT = createDraft(BUILT_IN_BANDS[0])
const CYGNUS_A = {
  id: 'target1',
  name: 'Cygnus A',
  raDeg: 299.86815263,
  decDeg: 40.73391583,
  defaultBandId: 'solar-broadband',
}

const applyPreset = (draft, presetKind) =>
  selectPreset(draft, { presetKind, name: presetKind, site: MUNICH_SITE, timeMs: OPENED_MS })
const startDraft = (draft) => createSessionFields(draft, MUNICH_SITE, STARTED_MS)
const createDriftDraft = () =>
  typeCoordinates({ ...typeName(EMPTY_DRAFT, 'Drift'), pointingKind: 'horizontal' }, ['180', '60'])

test('the Solar preset stores the position of the Sun at the start, not when it was chosen', () => {
  const { raDeg, decDeg } = computeBodyPosition('sun', MUNICH_SITE, new Date(STARTED_MS))

  expect(startDraft(applyPreset(EMPTY_DRAFT, 'solar'))).toMatchObject({ raDeg, decDeg })
})

test('typed coordinates replace those of the Sun', () => {
  const draft = typeCoordinates(applyPreset(EMPTY_DRAFT, 'solar'), ['06:00:00', '+23'])

  expect(startDraft(draft)).toMatchObject({ raDeg: 90, decDeg: 23, presetKind: 'solar' })
})

test('the Planetary preset records 100–120 MHz under the name Jupiter Decametric', () => {
  expect(startDraft(applyPreset(EMPTY_DRAFT, 'planetary'))).toMatchObject({
    minMHz: 100,
    maxMHz: 120,
    bandId: 'jupiter-decametric',
    bandName: 'Jupiter Decametric',
  })
})

test('leaving the Solar preset clears the coordinates of the Sun', () => {
  const draft = applyPreset(applyPreset(EMPTY_DRAFT, 'solar'), 'hydrogen')

  expect(draft.equatorialTexts).toEqual(['', ''])
})

test('a preset keeps a typed name', () => {
  expect(applyPreset(typeName(EMPTY_DRAFT, 'Quiet Sun'), 'solar').name).toBe('Quiet Sun')
})

test('a saved target gives its exact coordinates, its id and its default band', () => {
  expect(startDraft(selectTarget(EMPTY_DRAFT, CYGNUS_A, BUILT_IN_BANDS))).toMatchObject({
    targetId: 'target1',
    targetName: 'Cygnus A',
    raDeg: CYGNUS_A.raDeg,
    decDeg: CYGNUS_A.decDeg,
    bandId: 'solar-broadband',
  })
})

test('a typed span belongs to no band', () => {
  const draft = typeSpan(applyPreset(EMPTY_DRAFT, 'solar'), ['200', '400'])

  expect(startDraft(draft)).toMatchObject({ minMHz: 200, maxMHz: 400, bandId: null })
})

test('a drift scan stores the RA and Dec that its azimuth and elevation have at the start', () => {
  const fields = startDraft(createDriftDraft())

  const pointing = computeHorizontalPosition(fields, MUNICH_SITE, new Date(STARTED_MS))
  expect(pointing.azimuthDeg).toBeCloseTo(180, 2)
  expect(pointing.altitudeDeg).toBeCloseTo(60, 2)
})

test('a drift scan is incomplete without a site', () => {
  expect(findIncompletePart(createDriftDraft(), null)).toBe('site')
})

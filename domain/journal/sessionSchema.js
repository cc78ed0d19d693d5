import * as v from 'valibot'

import { createId } from './createId.js'
import { toIsoString } from './formatTime.js'

export const MAX_TARGET_NAME_LENGTH = 60
export const NOTE_NAMES = ['equipmentNotes', 'observationNotes', 'weatherNotes']

/** Whether a session, or its summary, observes the Sun or Jupiter. */
export const isSolarSystemSession = ({ presetKind }) =>
  presetKind === 'solar' || presetKind === 'planetary'

// A session id names a directory, so it holds no separator or dot.
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/))

// Normalized to UT, because timestamps are sorted as text.
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => Number.isFinite(Date.parse(text)), 'Expected a date that exists'),
  v.transform(toIsoString)
)

export const finiteNumberSchema = v.pipe(v.number(), v.finite())
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0))

export const createRangeSchema = (min, max) =>
  v.pipe(finiteNumberSchema, v.minValue(min), v.maxValue(max))
const createNullableSchema = (schema) => v.optional(v.nullable(schema), null)

export const siteSchema = v.object({
  latDeg: createRangeSchema(-90, 90),
  lonDeg: createRangeSchema(-180, 180),
  heightM: finiteNumberSchema,
})

export const sessionSchema = v.object({
  id: idSchema,
  targetName: v.pipe(v.string(), v.nonEmpty()),
  targetId: createNullableSchema(v.string()),
  presetKind: v.picklist(['solar', 'planetary', 'hydrogen', 'custom']),
  raDeg: createRangeSchema(0, 360),
  decDeg: createRangeSchema(-90, 90),
  minMHz: finiteNumberSchema,
  maxMHz: finiteNumberSchema,
  bandId: createNullableSchema(v.string()),
  bandName: createNullableSchema(v.string()),
  site: createNullableSchema(siteSchema),
  drift: createNullableSchema(
    v.object({ azimuthDeg: finiteNumberSchema, altitudeDeg: finiteNumberSchema })
  ),
  usesReceiver: v.optional(v.boolean(), false),
  anomalyThresholdDb: v.optional(finiteNumberSchema, 6),
  status: v.picklist(['recording', 'paused', 'completed']),
  startUT: timestampSchema,
  endUT: createNullableSchema(timestampSchema),
  // Active time up to checkpointUT.
  activeSeconds: v.pipe(finiteNumberSchema, v.minValue(0)),
  checkpointUT: createNullableSchema(timestampSchema),
  pauses: v.array(v.object({ fromUT: timestampSchema, toUT: v.nullable(timestampSchema) })),
  // A long time in the background that the observer has not yet called observing or a pause.
  pendingAbsence: v.optional(
    v.nullable(v.object({ fromUT: timestampSchema, toUT: timestampSchema }))
  ),
  equipmentNotes: v.optional(v.string(), ''),
  observationNotes: v.optional(v.string(), ''),
  weatherNotes: v.optional(v.string(), ''),
  peakMHz: createNullableSchema(finiteNumberSchema),
  peakDb: createNullableSchema(finiteNumberSchema),
  anomalyCount: v.optional(countSchema, 0),
  coveredRanges: v.optional(
    v.array(v.object({ minMHz: finiteNumberSchema, maxMHz: finiteNumberSchema })),
    () => []
  ),
  sparkline: createNullableSchema(v.string()),
  lineSearchStatus: createNullableSchema(
    v.picklist(['found', 'none', 'binsTooWide', 'bandTooNarrow', 'notCovered'])
  ),
  updatedAt: timestampSchema,
})

/** A session that starts recording at `timeMs`. Throws if `fields` do not make a valid one. */
export function createSession(fields, timeMs) {
  const startUT = toIsoString(timeMs)
  return v.parse(sessionSchema, {
    ...fields,
    id: createId(),
    status: 'recording',
    startUT,
    checkpointUT: startUT,
    updatedAt: startUT,
    activeSeconds: 0,
    pauses: [],
  })
}

const sharedEventEntries = {
  id: idSchema,
  sessionId: idSchema,
  ut: timestampSchema,
  label: v.string(),
  freqMHz: createNullableSchema(finiteNumberSchema),
  updatedAt: timestampSchema,
}

export const eventSchema = v.variant('kind', [
  v.object({ ...sharedEventEntries, kind: v.literal('mark') }),
  v.object({
    ...sharedEventEntries,
    kind: v.literal('burst'),
    endUT: timestampSchema,
    minMHz: finiteNumberSchema,
    maxMHz: finiteNumberSchema,
    strengthDb: finiteNumberSchema,
  }),
])

export const candidateSchema = v.object({
  id: idSchema,
  sessionId: idSchema,
  lineName: v.picklist(['H I', 'OH']),
  method: v.picklist(['threshold', 'integrated']),
  restMHz: finiteNumberSchema,
  observedMHz: finiteNumberSchema,
  strengthDb: finiteNumberSchema,
  widthKHz: createNullableSchema(finiteNumberSchema),
  // The half-power edges of an integrated line.
  minMHz: v.optional(finiteNumberSchema),
  maxMHz: v.optional(finiteNumberSchema),
  significanceSigma: createNullableSchema(finiteNumberSchema),
  firstUT: timestampSchema,
  lastUT: timestampSchema,
  hits: countSchema,
  likelyInterference: v.optional(v.boolean(), false),
  isWidthUnresolved: v.optional(v.boolean(), false),
  isOutsideSpan: v.optional(v.boolean(), false),
})

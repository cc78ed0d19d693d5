import * as v from 'valibot'

import { finiteNumberSchema, idSchema, timestampSchema } from '../journal/sessionSchema.js'

const isFluxSample = (sample) =>
  typeof sample?.ut === 'string' &&
  Number.isFinite(Date.parse(sample.ut)) &&
  Number.isFinite(sample.flux) &&
  sample.flux > 0

// `peakUT`, `endUT` and `class` are null while a flare is in progress.
const flareSchema = v.object({
  beginUT: timestampSchema,
  peakUT: v.nullable(timestampSchema),
  endUT: v.nullable(timestampSchema),
  class: v.nullable(v.string()),
})

// `minMHz` equals `maxMHz` except in a sweep. Only a sweep has a `sweepType`.
const radioEventSchema = v.object({
  kind: v.picklist(['burst', 'sweep', 'noiseStorm']),
  beginUT: timestampSchema,
  peakUT: v.nullable(timestampSchema),
  endUT: v.nullable(timestampSchema),
  minMHz: finiteNumberSchema,
  maxMHz: finiteNumberSchema,
  peakSfu: v.nullable(finiteNumberSchema),
  sweepType: v.nullable(v.string()),
})

// `kp` is the highest 3-hourly value of the UT day.
const solarIndicesSchema = v.object({
  f107Sfu: v.nullable(finiteNumberSchema),
  sunspotNumber: v.nullable(finiteNumberSchema),
  kp: v.nullable(finiteNumberSchema),
})

export const comparisonSchema = v.object({
  sessionId: idSchema,
  fetchedAt: timestampSchema,
  stale: v.boolean(),
  xray: v.custom(
    (samples) => Array.isArray(samples) && samples.every(isFluxSample),
    'xray must be an array of { ut, flux } with flux greater than 0'
  ),
  flares: v.array(flareSchema),
  radioEvents: v.array(radioEventSchema),
  solarIndices: solarIndicesSchema,
  // The parts whose feed failed in the last successful fetch, unless already cached in full.
  missingParts: v.array(v.picklist(['flares', 'radioEvents', 'solarIndices'])),
})

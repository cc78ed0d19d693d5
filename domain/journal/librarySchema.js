import * as v from 'valibot'

import { referenceSchema } from '../spectrum/spectraSchema.js'
import {
  createRangeSchema,
  finiteNumberSchema,
  idSchema,
  siteSchema,
  timestampSchema,
} from './sessionSchema.js'
import { ANOMALY_THRESHOLD_RANGE, PREFERENCE_NAMES } from './settings.js'

const nameSchema = v.pipe(v.string(), v.nonEmpty())

const recordEntries = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema }

const targetSchema = v.object({
  ...recordEntries,
  name: nameSchema,
  raDeg: createRangeSchema(0, 360),
  decDeg: createRangeSchema(-90, 90),
  defaultBandId: v.nullable(v.string()),
  note: v.string(),
})

const bandSchema = v.pipe(
  v.object({
    ...recordEntries,
    name: nameSchema,
    minMHz: finiteNumberSchema,
    maxMHz: finiteNumberSchema,
    builtIn: v.literal(false),
  }),
  v.check(({ minMHz, maxMHz }) => minMHz < maxMHz, 'minMHz must be less than maxMHz')
)

const maskSchema = v.object({
  ...recordEntries,
  centerMHz: finiteNumberSchema,
  widthMHz: v.pipe(finiteNumberSchema, v.gtValue(0)),
})

export const LIBRARY_RECORD_SCHEMAS = {
  targets: targetSchema,
  bands: bandSchema,
  masks: maskSchema,
  references: referenceSchema,
}

export const LIBRARY_LIST_NAMES = Object.keys(LIBRARY_RECORD_SCHEMAS)

export const EMPTY_LIBRARY = Object.fromEntries(LIBRARY_LIST_NAMES.map((name) => [name, []]))

export const settingsSchema = v.object({
  defaultBandId: v.string(),
  reduceMotion: v.boolean(),
  receiverUrl: v.string(),
  anomalyThresholdDb: createRangeSchema(
    ANOMALY_THRESHOLD_RANGE.minDb,
    ANOMALY_THRESHOLD_RANGE.maxDb
  ),
  nightVision: v.boolean(),
  site: v.nullable(siteSchema),
  lastExportUT: v.nullable(timestampSchema),
  changedNames: v.array(v.picklist(PREFERENCE_NAMES)),
})

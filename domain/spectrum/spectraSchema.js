import * as v from 'valibot'

import {
  countSchema,
  finiteNumberSchema,
  idSchema,
  timestampSchema,
} from '../journal/sessionSchema.js'

// Levels are base64 text (see levelCodec.js). JSON.stringify of the same values as numbers would
// block the JavaScript thread for too long at every checkpoint.

const NON_BASE64_PATTERN = /[^A-Za-z0-9+/=]/

const positiveNumberSchema = v.pipe(finiteNumberSchema, v.gtValue(0))

const base64Schema = v.pipe(
  v.string(),
  v.check((text) => text.length % 4 === 0 && !NON_BASE64_PATTERN.test(text), 'Expected base64')
)

const getBase64Length = (byteCount) => 4 * Math.ceil(byteCount / 3)

const gridEntries = {
  startMHz: finiteNumberSchema,
  stepMHz: positiveNumberSchema,
  binCount: v.pipe(countSchema, v.minValue(1)),
}

const passbandSchema = v.object({
  minMHz: finiteNumberSchema,
  maxMHz: finiteNumberSchema,
  frameCount: finiteNumberSchema,
})

const storedSpectrumSchema = v.array(
  v.pipe(
    v.object({
      ...gridEntries,
      frameCount: positiveNumberSchema,
      isBlended: v.optional(v.boolean(), false),
      passbands: v.optional(v.array(passbandSchema)),
      powerDb: base64Schema,
    }),
    v.check(
      ({ powerDb, binCount }) => powerDb.length === getBase64Length(4 * binCount),
      'powerDb must hold binCount 32-bit values'
    )
  )
)

const waterfallSchema = v.pipe(
  v.object({
    columnEdgesMHz: v.pipe(v.array(finiteNumberSchema), v.minLength(2)),
    startMs: finiteNumberSchema,
    rowDurationMs: positiveNumberSchema,
    rows: v.array(v.nullable(base64Schema)),
  }),
  v.check(({ columnEdgesMHz, rows }) => {
    const rowLength = getBase64Length(2 * (columnEdgesMHz.length - 1))
    return rows.every((row) => row === null || row.length === rowLength)
  }, 'Each row must hold one 16-bit value for each column')
)

export const referenceSchema = v.object({
  id: idSchema,
  capturedUT: timestampSchema,
  integrationSeconds: finiteNumberSchema,
  grid: v.object(gridEntries),
  spectrum: storedSpectrumSchema,
  updatedAt: timestampSchema,
})

export const spectraSchema = v.pipe(
  v.object({
    peakHold: storedSpectrumSchema,
    average: storedSpectrumSchema,
    reference: v.nullable(referenceSchema),
    integrationSeconds: finiteNumberSchema,
    waterfall: v.nullable(waterfallSchema),
    powerSeries: v.nullable(
      v.object({ startMs: finiteNumberSchema, stepMs: positiveNumberSchema, powerDb: base64Schema })
    ),
    // Lower and upper edge of each excursion in progress, so that a resumed session does not count it again.
    excursionEdgesMHz: v.optional(v.array(finiteNumberSchema), () => []),
  }),
  v.check(
    ({ average, peakHold }) =>
      average.length === peakHold.length &&
      average.every(({ binCount }, index) => binCount === peakHold[index].binCount),
    'average and peakHold must have the same segments'
  )
)

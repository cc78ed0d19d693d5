import * as v from 'valibot'

import { createWaterfallView } from '../../../domain/spectrum/display/waterfallView.js'
import { parseFrame } from '../../../domain/spectrum/parseFrame.js'
import { spectraSchema } from '../../../domain/spectrum/spectraSchema.js'
import { createFrame } from '../../fixtures/frames.js'
import { recordFrames } from '../../support/recordFrames.js'

test('a frame whose frequencies would overflow in storage is malformed', () => {
  const frame = createFrame({ stepMHz: 5e307, binCount: 3 })
  expect(parseFrame(JSON.stringify(frame))).toEqual({ errorCode: 'invalidStep' })
})

describe.each([1e-12, 1e-9, 1e-6, 1e6, 1e9])('a frame with a stepMHz of %d', (stepMHz) => {
  const recorder = recordFrames([createFrame({ startMHz: 1420.4, stepMHz, binCount: 500 })])

  test('is stored in a readable form', () => {
    expect(v.safeParse(spectraSchema, recorder.getSpectra()).issues).toBeUndefined()
  })

  test('gives a waterfall', () => {
    const options = { presetKind: 'hydrogen', masks: [] }
    const { scale } = createWaterfallView(recorder.source.getWaterfall('recent'), options)
    expect(scale.backgroundDb[0]).toBeCloseTo(-90, 2)
  })
})

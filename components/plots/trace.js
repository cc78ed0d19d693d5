import { Skia, TileMode } from '@shopify/react-native-skia'

import { findRuns } from '../../domain/spectrum/display/traceColumns.js'
import { createColor, drawClipped, drawPath } from './shapes.js'

const ENVELOPE_OPACITY = 0.45

function addRun(builder, xs, ys, [firstIndex, lastIndex]) {
  builder.moveTo(xs[firstIndex], ys[firstIndex])
  // A single point becomes a segment of zero length, which a round cap draws as a dot.
  for (let index = Math.min(firstIndex + 1, lastIndex); index <= lastIndex; index++) {
    builder.lineTo(xs[index], ys[index])
  }
}

function drawFadingFill(painter, { area, xs, ys, runs, color, opacity }) {
  const bottom = area.y + area.height
  const shader = Skia.Shader.MakeLinearGradient(
    { x: 0, y: area.y },
    { x: 0, y: bottom },
    [createColor(color, opacity), createColor(color, 0)],
    null,
    TileMode.Clamp
  )
  const buildFill = (builder) => {
    for (const run of runs) {
      addRun(builder, xs, ys, run)
      builder.lineTo(xs[run[1]], bottom).lineTo(xs[run[0]], bottom).close()
    }
  }
  drawPath(painter, buildFill, { shader })
  shader.dispose()
}

function drawEnvelope(painter, { xs, ys, lowYs, runs, color }) {
  const buildEnvelope = (builder) => {
    for (const run of runs) {
      addRun(builder, xs, ys, run)
      for (let index = run[1]; index >= run[0]; index--) builder.lineTo(xs[index], lowYs[index])
      builder.close()
    }
  }
  drawPath(painter, buildEnvelope, { color, opacity: ENVELOPE_OPACITY })
}

/**
 * Draws a line through the points (`xs[i]`, `ys[i]`), clipped to `area`, over a fill that fades
 * downwards. A NaN in `ys` is a gap. Where one point stands for many samples, `ys` holds their
 * maximum and `lowYs` their minimum, and the range between the two is shaded.
 */
export function drawTrace(painter, options) {
  const { area, xs, ys, lowYs, opacity = 1, fillOpacity = 0.34, strokeWidth = 1.5 } = options
  const color = options.color ?? painter.colors.trace
  const runs = findRuns(ys)
  drawClipped(painter, area, () => {
    if (fillOpacity > 0) {
      drawFadingFill(painter, { area, xs, ys, runs, color, opacity: fillOpacity })
    }
    if (lowYs) drawEnvelope(painter, { xs, ys, lowYs, runs, color })
    const buildLine = (builder) => runs.forEach((run) => addRun(builder, xs, ys, run))
    drawPath(painter, buildLine, { color, opacity, strokeWidth })
  })
}

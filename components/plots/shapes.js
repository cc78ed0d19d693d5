// Drawing primitives. Coordinates are in points, and an area is `{ x, y, width, height }`.

import { ClipOp, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia'

import { PLOT_FONT_SIZE } from './usePlotFonts.js'

// Inter's capitals and digits are 0.727 em high.
const CAP_HEIGHT = PLOT_FONT_SIZE * 0.727
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 }

export function createColor(color, opacity = 1) {
  const [red, green, blue, alpha] = Skia.Color(color)
  return Float32Array.of(red, green, blue, alpha * opacity)
}

/** Calls `draw(paint)` and frees the paint. A `strokeWidth` selects a stroke instead of a fill. */
export function drawWithPaint({ color, opacity, strokeWidth, dash, shader }, draw) {
  const paint = Skia.Paint()
  paint.setAntiAlias(true)
  if (shader) paint.setShader(shader)
  if (color) paint.setColor(createColor(color, opacity))
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke)
    paint.setStrokeWidth(strokeWidth)
    paint.setStrokeJoin(StrokeJoin.Round)
    paint.setStrokeCap(dash ? StrokeCap.Butt : StrokeCap.Round)
  }
  const dashEffect = dash && Skia.PathEffect.MakeDash(dash, 0)
  if (dashEffect) paint.setPathEffect(dashEffect)
  draw(paint)
  dashEffect?.dispose()
  paint.dispose()
}

/** Draws and frees the path that `buildPath(pathBuilder)` describes. */
export function drawPath({ canvas }, buildPath, style) {
  const builder = Skia.PathBuilder.Make()
  buildPath(builder)
  const path = builder.detach()
  drawWithPaint(style, (paint) => canvas.drawPath(path, paint))
  path.dispose()
  builder.dispose()
}

export function drawLine({ canvas }, { x1, y1, x2, y2, strokeWidth = 1, ...style }) {
  drawWithPaint({ strokeWidth, ...style }, (paint) => canvas.drawLine(x1, y1, x2, y2, paint))
}

export function drawRectangle({ canvas }, { x, y, width, height, radius = 0, ...style }) {
  const roundedRectangle = { rect: { x, y, width, height }, rx: radius, ry: radius }
  drawWithPaint(style, (paint) => canvas.drawRRect(roundedRectangle, paint))
}

export function drawCircle({ canvas }, { x, y, radius, ...style }) {
  drawWithPaint(style, (paint) => canvas.drawCircle(x, y, radius, paint))
}

export function measureText({ fonts }, text, weight = 'regular') {
  const font = fonts[weight]
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0)
}

/** False when the plot font lacks one of the characters, as for emoji or Chinese. */
export function canDrawText({ fonts }, text) {
  return !fonts.regular.getGlyphIDs(text).includes(0)
}

/** Draws one line of text, centred vertically on `y`. */
export function drawText(painter, { text, x, y, align = 'left', weight = 'regular', color }) {
  const { canvas, colors, fonts } = painter
  const left = x - ALIGNMENT_FRACTIONS[align] * measureText(painter, text, weight)
  drawWithPaint({ color: color ?? colors.secondary }, (paint) =>
    canvas.drawText(text, left, y + CAP_HEIGHT / 2, paint, fonts[weight])
  )
}

/** Calls `draw()` with everything outside `area` clipped. `area.radius` rounds the corners. */
export function drawClipped({ canvas }, { x, y, width, height, radius = 0 }, draw) {
  canvas.save()
  canvas.clipRRect(
    { rect: { x, y, width, height }, rx: radius, ry: radius },
    ClipOp.Intersect,
    true
  )
  draw()
  canvas.restore()
}

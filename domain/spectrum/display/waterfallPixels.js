// Two steps turn a waterfall into pixels, so that a pinch repeats only the second.

import { MAX_COLOR_INDEX } from './colorMap.js'

// The background sits this far up the colour map, which leaves room for noise below it.
const BACKGROUND_FRACTION = 0.12
const WEIGHT_BITS = 8

/** One colour index for each cell, newest row first. */
export function computeColorIndexes(waterfall, { backgroundDb, getRowOffsetDb, topDb }) {
  const { rowCount, columnCount } = waterfall
  const maxIndex = MAX_COLOR_INDEX
  const backgroundIndex = BACKGROUND_FRACTION * maxIndex
  const indexesPerDb = (maxIndex - backgroundIndex) / topDb
  const colorIndexes = new Uint8Array(rowCount * columnCount)
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const row = waterfall.getRow(rowIndex)
    const zeroIndex = backgroundIndex - getRowOffsetDb(row) * indexesPerDb
    const rowStart = (rowCount - 1 - rowIndex) * columnCount
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const index = zeroIndex + (row[columnIndex] - backgroundDb[columnIndex]) * indexesPerDb
      // NaN fails both comparisons and keeps index 0, the gap.
      if (index >= 1) colorIndexes[rowStart + columnIndex] = index < maxIndex ? index : maxIndex
      else if (index < 1) colorIndexes[rowStart + columnIndex] = 1
    }
  }
  return colorIndexes
}

/** The fractional column number at each of `pixelCount + 1` pixel edges across the viewport. */
function computeEdgePositions({ columnEdgesMHz, columnCount }, [minMHz, maxMHz], pixelCount) {
  const positions = new Float64Array(pixelCount + 1)
  let index = 0
  for (let pixelIndex = 0; pixelIndex <= pixelCount; pixelIndex++) {
    const edgeMHz = minMHz + (pixelIndex / pixelCount) * (maxMHz - minMHz)
    while (index < columnCount - 1 && columnEdgesMHz[index + 1] <= edgeMHz) index++
    const columnWidthMHz = columnEdgesMHz[index + 1] - columnEdgesMHz[index]
    positions[pixelIndex] = index + (edgeMHz - columnEdgesMHz[index]) / columnWidthMHz
  }
  return positions
}

/**
 * RGBA pixels, `width` wide and one for each row high. A pixel that spans several columns takes
 * the brightest, so that a narrow line stays visible; between wide columns it is interpolated.
 */
export function computeWaterfallPixels({ waterfall, colorIndexes, colorTable, viewport, width }) {
  const { rowCount, columnCount } = waterfall
  const positions = computeEdgePositions(waterfall, viewport, width)
  const pixels = new Uint32Array(width * rowCount)
  const cellCount = colorIndexes.length

  function fillBrightest(pixelIndex, firstColumn, length) {
    for (let cell = firstColumn; cell < cellCount; cell += columnCount, pixelIndex += width) {
      let brightest = colorIndexes[cell]
      for (let offset = 1; offset < length; offset++) {
        if (colorIndexes[cell + offset] > brightest) brightest = colorIndexes[cell + offset]
      }
      pixels[pixelIndex] = colorTable[brightest]
    }
  }

  function fillInterpolated(pixelIndex, column, neighborOffset, weight) {
    for (let cell = column; cell < cellCount; cell += columnCount, pixelIndex += width) {
      const nearest = colorIndexes[cell]
      const neighbor = colorIndexes[cell + neighborOffset]
      const change = nearest && neighbor ? ((neighbor - nearest) * weight) >> WEIGHT_BITS : 0
      pixels[pixelIndex] = colorTable[nearest + change]
    }
  }

  for (let pixelIndex = 0; pixelIndex < width; pixelIndex++) {
    const from = positions[pixelIndex]
    const to = positions[pixelIndex + 1]
    // The columns whose centres lie in this pixel.
    const firstColumn = Math.max(0, Math.ceil(from - 0.5))
    const endColumn = Math.min(columnCount, Math.ceil(to - 0.5))
    const center = (from + to) / 2
    if (endColumn > firstColumn) {
      fillBrightest(pixelIndex, firstColumn, endColumn - firstColumn)
    } else if (center >= 0 && center < columnCount) {
      const column = Math.floor(center)
      const distance = center - column - 0.5
      const neighborColumn = Math.max(0, Math.min(columnCount - 1, column + Math.sign(distance)))
      const weight = Math.round(Math.abs(distance) * (1 << WEIGHT_BITS))
      fillInterpolated(pixelIndex, column, neighborColumn - column, weight)
    }
  }
  return pixels
}

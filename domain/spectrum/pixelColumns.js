/** Widens column `columnIndex` of `columns` to include `lowDb` to `highDb`. */
function extendColumn({ minDb, maxDb }, columnIndex, lowDb, highDb) {
  // The negated comparisons are true for an empty (NaN) column.
  if (!(minDb[columnIndex] <= lowDb)) minDb[columnIndex] = lowDb
  if (!(maxDb[columnIndex] >= highDb)) maxDb[columnIndex] = highDb
}

/** Bins at most one column wide: each column takes the extremes of the bins centred in it. */
function reduceNarrowBins(powerDb, firstEdgeBin, binsPerColumn, fromColumn, toColumn, columns) {
  const { minDb, maxDb } = columns
  const binCount = powerDb.length
  let binIndex = Math.max(0, Math.ceil(firstEdgeBin + fromColumn * binsPerColumn))
  for (let columnIndex = fromColumn; columnIndex < toColumn; columnIndex++) {
    let endPosition = firstEdgeBin + (columnIndex + 1) * binsPerColumn
    if (endPosition > binCount) endPosition = binCount
    let lowDb = Infinity
    let highDb = -Infinity
    for (; binIndex < endPosition; binIndex++) {
      const levelDb = powerDb[binIndex]
      if (levelDb < lowDb) lowDb = levelDb
      if (levelDb > highDb) highDb = levelDb
    }
    if (lowDb > highDb) continue
    // Only the first column can already hold bins, from the segment below.
    if (columnIndex === fromColumn) {
      extendColumn(columns, columnIndex, lowDb, highDb)
    } else {
      minDb[columnIndex] = lowDb
      maxDb[columnIndex] = highDb
    }
  }
}

/**
 * Bins wider than a column: the column that holds a bin's centre takes its level, and the columns
 * between two centres are interpolated, so the trace is a line through the bins.
 */
function interpolateWideBins(powerDb, firstEdgeBin, binsPerColumn, fromColumn, toColumn, columns) {
  for (let columnIndex = fromColumn; columnIndex < toColumn; columnIndex++) {
    const position = firstEdgeBin + (columnIndex + 0.5) * binsPerColumn
    const nearestIndex = Math.min(powerDb.length - 1, Math.max(0, Math.round(position)))
    const offset = position - nearestIndex
    const neighborDb = powerDb[nearestIndex + Math.sign(offset)]
    let levelDb = powerDb[nearestIndex]
    if (Math.abs(offset) > binsPerColumn / 2 && Number.isFinite(neighborDb)) {
      levelDb += (neighborDb - levelDb) * Math.abs(offset)
    }
    if (!Number.isNaN(levelDb)) extendColumn(columns, columnIndex, levelDb, levelDb)
  }
}

/**
 * Reduces `spectrum` to the lowest and highest level in each of `columnCount` equal columns from
 * `minMHz` to `maxMHz`, so a one-bin spike stays visible. An uncovered column is NaN.
 * `output`, an earlier result, is reused when it has `columnCount` columns.
 */
export function computePixelColumns(spectrum, { minMHz, maxMHz }, columnCount, output) {
  const columns =
    output?.minDb.length === columnCount
      ? output
      : { minDb: new Float32Array(columnCount), maxDb: new Float32Array(columnCount) }
  columns.minDb.fill(NaN)
  columns.maxDb.fill(NaN)

  const columnWidthMHz = (maxMHz - minMHz) / columnCount
  for (const { startMHz, stepMHz, powerDb } of spectrum) {
    const binsPerColumn = columnWidthMHz / stepMHz
    // Position of the first column's lower edge, in bins. The offset keeps a bin centred exactly
    // on minMHz inside the first column despite rounding.
    const firstEdgeBin = (minMHz - startMHz) / stepMHz - 1e-6
    const fromColumn = Math.max(0, Math.floor((-0.5 - firstEdgeBin) / binsPerColumn))
    const toColumn = Math.min(
      columnCount,
      Math.ceil((powerDb.length - 0.5 - firstEdgeBin) / binsPerColumn)
    )
    const fillColumns = binsPerColumn >= 1 ? reduceNarrowBins : interpolateWideBins
    fillColumns(powerDb, firstEdgeBin, binsPerColumn, fromColumn, toColumn, columns)
  }
  return columns
}

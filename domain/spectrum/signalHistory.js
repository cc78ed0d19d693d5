// The recorded signal against time: a waterfall of the last minutes, and a waterfall and a power
// series of the whole session, whose rows get longer as it grows.

import { getGridRange, isSameGrid } from './grid.js'
import {
  addToRows,
  coarsenToFit,
  createTimeGrid,
  getRowIndex,
  getRowLevels,
  scrollToFit,
} from './timeGrid.js'
import {
  createBinGroups,
  createColumnEdges,
  createRowRemapper,
  getColumnPowers,
} from './waterfallColumns.js'

const RECENT_ROW_COUNT = 480

// With MAX_COLUMN_COUNT, these keep the stored waterfall and power series under 400 KB.
const SESSION_ROW_COUNT = 320
const POWER_POINT_COUNT = 4096

// Columns that must grow do so by this extra part of their width, so a sweep or a drifting
// receiver causes few changes of layout.
const LAYOUT_HEADROOM = 0.25

/** The range for the columns once `frame` is included, or null when the current ones suffice. */
function findGrownRange(edgesMHz, frame, span) {
  const { minMHz, maxMHz } = getGridRange(frame)
  const lowestMHz = edgesMHz[0]
  const highestMHz = edgesMHz[edgesMHz.length - 1]
  const isBelow = minMHz + frame.stepMHz / 2 < lowestMHz
  const isAbove = maxMHz - frame.stepMHz / 2 > highestMHz
  if (!isBelow && !isAbove) return null
  const headroomMHz = (Math.max(highestMHz, maxMHz) - Math.min(lowestMHz, minMHz)) * LAYOUT_HEADROOM
  return {
    minMHz: isBelow ? Math.min(minMHz, Math.max(span.minMHz, minMHz - headroomMHz)) : lowestMHz,
    maxMHz: isAbove ? Math.max(maxMHz, Math.min(span.maxMHz, maxMHz + headroomMHz)) : highestMHz,
  }
}

/** The Waterfall of a SignalSource. `getLevels(rowIndex)` returns null for a gap row. */
export function createWaterfall(
  { columnEdgesMHz, startMs, rowDurationMs, rowCount, revision },
  getLevels
) {
  const columnCount = columnEdgesMHz.length - 1
  const gapRow = new Float32Array(columnCount).fill(NaN)
  const getRow = (rowIndex) => getLevels(rowIndex) ?? gapRow
  return { columnEdgesMHz, columnCount, rowCount, startMs, rowDurationMs, revision, getRow }
}

/** `restored` is `{ columnEdgesMHz, sessionGrid, powerGrid }` of an earlier history, or null. */
export function createSignalHistory(span, restored = null) {
  let columnEdgesMHz = restored?.columnEdgesMHz ?? null
  let sessionGrid = restored?.sessionGrid ?? null
  let powerGrid = restored?.powerGrid ?? null
  let recentGrid = null
  let layoutStepMHz = null
  // Consecutive frames of one tuning and second, which are summed and then added to the rows together.
  let batch = null
  let revision = 0
  let hasUnpublishedFrames = false
  let views = {}

  function flushBatch() {
    if (!batch) return
    scrollToFit(recentGrid, batch.timeMs, RECENT_ROW_COUNT)
    coarsenToFit(sessionGrid, batch.timeMs, SESSION_ROW_COUNT)
    coarsenToFit(powerGrid, batch.timeMs, POWER_POINT_COUNT)

    const columns = getColumnPowers(batch.binGroups, columnEdgesMHz.length - 1)
    addToRows(recentGrid, columns, batch)
    addToRows(sessionGrid, columns, batch)
    addToRows(powerGrid, { powers: [batch.powerSum], fromColumn: 0, toColumn: 1 }, batch)
    batch = null
    hasUnpublishedFrames = true
  }

  function publishRows() {
    flushBatch()
    if (!hasUnpublishedFrames) return
    hasUnpublishedFrames = false
    revision += 1
    views = {}
  }

  function setColumns(range) {
    const edgesMHz = createColumnEdges(range, layoutStepMHz)
    if (columnEdgesMHz) {
      const remapRow = createRowRemapper(columnEdgesMHz, edgesMHz)
      sessionGrid.rows = sessionGrid.rows.map(remapRow)
      recentGrid.rows = recentGrid.rows.map(remapRow)
    }
    columnEdgesMHz = edgesMHz
  }

  function fitColumns(frame) {
    layoutStepMHz ??= frame.stepMHz
    if (!columnEdgesMHz) return setColumns(getGridRange(frame))
    const grownRange = findGrownRange(columnEdgesMHz, frame, span)
    const isFiner = frame.stepMHz < layoutStepMHz / 2
    if (isFiner) layoutStepMHz = frame.stepMHz
    if (!grownRange && !isFiner) return
    setColumns(
      grownRange ?? { minMHz: columnEdgesMHz[0], maxMHz: columnEdgesMHz[columnEdgesMHz.length - 1] }
    )
  }

  /**
   * Adds a measurement from the frame monitor. `integrateFrame(binGroups)` must add the frame's power
   * to `binGroups`, as addFrameToIntegration does, and return the power series' linear value.
   */
  function addMeasurement({ frame, fromMs, timeMs }, integrateFrame) {
    const isFirstFrame = recentGrid === null
    recentGrid ??= createTimeGrid(timeMs)
    sessionGrid ??= createTimeGrid(timeMs)
    powerGrid ??= createTimeGrid(timeMs)

    const isInBatch =
      batch &&
      isSameGrid(batch.grid, frame) &&
      getRowIndex(recentGrid, batch.timeMs) === getRowIndex(recentGrid, timeMs)
    if (!isInBatch) {
      flushBatch()
      fitColumns(frame)
      batch = {
        grid: frame,
        fromMs,
        timeMs,
        frameCount: 0,
        powerSum: 0,
        binGroups: createBinGroups(frame, columnEdgesMHz),
      }
    }
    batch.powerSum += integrateFrame(batch.binGroups)
    batch.timeMs = timeMs
    batch.frameCount += 1
    if (isFirstFrame) publishRows()
  }

  function createWaterfallView(grid) {
    if (!grid) return null
    const rows = [...grid.rows]
    const layout = { ...grid, columnEdgesMHz, rowCount: rows.length, revision }
    return createWaterfall(layout, (rowIndex) => rows[rowIndex] && getRowLevels(rows[rowIndex]))
  }

  function createPowerSeriesView() {
    if (!powerGrid) return null
    const powerDb = Float32Array.from(powerGrid.rows, (row) => (row ? getRowLevels(row)[0] : NaN))
    return { startMs: powerGrid.startMs, stepMs: powerGrid.rowDurationMs, powerDb }
  }

  return {
    addMeasurement,
    publishRows,
    getWaterfall: (extent) =>
      (views[extent] ??= createWaterfallView(extent === 'recent' ? recentGrid : sessionGrid)),
    getPowerSeries: () => (views.power ??= createPowerSeriesView()),
    /** Moves the history with the device clock, so that new rows follow the existing ones. */
    shiftTime(offsetMs) {
      flushBatch()
      for (const grid of [recentGrid, sessionGrid, powerGrid]) {
        if (grid) grid.startMs += offsetMs
      }
      hasUnpublishedFrames = true
    },
  }
}

// Hooks that read a SignalSource. A live source changes in place, so each read is keyed on
// something that changes with the data.

import { useMemo } from 'react'

import { createDbRangeTracker } from '../../domain/spectrum/display/dbRange.js'
import { readSpectrumView } from '../../domain/spectrum/display/spectrumView.js'
import {
  createWaterfallView,
  reduceReferenceToColumns,
} from '../../domain/spectrum/display/waterfallView.js'

const EMPTY_DB_RANGE = [-100, -60]

export function useSpectrumView({ source, view, smoothingBinCount, revision = 0 }) {
  const reference = source?.getReference() ?? null
  return useMemo(
    () => readSpectrumView(source, view, { reference, smoothingBinCount }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- revision stands for the source's content.
    [source, view, reference, smoothingBinCount, revision]
  )
}

/** `waterfall` is the same object until its rows change, and may be null. */
export function useWaterfallView({ waterfall, reference, session, masks }) {
  const { presetKind, lineSearchStatus } = session
  const columnEdgesMHz = waterfall?.columnEdgesMHz
  const referenceDb = useMemo(
    () => reference && columnEdgesMHz && reduceReferenceToColumns(reference, columnEdgesMHz),
    [reference, columnEdgesMHz]
  )
  return useMemo(
    () =>
      waterfall
        ? createWaterfallView(waterfall, { presetKind, lineSearchStatus, masks, referenceDb })
        : null,
    [waterfall, presetKind, lineSearchStatus, masks, referenceDb]
  )
}

/** A steady dB axis for `extent`. It is fitted afresh whenever `resetKey` changes. */
export function useDbRange(extent, timeMs, resetKey) {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- resetKey exists to replace the tracker.
  const followExtent = useMemo(() => createDbRangeTracker(), [resetKey])
  return extent ? followExtent(extent, timeMs) : EMPTY_DB_RANGE
}

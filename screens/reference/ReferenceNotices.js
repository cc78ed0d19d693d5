import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'

import { Notice } from '../../components/Notice.js'
import { formatDuration, MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { isSameGrid } from '../../domain/spectrum/grid.js'
import { findReferenceOnGrid } from '../../domain/spectrum/referenceCapture.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { useLibraryStore, useRecordingStore } from '../../hooks/useStores.js'

function formatDetails(t, { capturedUT, integrationSeconds }, timeMs) {
  const ageMs = timeMs - Date.parse(capturedUT)
  const duration = formatDuration(Math.max(1, integrationSeconds))
  if (ageMs < MS_PER_MINUTE) return t('details.recent', { duration })
  return t('details.older', { duration, age: formatDuration(ageMs / 1000) })
}

/** The reference in use, and an earlier one that fits the receiver's tuning when that one does not. */
export function ReferenceNotices() {
  const { t } = useTranslation('reference')
  const timeMs = useCurrentTime(MS_PER_MINUTE)
  const reference = useRecordingStore((state) => state.reference)
  const isApplied = useRecordingStore((state) => Boolean(state.source?.getReference()))
  const receiverGrid = useRecordingStore(useShallow((state) => state.getReceiverGrid()))
  const applyReference = useRecordingStore((state) => state.applyReference)
  const removeReference = useRecordingStore((state) => state.removeReference)
  const references = useLibraryStore((state) => state.references)

  const isOnGrid = reference !== null && (!receiverGrid || isSameGrid(reference.grid, receiverGrid))
  const isFitting = isOnGrid && isApplied
  const earlierReference = isOnGrid ? null : findReferenceOnGrid(references, receiverGrid)
  return (
    <>
      {reference && (
        <Notice
          tone={isFitting ? 'accent' : 'amber'}
          title={t(isFitting ? 'inUse.title' : 'retuned.title')}
          message={isFitting ? formatDetails(t, reference, timeMs) : t('retuned.message')}
          actionLabel={t('inUse.action')}
          onAction={removeReference}
        />
      )}
      {earlierReference && (
        <Notice
          icon="time-outline"
          title={t('earlier.title')}
          message={t('earlier.message', { details: formatDetails(t, earlierReference, timeMs) })}
          actionLabel={t('earlier.action')}
          onAction={() => applyReference(earlierReference)}
        />
      )}
    </>
  )
}

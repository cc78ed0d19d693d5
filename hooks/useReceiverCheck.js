import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { formatFrequencyRange } from '../domain/journal/formatNumber.js'
import { useReceiverCheckStore } from './useStores.js'

/**
 * Checks the receiver at `url` while the screen is focused; an empty `url` checks nothing.
 * Returns `{ status, stream, summary }`, where `summary` is one line for the observer.
 */
export function useReceiverCheck(url) {
  const { t } = useTranslation('receiver')
  const { status, stream, malformedFrameCount, startCheck } = useReceiverCheckStore(
    (state) => state
  )
  useFocusEffect(useCallback(() => (url ? startCheck(url) : undefined), [url, startCheck]))

  const displayedStatus = status === 'waiting' && malformedFrameCount > 0 ? 'malformed' : status
  const range = stream ? formatFrequencyRange(stream, 1) : ''
  return { status: displayedStatus, stream, summary: t(`summary.${displayedStatus}`, { range }) }
}

import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Readout } from '../../components/Readout.js'
import { formatNumber } from '../../domain/journal/formatNumber.js'
import { isBurstSession } from '../../domain/spectrum/burstEvents.js'
import { useFocusedRecordingStore } from '../../hooks/useFocusedStore.js'
import { useIsNarrow } from '../../hooks/useIsNarrow.js'
import { useLiveSession } from '../../hooks/useSessionFields.js'
import { useJournalStore } from '../../hooks/useStores.js'

const MIN_WIDTH_WITH_BURST_COUNT = 800
// Keeps a caption's line, so that the plot does not move when the first frame arrives.
const BLANK_CAPTION = '\u00a0'

/** Selecting the formatted text skips the render of a frame that changes no displayed digit. */
function useReadoutText(readoutName, decimalCount) {
  return useFocusedRecordingStore(({ readouts }) =>
    readouts[readoutName] === null ? null : formatNumber(readouts[readoutName], decimalCount)
  )
}

function PeakReadout({ isCompact }) {
  const { t } = useTranslation('live')
  const frequency = useReadoutText('peakMHz', 3)
  const level = useReadoutText('peakDb', 1)
  return (
    <Readout
      isCompact={isCompact}
      label={t('readouts.peak')}
      value={frequency}
      unit={t('readouts.megahertz')}
      caption={level === null ? BLANK_CAPTION : t('readouts.peakLevel', { level })}
      className={isCompact ? 'min-w-[124px]' : 'min-w-[152px]'}
    />
  )
}

function SignalReadout({ isCompact }) {
  const { t } = useTranslation('live')
  const signal = useReadoutText('signalDb', 1)
  const level = useReadoutText('baselineDb', 1)
  return (
    <Readout
      isCompact={isCompact}
      label={t('readouts.signal')}
      value={signal}
      unit={t('readouts.decibels')}
      caption={level === null ? BLANK_CAPTION : t('readouts.baseline', { level })}
      className={isCompact ? 'min-w-[80px]' : 'min-w-[92px]'}
    />
  )
}

function AnomalyReadout({ threshold, isCompact }) {
  const { t } = useTranslation('live')
  return (
    <Readout
      isCompact={isCompact}
      label={t('readouts.anomalies')}
      value={useReadoutText('anomalyCount', 0)}
      caption={t('readouts.threshold', { threshold })}
    />
  )
}

function BurstReadout({ sessionId }) {
  const { t } = useTranslation('live')
  const burstCount = useJournalStore(
    (state) => state.summaries.find(({ id }) => id === sessionId)?.burstCount ?? 0
  )
  return <Readout isCompact label={t('readouts.bursts')} value={String(burstCount)} />
}

/** `isInHeader` fits them into the landscape header, where a wide phone also has the burst count. */
export function LiveReadouts({ sessionId, isInHeader }) {
  const session = useLiveSession(sessionId)
  const { width, fontScale } = useWindowDimensions()
  const isCompact = useIsNarrow() || isInHeader
  const hasBurstCount =
    isInHeader && isBurstSession(session) && width / fontScale >= MIN_WIDTH_WITH_BURST_COUNT
  return (
    <View
      className={isInHeader ? 'flex-row gap-3 pr-2 pt-1' : 'flex-row justify-between gap-1 pt-1'}
    >
      <PeakReadout isCompact={isCompact} />
      <SignalReadout isCompact={isCompact} />
      <AnomalyReadout threshold={session.anomalyThresholdDb} isCompact={isCompact} />
      {hasBurstCount && <BurstReadout sessionId={sessionId} />}
    </View>
  )
}

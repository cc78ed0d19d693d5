import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Readout } from '../../components/Readout.js'
import { formatNumber } from '../../domain/journal/formatNumber.js'
import { useJournalStore, useRecordingStore } from '../../hooks/useStores.js'
import { useLiveSession } from './useLiveSession.js'

// Keeps a caption's line, so that the plot does not move when the first frame arrives.
const BLANK_CAPTION = '\u00a0'

/** Selecting the formatted text skips the render of a frame that changes no displayed digit. */
function useReadoutText(readoutName, decimalCount) {
  return useRecordingStore(({ readouts }) =>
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
      className={isCompact ? 'min-w-[124px]' : 'shrink basis-[156px]'}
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

/** `isCompact` fits them into the landscape header, which also has room for the burst count. */
export function LiveReadouts({ sessionId, isCompact }) {
  const { anomalyThresholdDb, presetKind } = useLiveSession(sessionId)
  const hasBursts = presetKind === 'solar' || presetKind === 'planetary'
  return (
    <View className={isCompact ? 'flex-row gap-4 pr-3' : 'flex-row justify-between gap-2'}>
      <PeakReadout isCompact={isCompact} />
      <SignalReadout isCompact={isCompact} />
      <AnomalyReadout threshold={anomalyThresholdDb} isCompact={isCompact} />
      {isCompact && hasBursts && <BurstReadout sessionId={sessionId} />}
    </View>
  )
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Card } from '../../components/Card.js'
import { IconButton } from '../../components/IconButton.js'
import { Readout } from '../../components/Readout.js'
import { StatusLight } from '../../components/StatusLight.js'
import { formatNumber } from '../../domain/journal/formatNumber.js'
import { useReceiverCheck } from '../../hooks/useReceiverCheck.js'
import { FramePreview } from './FramePreview.js'

const COLOR_BY_STATUS = {
  connecting: 'secondary',
  receiving: 'accent',
  waiting: 'amber',
  malformed: 'amber',
  permissionDenied: 'danger',
}

function StreamDetails({ stream: { lastFrame, framesPerSecond } }) {
  const { t } = useTranslation('receiver')
  const hasWideBins = lastFrame.stepMHz >= 1
  return (
    <>
      <FramePreview frame={lastFrame} />
      <View className="flex-row justify-between">
        <Readout isCompact label={t('stream.bins')} value={String(lastFrame.powerDb.length)} />
        <Readout
          isCompact
          label={t('stream.binWidth')}
          value={formatNumber(lastFrame.stepMHz * (hasWideBins ? 1 : 1000), 2)}
          unit={t(hasWideBins ? 'stream.megahertz' : 'stream.kilohertz')}
        />
        <Readout
          isCompact
          label={t('stream.rate')}
          value={framesPerSecond === null ? null : formatNumber(framesPerSecond, 1)}
          unit={t('stream.perSecond')}
        />
      </View>
    </>
  )
}

function CheckResult({ url, onRestart }) {
  const { t } = useTranslation('receiver')
  const { status, stream, summary } = useReceiverCheck(url)
  const hasAdvice = !stream && status !== 'connecting'
  return (
    <Card>
      <View className="flex-row items-center gap-2 pl-3.5">
        <StatusLight color={COLOR_BY_STATUS[status]} isActive={status !== 'permissionDenied'} />
        <AppText variant="strong" className="flex-1 py-2" aria-live="polite">
          {summary}
        </AppText>
        <IconButton icon="refresh" color="secondary" label={t('checkAgain')} onPress={onRestart} />
      </View>
      {status !== 'connecting' && (
        <View className="gap-3 px-3.5 pb-3.5">
          {stream && <StreamDetails stream={stream} />}
          {hasAdvice && (
            <AppText variant="small" color="secondary">
              {t(`advice.${status}`)}
            </AppText>
          )}
        </View>
      )}
    </Card>
  )
}

export function ReceiverStatusCard({ url }) {
  const [checkCount, setCheckCount] = useState(0)
  return <CheckResult key={checkCount} url={url} onRestart={() => setCheckCount(checkCount + 1)} />
}

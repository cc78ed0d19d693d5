import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { ProgressBar } from '../../components/ProgressBar.js'
import { useRecordingStore } from '../../hooks/useStores.js'

export function CaptureProgress() {
  const { t } = useTranslation('reference')
  const seconds = useRecordingStore((state) =>
    Math.floor(state.referenceCapture?.integrationSeconds ?? 0)
  )
  const targetSeconds = useRecordingStore((state) => state.referenceCapture?.targetSeconds ?? 1)
  const isReceiving = useRecordingStore((state) => state.receiverStatus === 'receiving')
  return (
    <View className="gap-2">
      <AppText variant="readout" isTabular>
        {t('capturing.progress', { seconds, targetSeconds })}
      </AppText>
      <ProgressBar fraction={seconds / targetSeconds} label={t('capturing.progressLabel')} />
      <AppText color={isReceiving ? 'secondary' : 'amber'}>
        {t(isReceiving ? 'capturing.message' : 'capturing.waiting')}
      </AppText>
    </View>
  )
}

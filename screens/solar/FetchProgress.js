import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { ProgressBar } from '../../components/ProgressBar.js'
import { useSolarStore } from '../../hooks/useStores.js'

/** Subscribes by itself, so that a progress step does not render the plot again. */
export function FetchProgress({ sessionId }) {
  const { t } = useTranslation('solar')
  const percent = useSolarStore((state) => state.entries[sessionId]?.progressPercent ?? 0)
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar fraction={percent / 100} label={t('loading.title')} />
      </View>
      <AppText variant="caption" color="secondary" isTabular className="min-w-8 text-right">
        {t('loading.percent', { percent })}
      </AppText>
    </View>
  )
}

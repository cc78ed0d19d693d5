import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { ProgressBar } from '../../components/ProgressBar.js'
import { useSolarStore } from '../../hooks/useStores.js'

/** Subscribes by itself, so that a progress step does not render the plot again. */
export function FetchProgress({ sessionId, className = '' }) {
  const { t } = useTranslation('solar')
  const percent = useSolarStore((state) => state.entries[sessionId]?.progressPercent ?? 0)
  return (
    <View className={`gap-1.5 ${className}`}>
      <ProgressBar fraction={percent / 100} label={t('loading.title')} />
      <AppText
        variant="caption"
        color="secondary"
        isTabular
        maxFontSizeMultiplier={1.15}
        className="text-center"
      >
        {t('loading.percent', { percent })}
      </AppText>
    </View>
  )
}

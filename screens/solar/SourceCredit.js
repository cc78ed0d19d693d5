import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Icon } from '../../components/Icon.js'
import { Touchable } from '../../components/Touchable.js'
import { formatDayAndMonth, formatTime } from '../../domain/journal/formatTime.js'
import { useSolarStore } from '../../hooks/useStores.js'

export function SourceCredit({ fetchedAt }) {
  const { t } = useTranslation('solar')
  const openSolarHam = useSolarStore((state) => state.openSolarHam)
  return (
    <View className="-mt-2 flex-row items-center gap-3 px-1">
      <AppText variant="caption" color="secondary" className="flex-1">
        {t('credit', { time: `${formatDayAndMonth(fetchedAt)} ${formatTime(fetchedAt)}` })}
      </AppText>
      <Touchable
        role="link"
        aria-label={t('solarHam')}
        onPress={openSolarHam}
        className="min-h-12 flex-row items-center gap-1.5"
      >
        <AppText color="accentText">{t('solarHam')}</AppText>
        <Icon name="open-outline" size={15} color="accentText" />
      </Touchable>
    </View>
  )
}

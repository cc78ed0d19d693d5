import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '../../components/Button.js'
import { useIsNarrow } from '../../hooks/useIsNarrow.js'

export function LiveControls({ isPaused, isVertical, onPause, onResume, onMarkEvent, onStop }) {
  const { t } = useTranslation('live')
  const isNarrow = useIsNarrow()
  const sharedProps = {
    isStacked: isVertical || isNarrow,
    className: isVertical ? 'flex-1' : 'grow',
  }
  return (
    <View className={isVertical ? 'w-24 gap-2' : 'flex-row gap-2'}>
      <Button
        {...sharedProps}
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'resume' : 'pause')}
        onPress={isPaused ? onResume : onPause}
      />
      <Button
        {...sharedProps}
        variant={isPaused ? 'secondary' : 'primary'}
        icon="flag"
        label={t('markEvent')}
        onPress={onMarkEvent}
      />
      <Button {...sharedProps} variant="danger" icon="stop" label={t('stop')} onPress={onStop} />
    </View>
  )
}

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatElapsedTime } from '../../domain/journal/formatTime.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { useRecordingStore } from '../../hooks/useStores.js'
import { AppText } from '../AppText.js'
import { Icon } from '../Icon.js'
import { StatusLight } from '../StatusLight.js'

/** The active time of the session in progress, beside its recording light. */
export function ElapsedTime({ status }) {
  const { t } = useTranslation()
  const getActiveSeconds = useRecordingStore((state) => state.getActiveSeconds)
  useCurrentTime(1000)
  const elapsedTime = formatElapsedTime(getActiveSeconds())
  const isPaused = status === 'paused'

  return (
    <View
      accessible
      role="timer"
      aria-label={`${t(`status.${status}`)} ${elapsedTime}`}
      className="flex-row items-center gap-1.5 px-2"
    >
      {isPaused ? (
        <Icon name="pause" size={16} color="amber" />
      ) : (
        <StatusLight color="recording" isActive />
      )}
      <AppText variant="heading" color={isPaused ? 'amber' : 'primary'} isTabular>
        {elapsedTime}
      </AppText>
    </View>
  )
}

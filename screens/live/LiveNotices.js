import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Icon } from '../../components/Icon.js'
import { useSessionPointing } from '../../components/sky/useSessionPointing.js'
import { useLiveSession } from '../../hooks/useSessionFields.js'
import { useRecordingStore } from '../../hooks/useStores.js'

function NoticeLine({ icon, children }) {
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-amber-tint px-3 py-1.5">
      <Icon name={icon} size={15} color="amber" />
      <AppText variant="caption" color="amber" maxFontSizeMultiplier={1.3} className="flex-1">
        {children}
      </AppText>
    </View>
  )
}

/** One line for each condition that affects what is being recorded. */
export function LiveNotices({ sessionId }) {
  const { t } = useTranslation('live')
  const session = useLiveSession(sessionId)
  const { horizonNotice } = useSessionPointing(session)
  const droppedFrameCount = useRecordingStore((state) => state.droppedFrameCount)
  return (
    <>
      {session.status === 'paused' && <NoticeLine icon="pause">{t('paused')}</NoticeLine>}
      {horizonNotice && <NoticeLine icon="arrow-down">{horizonNotice}</NoticeLine>}
      {droppedFrameCount > 0 && (
        <NoticeLine icon="speedometer-outline">
          {t('overload', { count: droppedFrameCount })}
        </NoticeLine>
      )}
    </>
  )
}

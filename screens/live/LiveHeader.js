import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { ScreenHeader } from '../../components/ScreenHeader.js'
import { ElapsedTime } from '../../components/session/ElapsedTime.js'
import { useSessionPointing } from '../../components/sky/useSessionPointing.js'
import { formatTimeWithSeconds } from '../../domain/journal/formatTime.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { useLiveSession } from './useLiveSession.js'

function UniversalTime() {
  const { t } = useTranslation('live')
  return (
    <AppText variant="caption" color="secondary" isTabular>
      {t('clock', { time: formatTimeWithSeconds(useCurrentTime(1000)) })}
    </AppText>
  )
}

/** Children go between the title and the elapsed time. */
export function LiveHeader({ sessionId, children }) {
  const session = useLiveSession(sessionId)
  const { pointingText } = useSessionPointing(session)
  return (
    <ScreenHeader
      title={session.targetName}
      subtitle={
        <>
          {`${pointingText} · `}
          <UniversalTime />
        </>
      }
    >
      {children}
      <ElapsedTime status={session.status} />
    </ScreenHeader>
  )
}

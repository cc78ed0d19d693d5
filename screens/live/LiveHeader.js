import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { ScreenHeader } from '../../components/ScreenHeader.js'
import { ElapsedTime } from '../../components/session/ElapsedTime.js'
import { Sheet } from '../../components/Sheet.js'
import { useSessionPointing } from '../../components/sky/useSessionPointing.js'
import { VisibilityCard } from '../../components/sky/VisibilityCard.js'
import { formatTimeWithSeconds } from '../../domain/journal/formatTime.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { useLiveSession } from '../../hooks/useSessionFields.js'

function UniversalTime() {
  const { t } = useTranslation('live')
  return (
    <AppText
      variant="caption"
      color="secondary"
      isTabular
      maxFontSizeMultiplier={1.3}
      className="px-2"
    >
      {t('clock', { time: formatTimeWithSeconds(useCurrentTime(1000)) })}
    </AppText>
  )
}

/** The title opens the target's rise, transit and set. Children go between it and the clocks. */
export function LiveHeader({ sessionId, children }) {
  const session = useLiveSession(sessionId)
  const { pointingText } = useSessionPointing(session)
  const [isPassVisible, setIsPassVisible] = useState(false)
  const { targetName, status, site, drift } = session
  const hasPass = site !== null && drift === null

  return (
    <ScreenHeader
      title={targetName}
      subtitle={pointingText}
      onTitlePress={hasPass ? () => setIsPassVisible(true) : undefined}
    >
      {children}
      <View className="items-end">
        <ElapsedTime status={status} />
        <UniversalTime />
      </View>
      <Sheet isVisible={isPassVisible} title={targetName} onClose={() => setIsPassVisible(false)}>
        <VisibilityCard subject={session} site={site} />
      </Sheet>
    </ScreenHeader>
  )
}

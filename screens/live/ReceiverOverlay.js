import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '../../components/Button.js'
import { EmptyState } from '../../components/EmptyState.js'
import { Notice } from '../../components/Notice.js'
import { formatFrequencyRange } from '../../domain/journal/formatNumber.js'
import { formatDuration } from '../../domain/journal/formatTime.js'
import { formatReceiverAddress } from '../../domain/receiver/address.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { useHasSignal } from '../../hooks/useHasSignal.js'
import { useIsLandscape } from '../../hooks/useIsLandscape.js'
import { useIsNarrow } from '../../hooks/useIsNarrow.js'
import { useLiveSession } from '../../hooks/useSessionFields.js'
import { useRecordingStore, useSettingsStore, useStores } from '../../hooks/useStores.js'

/** Returns `{ icon, title, message, shortMessage, action }` for a status other than 'receiving'. */
function useReceiverProblem(sessionId, receiverStatus) {
  const { t } = useTranslation('live')
  const navigation = useNavigation()
  const session = useLiveSession(sessionId)
  const receiverUrl = useSettingsStore((state) => state.settings.receiverUrl)
  const timeMs = useCurrentTime(1000)
  // Read on each tick of the clock, because these change with every frame.
  const { lastFrameMs, frameRange, reconnectReceiver, enableReceiver } =
    useStores().recordingStore.getState()
  const reconnectAction = {
    label: t('waiting.action'),
    icon: 'refresh',
    onPress: reconnectReceiver,
  }

  function connectReceiver() {
    enableReceiver()
    if (!receiverUrl) navigation.navigate('Receiver')
  }

  switch (receiverStatus) {
    case 'none':
      return {
        icon: 'radio-outline',
        title: t('noReceiver.title'),
        message: t('noReceiver.message'),
        action: { label: t('noReceiver.action'), icon: 'add', onPress: connectReceiver },
      }
    case 'waiting':
      return {
        icon: 'radio-outline',
        title: t('waiting.title'),
        message: t('waiting.message', { address: formatReceiverAddress(receiverUrl) }),
        shortMessage:
          lastFrameMs !== null &&
          t('waiting.lastFrame', { age: formatDuration(Math.max(0, timeMs - lastFrameMs) / 1000) }),
        action: reconnectAction,
      }
    case 'outsideSpan': {
      const message = t('outsideSpan.message', {
        frameRange: formatFrequencyRange(frameRange, 1),
        span: formatFrequencyRange(session),
      })
      return {
        icon: 'swap-horizontal',
        title: t('outsideSpan.title'),
        message,
        shortMessage: message,
      }
    }
    case 'permissionDenied':
      return {
        icon: 'lock-closed-outline',
        title: t('permissionDenied.title'),
        message: t('permissionDenied.message'),
        action: reconnectAction,
      }
  }
}

function ReceiverProblem({ sessionId, receiverStatus, isCompact }) {
  const { icon, title, message, shortMessage, action } = useReceiverProblem(
    sessionId,
    receiverStatus
  )
  const isLandscape = useIsLandscape()
  const isNarrow = useIsNarrow()
  const isExpected = receiverStatus === 'none'

  if (isCompact) {
    return (
      <View className="rounded-card bg-background">
        <Notice
          tone={isExpected ? 'neutral' : 'amber'}
          icon={icon}
          title={title}
          message={shortMessage}
          actionLabel={action?.label}
          onAction={action?.onPress}
        />
      </View>
    )
  }
  return (
    <EmptyState
      icon={isLandscape || isNarrow ? null : icon}
      iconColor={isExpected ? 'secondary' : 'amber'}
      title={title}
      message={message}
    >
      {action && <Button variant="secondary" {...action} />}
    </EmptyState>
  )
}

/** Says why no spectrum is arriving: as a card over empty axes, or as a banner under a trace. */
export function ReceiverOverlay({ sessionId }) {
  const receiverStatus = useRecordingStore((state) => state.receiverStatus)
  const hasSignal = useHasSignal()
  if (receiverStatus === 'receiving') return null
  return (
    <ReceiverProblem sessionId={sessionId} receiverStatus={receiverStatus} isCompact={hasSignal} />
  )
}

import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { EmptyState } from '../../components/EmptyState.js'
import { Sheet } from '../../components/Sheet.js'
import { Spinner } from '../../components/Spinner.js'
import { useShareStore } from '../../hooks/useStores.js'
import { ShareFormats } from './ShareFormats.js'

function ShareContent({ sessionId }) {
  const { t } = useTranslation('share')
  const status = useShareStore((state) => state.status)
  const content = useShareStore((state) => state.content)
  const openSession = useShareStore((state) => state.openSession)
  const closeSession = useShareStore((state) => state.closeSession)

  useEffect(() => {
    openSession(sessionId)
    return closeSession
  }, [sessionId, openSession, closeSession])

  if (status === 'ready') return <ShareFormats sharedSpectrum={content.sharedSpectrum} />
  if (status === 'noSpectrum') {
    return (
      <EmptyState icon="pulse" title={t('noSpectrum.title')} message={t('noSpectrum.message')} />
    )
  }
  // About as tall as the list of formats, so that the sheet does not jump.
  return (
    <View className="h-[300px] items-center justify-center gap-3">
      <Spinner />
      <AppText variant="small" color="secondary">
        {t('loading')}
      </AppText>
    </View>
  )
}

export function ShareSheet({ sessionId, isVisible, onClose }) {
  const { t } = useTranslation('share')
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('title')}>
      <ShareContent sessionId={sessionId} />
    </Sheet>
  )
}

import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button.js'
import { EmptyState } from '../../components/EmptyState.js'
import { Notice } from '../../components/Notice.js'
import { useSolarStore } from '../../hooks/useStores.js'
import { FetchProgress } from './FetchProgress.js'
import { useRetentionText } from './useRetentionText.js'

/** What a completed session without a cached comparison shows, by the `status` of its fetch. */
export function ComparisonPlaceholder({ session, status, onRetry }) {
  const { t } = useTranslation('solar')
  const openSolarHam = useSolarStore((state) => state.openSolarHam)
  const retentionText = useRetentionText(session)

  if (status === 'expired') {
    return (
      <EmptyState icon="calendar-outline" title={t('notAvailable')} message={t('expired.message')}>
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('expired.action')}
          onPress={openSolarHam}
        />
      </EmptyState>
    )
  }
  if (status === 'failed') {
    return (
      <>
        <EmptyState
          icon="cloud-offline-outline"
          iconColor="amber"
          title={t('offline.title')}
          message={t('offline.message')}
        >
          <Button variant="secondary" icon="refresh" label={t('common:retry')} onPress={onRetry} />
        </EmptyState>
        {retentionText && <Notice icon="time-outline" message={retentionText} />}
      </>
    )
  }
  return (
    <EmptyState
      icon="sunny"
      iconColor="amber"
      title={t('loading.title')}
      message={t('loading.message')}
    >
      <FetchProgress sessionId={session.id} />
    </EmptyState>
  )
}

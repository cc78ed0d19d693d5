import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/AppText.js'
import { ConfirmSheet } from '../../../components/ConfirmSheet.js'
import { formatDate, formatTime } from '../../../domain/journal/formatTime.js'
import { useBackupStore } from '../../../hooks/useStores.js'
import { CountTiles } from './CountTiles.js'
import { DetailLine } from './DetailLine.js'

function formatDateRange(firstUT, lastUT) {
  return [...new Set([formatDate(firstUT), formatDate(lastUT)])].join(' – ')
}

function listOtherContents(t, { bandCount, maskCount, referenceCount }) {
  const countedItems = Object.entries({
    bands: bandCount,
    masks: maskCount,
    references: referenceCount,
  })
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`preview.${name}`, { count }))
  return [t('preview.settings'), ...countedItems].join(', ')
}

export function RestorePreviewSheet() {
  const { t } = useTranslation('backup')
  const preview = useBackupStore((state) => (state.phase === 'preview' ? state.preview : null))
  const confirmRestore = useBackupStore((state) => state.confirmRestore)
  const dismissOperation = useBackupStore((state) => state.dismissOperation)
  if (!preview) return null

  const { createdUT, sessionCount, newSessionCount, firstStartUT, lastStartUT } = preview
  return (
    <ConfirmSheet
      isVisible
      title={t('preview.title')}
      message={t('preview.created', { date: formatDate(createdUT), time: formatTime(createdUT) })}
      confirmLabel={t('preview.confirm')}
      onConfirm={confirmRestore}
      onClose={dismissOperation}
    >
      <CountTiles
        counts={[
          { label: t('preview.sessions'), count: sessionCount },
          { label: t('preview.events'), count: preview.eventCount },
          { label: t('preview.targets'), count: preview.targetCount },
        ]}
      />
      {newSessionCount > 0 && (
        <DetailLine icon="add-circle-outline" iconColor="accentText">
          {t('preview.newSessions', { count: newSessionCount })}
        </DetailLine>
      )}
      {sessionCount > 0 && newSessionCount === 0 && (
        <DetailLine icon="checkmark-circle-outline" iconColor="accentText">
          {t('preview.noNewSessions')}
        </DetailLine>
      )}
      {sessionCount > 0 && (
        <DetailLine icon="calendar-outline">
          {t('preview.dateRange', { range: formatDateRange(firstStartUT, lastStartUT) })}
        </DetailLine>
      )}
      <DetailLine icon="options-outline">
        {t('preview.alsoIncluded', { items: listOtherContents(t, preview) })}
      </DetailLine>
      <AppText variant="small" color="secondary">
        {t('preview.mergeRule')}
      </AppText>
    </ConfirmSheet>
  )
}

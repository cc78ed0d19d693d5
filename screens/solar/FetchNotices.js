import { useTranslation } from 'react-i18next'

import { Notice } from '../../components/Notice.js'
import { formatDuration, MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'

function formatMissingParts(t, missingParts) {
  const names = missingParts.map((part) => t(`missing.parts.${part}`))
  const last = names.pop()
  return names.length === 0 ? last : t('missing.pair', { first: names.join(', '), last })
}

/** Says that the comparison is stale or has missing parts. Without `onRetry` it offers no action. */
export function FetchNotices({ comparison, onRetry }) {
  const { t } = useTranslation('solar')
  const currentTimeMs = useCurrentTime(MS_PER_MINUTE)
  const { stale, fetchedAt, missingParts } = comparison
  const ageMs = Math.max(MS_PER_MINUTE, currentTimeMs - Date.parse(fetchedAt))
  const retryProps = onRetry && { actionLabel: t('common:retry'), onAction: onRetry }
  return (
    <>
      {stale && (
        <Notice
          icon="cloud-offline-outline"
          title={t('stale.title', { age: formatDuration(ageMs / 1000) })}
          message={t('stale.message')}
          {...retryProps}
        />
      )}
      {missingParts.length > 0 && (
        <Notice
          icon="warning-outline"
          title={t('missing.title', { parts: formatMissingParts(t, missingParts) })}
          {...(!stale && retryProps)}
        />
      )}
    </>
  )
}

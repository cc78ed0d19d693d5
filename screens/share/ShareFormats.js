import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Badge } from '../../components/Badge.js'
import { ListCard } from '../../components/Card.js'
import { Notice } from '../../components/Notice.js'
import { Row, RowTile } from '../../components/Row.js'
import { Spinner } from '../../components/Spinner.js'
import { formatFrequencyRange } from '../../domain/journal/formatNumber.js'
import { formatDuration } from '../../domain/journal/formatTime.js'
import { getEnclosingRange } from '../../domain/spectrum/grid.js'
import { useShareStore } from '../../hooks/useStores.js'
import { useSessionPlotImage } from '../signal/useSessionPlotImage.js'

const ICON_BY_FORMAT = { png: 'image-outline', csv: 'grid-outline', fits: 'telescope-outline' }

function listNoteKeys({ session, isHydrogen, lsrCorrectionKmPerS }) {
  const velocityKey = lsrCorrectionKmPerS === null ? 'noVelocity' : 'velocity'
  return [isHydrogen && velocityKey, session.site && 'site', 'notes'].filter(Boolean)
}

function FormatRow({ format, isBusy, isDisabled, onPress }) {
  const { t } = useTranslation('share')
  const formatName = format.toUpperCase()
  return (
    <Row
      title={t(`formats.${format}.title`)}
      subtitle={t(`formats.${format}.subtitle`)}
      leading={
        <RowTile icon={isBusy ? null : ICON_BY_FORMAT[format]} color="accentText">
          <Spinner />
        </RowTile>
      }
      trailing={<Badge label={formatName} />}
      aria-label={t('formatLabel', { format: formatName })}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
    />
  )
}

/** The list of formats, under a description of what they hold. */
export function ShareFormats({ sharedSpectrum }) {
  const { t } = useTranslation('share')
  const activeFormat = useShareStore((state) => state.activeFormat)
  const failure = useShareStore((state) => state.failure)
  const shareFile = useShareStore((state) => state.shareFile)
  const renderPlotImage = useSessionPlotImage()
  const { session, segments, integrationSeconds } = sharedSpectrum

  function shareFormat(format) {
    shareFile(format, { dialogTitle: session.targetName, renderPlotImage })
  }

  return (
    <>
      <View className="gap-px">
        <AppText variant="strong" numberOfLines={2}>
          {session.targetName}
        </AppText>
        <AppText variant="small" color="secondary">
          {t('summary', {
            range: formatFrequencyRange(getEnclosingRange(segments), 1),
            duration: formatDuration(integrationSeconds),
          })}
        </AppText>
      </View>
      {failure && (
        <Notice
          tone="danger"
          title={t('failure.title', { format: failure.format.toUpperCase() })}
          message={t(`failure.${failure.errorCode}`)}
          actionLabel={t('failure.retry')}
          onAction={() => shareFormat(failure.format)}
        />
      )}
      <ListCard>
        {Object.keys(ICON_BY_FORMAT).map((format) => (
          <FormatRow
            key={format}
            format={format}
            isBusy={activeFormat === format}
            isDisabled={format === 'png' && !renderPlotImage}
            onPress={() => shareFormat(format)}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="secondary">
        {listNoteKeys(sharedSpectrum)
          .map((key) => t(`notes.${key}`))
          .join(' ')}
      </AppText>
    </>
  )
}

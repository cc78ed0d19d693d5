import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { Sheet } from '../../components/Sheet.js'
import { formatDuration, formatTime } from '../../domain/journal/formatTime.js'
import { useRecordingStore } from '../../hooks/useStores.js'

/** Asks, over whichever screen is open, whether a long time in the background was observing. */
export function AbsenceSheet() {
  const { t } = useTranslation('live')
  const absence = useRecordingStore((state) => state.pendingAbsence)
  const resolveAbsence = useRecordingStore((state) => state.resolveAbsence)
  if (!absence) return null

  return (
    <Sheet
      isVisible
      isDismissable={false}
      title={t('absence.title')}
      footer={['pause', 'observing'].map((answer) => (
        <Button
          key={answer}
          variant={answer === 'observing' ? 'primary' : 'secondary'}
          label={t(`absence.${answer}`)}
          onPress={() => resolveAbsence(answer)}
          className="flex-1"
        />
      ))}
    >
      <AppText color="secondary">
        {t('absence.message', {
          duration: formatDuration((Date.parse(absence.toUT) - Date.parse(absence.fromUT)) / 1000),
          from: formatTime(absence.fromUT),
          to: formatTime(absence.toUT),
        })}
      </AppText>
    </Sheet>
  )
}

import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { Sheet } from '../../components/Sheet.js'

/** The cancel button opens over Live's Stop button, so a double tap on Stop ends nothing. */
export function StopSheet({ isVisible, onStop, onClose }) {
  const { t } = useTranslation('live')
  return (
    <Sheet isVisible={isVisible} title={t('confirmStop.title')} onClose={onClose}>
      <AppText color="secondary">{t('confirmStop.message')}</AppText>
      <Button variant="destructive" icon="stop" label={t('confirmStop.confirm')} onPress={onStop} />
      <Button variant="secondary" label={t('confirmStop.cancel')} onPress={onClose} />
    </Sheet>
  )
}

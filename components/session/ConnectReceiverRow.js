import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Row, RowTile } from '../Row.js'

export function ConnectReceiverRow() {
  const { t } = useTranslation('receiver')
  const navigation = useNavigation()
  return (
    <Row
      title={t('connectTitle')}
      subtitle={t('connectHint')}
      aria-label={t('connectTitle')}
      leading={<RowTile icon="radio-outline" />}
      hasChevron
      onPress={() => navigation.navigate('Receiver')}
    />
  )
}

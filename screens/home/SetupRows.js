import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card.js'
import { Row, RowTile } from '../../components/Row.js'
import { ConnectReceiverRow } from '../../components/session/ConnectReceiverRow.js'
import { useSettingsStore } from '../../hooks/useStores.js'

/** Offers the receiver and the site until each is set. */
export function SetupRows() {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const { receiverUrl, site } = useSettingsStore((state) => state.settings)
  if (receiverUrl && site) return null

  return (
    <ListCard>
      {!receiverUrl && <ConnectReceiverRow />}
      {!site && (
        <Row
          title={t('setSite')}
          subtitle={t('setSiteHint')}
          leading={<RowTile icon="location-outline" />}
          hasChevron
          onPress={() => navigation.navigate('Site')}
        />
      )}
    </ListCard>
  )
}

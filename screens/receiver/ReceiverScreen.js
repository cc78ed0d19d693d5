import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { ListCard } from '../../components/Card.js'
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard.js'
import { Field } from '../../components/Field.js'
import { Row, RowTile } from '../../components/Row.js'
import { Screen } from '../../components/Screen.js'
import { ScreenHeader } from '../../components/ScreenHeader.js'
import { Section } from '../../components/Section.js'
import { formatReceiverAddress, parseReceiverAddress } from '../../domain/receiver/address.js'
import { useSettingsStore } from '../../hooks/useStores.js'
import { ReceiverStatusCard } from './ReceiverStatusCard.js'

const GUIDE_STEPS = ['hardware', 'bridge', 'address']

function ReceiverGuide() {
  const { t } = useTranslation('receiver')
  return (
    <Section title={t('guide.title')}>
      <ListCard>
        {GUIDE_STEPS.map((step, index) => (
          <Row
            key={step}
            title={t(`guide.${step}`)}
            subtitle={t(`guide.${step}Hint`)}
            leading={
              <RowTile>
                <AppText variant="strong" color="accentText">
                  {index + 1}
                </AppText>
              </RowTile>
            }
          />
        ))}
      </ListCard>
    </Section>
  )
}

export function ReceiverScreen({ navigation }) {
  const { t } = useTranslation('receiver')
  const receiverUrl = useSettingsStore((state) => state.settings.receiverUrl)
  const updateSettings = useSettingsStore((state) => state.updateSettings)
  const [addressText, setAddressText] = useState(formatReceiverAddress(receiverUrl))
  const [isErrorVisible, setIsErrorVisible] = useState(false)
  const isSavedRef = useRef(false)

  const { url, errorCode } = parseReceiverAddress(addressText)
  const isAddressStored = url === receiverUrl

  function storeAddress(nextUrl) {
    Keyboard.dismiss()
    updateSettings({ receiverUrl: nextUrl })
    setAddressText(formatReceiverAddress(nextUrl))
  }

  function submitAddress() {
    setIsErrorVisible(!url)
    if (url) storeAddress(url)
  }

  return (
    <Screen
      header={<ScreenHeader title={t(receiverUrl ? 'title' : 'connectTitle')} />}
      footer={
        isAddressStored ? (
          <Button label={t('common:done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button label={t('connect')} icon="radio-outline" onPress={submitAddress} />
        )
      }
    >
      <Field
        label={t('address')}
        placeholder={t('addressPlaceholder')}
        value={addressText}
        error={isErrorVisible && errorCode ? t(`errors.${errorCode}`) : null}
        onChangeText={setAddressText}
        onSubmitEditing={submitAddress}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
      />
      {isAddressStored && <ReceiverStatusCard url={receiverUrl} />}
      <ReceiverGuide />
      {receiverUrl !== '' && (
        <Button variant="danger" label={t('forget')} onPress={() => storeAddress('')} />
      )}
      <DiscardChangesGuard
        hasChanges={!isAddressStored && addressText.trim() !== ''}
        isSavedRef={isSavedRef}
      />
    </Screen>
  )
}

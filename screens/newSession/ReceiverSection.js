import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card.js'
import { Notice } from '../../components/Notice.js'
import { Row, RowTile } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { ConnectReceiverRow } from '../../components/session/ConnectReceiverRow.js'
import { SwitchRow } from '../../components/SwitchRow.js'
import { typeSpan } from '../../domain/journal/sessionDraft.js'
import {
  areSpansOverlapping,
  fitSpanToRange,
  formatSpanTexts,
  parseSpan,
} from '../../domain/journal/span.js'
import { formatReceiverAddress } from '../../domain/receiver/address.js'
import { useReceiverCheck } from '../../hooks/useReceiverCheck.js'
import { useSettingsStore } from '../../hooks/useStores.js'

function OutsideSpanNotice({ spanTexts, onChange, stream }) {
  const { t } = useTranslation('newSession')
  const { span } = parseSpan(spanTexts)
  if (!span || areSpansOverlapping(span, stream)) return null
  const fittedSpan = fitSpanToRange(stream)
  return (
    <Notice
      tone="amber"
      message={t('receiver.outsideSpan')}
      actionLabel={fittedSpan && t('receiver.useRange')}
      onAction={() => onChange((draft) => typeSpan(draft, formatSpanTexts(fittedSpan)))}
    />
  )
}

/** `onChange` receives a function from the draft to the changed draft. */
export const ReceiverSection = memo(function ReceiverSection(props) {
  const { spanTexts, onChange, isOn, onToggle } = props
  const { t } = useTranslation('newSession')
  const navigation = useNavigation()
  const receiverUrl = useSettingsStore((state) => state.settings.receiverUrl)
  const isChecking = isOn && receiverUrl !== ''
  const { status, stream, summary } = useReceiverCheck(isChecking ? receiverUrl : '')
  const isReceiving = isChecking && status === 'receiving'

  return (
    <Section title={t('receiver.title')}>
      <ListCard>
        {receiverUrl ? (
          <SwitchRow
            title={formatReceiverAddress(receiverUrl)}
            subtitle={isOn ? summary : t('receiver.off')}
            leading={<RowTile icon="radio-outline" color={isReceiving ? 'trace' : 'secondary'} />}
            isOn={isOn}
            onChange={onToggle}
          />
        ) : (
          <ConnectReceiverRow />
        )}
        {isChecking && !isReceiving && status !== 'connecting' && (
          <Row
            title={t('receiver.change')}
            hasChevron
            onPress={() => navigation.navigate('Receiver')}
          />
        )}
      </ListCard>
      {isReceiving && (
        <OutsideSpanNotice spanTexts={spanTexts} onChange={onChange} stream={stream} />
      )}
    </Section>
  )
})

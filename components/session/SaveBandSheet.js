import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { parseSpan } from '../../domain/journal/span.js'
import { useBands } from '../../hooks/useBands.js'
import { useLibraryStore } from '../../hooks/useStores.js'
import { Button } from '../Button.js'
import { Field } from '../Field.js'
import { Sheet } from '../Sheet.js'
import { SpanFields } from './SpanFields.js'

const MAX_BAND_NAME_LENGTH = 40

function BandForm({ initialSpanTexts = ['', ''], onSaved }) {
  const { t } = useTranslation('newSession')
  const saveBand = useLibraryStore((state) => state.saveBand)
  const bands = useBands()
  const [name, setName] = useState('')
  const [spanTexts, setSpanTexts] = useState(initialSpanTexts)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const isSavedRef = useRef(false)

  function findNameError() {
    const comparedName = name.trim().toLowerCase()
    if (comparedName === '') return t('saveBand.nameRequired')
    const isTaken = bands.some((band) => band.name.toLowerCase() === comparedName)
    return isTaken ? t('saveBand.nameTaken') : null
  }

  function submitBand() {
    setWasSubmitted(true)
    const { span } = parseSpan(spanTexts)
    if (findNameError() || !span || isSavedRef.current) return
    isSavedRef.current = true
    onSaved(saveBand({ name: name.trim(), ...span }))
  }

  return (
    <>
      <Field
        label={t('saveBand.name')}
        placeholder={t('saveBand.namePlaceholder')}
        value={name}
        error={wasSubmitted ? findNameError() : null}
        maxLength={MAX_BAND_NAME_LENGTH}
        onChangeText={setName}
        onSubmitEditing={submitBand}
        returnKeyType="done"
      />
      <SpanFields texts={spanTexts} onChange={setSpanTexts} isRequiredShown={wasSubmitted} />
      <Button label={t('saveBand.save')} onPress={submitBand} />
    </>
  )
}

/** Saves a span as one of the observer's own bands. `onSaved` receives the band. */
export function SaveBandSheet({ isVisible, onClose, ...formProps }) {
  const { t } = useTranslation('newSession')
  return (
    <Sheet isVisible={isVisible} title={t('saveBand.title')} onClose={onClose}>
      <BandForm {...formProps} />
    </Sheet>
  )
}

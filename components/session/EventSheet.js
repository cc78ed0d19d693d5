import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useJournalStore } from '../../hooks/useStores.js'
import { AppText } from '../AppText.js'
import { Button } from '../Button.js'
import { Field } from '../Field.js'
import { Sheet } from '../Sheet.js'
import { describeEvent } from './describeEvent.js'

function LabelField({ event, ...fieldProps }) {
  const { t } = useTranslation('sessionDetail')
  const saveEvent = useJournalStore((state) => state.saveEvent)
  const [label, setLabel] = useState(event.label)

  function saveLabel(text) {
    setLabel(text)
    saveEvent(event.sessionId, { id: event.id, label: text })
  }

  return (
    <Field
      label={t('event.label')}
      placeholder={t('event.labelPlaceholder')}
      value={label}
      onChangeText={saveLabel}
      returnKeyType="done"
      {...fieldProps}
    />
  )
}

/** Labels or deletes a stored event. Every keystroke is saved, so closing it loses nothing. */
export function EventSheet({ sessionId, eventId, title, hasAutoFocus = false, onClose }) {
  const { t } = useTranslation('sessionDetail')
  const event = useJournalStore((state) =>
    state.entries[sessionId]?.events.find(({ id }) => id === eventId)
  )
  const deleteEvent = useJournalStore((state) => state.deleteEvent)
  if (!event) return null

  function handleDelete() {
    deleteEvent(sessionId, eventId)
    onClose()
  }

  return (
    <Sheet
      isVisible
      title={title ?? t(`event.unnamed.${event.kind}`)}
      onClose={onClose}
      footer={
        <>
          <Button variant="danger" label={t('event.delete')} onPress={handleDelete} />
          <Button label={t('common:done')} onPress={onClose} className="flex-1" />
        </>
      }
    >
      <AppText variant="small" color="secondary">
        {describeEvent(t, event).detail}
      </AppText>
      <LabelField event={event} autoFocus={hasAutoFocus} onSubmitEditing={onClose} />
    </Sheet>
  )
}

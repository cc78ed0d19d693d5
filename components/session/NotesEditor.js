import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { NOTE_NAMES } from '../../domain/journal/sessionSchema.js'
import { useStores } from '../../hooks/useStores.js'
import { Field } from '../Field.js'
import { SegmentedControl } from '../SegmentedControl.js'

function NoteField({ sessionId, noteName }) {
  const { t } = useTranslation('sessionDetail')
  const { journalStore } = useStores()
  const [text, setText] = useState(
    () => journalStore.getState().entries[sessionId]?.session[noteName] ?? ''
  )

  function saveText(nextText) {
    setText(nextText)
    journalStore.getState().updateSession(sessionId, { [noteName]: nextText })
  }

  return (
    <Field
      multiline
      label={t(`notes.${noteName}.label`)}
      placeholder={t(`notes.${noteName}.placeholder`)}
      value={text}
      onChangeText={saveText}
    />
  )
}

/** The three note tabs of an opened session. Every keystroke is saved. */
export function NotesEditor({ sessionId }) {
  const { t } = useTranslation('sessionDetail')
  const [noteName, setNoteName] = useState('observationNotes')
  return (
    <View className="gap-2.5">
      <SegmentedControl
        options={NOTE_NAMES.map((name) => ({ value: name, label: t(`notes.${name}.tab`) }))}
        value={noteName}
        onChange={setNoteName}
      />
      <NoteField key={noteName} sessionId={sessionId} noteName={noteName} />
    </View>
  )
}

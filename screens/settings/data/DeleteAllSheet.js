import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '../../../components/ConfirmSheet.js'
import { Field } from '../../../components/Field.js'
import { Notice } from '../../../components/Notice.js'
import { formatDate } from '../../../domain/journal/formatTime.js'
import { isInProgress } from '../../../domain/journal/summary.js'
import { useStores } from '../../../hooks/useStores.js'

function describeJournal(t, { journalStore, libraryStore, settingsStore }) {
  const { summaries } = journalStore.getState()
  const { lastExportUT } = settingsStore.getState().settings
  const message = t('deleteAll.message', {
    sessions: t('deleteAll.sessions', { count: summaries.length }),
    targets: t('deleteAll.targets', { count: libraryStore.getState().targets.length }),
  })
  return {
    message: summaries.some(isInProgress) ? `${message} ${t('deleteAll.inProgress')}` : message,
    exportStatus: lastExportUT
      ? t('deleteAll.lastExport', { date: formatDate(lastExportUT) })
      : t('deleteAll.neverExported'),
  }
}

function ConfirmationField({ onMatchChange }) {
  const { t } = useTranslation('backup')
  const [text, setText] = useState('')
  const word = t('deleteAll.word')

  function changeText(newText) {
    setText(newText)
    onMatchChange(newText.trim().toUpperCase() === word)
  }

  return (
    <Field
      label={t('deleteAll.prompt', { word })}
      value={text}
      onChangeText={changeText}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  )
}

export function DeleteAllSheet({ onExport, onClose }) {
  const { t } = useTranslation('backup')
  const stores = useStores()
  // Read once, so that the counts do not drop to zero while the deletion runs.
  const [{ message, exportStatus }] = useState(() => describeJournal(t, stores))
  const [isConfirmed, setIsConfirmed] = useState(false)

  async function deleteAllData() {
    await stores.backupStore.getState().deleteAllData()
    onClose()
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('deleteAll.question')}
      message={message}
      confirmLabel={t('deleteAll.confirm')}
      isConfirmDisabled={!isConfirmed}
      onConfirm={deleteAllData}
      onClose={onClose}
    >
      <Notice
        tone="amber"
        message={exportStatus}
        actionLabel={t('deleteAll.exportFirst')}
        onAction={onExport}
      />
      <ConfirmationField onMatchChange={setIsConfirmed} />
    </ConfirmSheet>
  )
}

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'

import { Columns } from '../../components/Columns.js'
import { ConfirmSheet } from '../../components/ConfirmSheet.js'
import { EmptyState } from '../../components/EmptyState.js'
import { IconButton } from '../../components/IconButton.js'
import { Screen } from '../../components/Screen.js'
import { ScreenHeader } from '../../components/ScreenHeader.js'
import { Section } from '../../components/Section.js'
import { NotesEditor } from '../../components/session/NotesEditor.js'
import { formatDate, formatTime } from '../../domain/journal/formatTime.js'
import { useIsLandscape } from '../../hooks/useIsLandscape.js'
import { useIsNarrow } from '../../hooks/useIsNarrow.js'
import { useSessionEntry } from '../../hooks/useSessionEntry.js'
import { useJournalStore } from '../../hooks/useStores.js'
import { ShareSheet } from '../share/ShareSheet.js'
import { StoredSignalCard } from '../signal/StoredSignalCard.js'
import { CompareFooter } from '../solar/CompareFooter.js'
import { FindingsSection } from './FindingsSection.js'
import { MetadataCard } from './MetadataCard.js'

/** The header's part of a summary, which a keystroke in a note leaves unchanged. */
function useHeaderSummary(sessionId) {
  return useJournalStore(
    useShallow(({ summaries }) => {
      const summary = summaries.find(({ id }) => id === sessionId)
      if (!summary) return undefined
      const { targetName, startUT, endUT } = summary
      return { targetName, startUT, endUT }
    })
  )
}

function SessionContent({ entry, children }) {
  const { t } = useTranslation('sessionDetail')
  return (
    <Columns
      first={
        <>
          <StoredSignalCard {...entry} />
          <MetadataCard session={entry.session} />
        </>
      }
      second={
        <>
          <FindingsSection {...entry} />
          <Section title={t('notes.title')}>
            <NotesEditor sessionId={entry.session.id} />
          </Section>
          {children}
        </>
      }
    />
  )
}

export function SessionDetailScreen({ navigation, route }) {
  const { t } = useTranslation('sessionDetail')
  const { sessionId } = route.params
  const summary = useHeaderSummary(sessionId)
  const deleteSession = useJournalStore((state) => state.deleteSession)
  const { entry, isLoading } = useSessionEntry(sessionId)
  const isLandscape = useIsLandscape()
  const isNarrow = useIsNarrow()
  const [openSheetName, setOpenSheetName] = useState(null)
  const closeSheet = () => setOpenSheetName(null)

  const isDeleted = summary === undefined
  useEffect(() => {
    if (isDeleted) navigation.goBack()
  }, [isDeleted, navigation])

  if (isDeleted) return <Screen header={<ScreenHeader title={t('title')} />} />

  const compareAction = entry && <CompareFooter session={entry.session} />
  const subtitle = t(isNarrow ? 'shortSubtitle' : 'subtitle', {
    date: formatDate(summary.startUT),
    from: formatTime(summary.startUT),
    to: formatTime(summary.endUT ?? summary.startUT),
  })

  return (
    <Screen
      header={
        <ScreenHeader title={summary.targetName} subtitle={subtitle}>
          <IconButton
            icon="share-outline"
            label={t('share')}
            isDisabled={!entry}
            onPress={() => setOpenSheetName('share')}
          />
          <IconButton
            icon="create-outline"
            label={t('edit')}
            isDisabled={!entry}
            onPress={() => navigation.navigate('EditSession', { sessionId })}
          />
          <IconButton
            icon="trash-outline"
            label={t('delete')}
            onPress={() => setOpenSheetName('delete')}
          />
        </ScreenHeader>
      }
      footer={!isLandscape && compareAction}
    >
      {entry && <SessionContent entry={entry}>{isLandscape && compareAction}</SessionContent>}
      {!entry && !isLoading && (
        <EmptyState
          icon="alert-circle-outline"
          iconColor="amber"
          title={t('unreadable.title')}
          message={t('unreadable.message')}
        />
      )}
      {entry && (
        <ShareSheet
          sessionId={sessionId}
          isVisible={openSheetName === 'share'}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isVisible={openSheetName === 'delete'}
        title={t('confirmDelete.title')}
        message={t('confirmDelete.message', { targetName: summary.targetName })}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={() => deleteSession(sessionId)}
        onClose={closeSheet}
      />
    </Screen>
  )
}

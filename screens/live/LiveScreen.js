import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Screen } from '../../components/Screen.js'
import { EventSheet } from '../../components/session/EventSheet.js'
import { NotesEditor } from '../../components/session/NotesEditor.js'
import { Sheet } from '../../components/Sheet.js'
import { useIsLandscape } from '../../hooks/useIsLandscape.js'
import { useJournalStore, useStores } from '../../hooks/useStores.js'
import { LiveInstrument } from '../signal/LiveInstrument.js'
import { LiveControls } from './LiveControls.js'
import { LiveHeader } from './LiveHeader.js'
import { LiveNotices } from './LiveNotices.js'
import { LiveReadouts } from './LiveReadouts.js'
import { ReceiverOverlay } from './ReceiverOverlay.js'
import { StopSheet } from './StopSheet.js'

function LiveSession({ sessionId, status }) {
  const { t } = useTranslation('live')
  const { recordingStore } = useStores()
  const isLandscape = useIsLandscape()
  const [markedEventId, setMarkedEventId] = useState(null)
  const [openSheetName, setOpenSheetName] = useState(null)
  // Only Mark Event reads the cursor here, so a drag does not render the whole screen.
  const cursorMHzRef = useRef(null)
  const isMarkingRef = useRef(false)
  const openNotes = useCallback(() => setOpenSheetName('notes'), [])
  const rememberCursor = useCallback((cursorMHz) => {
    cursorMHzRef.current = cursorMHz
  }, [])
  const closeSheet = () => setOpenSheetName(null)
  const { pauseRecording, resumeRecording, markEvent, stopRecording } = recordingStore.getState()

  function markEventOnce() {
    if (isMarkingRef.current) return
    isMarkingRef.current = true
    setMarkedEventId(markEvent(cursorMHzRef.current).id)
  }

  function closeEventSheet() {
    isMarkingRef.current = false
    setMarkedEventId(null)
  }

  const controls = (
    <LiveControls
      isPaused={status === 'paused'}
      isVertical={isLandscape}
      onPause={pauseRecording}
      onResume={resumeRecording}
      onMarkEvent={markEventOnce}
      onStop={() => setOpenSheetName('stop')}
    />
  )
  const readouts = <LiveReadouts sessionId={sessionId} isInHeader={isLandscape} />

  return (
    <Screen
      isScrollable={false}
      header={<LiveHeader sessionId={sessionId}>{isLandscape && readouts}</LiveHeader>}
      footer={!isLandscape && controls}
    >
      <View className={`flex-1 flex-row gap-3 px-4 ${isLandscape ? 'pb-1' : ''}`}>
        <View className="flex-1 gap-2">
          {!isLandscape && readouts}
          <LiveNotices sessionId={sessionId} />
          <LiveInstrument
            sessionId={sessionId}
            isLandscape={isLandscape}
            onCursorChange={rememberCursor}
            onOpenNotes={openNotes}
            overlay={<ReceiverOverlay sessionId={sessionId} />}
          />
        </View>
        {isLandscape && controls}
      </View>
      <EventSheet
        sessionId={sessionId}
        eventId={markedEventId}
        title={t('eventMarked')}
        hasAutoFocus
        onClose={closeEventSheet}
      />
      <Sheet isVisible={openSheetName === 'notes'} title={t('notes')} onClose={closeSheet}>
        <NotesEditor sessionId={sessionId} />
      </Sheet>
      <StopSheet isVisible={openSheetName === 'stop'} onStop={stopRecording} onClose={closeSheet} />
    </Screen>
  )
}

/** Shows the session in progress, and gives way to Session Detail when that is completed. */
export function LiveScreen({ navigation }) {
  const { recordingStore } = useStores()
  const [sessionId] = useState(() => recordingStore.getState().sessionId)
  const status = useJournalStore((state) => state.entries[sessionId]?.session.status)

  useEffect(() => {
    if (status === 'completed') navigation.replace('SessionDetail', { sessionId })
    else if (status === undefined) navigation.goBack()
  }, [navigation, sessionId, status])

  if (status === undefined || status === 'completed') return <Screen />
  return <LiveSession sessionId={sessionId} status={status} />
}

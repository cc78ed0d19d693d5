import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { Columns } from '../../components/Columns.js'
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard.js'
import { Notice } from '../../components/Notice.js'
import { Screen } from '../../components/Screen.js'
import { ScreenHeader } from '../../components/ScreenHeader.js'
import {
  createDraft,
  createSessionFields,
  findIncompletePart,
  selectTarget,
} from '../../domain/journal/sessionDraft.js'
import { useBands } from '../../hooks/useBands.js'
import { useSessionInProgress } from '../../hooks/useSessionInProgress.js'
import { useSingleFlight } from '../../hooks/useSingleFlight.js'
import { useLibraryStore, useSettingsStore, useStores } from '../../hooks/useStores.js'
import { BandSection } from './BandSection.js'
import { EquipmentSection } from './EquipmentSection.js'
import { PointingSection } from './PointingSection.js'
import { ReceiverSection } from './ReceiverSection.js'
import { TargetSection } from './TargetSection.js'

function useInitialDraft(targetId) {
  const { libraryStore, settingsStore } = useStores()
  const bands = useBands()
  return useState(() => {
    const { defaultBandId } = settingsStore.getState().settings
    const draft = createDraft(bands.find(({ id }) => id === defaultBandId) ?? bands[0])
    const target = libraryStore.getState().targets.find(({ id }) => id === targetId)
    return target ? selectTarget(draft, target, bands) : draft
  })
}

/** Whether leaving would lose typed text. `savedTarget` is the draft's target, if it has one. */
function hasTypedInput(draft, savedTarget) {
  const { name, isNameTyped, filledPosition, equatorialTexts, horizontalTexts } = draft
  const isPositionKept = Boolean(filledPosition || savedTarget)
  const typedTexts = isPositionKept ? horizontalTexts : [...equatorialTexts, ...horizontalTexts]
  const isNameUnsaved = isNameTyped && name.trim() !== savedTarget?.name
  return isNameUnsaved || typedTexts.some((text) => text !== '')
}

export function NewSessionScreen({ navigation, route }) {
  const { t } = useTranslation('newSession')
  const { deviceStore, recordingStore } = useStores()
  const { site, receiverUrl } = useSettingsStore((state) => state.settings)
  const sessionInProgress = useSessionInProgress()
  const [draft, setDraft] = useInitialDraft(route.params?.targetId)
  const savedTarget = useLibraryStore((state) =>
    state.targets.find(({ id }) => id === draft.targetId)
  )
  const [isReceiverOn, setIsReceiverOn] = useState(true)
  const [equipmentNotes, setEquipmentNotes] = useState('')
  const isSavedRef = useRef(false)
  const incompletePart = findIncompletePart(draft, site)

  const [startSession, isStarting] = useSingleFlight(async () => {
    await recordingStore.getState().startSession({
      ...createSessionFields(draft, site, deviceStore.getState().getCurrentTime()),
      usesReceiver: isReceiverOn && receiverUrl !== '',
      equipmentNotes,
    })
    isSavedRef.current = true
    navigation.replace('Live')
  })

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <>
          {incompletePart && (
            <AppText variant="caption" color="secondary" className="text-center">
              {t(`incomplete.${incompletePart}`)}
            </AppText>
          )}
          <Button
            label={t('start')}
            isDisabled={incompletePart !== null || sessionInProgress !== undefined}
            onPress={startSession}
          />
        </>
      }
    >
      {sessionInProgress && !isStarting && (
        <Notice
          tone="amber"
          title={t('inProgress.title')}
          message={t('inProgress.message', { targetName: sessionInProgress.targetName })}
          actionLabel={t('inProgress.action')}
          onAction={() => navigation.replace('Live')}
        />
      )}
      <Columns
        first={
          <>
            <TargetSection draft={draft} onChange={setDraft} />
            <PointingSection draft={draft} onChange={setDraft} />
          </>
        }
        second={
          <>
            <BandSection
              selectedBand={draft.band}
              spanTexts={draft.spanTexts}
              onChange={setDraft}
            />
            <ReceiverSection
              spanTexts={draft.spanTexts}
              onChange={setDraft}
              isOn={isReceiverOn}
              onToggle={setIsReceiverOn}
            />
            <EquipmentSection notes={equipmentNotes} onChange={setEquipmentNotes} />
          </>
        }
      />
      <DiscardChangesGuard hasChanges={hasTypedInput(draft, savedTarget)} isSavedRef={isSavedRef} />
    </Screen>
  )
}

import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button.js'
import { ListCard } from '../../components/Card.js'
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard.js'
import { Field } from '../../components/Field.js'
import { Screen } from '../../components/Screen.js'
import { ScreenHeader } from '../../components/ScreenHeader.js'
import { Section } from '../../components/Section.js'
import { PresetChips } from '../../components/session/PresetChips.js'
import { CoordinateFields } from '../../components/sky/CoordinateFields.js'
import { SwitchRow } from '../../components/SwitchRow.js'
import { MAX_TARGET_NAME_LENGTH } from '../../domain/journal/sessionSchema.js'
import { formatCoordinatePair, parseCoordinatePair } from '../../domain/sky/coordinatePairs.js'
import { getSessionPosition } from '../../domain/sky/sessionSky.js'
import { formatSite } from '../../domain/sky/site.js'
import { useFormDraft } from '../../hooks/useFormDraft.js'
import { useSettingsStore, useStores } from '../../hooks/useStores.js'

/** The changes that point `session` at `pointing`. A drift scan's RA and Dec follow from it. */
function getPointingChanges(session, pointing, site) {
  if (!session.drift) return { ...pointing, site }
  const changes = { drift: pointing, site }
  return { ...changes, ...getSessionPosition(changes, Date.parse(session.startUT)) }
}

export function EditSessionScreen({ navigation, route }) {
  const { t } = useTranslation('sessionDetail')
  const { journalStore } = useStores()
  const currentSite = useSettingsStore((state) => state.settings.site)
  const [session] = useState(() => journalStore.getState().entries[route.params.sessionId].session)
  const pointingKind = session.drift ? 'horizontal' : 'equatorial'
  const storedPointing = session.drift ?? session
  const { draft, editDraft, hasChanges } = useFormDraft(() => ({
    name: session.targetName,
    presetKind: session.presetKind,
    texts: formatCoordinatePair(pointingKind, storedPointing),
    usesCurrentSite: false,
  }))
  const isSavedRef = useRef(false)

  const targetName = draft.name.trim()
  const pointing = parseCoordinatePair(pointingKind, draft.texts, storedPointing)
  const isSiteOffered = currentSite && JSON.stringify(currentSite) !== JSON.stringify(session.site)

  function saveDraft() {
    if (isSavedRef.current) return
    isSavedRef.current = true
    journalStore.getState().updateSession(session.id, {
      targetName,
      presetKind: draft.presetKind,
      ...getPointingChanges(session, pointing, draft.usesCurrentSite ? currentSite : session.site),
    })
    navigation.goBack()
  }

  return (
    <Screen
      header={<ScreenHeader title={t('edit')} />}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={!targetName || !pointing}
          onPress={saveDraft}
        />
      }
    >
      <Section title={t('form.target')}>
        <PresetChips
          presetKind={draft.presetKind}
          onChange={(presetKind) => editDraft({ presetKind })}
        />
        <Field
          label={t('form.name')}
          value={draft.name}
          error={targetName ? null : t('form.nameRequired')}
          maxLength={MAX_TARGET_NAME_LENGTH}
          onChangeText={(name) => editDraft({ name })}
          autoCorrect={false}
          returnKeyType="done"
        />
      </Section>
      <Section title={t('form.pointing')}>
        <CoordinateFields
          kind={pointingKind}
          texts={draft.texts}
          onChange={(texts) => editDraft({ texts })}
          isRequiredShown
        />
      </Section>
      {isSiteOffered && (
        <Section title={t('form.site')}>
          <ListCard>
            <SwitchRow
              title={t('form.useCurrentSite')}
              subtitle={formatSite(currentSite)}
              isOn={draft.usesCurrentSite}
              onChange={(usesCurrentSite) => editDraft({ usesCurrentSite })}
            />
          </ListCard>
        </Section>
      )}
      <DiscardChangesGuard hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  )
}

import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button.js'
import { Chip, ChipGroup } from '../../components/Chip.js'
import { Columns } from '../../components/Columns.js'
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard.js'
import { Field } from '../../components/Field.js'
import { Screen } from '../../components/Screen.js'
import { ScreenHeader } from '../../components/ScreenHeader.js'
import { Section } from '../../components/Section.js'
import { CoordinateFields } from '../../components/sky/CoordinateFields.js'
import { PointingSummary } from '../../components/sky/PointingSummary.js'
import { MAX_TARGET_NAME_LENGTH } from '../../domain/journal/sessionSchema.js'
import { formatCoordinatePair, parseCoordinatePair } from '../../domain/sky/coordinatePairs.js'
import { useBands } from '../../hooks/useBands.js'
import { useFormDraft } from '../../hooks/useFormDraft.js'
import { useLibraryStore } from '../../hooks/useStores.js'

function createDraft(target) {
  return {
    name: target?.name ?? '',
    texts: formatCoordinatePair('equatorial', target),
    defaultBandId: target?.defaultBandId ?? null,
    note: target?.note ?? '',
  }
}

export function TargetFormScreen({ navigation, route }) {
  const { t } = useTranslation('targets')
  const targetId = route.params?.targetId
  const target = useLibraryStore((state) => state.targets.find(({ id }) => id === targetId))
  const saveTarget = useLibraryStore((state) => state.saveTarget)
  const bands = useBands()
  const { draft, editDraft, hasChanges } = useFormDraft(() => createDraft(target))
  const [hasTriedSaving, setHasTriedSaving] = useState(false)
  const isSavedRef = useRef(false)

  const name = draft.name.trim()
  const position = parseCoordinatePair('equatorial', draft.texts, target)

  function submitDraft() {
    setHasTriedSaving(true)
    if (name === '' || !position || isSavedRef.current) return
    isSavedRef.current = true
    const { defaultBandId, note } = draft
    saveTarget({ ...target, name, ...position, defaultBandId, note: note.trim() })
    navigation.goBack()
  }

  return (
    <Screen
      header={<ScreenHeader title={t(target ? 'form.editTitle' : 'form.addTitle')} />}
      footer={<Button label={t('form.save')} onPress={submitDraft} />}
    >
      <Columns
        first={
          <>
            <Field
              label={t('form.name')}
              value={draft.name}
              onChangeText={(text) => editDraft({ name: text })}
              maxLength={MAX_TARGET_NAME_LENGTH}
              autoCorrect={false}
              returnKeyType="done"
              error={hasTriedSaving && name === '' ? t('form.nameRequired') : null}
            />
            <Section title={t('form.position')}>
              <CoordinateFields
                kind="equatorial"
                texts={draft.texts}
                onChange={(texts) => editDraft({ texts })}
                isRequiredShown={hasTriedSaving}
              />
              <PointingSummary subject={position} />
            </Section>
          </>
        }
        second={
          <>
            <Section title={t('form.band')}>
              <ChipGroup>
                {[{ id: null, name: t('form.noBand') }, ...bands].map((band) => (
                  <Chip
                    key={String(band.id)}
                    label={band.name}
                    isSelected={band.id === draft.defaultBandId}
                    onPress={() => editDraft({ defaultBandId: band.id })}
                  />
                ))}
              </ChipGroup>
            </Section>
            <Field
              label={t('form.note')}
              value={draft.note}
              onChangeText={(note) => editDraft({ note })}
              multiline
              className="pt-2"
            />
          </>
        }
      />
      <DiscardChangesGuard hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  )
}

import { useTranslation } from 'react-i18next'

import { Chip, ChipGroup } from '../../components/Chip.js'
import { Section } from '../../components/Section.js'
import { SegmentedControl } from '../../components/SegmentedControl.js'
import { CoordinateFields } from '../../components/sky/CoordinateFields.js'
import { GalacticPlanePicker } from '../../components/sky/GalacticPlanePicker.js'
import { DriftSummary, PointingSummary } from '../../components/sky/PointingSummary.js'
import {
  parseDraftPointing,
  selectPlanePoint,
  typeCoordinates,
} from '../../domain/journal/sessionDraft.js'
import { useLibraryStore } from '../../hooks/useStores.js'

const POINTING_KINDS = ['equatorial', 'horizontal']

function SaveTargetChip({ draft, position, onChange }) {
  const { t } = useTranslation('newSession')
  const saveTarget = useLibraryStore((state) => state.saveTarget)
  const name = draft.name.trim()
  // The Sun and Jupiter move, so their coordinates are of no use on another day.
  if (!position || name === '' || draft.body || draft.targetId) return null

  function handlePress() {
    const target = saveTarget({ name, ...position, defaultBandId: draft.band?.id ?? null })
    onChange({ ...draft, targetId: target.id })
  }

  return (
    <ChipGroup>
      <Chip icon="bookmark-outline" label={t('target.save')} onPress={handlePress} />
    </ChipGroup>
  )
}

export function PointingSection({ draft, onChange }) {
  const { t } = useTranslation('newSession')
  const isDrift = draft.pointingKind === 'horizontal'
  const pointing = parseDraftPointing(draft)

  return (
    <Section title={t('pointing.title')}>
      <SegmentedControl
        options={POINTING_KINDS.map((kind) => ({ value: kind, label: t(`pointing.${kind}`) }))}
        value={draft.pointingKind}
        onChange={(pointingKind) => onChange({ ...draft, pointingKind })}
      />
      <CoordinateFields
        key={draft.pointingKind}
        kind={draft.pointingKind}
        texts={isDrift ? draft.horizontalTexts : draft.equatorialTexts}
        onChange={(texts) => onChange(typeCoordinates(draft, texts))}
      />
      {isDrift ? (
        <DriftSummary drift={pointing} />
      ) : (
        <>
          {draft.presetKind === 'hydrogen' && (
            <GalacticPlanePicker
              selectedPosition={pointing}
              onSelect={(point) => onChange(selectPlanePoint(draft, point))}
            />
          )}
          <PointingSummary subject={draft.body ?? pointing} />
          <SaveTargetChip draft={draft} position={pointing} onChange={onChange} />
        </>
      )}
    </Section>
  )
}

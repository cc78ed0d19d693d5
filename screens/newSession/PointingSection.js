import { memo, useMemo } from 'react'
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

const PlanePointPicker = memo(function PlanePointPicker({ pointing, onChange }) {
  return (
    <GalacticPlanePicker
      selectedPosition={pointing}
      onSelect={(point) => onChange((draft) => selectPlanePoint(draft, point))}
    />
  )
})

const PointingFields = memo(function PointingFields({ pointingKind, texts, onChange }) {
  const { t } = useTranslation('newSession')
  return (
    <>
      <SegmentedControl
        options={POINTING_KINDS.map((kind) => ({ value: kind, label: t(`pointing.${kind}`) }))}
        value={pointingKind}
        onChange={(kind) => onChange((draft) => ({ ...draft, pointingKind: kind }))}
      />
      <CoordinateFields
        key={pointingKind}
        kind={pointingKind}
        texts={texts}
        onChange={(nextTexts) => onChange((draft) => typeCoordinates(draft, nextTexts))}
      />
    </>
  )
})

/** `onChange` is the draft's state setter. The memoized parts skip a keystroke in another section. */
export function PointingSection({ draft, onChange }) {
  const { t } = useTranslation('newSession')
  const { pointingKind, equatorialTexts, horizontalTexts, filledPosition } = draft
  const isDrift = pointingKind === 'horizontal'
  const pointing = useMemo(
    () => parseDraftPointing({ pointingKind, equatorialTexts, horizontalTexts, filledPosition }),
    [pointingKind, equatorialTexts, horizontalTexts, filledPosition]
  )

  return (
    <Section title={t('pointing.title')}>
      <PointingFields
        pointingKind={pointingKind}
        texts={isDrift ? horizontalTexts : equatorialTexts}
        onChange={onChange}
      />
      {isDrift ? (
        <DriftSummary drift={pointing} />
      ) : (
        <>
          {draft.presetKind === 'hydrogen' && (
            <PlanePointPicker pointing={pointing} onChange={onChange} />
          )}
          <PointingSummary subject={draft.body ?? pointing} />
          <SaveTargetChip draft={draft} position={pointing} onChange={onChange} />
        </>
      )}
    </Section>
  )
}

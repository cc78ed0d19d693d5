import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip, ChipGroup } from '../../components/Chip.js'
import { Notice } from '../../components/Notice.js'
import { Section } from '../../components/Section.js'
import { SaveBandSheet } from '../../components/session/SaveBandSheet.js'
import { SpanFields } from '../../components/session/SpanFields.js'
import { isBelowAnalyzerRange } from '../../domain/journal/bands.js'
import { selectBand, typeSpan } from '../../domain/journal/sessionDraft.js'
import { parseSpan } from '../../domain/journal/span.js'
import { useBands } from '../../hooks/useBands.js'
import { SpanIndicator } from './SpanIndicator.js'

export function BandSection({ draft, onChange }) {
  const { t } = useTranslation('newSession')
  const bands = useBands()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { span } = parseSpan(draft.spanTexts)

  function handleBandSaved(band) {
    onChange(selectBand(draft, band))
    setIsSheetVisible(false)
  }

  return (
    <Section title={t('band.title')}>
      <ChipGroup>
        {bands.map((band) => (
          <Chip
            key={band.id}
            label={band.name}
            isSelected={band.id === draft.band?.id}
            onPress={() => onChange(selectBand(draft, band))}
          />
        ))}
        <Chip
          label={t('band.custom')}
          isSelected={draft.band === null}
          onPress={() => onChange(typeSpan(draft, draft.spanTexts))}
        />
      </ChipGroup>
      <SpanFields
        texts={draft.spanTexts}
        onChange={(texts) => onChange(typeSpan(draft, texts))}
        isRequiredShown
      />
      {draft.band && isBelowAnalyzerRange(draft.band) && (
        <Notice tone="amber" message={t('band.belowRange')} />
      )}
      <SpanIndicator span={span} />
      {span && !draft.band && (
        <ChipGroup>
          <Chip icon="add" label={t('saveBand.open')} onPress={() => setIsSheetVisible(true)} />
        </ChipGroup>
      )}
      <SaveBandSheet
        isVisible={isSheetVisible}
        initialSpanTexts={draft.spanTexts}
        onSaved={handleBandSaved}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  )
}

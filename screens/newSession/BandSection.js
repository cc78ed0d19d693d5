import { memo, useState } from 'react'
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

/** `onChange` receives a function from the draft to the changed draft. */
export const BandSection = memo(function BandSection({ selectedBand, spanTexts, onChange }) {
  const { t } = useTranslation('newSession')
  const bands = useBands()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { span } = parseSpan(spanTexts)

  function handleBandSaved(band) {
    onChange((draft) => selectBand(draft, band))
    setIsSheetVisible(false)
  }

  return (
    <Section title={t('band.title')}>
      <ChipGroup>
        {bands.map((band) => (
          <Chip
            key={band.id}
            label={band.name}
            isSelected={band.id === selectedBand?.id}
            onPress={() => onChange((draft) => selectBand(draft, band))}
          />
        ))}
        <Chip
          label={t('band.custom')}
          isSelected={selectedBand === null}
          onPress={() => onChange((draft) => typeSpan(draft, spanTexts))}
        />
      </ChipGroup>
      <SpanFields
        texts={spanTexts}
        onChange={(texts) => onChange((draft) => typeSpan(draft, texts))}
        isRequiredShown
      />
      {selectedBand && isBelowAnalyzerRange(selectedBand) && (
        <Notice tone="amber" message={t('band.belowRange')} />
      )}
      <SpanIndicator span={span} />
      {span && !selectedBand && (
        <ChipGroup>
          <Chip icon="add" label={t('saveBand.open')} onPress={() => setIsSheetVisible(true)} />
        </ChipGroup>
      )}
      <SaveBandSheet
        isVisible={isSheetVisible}
        initialSpanTexts={spanTexts}
        onSaved={handleBandSaved}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  )
})

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '../../components/Icon.js'
import { IconButton } from '../../components/IconButton.js'
import { Row } from '../../components/Row.js'
import { getDisplaySpan, isBelowAnalyzerRange } from '../../domain/journal/bands.js'
import { formatFrequencyRange } from '../../domain/journal/formatNumber.js'

/** The delete button is beside the radio row, not in it, so that a screen reader reaches both. */
export function BandRow({ band, isSelected, onSelect, onDelete }) {
  const { t } = useTranslation('settings')
  const subtitle = t(isBelowAnalyzerRange(band) ? 'bands.rangeBelowAnalyzer' : 'bands.range', {
    range: formatFrequencyRange(band),
    displayRange: formatFrequencyRange(getDisplaySpan(band)),
  })

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Row
          role="radio"
          aria-checked={isSelected}
          aria-label={band.name}
          accessibilityHint={subtitle}
          title={band.name}
          subtitle={subtitle}
          leading={
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accent' : 'secondary'}
            />
          }
          hasHaptics
          onPress={onSelect}
        />
      </View>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={t('bands.deleteNamed', { name: band.name })}
          onPress={() => onDelete(band)}
          className="mr-1"
        />
      )}
    </View>
  )
}

import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { formatDegrees, formatPosition } from '../../domain/sky/coordinates.js'
import { listGalacticPlanePoints } from '../../domain/sky/galacticPlane.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { useSettingsStore } from '../../hooks/useStores.js'
import { AppText } from '../AppText.js'
import { Chip } from '../Chip.js'

// Long enough that the chips rarely change order under a finger.
const REFRESH_INTERVAL_MS = 5 * MS_PER_MINUTE

/**
 * Chips for the points of the Galactic plane that are up now, or for the whole plane without a site.
 * `onSelect` receives `{ name, raDeg, decDeg }`. The chip at `selectedPosition` is highlighted.
 */
export function GalacticPlanePicker({ selectedPosition, onSelect }) {
  const { t } = useTranslation('sky')
  const site = useSettingsStore((state) => state.settings.site)
  const timeMs = useCurrentTime(REFRESH_INTERVAL_MS)
  const points = useMemo(() => listGalacticPlanePoints(site, timeMs), [site, timeMs])
  const selectedText = selectedPosition && formatPosition(selectedPosition)

  function renderChip({ galacticLonDeg, constellation, raDeg, decDeg, altitudeDeg }) {
    const name = t('plane.name', { longitude: galacticLonDeg, constellation })
    const label = site ? t('plane.chip', { name, elevation: formatDegrees(altitudeDeg) }) : name
    return (
      <Chip
        key={galacticLonDeg}
        label={label}
        isSelected={formatPosition({ raDeg, decDeg }) === selectedText}
        onPress={() => onSelect({ name, raDeg, decDeg })}
      />
    )
  }

  const captionWithSite = points.length > 0 ? 'plane.upNow' : 'plane.noneUp'
  return (
    <View className="gap-0.5">
      <AppText variant="small" color="secondary" className="px-1">
        {t(site ? captionWithSite : 'plane.wholePlane')}
      </AppText>
      {points.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4"
          contentContainerClassName="gap-2 px-4 py-[5px]"
        >
          {points.map(renderChip)}
        </ScrollView>
      )}
    </View>
  )
}

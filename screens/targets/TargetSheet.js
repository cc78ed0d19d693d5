import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { IconButton } from '../../components/IconButton.js'
import { Notice } from '../../components/Notice.js'
import { Sheet } from '../../components/Sheet.js'
import { VisibilityCard } from '../../components/sky/VisibilityCard.js'
import { formatAzimuth, formatDegrees, formatPosition } from '../../domain/sky/coordinates.js'
import { computeGalacticPosition } from '../../domain/sky/ephemeris.js'

function Detail({ label, value }) {
  return (
    <View accessible className="flex-row justify-between gap-3 px-1">
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      <AppText variant="small" isTabular className="shrink text-right">
        {value}
      </AppText>
    </View>
  )
}

/** One target in full. `onAction(actionName, target)` receives 'observe', 'edit' or 'delete'. */
export function TargetSheet({ target, bandName, site, isSessionInProgress, onAction, onClose }) {
  const { t } = useTranslation('targets')
  const { lonDeg, latDeg } = computeGalacticPosition(target)
  return (
    <Sheet
      isVisible
      title={target.name}
      onClose={onClose}
      footer={
        <>
          <IconButton
            variant="secondary"
            icon="trash-outline"
            color="danger"
            label={t('deleteTarget')}
            onPress={() => onAction('delete', target)}
            className="w-[52px]"
          />
          <Button
            variant="secondary"
            label={t('edit')}
            onPress={() => onAction('edit', target)}
            className="w-[88px]"
          />
          <Button
            label={t(isSessionInProgress ? 'openSession' : 'observe')}
            onPress={() => onAction('observe', target)}
            className="flex-1"
          />
        </>
      }
    >
      {site && <VisibilityCard subject={target} site={site} />}
      <View className="gap-2">
        <Detail label={t('details.position')} value={formatPosition(target)} />
        <Detail
          label={t('details.galactic')}
          value={t('details.galacticValue', {
            longitude: formatAzimuth(lonDeg, 1),
            latitude: formatDegrees(latDeg, 1),
          })}
        />
        {bandName ? <Detail label={t('details.band')} value={bandName} /> : null}
      </View>
      {target.note ? <AppText className="px-1">{target.note}</AppText> : null}
      {isSessionInProgress && <Notice message={t('sessionInProgress')} />}
    </Sheet>
  )
}

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { FactRow } from '../../components/FactRow.js'
import { IconButton } from '../../components/IconButton.js'
import { Notice } from '../../components/Notice.js'
import { Sheet } from '../../components/Sheet.js'
import { GalacticRow } from '../../components/sky/GalacticRow.js'
import { VisibilityCard } from '../../components/sky/VisibilityCard.js'
import { formatPosition } from '../../domain/sky/coordinates.js'

/** One target in full. `onAction(actionName, target)` receives 'observe', 'edit' or 'delete'. */
export function TargetSheet({ target, bandName, site, isSessionInProgress, onAction, onClose }) {
  const { t } = useTranslation('targets')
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
      <View className="gap-2 px-1">
        <FactRow label={t('details.position')} value={formatPosition(target)} />
        <GalacticRow position={target} />
        {bandName ? <FactRow label={t('details.band')} value={bandName} /> : null}
      </View>
      {target.note ? <AppText className="px-1">{target.note}</AppText> : null}
      {isSessionInProgress && <Notice message={t('sessionInProgress')} />}
    </Sheet>
  )
}

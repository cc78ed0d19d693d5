import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDayAndMonth, formatDuration, formatTime } from '../../domain/journal/formatTime.js'
import { isSolarSystemSession } from '../../domain/journal/sessionSchema.js'
import { useIsColumnNarrow } from '../../hooks/useIsNarrow.js'
import { Badge } from '../Badge.js'
import { Row, RowTile } from '../Row.js'
import { Sparkline } from './Sparkline.js'

const NO_BREAK_SPACE = '\u00a0'
const TILE_BY_PRESET_KIND = {
  solar: { icon: 'sunny', color: 'amber' },
  planetary: { icon: 'planet', color: 'event' },
  hydrogen: { icon: 'pulse', color: 'trace' },
  custom: { icon: 'locate-outline', color: 'secondary' },
}
const BADGE_TONE_BY_STATUS = { recording: 'danger', paused: 'amber', completed: 'neutral' }

function SessionTile({ summary }) {
  const { presetKind, sparkline } = summary
  if (isSolarSystemSession(summary) || !sparkline)
    return <RowTile {...TILE_BY_PRESET_KIND[presetKind]} />
  return (
    <RowTile>
      <Sparkline digits={sparkline} />
    </RowTile>
  )
}

/** One session of Home's or the Journal's list. `trailing` replaces the status badge. */
export const SessionRow = memo(function SessionRow({ summary, trailing, onOpen }) {
  const { t } = useTranslation()
  const isNarrow = useIsColumnNarrow()
  return (
    <Row
      title={summary.targetName}
      subtitle={t('sessionRow.subtitle', {
        day: formatDayAndMonth(summary.startUT),
        time: formatTime(summary.startUT),
        duration: formatDuration(summary.activeSeconds).replaceAll(' ', NO_BREAK_SPACE),
      })}
      leading={<SessionTile summary={summary} />}
      isTrailingBesideTitle={isNarrow}
      trailing={
        trailing ?? (
          <Badge
            label={t(`status.${summary.status}`)}
            tone={BADGE_TONE_BY_STATUS[summary.status]}
          />
        )
      }
      onPress={() => onOpen(summary)}
    />
  )
})

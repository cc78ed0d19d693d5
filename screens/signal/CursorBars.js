import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatNumber } from '../../domain/journal/formatNumber.js'
import { formatTimeWithSeconds } from '../../domain/journal/formatTime.js'
import { getSessionPosition } from '../../domain/sky/sessionSky.js'
import { findBin, findPowerLevel } from '../../domain/spectrum/display/cursor.js'
import { isDriftScan } from '../../domain/spectrum/display/rightAscensionTicks.js'
import { isNearHydrogenLine } from '../../domain/spectrum/display/viewport.js'
import {
  formatFrequency,
  formatLevel,
  formatPointing,
  formatVelocity,
  joinParts,
} from './formatSignal.js'
import { MaskAction } from './MaskAction.js'
import { PlotBar } from './PlotBar.js'

export function FrequencyCursorBar({ cursorMHz, spectrumView, lsrCorrectionKmPerS, onClose }) {
  const { t } = useTranslation('plots')
  const bin = spectrumView && findBin(spectrumView.spectrum, cursorMHz)
  const hasVelocity = lsrCorrectionKmPerS !== null && isNearHydrogenLine(cursorMHz)
  return (
    <PlotBar
      title={formatFrequency(t, cursorMHz)}
      detail={joinParts(
        bin ? formatLevel(t, bin.levelDb) : t('cursor.noData'),
        hasVelocity && formatVelocity(t, cursorMHz, lsrCorrectionKmPerS)
      )}
      closeLabel={t('cursor.clear')}
      onClose={onClose}
    >
      {bin && <MaskAction frequencyMHz={cursorMHz} />}
    </PlotBar>
  )
}

export function TimeCursorBar({ cursorMs, series, session, onClose }) {
  const { t } = useTranslation('plots')
  const levelDb = findPowerLevel(series, cursorMs)
  const position = useMemo(
    () => isDriftScan(session) && getSessionPosition(session, cursorMs),
    [session, cursorMs]
  )
  return (
    <PlotBar
      title={t('values.time', { value: formatTimeWithSeconds(cursorMs) })}
      detail={joinParts(
        Number.isNaN(levelDb)
          ? t('cursor.noData')
          : t('values.level', { value: formatNumber(levelDb, 2) }),
        position && formatPointing(t, position)
      )}
      closeLabel={t('cursor.clear')}
      onClose={onClose}
    />
  )
}

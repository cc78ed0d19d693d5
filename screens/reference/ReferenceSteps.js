import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { DishDrawing } from './DishDrawing.js'

const STEPS = ['aiming', 'capturing', 'returning']

/** The three steps side by side, with `currentStep` (optional) highlighted. */
export function ReferenceSteps({ currentStep }) {
  const { t } = useTranslation('reference')
  const summary = currentStep
    ? t('stepSummary', {
        number: STEPS.indexOf(currentStep) + 1,
        label: t(`stepLabels.${currentStep}`),
      })
    : t('stepsSummary')
  return (
    <View accessible role="img" aria-label={summary} className="flex-row gap-2">
      {STEPS.map((step) => {
        const isCurrent = step === currentStep
        const color = isCurrent ? 'accentText' : 'secondary'
        const toneClass = isCurrent
          ? 'border-accent bg-accent-tint'
          : 'border-hairline bg-background'
        return (
          <View
            key={step}
            className={`flex-1 items-center gap-1 rounded-control border py-2.5 ${toneClass}`}
          >
            <DishDrawing
              isPointingUp={step === 'returning'}
              hasWaves={step === 'capturing'}
              color={color}
            />
            <AppText variant="smallStrong" color={color} className="text-center">
              {t(`stepLabels.${step}`)}
            </AppText>
          </View>
        )
      })}
    </View>
  )
}

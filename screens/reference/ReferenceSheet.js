import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { Notice } from '../../components/Notice.js'
import { Sheet } from '../../components/Sheet.js'
import { useIsLandscape } from '../../hooks/useIsLandscape.js'
import { useRecordingStore, useStores } from '../../hooks/useStores.js'
import { CaptureProgress } from './CaptureProgress.js'
import { ReferenceNotices } from './ReferenceNotices.js'
import { ReferenceSteps } from './ReferenceSteps.js'

const DOUBLE_TAP_GUARD_MS = 600
const MIN_CAPTURE_SECONDS = 1

function Overview() {
  const { t } = useTranslation('reference')
  const isLandscape = useIsLandscape()
  return (
    <>
      <AppText color="secondary">{t('introduction')}</AppText>
      {!isLandscape && <ReferenceSteps />}
      <ReferenceNotices />
    </>
  )
}

function StepGuide({ step }) {
  const { t } = useTranslation('reference')
  const isLandscape = useIsLandscape()
  const isCaptured = useRecordingStore((state) => state.referenceCapture?.isCaptured)
  return (
    <>
      {!isLandscape && <ReferenceSteps currentStep={step} />}
      {isCaptured && <Notice tone="accent" title={t('returning.captured')} />}
      {step === 'capturing' ? <CaptureProgress /> : <AppText>{t(`${step}.message`)}</AppText>}
      <AppText variant="small" color="secondary">
        {t('excluded')}
      </AppText>
    </>
  )
}

/** It appears where Finish now was, so it starts disabled: a double tap must not record the ground. */
function BackOnTargetButton({ onPress }) {
  const { t } = useTranslation('reference')
  const [isDisabled, setIsDisabled] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_GUARD_MS)
    return () => clearTimeout(timer)
  }, [])
  return (
    <Button
      label={t('returning.action')}
      isDisabled={isDisabled}
      onPress={onPress}
      className="flex-1"
    />
  )
}

function StepButtons({ step, onEnd }) {
  const { t } = useTranslation('reference')
  const actions = useStores().recordingStore.getState()
  const hasReference = useRecordingStore((state) => state.reference !== null)
  const canFinish = useRecordingStore(
    (state) => state.referenceCapture?.integrationSeconds >= MIN_CAPTURE_SECONDS
  )
  if (!step) {
    const label = t(hasReference ? 'captureAgain' : 'capture')
    return <Button label={label} onPress={actions.beginReference} className="flex-1" />
  }

  if (step === 'returning') return <BackOnTargetButton onPress={onEnd} />

  const { onCancel, ...buttonProps } = {
    aiming: { onCancel: onEnd, onPress: actions.startReferenceCapture },
    capturing: {
      onCancel: actions.cancelReferenceCapture,
      onPress: actions.finishReferenceCapture,
      isDisabled: !canFinish,
    },
  }[step]
  return (
    <>
      <Button
        variant="secondary"
        label={t('common:cancel')}
        onPress={onCancel}
        className="flex-1"
      />
      <Button label={t(`${step}.action`)} className="flex-1" {...buttonProps} />
    </>
  )
}

/**
 * Guides the capture of a reference. Once the dish may be off target, the sheet stays open whatever
 * `isVisible` says and only its buttons close it, because frames are being left out meanwhile.
 */
export function ReferenceSheet({ isVisible, onClose }) {
  const { t } = useTranslation('reference')
  const step = useRecordingStore((state) => state.referenceCapture?.step ?? null)
  const endReference = useRecordingStore((state) => state.endReference)

  function endFlow() {
    endReference()
    onClose()
  }

  return (
    <Sheet
      isVisible={isVisible || step !== null}
      isDismissable={step === null}
      title={t(step ? `${step}.title` : 'title')}
      onClose={onClose}
      footer={<StepButtons step={step} onEnd={endFlow} />}
    >
      {step ? <StepGuide step={step} /> : <Overview />}
    </Sheet>
  )
}

import { createReferenceCapture } from '../../domain/spectrum/referenceCapture.js'

/** A reference's noise adds to the average's, and the weakest lines need about a minute. */
const REFERENCE_CAPTURE_SECONDS = 60

/**
 * The steps of capturing a reference: 'aiming' (the dish moves to the ground), 'capturing' and
 * 'returning' (it moves back). `onStepChange(reference)` follows each change of step, with the new
 * Reference when a capture has just succeeded.
 */
export function createReferenceFlow({ clock, onStepChange }) {
  let step = null
  let capture = null
  let captureStartMs = null
  let isCaptured = false

  function setStep(newStep, reference = null) {
    step = newStep
    isCaptured = reference !== null
    if (newStep !== 'capturing') capture = null
    onStepChange(reference)
  }

  function finishCapture() {
    if (step === 'capturing') setStep('returning', capture.createReference(clock.getCurrentTime()))
  }

  return {
    isOpen: () => step !== null,

    /** `{ step, isCaptured, integrationSeconds, targetSeconds }`, or null outside the flow. */
    getState: () =>
      step && {
        step,
        isCaptured,
        integrationSeconds: capture?.getIntegrationSeconds() ?? 0,
        targetSeconds: REFERENCE_CAPTURE_SECONDS,
      },

    addMeasurement(measurement) {
      if (step !== 'capturing') return
      // The receiver began to integrate this frame while the dish was still moving.
      const { previousMs, timeMs } = measurement
      if ((previousMs ?? timeMs) < captureStartMs && captureStartMs <= timeMs) return
      capture.addMeasurement(measurement)
      if (capture.getIntegrationSeconds() >= REFERENCE_CAPTURE_SECONDS) finishCapture()
    },

    beginFlow() {
      if (step === null) setStep('aiming')
    },
    startCapture() {
      if (step !== 'aiming') return
      capture = createReferenceCapture()
      captureStartMs = clock.getCurrentTime()
      setStep('capturing')
    },
    finishCapture,
    cancelCapture() {
      if (step === 'capturing') setStep('returning')
    },
    endFlow() {
      if (step !== null) setStep(null)
    },
  }
}

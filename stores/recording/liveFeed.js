import { createSpanWatcher } from '../../domain/spectrum/spanWatcher.js'
import { createReceiverConnection } from './receiverConnection.js'
import { createRedrawLimiter } from './redrawLimiter.js'

// At most 30 redraws a second, and 2 with Reduce Motion.
const REDRAW_INTERVAL_MS = 34
const REDUCED_MOTION_REDRAW_INTERVAL_MS = 500

/**
 * Passes the receiver's frames to `recorder`, and publishes what Live shows at the redraw rate.
 * `onFrame(measurement, timeMs)` follows each frame; `measurement` is null outside the span.
 */
export function createLiveFeed(
  { services, settingsStore, deviceStore, setState },
  { recorder, referenceFlow, onFrame }
) {
  const watchFrame = createSpanWatcher()
  let connectionStatus = 'none'
  let frameRange = null
  let lastFrameMs = null

  const getReceiverStatus = () =>
    connectionStatus === 'receiving' && frameRange ? 'outsideSpan' : connectionStatus

  function publishState() {
    const { peakMHz, peakDb, anomalyCount, lineSearchStatus } = recorder.getCounters()
    const { signalDb, baselineDb } = recorder.getFrameLevels()
    setState(({ revision }) => ({
      revision: revision + 1,
      readouts: { peakMHz, peakDb, signalDb, baselineDb, anomalyCount },
      candidates: recorder.getCandidates(),
      receiverStatus: getReceiverStatus(),
      lastFrameMs,
      frameRange,
      lineSearchStatus,
      referenceCapture: referenceFlow.getState(),
    }))
  }

  const redrawLimiter = createRedrawLimiter(publishState, () =>
    settingsStore.getState().settings.reduceMotion || deviceStore.getState().isMotionReduced
      ? REDUCED_MOTION_REDRAW_INTERVAL_MS
      : REDRAW_INTERVAL_MS
  )

  function requestRedraw() {
    if (deviceStore.getState().isAppActive) redrawLimiter.requestRedraw()
  }

  const connection = createReceiverConnection({
    services,
    onFrame(frame) {
      // A host in the field often has no correct time, so frame.t is not used.
      const timeMs = services.clock.getCurrentTime()
      const measurement = recorder.addFrame(frame, timeMs)
      frameRange = watchFrame(frame, measurement !== null, timeMs)
      lastFrameMs = timeMs
      onFrame(measurement, timeMs)
      requestRedraw()
    },
    onChange({ status, ...counts }) {
      connectionStatus = status
      setState({ ...counts, receiverStatus: getReceiverStatus() })
    },
  })

  return {
    publishState,
    requestRedraw,
    setUrl: connection.setUrl,
    reconnectReceiver: connection.reconnectReceiver,
    close() {
      connection.close()
      redrawLimiter.cancelRedraw()
    },
  }
}

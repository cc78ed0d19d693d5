import { createStore } from 'zustand/vanilla'

// Long enough to measure a frame rate. The socket then closes, to leave the CPU to the form.
const MIN_SAMPLE_DURATION_MS = 3000
const PUBLISH_INTERVAL_MS = 500

const INITIAL_STATE = { status: 'connecting', stream: null, malformedFrameCount: 0 }

function extendStream(stream, frame, elapsedMs) {
  const lastBinMHz = frame.startMHz + frame.stepMHz * (frame.powerDb.length - 1)
  const frameCount = (stream?.frameCount ?? 0) + 1
  return {
    minMHz: Math.min(stream?.minMHz ?? Infinity, frame.startMHz),
    maxMHz: Math.max(stream?.maxMHz ?? -Infinity, lastBinMHz),
    frameCount,
    framesPerSecond: elapsedMs > 0 ? (1000 * (frameCount - 1)) / elapsedMs : null,
    lastFrame: frame,
  }
}

/**
 * Finds out what a receiver sends, outside any session. `status` is 'connecting', 'receiving',
 * 'waiting' or 'permissionDenied'; `stream` describes the frames so far.
 */
export function createReceiverCheckStore({ services }) {
  const store = createStore(() => ({ ...INITIAL_STATE, startCheck }))
  let stopCurrentCheck = () => {}

  /** Replaces any running check. Returns a function that stops this one. */
  function startCheck(url) {
    stopCurrentCheck()
    store.setState(INITIAL_STATE)
    const client = services.createReceiverClient()
    const seenStartFrequencies = new Set()
    let isStopped = false
    let stream = null
    let firstFrameMs = null
    let lastPublishMs = -Infinity

    function stopCheck() {
      isStopped = true
      client.close()
    }

    client.onState(({ status, malformedFrameCount }) => {
      if (!isStopped && !stream && status === 'waiting') {
        store.setState({ status, malformedFrameCount })
      }
    })

    client.onFrame((frame) => {
      const timeMs = services.clock.getCurrentTime()
      firstFrameMs ??= timeMs
      stream = extendStream(stream, frame, timeMs - firstFrameMs)
      // A sweep that is sent hop by hop is complete when a hop repeats.
      const isNewHop = !seenStartFrequencies.has(frame.startMHz)
      seenStartFrequencies.add(frame.startMHz)
      const isComplete = !isNewHop && timeMs - firstFrameMs >= MIN_SAMPLE_DURATION_MS
      if (isNewHop || isComplete || timeMs - lastPublishMs >= PUBLISH_INTERVAL_MS) {
        lastPublishMs = timeMs
        store.setState({ status: 'receiving', stream })
      }
      if (isComplete) stopCheck()
    })

    services.localNetwork.requestPermission().then((isGranted) => {
      if (isStopped) return
      if (isGranted) client.connect(url)
      else store.setState({ status: 'permissionDenied' })
    })

    stopCurrentCheck = stopCheck
    return stopCheck
  }

  return store
}

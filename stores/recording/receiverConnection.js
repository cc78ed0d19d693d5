/**
 * One session's connection to the receiver. `onChange` receives the changed ones of `status`
 * ('none', 'waiting', 'receiving' or 'permissionDenied'), `malformedFrameCount` and `droppedFrameCount`.
 */
export function createReceiverConnection({ services, onFrame, onChange }) {
  const client = services.createReceiverClient()
  let currentUrl = ''
  let attemptNumber = 0

  const unsubscribers = [
    client.onFrame(onFrame),
    client.onState(({ status, ...counts }) => {
      if (status === 'closed') return
      onChange({ ...counts, status: status === 'receiving' ? 'receiving' : 'waiting' })
    }),
  ]

  async function reconnectReceiver() {
    const ownAttemptNumber = ++attemptNumber
    if (currentUrl === '') return
    const isGranted = await services.localNetwork.requestPermission()
    // The address can change, or the session end, while the permission prompt is open.
    if (ownAttemptNumber !== attemptNumber) return
    if (isGranted) {
      client.connect(currentUrl)
    } else {
      client.close()
      onChange({ status: 'permissionDenied' })
    }
  }

  return {
    reconnectReceiver,

    /** Follows the address in Settings. An empty `url` disconnects. */
    setUrl(url) {
      if (url === currentUrl) return
      currentUrl = url
      client.close()
      onChange({ status: url === '' ? 'none' : 'waiting' })
      reconnectReceiver()
    },

    close() {
      attemptNumber += 1
      unsubscribers.forEach((unsubscribe) => unsubscribe())
      client.close()
    },
  }
}

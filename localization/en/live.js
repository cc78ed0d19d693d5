export default {
  clock: '{{time}} UT',
  readouts: {
    peak: 'Peak',
    signal: 'Signal',
    anomalies: 'Anomalies',
    bursts: 'Bursts',
    megahertz: 'MHz',
    decibels: 'dB',
    peakLevel: '{{level}} dB',
    baseline: 'floor {{level}}',
    threshold: 'over {{threshold}} dB',
  },
  pause: 'Pause',
  resume: 'Resume',
  markEvent: 'Mark Event',
  eventMarked: 'Event marked',
  notes: 'Notes',
  stop: 'Stop',
  confirmStop: {
    title: 'Stop this session?',
    message: 'It goes into your journal as completed, and cannot be resumed.',
    cancel: 'Keep going',
    confirm: 'Stop session',
  },
  paused: 'Paused. Nothing is recorded until you resume.',
  noReceiver: {
    title: 'Logging without a receiver',
    message: 'The clock, events and notes all work. Connect one to see the spectrum.',
    action: 'Connect a receiver',
  },
  waiting: {
    title: 'Waiting for receiver…',
    message:
      'No spectrum from {{address}}. Check the Wi-Fi and Feedhorn’s local network access. Your session is still being logged.',
    lastFrame: 'Last frame {{age}} ago',
    action: 'Reconnect',
  },
  outsideSpan: {
    title: 'Receiver is outside the band',
    message: 'It sends {{frameRange}} MHz, and this session covers {{span}} MHz. Retune it.',
  },
  permissionDenied: {
    title: 'No access to the local network',
    message: 'Allow Feedhorn to find nearby devices in the phone’s settings.',
  },
  overload_one: 'The receiver sends faster than this phone can follow. {{count}} frame skipped.',
  overload_other: 'The receiver sends faster than this phone can follow. {{count}} frames skipped.',
  absence: {
    title: 'Were you still observing?',
    message:
      'Feedhorn was in the background for {{duration}}, from {{from}} to {{to}} UT, and received no spectra then.',
    observing: 'Count the time',
    pause: 'It was a pause',
  },
}

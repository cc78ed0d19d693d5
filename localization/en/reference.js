export default {
  title: 'Reference spectrum',
  introduction:
    'A minute of signal with no sky in it shows the shape of your receiver. Take that away and a faint line stands out.',
  capture: 'Capture a reference',
  captureAgain: 'Capture a new one',
  stepLabels: { aiming: 'Point down', capturing: 'Capture', returning: 'Point back' },
  stepsSummary: 'Three steps: point down, capture, point back',
  stepSummary: 'Step {{number}} of 3: {{label}}',
  details: {
    recent: 'Captured just now, {{duration}} long.',
    older: 'Captured {{age}} ago, {{duration}} long.',
  },
  inUse: { title: 'Reference in use', action: 'Remove' },
  retuned: {
    title: 'The receiver has been retuned',
    message:
      'A reference is subtracted only while nearly all of the session is at its tuning. Keep to that tuning, or start a new session.',
  },
  earlier: {
    title: 'An earlier reference fits this tuning',
    message: '{{details}}\nUse it only if the gain and cabling are the same.',
    action: 'Use it',
  },
  aiming: {
    title: 'Point at the ground',
    message:
      'Tip the dish to the ground, or fit a 50 Ω load in place of the feed. Leave the gain and tuning as they are.',
    action: 'Capture',
  },
  capturing: {
    title: 'Hold still',
    progress: '{{seconds}} of {{targetSeconds}} s',
    progressLabel: 'Reference capture',
    message: 'The longer the capture, the less noise it adds to your average.',
    waiting: 'Waiting for the receiver’s next frame…',
    action: 'Finish now',
  },
  returning: {
    title: 'Point back at your target',
    message: 'Turn the dish back, or swap the load for the feed.',
    captured: 'Reference captured',
    action: 'Back on target',
  },
  excluded: 'Until you are back on target, nothing the receiver sends goes into this session.',
}

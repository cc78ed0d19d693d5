export default {
  appName: 'Feedhorn',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismissSheet: 'Dismiss',
  done: 'Done',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  tabs: { Home: 'Home', Journal: 'Journal', Targets: 'Targets', Settings: 'Settings' },
  status: { recording: 'Recording', paused: 'Paused', completed: 'Completed' },
  presetKind: {
    solar: 'Solar',
    planetary: 'Planetary',
    hydrogen: 'Hydrogen Survey',
    custom: 'Custom',
  },
  sessionRow: { subtitle: '{{day}} {{time}} UT · {{duration}}' },
  likelyInterference: 'Likely interference',
  loadFailure: {
    title: 'Your journal could not be opened',
    message:
      'Nothing in it was changed. If this keeps happening, free up some storage and restart your phone.',
    action: 'Try again',
  },
  renderFailure: {
    title: 'This screen could not be shown',
    message: 'Your journal is safe, and a session in progress is still recording.',
    action: 'Back to Home',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    cancel: 'Keep editing',
    confirm: 'Discard',
  },
}

export default {
  title: 'Share session',
  loading: 'Reading the spectrum…',
  summary: '{{range}} MHz · {{duration}} average',
  formats: {
    png: { title: 'Picture', subtitle: 'The plot with a caption' },
    csv: { title: 'Table', subtitle: 'For a spreadsheet or a script' },
    fits: { title: 'FITS file', subtitle: 'For astronomy software' },
  },
  formatLabel: 'Share as {{format}}',
  notes: {
    velocity: 'The table and the FITS file include LSR velocities.',
    noVelocity:
      'The files have no velocities, because the LSR correction changed by more than 2 km/s during this session.',
    site: 'Only the FITS file names your site, rounded to 0.1°.',
    notes: 'Your notes are not included.',
  },
  noSpectrum: {
    title: 'No spectrum to share',
    message:
      'This session has no stored spectrum. To save its notes and events, use Export local data in Settings.',
  },
  failure: {
    title: 'The {{format}} file was not shared',
    encodeFailed: 'It could not be created. Try again, or choose another format.',
    writeFailed: 'It could not be saved. Free some storage on this phone and try again.',
    shareFailed: 'The share sheet did not open.',
    retry: 'Try again',
  },
}

/** Scene options that date the sample journal, so that its screenshots are the same on every run. */
export const SAMPLE_OPTIONS = { startUT: '2025-05-31T02:41:00Z' }

export const loadSampleJournal = (app) => app.runInApp((preview) => preview.loadSampleJournal())
export const loadLargeJournal = (app) => app.runInApp((preview) => preview.loadLargeJournal())

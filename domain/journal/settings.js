import { DEFAULT_BAND_ID } from './bands.js'

export const ANOMALY_THRESHOLD_RANGE = { minDb: 1, maxDb: 30 }

const DEFAULT_PREFERENCES = {
  defaultBandId: DEFAULT_BAND_ID,
  reduceMotion: false,
  receiverUrl: '',
  anomalyThresholdDb: 6,
  nightVision: false,
  site: null,
}

export const PREFERENCE_NAMES = Object.keys(DEFAULT_PREFERENCES)

/** `changedNames` lists the preferences that the observer has changed, which a restore keeps. */
export const DEFAULT_SETTINGS = { ...DEFAULT_PREFERENCES, lastExportUT: null, changedNames: [] }

export function applySettingsChanges(settings, changes) {
  const changedNames = PREFERENCE_NAMES.filter(
    (name) =>
      settings.changedNames.includes(name) || (name in changes && changes[name] !== settings[name])
  )
  return { ...settings, ...changes, changedNames }
}

/** Returns the default band to its initial, unchanged state. */
export function resetDefaultBand(settings) {
  const changedNames = settings.changedNames.filter((name) => name !== 'defaultBandId')
  return { ...settings, defaultBandId: DEFAULT_BAND_ID, changedNames }
}

import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useStores } from '../hooks/useStores.js'
import { FAKE_RECEIVER_URL } from './receiver/fakeReceiver.js'
import { loadLargeJournal } from './sampleJournal/loadLargeJournal.js'
import { loadSampleJournal } from './sampleJournal/loadSampleJournal.js'

/**
 * Preselects the fake receiver on a fresh install, and publishes `globalThis.preview`, through
 * which screenshots and browser tests reach the services, the fakes, the stores and navigation.
 */
export function PreviewHandle({ fakes, initialSettings }) {
  const stores = useStores()
  const navigation = useNavigation()

  useEffect(() => {
    const { settings, replaceSettings } = stores.settingsStore.getState()
    if (settings.changedNames.length === 0) {
      replaceSettings({ ...settings, receiverUrl: FAKE_RECEIVER_URL, ...initialSettings })
    }
    globalThis.preview = {
      ...fakes,
      stores,
      navigation,
      loadSampleJournal: () => loadSampleJournal(stores),
      loadLargeJournal: () => loadLargeJournal(stores),
    }
  }, [fakes, initialSettings, stores, navigation])

  return null
}

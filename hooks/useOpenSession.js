import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { isInProgress } from '../domain/journal/summary.js'

/** Returns a function that opens a summary's session: on Live while it is in progress. */
export function useOpenSession() {
  const navigation = useNavigation()
  return useCallback(
    (summary) => {
      if (isInProgress(summary)) navigation.navigate('Live')
      else navigation.navigate('SessionDetail', { sessionId: summary.id })
    },
    [navigation]
  )
}

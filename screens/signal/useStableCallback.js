import { useCallback, useLayoutEffect, useRef } from 'react'

/** An event handler that keeps its identity and calls the latest `callback`. */
export function useStableCallback(callback) {
  const latestCallback = useRef(callback)
  useLayoutEffect(() => {
    latestCallback.current = callback
  })
  return useCallback((...callbackArguments) => latestCallback.current(...callbackArguments), [])
}

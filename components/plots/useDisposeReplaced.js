import { useEffect, useRef } from 'react'

/**
 * Frees a Skia object once a commit has replaced it, without waiting for the garbage collector.
 * The last one is left to the collector: React may run a cleanup and then keep the memoized value.
 */
export function useDisposeReplaced(skiaObject) {
  const committedObject = useRef(skiaObject)
  useEffect(() => {
    if (committedObject.current !== skiaObject) committedObject.current?.dispose()
    committedObject.current = skiaObject
  }, [skiaObject])
}

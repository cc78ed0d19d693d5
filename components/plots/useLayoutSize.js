import { useCallback, useState } from 'react'

/** Returns `[size, onLayout]`. The size is null until the view has been laid out with an area. */
export function useLayoutSize() {
  const [size, setSize] = useState(null)
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A screen that another one covers can be laid out at zero size. It keeps its last size.
    if (layout.width === 0 || layout.height === 0) return
    setSize((current) =>
      current?.width === layout.width && current.height === layout.height
        ? current
        : { width: layout.width, height: layout.height }
    )
  }, [])
  return [size, onLayout]
}

// Paper marks a sheet with accessibilityViewIsModal, which Android ignores and which on iOS does not
// reach outside the Portal. A screen reader is therefore kept off the screens here.
import { createContext, useContext, useEffect, useState } from 'react'
import { View } from 'react-native'

const SheetCountContext = createContext(0)
const SetSheetCountContext = createContext(() => {})

export function SheetPresenceProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0)
  return (
    <SetSheetCountContext value={setSheetCount}>
      <SheetCountContext value={sheetCount}>{children}</SheetCountContext>
    </SetSheetCountContext>
  )
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetPresence() {
  const setSheetCount = useContext(SetSheetCountContext)
  useEffect(() => {
    setSheetCount((count) => count + 1)
    return () => setSheetCount((count) => count - 1)
  }, [setSheetCount])
}

/** Hides its children from screen readers while any sheet is open. */
export function SheetBackground({ children }) {
  const isCovered = useContext(SheetCountContext) > 0
  return (
    <View className="flex-1" collapsable={false} aria-hidden={isCovered}>
      {children}
    </View>
  )
}

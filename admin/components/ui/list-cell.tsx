import { type ReactNode, useLayoutEffect, useRef } from "react"
import { View, type ViewProps } from "react-native"

/**
 * A FlashList cell. A browser reports a layout a moment late, and FlashList
 * throws if that row has gone by then. So only the row that is in the cell now
 * hears of it.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const current = useRef(onLayout)
  useLayoutEffect(() => {
    current.current = onLayout
    return () => {
      current.current = undefined
    }
  }, [onLayout])
  return <View {...props} onLayout={(event) => current.current?.(event)} />
}

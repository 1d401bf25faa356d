import type { ReactNode } from "react"
import { View } from "react-native"

/** Drawn, since the web's Switch would nest a second control inside the first. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  return (
    <View
      className={`w-12 rounded-full p-0.5 ${on ? "items-end bg-action" : "bg-outline"}`}
    >
      <View className="h-6 w-6 rounded-full bg-card shadow-sm" />
    </View>
  )
}

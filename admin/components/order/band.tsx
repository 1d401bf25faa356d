import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"

/** For buttons that wrap, two to a row on most phones. */
export const TILE = "grow basis-[150px]"

type BandProps = { title?: string; action?: ReactNode; children: ReactNode }

/** One full-width white part of Order detail. */
export function Band({ title, action, children }: BandProps): ReactNode {
  return (
    <View className="gap-3 border-b border-rule bg-card p-4 md:rounded-xl md:border">
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="cardTitle" heading={2} className="shrink">
            {title}
          </Text>
          {action && <View className="-my-2 -mr-2">{action}</View>}
        </View>
      )}
      {children}
    </View>
  )
}

type FactProps = { label: string; action?: ReactNode; children: string }

export function Fact({ label, action, children }: FactProps): ReactNode {
  return (
    <View className="flex-row items-start">
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text selectable>{children}</Text>
      </View>
      {action}
    </View>
  )
}

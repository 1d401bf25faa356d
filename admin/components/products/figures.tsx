import type { Colour } from "@chat-orders/common/look/palette"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { displayCount } from "@/lib/counts"

type Figure = { label: string; count: number; tone?: Colour }

/** A row of counts, each over its label. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {figures.map(({ label, count, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${displayCount(count)}`}
          className="grow items-center rounded-lg bg-inset px-1 py-2"
        >
          <Text variant="sheetTitle" tone={tone}>
            {displayCount(count)}
          </Text>
          <Text variant="badge" tone="muted-strong">
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

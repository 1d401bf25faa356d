import type { Colour } from "@chat-orders/common/look/palette"
import type { OrderSource } from "@chat-orders/common/schemas/customer"
import type { ReactNode } from "react"
import { Icon, type IconName } from "@/components/ui/icon"

const MARKS: Record<OrderSource, { name: IconName; tone: Colour }> = {
  facebook: { name: "logo-facebook", tone: "facebook" },
  line: { name: "chatbubble", tone: "line" },
  instagram: { name: "logo-instagram", tone: "instagram" },
  other: { name: "ellipsis-horizontal-circle", tone: "muted" },
}

type SourceIconProps = { source: OrderSource; size?: number; tone?: Colour }

export function SourceIcon({
  source,
  size,
  tone = MARKS[source].tone,
}: SourceIconProps): ReactNode {
  return <Icon name={MARKS[source].name} size={size} tone={tone} />
}

import { type Colour, palette } from "@chat-orders/common/look/palette"
import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactNode } from "react"

export type IconName = keyof typeof Ionicons.glyphMap

export const iconFont = Ionicons.font

type IconProps = { name: IconName; size?: number; tone?: Colour }

/** Decoration only: whatever holds it carries the label. */
export function Icon({
  name,
  size = 20,
  tone = "muted",
}: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />
}

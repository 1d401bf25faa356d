import { type Colour, palette } from "@chat-orders/common/look/palette"
import { Children, type ReactNode } from "react"
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native"
import { fontFor, type Weight } from "@/lib/fonts"

/** Lines are at least 1.5 high, which Thai needs for marks above and below. */
const VARIANTS = {
  title: { fontSize: 24, lineHeight: 38, weight: "bold" },
  sheetTitle: { fontSize: 20, lineHeight: 32, weight: "bold" },
  cardTitle: { fontSize: 18, lineHeight: 28, weight: "semibold" },
  total: { fontSize: 18, lineHeight: 28, weight: "bold" },
  row: { fontSize: 16, lineHeight: 25, weight: "medium" },
  body: { fontSize: 16, lineHeight: 25, weight: "regular" },
  caption: { fontSize: 14, lineHeight: 22, weight: "regular" },
  badge: { fontSize: 12, lineHeight: 19, weight: "medium" },
} as const

/** Otherwise a browser lets one long word push its row wider than the screen. */
const SHRINKABLE = { minWidth: 0 }

type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS
  tone?: Colour
  weight?: Weight
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3
}

export function Text({
  variant = "body",
  tone = variant === "caption" ? "muted" : "ink",
  weight = VARIANTS[variant].weight,
  heading,
  style,
  ...props
}: TextProps): ReactNode {
  const { fontSize, lineHeight } = VARIANTS[variant]
  const fontFamily = fontFor(Children.toArray(props.children).join(""), weight)
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        { fontSize, lineHeight, fontFamily, color: palette[tone] },
        SHRINKABLE,
        style,
      ]}
      {...(heading && { role: "heading", "aria-level": heading })}
      {...props}
    />
  )
}

import { palette } from "@chat-orders/common/look/palette"
import type { ReactNode, Ref } from "react"
import { TextInput, type TextInputProps } from "react-native"
import { fontFor } from "@/lib/fonts"

export type BareInputProps = TextInputProps & {
  label: string
  ref?: Ref<TextInput>
}

/** Text entry in the app's type, with no frame. The frame shows the focus. */
export function BareInput({
  label,
  style,
  className = "",
  ...props
}: BareInputProps): ReactNode {
  const fontFamily = fontFor(
    props.value || (props.placeholder ?? ""),
    "regular",
  )
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={2}
      className={`min-h-11 min-w-11 web:outline-none ${className}`}
      style={[{ fontFamily, fontSize: 16, color: palette.ink }, style]}
      {...props}
    />
  )
}

// Browsers keep the focused field in view by themselves.
import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import type { FormScrollProps } from "./keyboard"

export { Fragment as AboveKeyboard, Fragment as RidesKeyboard } from "react"

/** On the web any scroll counts as a drag, even one that typing causes. */
export const DISMISS_ON_DRAG = "none"

export const useKeyboardHeight = (): number => 0

export function FormScroll({
  footerHeight: _,
  ...props
}: FormScrollProps): ReactNode {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />
}

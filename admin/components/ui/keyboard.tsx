import type { ReactNode } from "react"
import { type ScrollViewProps } from "react-native"
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

export const DISMISS_ON_DRAG: ScrollViewProps["keyboardDismissMode"] = "on-drag"

/** Leaves the focused field's error in view too. */
const FIELD_MARGIN = 40

/** 0 while it is closed. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
}

export type FormScrollProps = ScrollViewProps & { footerHeight?: number }

/** Scrolls the focused field clear of the keyboard and of a footer riding on it. */
export function FormScroll({
  footerHeight = 0,
  ...props
}: FormScrollProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  )
}

export function RidesKeyboard({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      {children}
    </KeyboardStickyView>
  )
}

export function AboveKeyboard({
  children,
}: {
  children: ReactNode
}): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  )
}

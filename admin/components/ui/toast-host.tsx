import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfigParams } from "react-native-toast-message"
import { useArmed } from "@/lib/armed"
import { resumeToast, type ToastAction, type ToastDetails } from "@/lib/toast"
import { Icon } from "./icon"
import { useKeyboardHeight } from "./keyboard"
import { Tappable } from "./tappable"
import { Text } from "./text"

/** Clears the tab bar and a footer's button. */
const LIFT = 88

function ActionButton({ action }: { action: ToastAction }): ReactNode {
  const armed = useArmed(action)
  return (
    <Tappable
      label={action.label}
      disabled={!armed}
      onPress={() => action.onPress()}
      className="justify-center pl-2"
    >
      <Text variant="caption" weight="bold" tone="peach">
        {action.label}
      </Text>
    </Tappable>
  )
}

function ToastBar({
  text1,
  props,
  isVisible,
}: ToastConfigParams<ToastDetails>): ReactNode {
  if (!isVisible) return null
  return (
    <View
      role={props.failed ? "alert" : "status"}
      aria-live="polite"
      className="mx-4 max-w-md flex-row items-center gap-2 rounded-lg bg-ink px-4"
    >
      <Icon
        name={props.failed ? "alert-circle" : "checkmark-circle"}
        tone={props.failed ? "notice-rule" : "success-tint"}
      />
      <Text
        variant="caption"
        weight="medium"
        tone="card"
        className="shrink py-3"
      >
        {text1}
      </Text>
      {props.action && <ActionButton action={props.action} />}
    </View>
  )
}

const config = { bar: ToastBar }

/** A modal covers the app's host, so each sheet has one of its own. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets()
  // The library's own `avoidKeyboard` listens on iOS alone.
  const keyboard = useKeyboardHeight()
  useEffect(() => resumeToast, [])
  return (
    <Toast
      type="bar"
      config={config}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom, keyboard) + LIFT}
    />
  )
}

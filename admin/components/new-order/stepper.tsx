import { toAsciiDigits } from "@chat-orders/common/rules/text"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { BareInput } from "@/components/ui/bare-input"
import { Icon } from "@/components/ui/icon"
import { Tappable } from "@/components/ui/tappable"
import { t } from "@/lib/i18n"

type DiscProps = {
  icon: "add" | "remove"
  label: string
  disabled: boolean
  onPress: () => void
}

function Disc({ icon, ...props }: DiscProps): ReactNode {
  return (
    <Tappable {...props} className="items-center justify-center">
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${props.disabled ? "bg-inset" : "bg-peach"}`}
      >
        <Icon name={icon} tone={props.disabled ? "outline" : "cocoa"} />
      </View>
    </Tappable>
  )
}

type StepperProps = {
  /** What is being counted. */
  label: string
  qty: number
  most: number
  /** Gets what was asked for, which may be above `most`. */
  onChange: (wanted: number) => void
}

export function Stepper({
  label,
  qty,
  most,
  onChange,
}: StepperProps): ReactNode {
  // An emptied count is on its way to another number, so it is not yet a zero.
  // Rows are recycled, so it remembers whose count that was.
  const [emptiedOf, setEmptiedOf] = useState<string | null>(null)
  const emptied = emptiedOf === label

  function handleTyping(text: string): void {
    const digits = toAsciiDigits(text).trim()
    if (!/^\d*$/.test(digits)) return
    setEmptiedOf(digits ? null : label)
    if (digits) onChange(Number(digits))
  }

  function handleStep(wanted: number): void {
    setEmptiedOf(null)
    onChange(wanted)
  }

  return (
    <View className="flex-row items-center">
      <Disc
        icon="remove"
        label={t("wizard.fewer", { label })}
        disabled={qty === 0}
        onPress={() => handleStep(qty - 1)}
      />
      <BareInput
        selectTextOnFocus
        label={t("wizard.quantity", { label })}
        inputMode="numeric"
        enterKeyHint="done"
        value={emptied ? "" : String(qty)}
        onChangeText={handleTyping}
        onBlur={() => emptied && handleStep(0)}
        className="w-11 rounded-lg border border-card/0 p-0 focus:border-action"
        style={{ textAlign: "center" }}
      />
      <Disc
        icon="add"
        label={t("wizard.more", { label })}
        disabled={qty >= most}
        onPress={() => handleStep(qty + 1)}
      />
    </View>
  )
}

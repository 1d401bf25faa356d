import { type Colour, palette } from "@chat-orders/common/look/palette"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { Icon, type IconName } from "./icon"
import { Tappable } from "./tappable"
import { Text } from "./text"

const LOOKS = {
  filled: { box: "bg-action", tone: "card" },
  outlined: { box: "border border-outline bg-card", tone: "body" },
  soft: { box: "bg-action-tint", tone: "action" },
  danger: { box: "bg-danger-tint", tone: "danger" },
  caramel: { box: "bg-caramel", tone: "on-caramel" },
  plain: { box: "", tone: "action" },
} satisfies Record<string, { box: string; tone: Colour }>

const DISABLED = { box: "bg-rule", tone: "muted-strong" } as const

type ControlProps = {
  label: string
  onPress: () => void
  look?: keyof typeof LOOKS
  disabled?: boolean
  /** For its place in the layout, such as `flex-1`. */
  className?: string
}

type ButtonProps = ControlProps & {
  icon?: IconName
  /** Shows a spinner and ignores presses. */
  busy?: boolean
  /** 44 pt with smaller text, for actions inside a card or notice. */
  compact?: boolean
  /** A fuller label for screen readers, where several buttons read alike. */
  spokenLabel?: string
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  look = "filled",
  icon,
  busy = false,
  disabled = false,
  compact = false,
  className = "",
}: ButtonProps): ReactNode {
  const { box, tone } = disabled ? DISABLED : LOOKS[look]
  const size = compact ? "px-3" : "min-h-[48px] px-4"
  return (
    <Tappable
      label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-lg py-2 ${size} ${box} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />
      )}
      <Text
        variant={compact ? "caption" : "row"}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Tappable>
  )
}

type IconButtonProps = ControlProps & { icon: IconName; tone?: Colour }

export function IconButton({
  label,
  icon,
  onPress,
  look = "plain",
  tone = look === "plain" ? "body" : LOOKS[look].tone,
  disabled = false,
  className = "",
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${LOOKS[look].box} ${className}`}
    >
      <Icon name={icon} size={22} tone={disabled ? "outline" : tone} />
    </Tappable>
  )
}

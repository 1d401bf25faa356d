import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "./icon"
import { Tappable } from "./tappable"
import { Text } from "./text"

type ChoiceGroupProps = {
  label: string
  className?: string
  children: ReactNode
}

/** Holds chips or choice rows of which one is chosen. */
export function ChoiceGroup({
  label,
  className = "gap-2",
  children,
}: ChoiceGroupProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className={className}>
      {children}
    </View>
  )
}

type ChoiceProps = {
  label: string
  chosen: boolean
  onPress: () => void
  /** Shown before the label. */
  leading?: ReactNode
}

export function Chip({
  label,
  chosen,
  onPress,
  leading,
}: ChoiceProps): ReactNode {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={label}
      onPress={onPress}
      className="justify-center"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-full px-4 py-1.5 ${chosen ? "bg-action" : "bg-rule"}`}
      >
        {leading}
        <Text variant="caption" weight="medium" tone={chosen ? "card" : "body"}>
          {label}
        </Text>
      </View>
    </Tappable>
  )
}

type ChoiceRowProps = ChoiceProps & { caption?: string; value?: string }

export function ChoiceRow({
  label,
  caption,
  value,
  chosen,
  onPress,
  leading,
}: ChoiceRowProps): ReactNode {
  const look = chosen
    ? "border-action bg-action-tint"
    : "border-outline bg-card"
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={[label, caption, value].filter(Boolean).join(", ")}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-lg border p-3 ${look}`}
    >
      {leading}
      <View className="flex-1">
        <Text variant="row">{label}</Text>
        {Boolean(caption) && (
          <Text variant="caption" tone="muted-strong">
            {caption}
          </Text>
        )}
      </View>
      {Boolean(value) && <Text variant="row">{value}</Text>}
      <Icon
        name={chosen ? "checkmark-circle" : "ellipse-outline"}
        tone={chosen ? "action" : "outline"}
        size={24}
      />
    </Tappable>
  )
}

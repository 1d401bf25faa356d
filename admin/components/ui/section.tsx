import { Children, isValidElement, type ReactNode } from "react"
import { View } from "react-native"
import { Icon, type IconName } from "./icon"
import { SwitchMark } from "./switch-mark"
import { Tappable } from "./tappable"
import { Text } from "./text"

type SectionCardProps = {
  title?: string
  /** Shown at the right of the title. */
  action?: ReactNode
  /** Rules between the children, for rows. Otherwise they are padded and spaced. */
  ruled?: boolean
  children: ReactNode
}

export function SectionCard({
  title,
  action,
  ruled,
  children,
}: SectionCardProps): ReactNode {
  return (
    <View className="rounded-xl bg-card shadow-sm">
      {title !== undefined && (
        <View
          className={`flex-row flex-wrap items-center gap-x-2 px-4 ${action ? "pt-2" : "pt-4"}`}
        >
          <Text
            variant="cardTitle"
            heading={2}
            className="shrink grow basis-1/2"
          >
            {title}
          </Text>
          {action}
        </View>
      )}
      {ruled ? (
        Children.toArray(children).map((row, index) => (
          <View
            key={isValidElement(row) ? row.key : index}
            className={index > 0 ? "border-t border-inset" : ""}
          >
            {row}
          </View>
        ))
      ) : (
        <View className={`gap-3 p-4 ${title ? "pt-3" : ""}`}>{children}</View>
      )}
    </View>
  )
}

type Toggle = { on: boolean; onChange: (on: boolean) => void }

type SettingsRowProps = {
  title: string
  caption?: string
  icon?: IconName
  value?: string
  danger?: boolean
  /** Makes the row a button, with a chevron unless it has a switch. */
  onPress?: () => void
  /** A switch at the end. Its label is the row's title. */
  toggle?: Toggle
  /** Any other control at the end. */
  trailing?: ReactNode
}

export function SettingsRow({
  title,
  caption,
  icon,
  value,
  danger,
  onPress,
  toggle,
  trailing,
}: SettingsRowProps): ReactNode {
  const hasControl = Boolean(toggle ?? trailing)
  const layout = `min-h-[60px] shrink grow basis-2/3 flex-row items-center gap-3 py-3 pl-4 ${hasControl ? "" : "pr-4"}`
  const content = (
    <>
      {icon && (
        <View
          className={`h-10 w-10 items-center justify-center rounded-full ${danger ? "bg-danger-tint" : "bg-action-tint"}`}
        >
          <Icon name={icon} tone={danger ? "danger" : "action"} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="row" tone={danger ? "danger" : "ink"}>
          {title}
        </Text>
        {Boolean(caption) && <Text variant="caption">{caption}</Text>}
      </View>
      {Boolean(value) && <Text tone="muted">{value}</Text>}
      {onPress && !hasControl && !danger && <Icon name="chevron-forward" />}
    </>
  )

  return (
    <View
      className={`flex-row items-center justify-end ${trailing ? "flex-wrap" : ""}`}
    >
      {onPress ? (
        <Tappable
          label={[title, caption, value].filter(Boolean).join(", ")}
          onPress={() => onPress()}
          className={layout}
        >
          {content}
        </Tappable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {toggle && (
        <Tappable
          role="switch"
          aria-checked={toggle.on}
          label={title}
          onPress={() => toggle.onChange(!toggle.on)}
          className="justify-center self-stretch px-4"
        >
          <SwitchMark on={toggle.on} />
        </Tappable>
      )}
      {trailing && <View className="px-2">{trailing}</View>}
    </View>
  )
}

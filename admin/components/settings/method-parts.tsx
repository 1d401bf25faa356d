import type { ReactNode } from "react"
import { RemovalSheet } from "@/components/forms/removal-sheet"
import { Button } from "@/components/ui/button"
import type { IconName } from "@/components/ui/icon"
import { SettingsRow } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import type { Write } from "@/queries/write"

type Method = { id: string; active: boolean; in_use: boolean }

type MethodRowProps = {
  method: Method
  icon: IconName
  name: string
  details: (string | null | false)[]
  useSave: () => Write<{ id: string; active: boolean }>
  onPress: () => void
}

/** Each row has a write of its own, so that one switch never waits on another. */
export function MethodRow({
  method,
  icon,
  name,
  details,
  useSave,
  onPress,
}: MethodRowProps): ReactNode {
  const save = useSave()
  return (
    <SettingsRow
      icon={icon}
      title={name}
      caption={[...details, !method.active && t("settings.inactive")]
        .filter(Boolean)
        .join(" · ")}
      onPress={onPress}
      toggle={{
        on: method.active,
        onChange: (active) => save.run({ id: method.id, active }),
      }}
    />
  )
}

type DeleteMethodProps = { method: Method; onPress: () => void }

export function DeleteMethodButton({
  method,
  onPress,
}: DeleteMethodProps): ReactNode {
  return method.in_use ? (
    <Text variant="caption">{t("settings.methodInUse")}</Text>
  ) : (
    <Button
      look="danger"
      label={t("settings.deleteMethod")}
      onPress={onPress}
    />
  )
}

type MethodRemovalProps = {
  id: string
  name: string
  write: Write<string>
  onClose: () => void
}

export function MethodRemoval({
  name,
  ...props
}: MethodRemovalProps): ReactNode {
  return (
    <RemovalSheet
      title={t("settings.deleteQuestion", { name })}
      message={t("settings.deleteMethodWarning")}
      {...props}
    />
  )
}

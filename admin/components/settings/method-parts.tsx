import type { UseQueryResult } from "@tanstack/react-query"
import { type ReactNode, useState } from "react"
import { finishing } from "@/components/forms/form-frames"
import { RemovalSheet } from "@/components/forms/removal-sheet"
import { Button } from "@/components/ui/button"
import type { IconName } from "@/components/ui/icon"
import { Screen } from "@/components/ui/screen"
import { SettingsRow } from "@/components/ui/section"
import { EmptyState, Unloaded } from "@/components/ui/states"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import type { Write, WriteOptions } from "@/queries/write"

type Method = { id: string; active: boolean; in_use: boolean }

type MethodRowProps = {
  method: Method
  icon: IconName
  name: string
  details: (string | null | false)[]
  useSave: (
    options: WriteOptions<unknown>,
  ) => Write<{ id: string; active: boolean }>
  onFailure?: WriteOptions<unknown>["onFailure"]
  onPress: () => void
}

/** Each row has a write of its own, so that one switch never waits on another. */
export function MethodRow({
  method,
  icon,
  name,
  details,
  useSave,
  onFailure,
  onPress,
}: MethodRowProps): ReactNode {
  const save = useSave({ onFailure })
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

type MethodDeletionProps = {
  method: Method
  name: string
  useDelete: (options: WriteOptions<void>) => Write<string>
  onDeleted: () => void
}

export function MethodDeletion({
  method,
  name,
  useDelete,
  onDeleted,
}: MethodDeletionProps): ReactNode {
  const [asking, setAsking] = useState(false)
  const remove = useDelete({
    inline: true,
    onDone: finishing(onDeleted, t("settings.methodDeleted")),
  })
  if (method.in_use) {
    return <Text variant="caption">{t("settings.methodInUse")}</Text>
  }
  return (
    <>
      <Button
        look="danger"
        label={t("settings.deleteMethod")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RemovalSheet
          title={t("settings.deleteQuestion", { name })}
          message={t("settings.deleteMethodWarning")}
          write={remove}
          id={method.id}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

type ListedMethodProps<Item> = {
  id: string
  title: string
  query: UseQueryResult<Item[]>
  children: (method: Item) => ReactNode
}

/** Finds a method in its list, and renders its form. */
export function ListedMethod<Item extends Method>({
  id,
  title,
  query,
  children,
}: ListedMethodProps<Item>): ReactNode {
  const listed = query.data?.find((method) => method.id === id)
  // Once open, the form outlives its method, so that deleting can finish.
  const [opened, setOpened] = useState(listed)
  if (listed && !opened) setOpened(listed)

  const method = listed ?? opened
  if (method) return children(method)
  return (
    <Screen title={title}>
      {query.isSuccess && query.fetchStatus === "idle" ? (
        <EmptyState
          icon="help-circle-outline"
          title={t("settings.methodGone")}
        />
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  )
}

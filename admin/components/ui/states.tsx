import { palette } from "@chat-orders/common/look/palette"
import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"
import { t } from "@/lib/i18n"
import { useOnline } from "@/providers/online"
import { toFailure } from "@/services/failure"
import { Button } from "./button"
import { Icon, type IconName } from "./icon"
import { Notice } from "./notice"
import { SavedCopy } from "./saved-copy"
import { Text } from "./text"

type EmptyStateProps = {
  icon: IconName
  title: string
  caption?: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({
  icon,
  title,
  caption,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-16">
      <Icon name={icon} size={64} tone="outline" />
      <View className="gap-1">
        <Text variant="cardTitle" tone="body" className="text-center">
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" className="text-center">
            {caption}
          </Text>
        )}
      </View>
      {action && <Button look="soft" {...action} />}
    </View>
  )
}

export function Spinner({
  className = "py-16",
}: {
  className?: string
}): ReactNode {
  return (
    <View className={`grow items-center justify-center ${className}`}>
      <ActivityIndicator
        aria-label={t("common.loading")}
        size="large"
        color={palette.action}
      />
    </View>
  )
}

type Read = Pick<UseQueryResult, "error" | "isPaused" | "isFetching"> & {
  refetch: () => unknown
}

/** Why a query has nothing to show yet: offline, failed or still loading. */
export function Unloaded({ query }: { query: Read }): ReactNode {
  if (query.isPaused) {
    return (
      <EmptyState icon="cloud-offline-outline" title={t("common.connect")} />
    )
  }
  if (!query.error || query.isFetching) return <Spinner />
  const failure = toFailure(query.error)
  const retry = { label: t("common.retry"), onPress: () => query.refetch() }
  return (
    <EmptyState
      icon={failure.retryable ? "alert-circle-outline" : "help-circle-outline"}
      title={failure.message}
      action={failure.retryable ? retry : undefined}
    />
  )
}

/** Says that what is on show is from before the signal went, or a refresh failed. */
export function StaleNotice({
  query,
  className,
}: {
  query: Read & { dataUpdatedAt: number }
  className?: string
}): ReactNode {
  if (!useOnline() && query.dataUpdatedAt > 0) {
    return <SavedCopy since={query.dataUpdatedAt} className={className} />
  }
  if (!query.error || query.isFetching || query.isPaused) return null
  return (
    <Notice
      message={t("common.notRefreshed")}
      action={{ label: t("common.retry"), onPress: () => query.refetch() }}
      className={className}
    />
  )
}

type LoadedProps<Data> = {
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

/** Renders its children once there is data, and every other state itself. */
export function Loaded<Data>({
  query,
  children,
}: LoadedProps<Data>): ReactNode {
  if (query.data === undefined || query.error?.status === 404) {
    return <Unloaded query={query} />
  }
  return (
    <>
      <StaleNotice query={query} />
      {children(query.data)}
    </>
  )
}

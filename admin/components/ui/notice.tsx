import type { Colour } from "@chat-orders/common/look/palette"
import type { ReactNode } from "react"
import { View } from "react-native"
import { t } from "@/lib/i18n"
import type { Write } from "@/queries/write"
import { Icon, type IconName } from "./icon"
import { Tappable } from "./tappable"
import { Text } from "./text"

const KINDS = {
  warning: {
    box: "border-notice-rule bg-notice-tint",
    tone: "notice",
    icon: "alert-circle-outline",
  },
  danger: {
    box: "border-danger/20 bg-danger-tint",
    tone: "danger",
    icon: "warning-outline",
  },
  info: {
    box: "border-action-soft bg-action-tint",
    tone: "action",
    icon: "information-circle-outline",
  },
  success: {
    box: "border-success/20 bg-success-tint",
    tone: "success",
    icon: "checkmark-circle-outline",
  },
} satisfies Record<string, { box: string; tone: Colour; icon: IconName }>

type NoticeProps = {
  message: string
  kind?: keyof typeof KINDS
  icon?: IconName
  action?: { label: string; onPress: () => void }
  className?: string
}

export function Notice({
  message,
  kind = "warning",
  icon,
  action,
  className = "",
}: NoticeProps): ReactNode {
  const look = KINDS[kind]
  return (
    <View
      role={kind === "danger" ? "alert" : "status"}
      className={`flex-row flex-wrap items-center justify-end rounded-lg border ${look.box} ${className}`}
    >
      <View className="shrink grow basis-[62%] flex-row gap-2 px-3 py-2.5">
        <Icon name={icon ?? look.icon} tone={look.tone} />
        <Text
          variant="caption"
          weight="medium"
          tone={look.tone}
          className="flex-1"
        >
          {message}
        </Text>
      </View>
      {action && (
        <Tappable
          label={action.label}
          onPress={() => action.onPress()}
          className="justify-center px-3"
        >
          <Text
            variant="caption"
            weight="bold"
            tone={look.tone}
            className="underline"
          >
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  )
}

type WriteNoticeProps = {
  write: Pick<Write<never>, "failure" | "retry">
  onRetry?: () => void
}

/** The failure of an `inline` write. A form passes its submit as `onRetry`, to send what it holds now. */
export function WriteNotice({
  write,
  onRetry = write.retry,
}: WriteNoticeProps): ReactNode {
  if (!write.failure) return null
  const retry = { label: t("common.retry"), onPress: onRetry }
  return (
    <Notice
      kind="danger"
      icon={
        write.failure.code === "offline" ? "cloud-offline-outline" : undefined
      }
      message={write.failure.message}
      action={write.failure.retryable ? retry : undefined}
    />
  )
}

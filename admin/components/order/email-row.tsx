import type { Colour } from "@chat-orders/common/look/palette"
import { emailKindFor } from "@chat-orders/common/rules/order-status"
import type { EmailLog, Order } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Icon, type IconName } from "@/components/ui/icon"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { showToast } from "@/lib/toast"
import { useProfile } from "@/providers/member"
import { useResendEmail } from "@/queries/orders"

const MARKS: Record<EmailLog["state"], { name: IconName; tone: Colour }> = {
  queued: { name: "time-outline", tone: "muted" },
  sent: { name: "checkmark-circle-outline", tone: "success" },
  failed: { name: "alert-circle-outline", tone: "danger" },
}

/** What became of the order's latest email, or why there is none. */
export function EmailRow({ order }: { order: Order }): ReactNode {
  const { server } = useProfile()
  const resend = useResendEmail({
    onDone: () => showToast(t("order.resent")),
  })
  const { email } = order.customer
  const reachable = email !== null && server.sends_email
  const latest = reachable ? order.emails.at(-1) : undefined

  function headline(): string {
    if (!email) return t("order.noEmail")
    if (!server.sends_email) return t("order.emailNotSetUp")
    if (!latest) return t("order.emailNotSent")
    return t(`order.email.${latest.kind}.${latest.state}`)
  }

  if (!emailKindFor(order)) return null
  if (latest?.outdated) {
    return (
      <Notice
        icon="mail-outline"
        message={t("order.emailOutdated")}
        action={{
          label: t("order.sendNewEmail"),
          onPress: () => resend.run(order.id),
        }}
      />
    )
  }
  return (
    <View className="flex-row items-center gap-2 border-t border-inset pt-3">
      <Icon {...(latest ? MARKS[latest.state] : { name: "mail-outline" })} />
      <View className="flex-1">
        <Text variant="caption" weight="medium" tone="body">
          {headline()}
        </Text>
        {reachable && (
          <Text variant="caption" numberOfLines={3}>
            {(latest?.state !== "sent" && latest?.last_error) || email}
          </Text>
        )}
      </View>
      {reachable && (
        <Button
          compact
          look="plain"
          label={t("order.resend")}
          busy={resend.pending}
          onPress={() => resend.run(order.id)}
          className="-mr-3"
        />
      )}
    </View>
  )
}

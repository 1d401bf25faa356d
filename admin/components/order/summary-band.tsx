import { canMove } from "@chat-orders/common/rules/order-moves"
import {
  awaitsConfirmation,
  paysOnDelivery,
} from "@chat-orders/common/rules/order-status"
import type { OrderSummary } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { owedWords } from "@/components/orders/owed-words"
import { SourceIcon } from "@/components/orders/source-icon"
import { StatusPill } from "@/components/orders/status-pill"
import { Icon } from "@/components/ui/icon"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { ActionButton, type ActionProps, LEADING_ACTIONS } from "./actions"
import { Band } from "./band"
import { mainAction } from "./main-action"

type SummaryBandProps = { order: OrderSummary; children?: ReactNode }

/** It needs only the order's row in a list, so it shows before the rest has come. */
export function SummaryBand({ order, children }: SummaryBandProps): ReactNode {
  const { money } = useDisplay()
  const owed = owedWords(order, money)
  const tone = order.balance_minor < 0 ? "notice" : "body"
  return (
    <Band>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <SourceIcon source={order.source} size={28} />
        <View className="shrink grow basis-[35%]">
          <Text variant="row" numberOfLines={2}>
            {order.customer.name}
          </Text>
          <Text variant="caption">
            {t(`common.${order.source}`)} ·{" "}
            {t("common.items", { count: order.item_count })}
          </Text>
        </View>
        <View className="ml-auto items-end">
          <Text variant="title">{money(order.total_minor)}</Text>
          <StatusPill status={order.status} pickup={order.pickup} />
        </View>
      </View>
      {owed && (
        <View className="flex-row items-center gap-2 border-t border-inset pt-3">
          <Icon name="cash-outline" tone={tone} />
          <Text variant="row" weight="semibold" tone={tone} className="flex-1">
            {owed}
          </Text>
        </View>
      )}
      {children}
    </Band>
  )
}

/** What stands in the order's way, and the buttons that move it on. */
export function NextSteps(props: ActionProps): ReactNode {
  const { order, onAction } = props
  const { money, moment } = useDisplay()
  const { expires_at, balance_minor, payment_method_label: method } = order
  const main = mainAction(order)
  const addDetails = {
    label: t("order.addDetails"),
    onPress: () => onAction("correct"),
  }
  return (
    <>
      {order.payment_attempts
        .filter((attempt) => attempt.stray)
        .map(({ id, amount_minor, provider_ref }) => (
          <Notice
            key={id}
            kind={balance_minor < 0 ? "danger" : "info"}
            message={t("order.stray", {
              amount: money(amount_minor),
              reference: provider_ref,
            })}
          />
        ))}
      {order.payment_method_retired &&
        balance_minor > 0 &&
        !paysOnDelivery(order) && (
          <Notice kind="danger" message={t("order.retired", { method })} />
        )}
      {canMove(order, "details_given") && (
        <Notice
          icon="location-outline"
          message={t(
            order.lacks_address ? "order.lacksAddress" : "order.lacksPhone",
          )}
          action={main === "correct" ? undefined : addDetails}
        />
      )}
      {expires_at && canMove(order, "expired") && (
        <Notice
          icon="time-outline"
          message={t("order.expires", { moment: moment(expires_at) })}
        />
      )}
      {awaitsConfirmation(order) && (
        <Text variant="caption">{t("order.unconfirmed")}</Text>
      )}
      {(main === "refund" || main === "correct") && (
        <ActionButton name={main} {...props} />
      )}
      {LEADING_ACTIONS.map((name) => (
        <ActionButton
          key={name}
          name={name}
          look={name === main ? "filled" : "soft"}
          {...props}
        />
      ))}
    </>
  )
}

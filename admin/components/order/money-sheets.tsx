import { outcomeOf } from "@chat-orders/common/rules/order-outcome"
import { cashToCollect } from "@chat-orders/common/rules/order-status"
import { type ReactNode, useState } from "react"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Field } from "@/components/ui/field"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { DeedSheet, type OrderSheetProps } from "./deed-sheet"
import { useAmountForm } from "./use-amount-form"

export function UndoSheet(props: OrderSheetProps): ReactNode {
  return (
    <DeedSheet
      title={t("order.undoPayment")}
      deed={{ move: "payment_undone" }}
      {...props}
    >
      <Text tone="body">{t("order.undoMeans")}</Text>
    </DeedSheet>
  )
}

export function CollectSheet(props: OrderSheetProps): ReactNode {
  return (
    <DeedSheet
      title={t("order.collect")}
      deed={{ move: "collected", amount_minor: cashToCollect(props.order) }}
      {...props}
    >
      <Text tone="body">{t("order.collectMeans")}</Text>
    </DeedSheet>
  )
}

export function SettleSheet(props: OrderSheetProps): ReactNode {
  const owesUs = props.order.balance_minor > 0
  return (
    <DeedSheet title={t("order.settle")} deed={{ move: "settled" }} {...props}>
      <Text tone="body">
        {t(owesUs ? "order.settleForgives" : "order.settleKeeps")}
      </Text>
    </DeedSheet>
  )
}

export function RefundSheet(props: OrderSheetProps): ReactNode {
  const { order } = props
  const { money } = useDisplay()
  const { form, minor } = useAmountForm(-order.balance_minor, order.paid_minor)
  // A deposit that goes back is no discount on what is still to pay.
  const [gift, setGift] = useState(order.balance_minor <= 0)
  const refund = { move: "refunded", amount_minor: minor } as const
  const leavesOwing =
    Boolean(minor) && outcomeOf(order, refund).balance_minor > 0

  return (
    <DeedSheet
      title={t("order.refund")}
      form={form}
      deed={minor ? { ...refund, write_off: leavesOwing && gift } : undefined}
      {...props}
    >
      <Field
        control={form.control}
        name="amount"
        kind="amount"
        label={t("order.refundAmount")}
        hint={t("order.refundHint", { amount: money(order.paid_minor) })}
      />
      {leavesOwing && (
        <ChoiceGroup label={t("order.refund")}>
          <ChoiceRow
            label={t("order.asGift")}
            caption={t("order.asGiftMeans")}
            chosen={gift}
            onPress={() => setGift(true)}
          />
          <ChoiceRow
            label={t("order.owedAgain")}
            caption={t("order.owedAgainMeans")}
            chosen={!gift}
            onPress={() => setGift(false)}
          />
        </ChoiceGroup>
      )}
    </DeedSheet>
  )
}

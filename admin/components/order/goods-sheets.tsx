import { keptLines } from "@chat-orders/common/rules/balance"
import { cashToCollect } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import { shipRequestSchema } from "@chat-orders/common/schemas/order-request"
import { itemLabel } from "@chat-orders/common/words/order"
import { type ReactNode, useState } from "react"
import { useWatch } from "react-hook-form"
import { View } from "react-native"
import { Stepper } from "@/components/new-order/stepper"
import { Button } from "@/components/ui/button"
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choices"
import { Field } from "@/components/ui/field"
import { Text } from "@/components/ui/text"
import { useSchemaForm } from "@/lib/form"
import { t } from "@/lib/i18n"
import { showToast } from "@/lib/toast"
import { DeedSheet, type OrderSheetProps } from "./deed-sheet"

export function CancelSheet(props: OrderSheetProps): ReactNode {
  return (
    <DeedSheet
      title={t("order.cancelQuestion", { number: String(props.order.number) })}
      submitLabel={t("order.cancel")}
      keepLabel={t("order.keep")}
      deed={{ move: "cancelled" }}
      {...props}
    >
      <Text tone="body">{t("order.cancelMeans")}</Text>
    </DeedSheet>
  )
}

export function shipLabel({ pickup }: Order): string {
  return t(pickup ? "order.handedOver" : "order.ship")
}

export function ShipSheet(props: OrderSheetProps): ReactNode {
  const { pickup } = props.order
  const form = useSchemaForm(shipRequestSchema, {
    defaultValues: { tracking_no: "" },
  })
  const { tracking_no } = useWatch({ control: form.control })
  return (
    <DeedSheet
      title={shipLabel(props.order)}
      form={form}
      deed={{ move: "shipped", tracking_no }}
      onDone={pickup ? () => showToast(t("order.done.handedOver")) : undefined}
      {...props}
    >
      {(submit) =>
        !pickup && (
          <Field
            optional
            control={form.control}
            name="tracking_no"
            kind="code"
            autoCapitalize="characters"
            label={t("order.tracking")}
            hint={t("order.trackingHint")}
            onSubmitEditing={submit}
          />
        )
      }
    </DeedSheet>
  )
}

export function ReturnSheet(props: OrderSheetProps): ReactNode {
  const { order } = props
  const kept = keptLines(order.lines)
  const everything = Object.fromEntries(
    kept.map((line) => [line.product_id, line.qty]),
  )
  // A parcel that was not paid for at the door comes back whole.
  const whole =
    cashToCollect(order) > 0 || order.item_count - order.returned_count === 1
  const [counts, setCounts] = useState(whole ? everything : {})
  const [restock, setRestock] = useState(true)
  const lines = Object.entries(counts)
    .map(([product_id, qty]) => ({ product_id, qty }))
    .filter(({ qty }) => qty > 0)

  return (
    <DeedSheet
      title={t("order.takeBack")}
      deed={lines.length > 0 ? { move: "returned", lines, restock } : undefined}
      {...props}
    >
      <View>
        <View className="flex-row items-center justify-between">
          <Text variant="caption" weight="medium" tone="body">
            {t("order.whatCameBack")}
          </Text>
          <Button
            compact
            look="plain"
            label={t("order.everything")}
            onPress={() => setCounts(everything)}
          />
        </View>
        {kept.map(({ product_id, name_snapshot, variant_snapshot, qty }) => {
          const label = itemLabel(name_snapshot, variant_snapshot)
          return (
            <View
              key={product_id}
              className="flex-row items-center gap-2 border-t border-inset py-2"
            >
              <View className="flex-1">
                <Text variant="row">{label}</Text>
                <Text variant="caption">{t("order.upTo", { count: qty })}</Text>
              </View>
              <Stepper
                label={label}
                qty={counts[product_id] ?? 0}
                most={qty}
                onChange={(wanted) =>
                  setCounts({ ...counts, [product_id]: Math.min(wanted, qty) })
                }
              />
            </View>
          )
        })}
      </View>
      <ChoiceGroup label={t("order.restockQuestion")}>
        <ChoiceRow
          label={t("order.restock")}
          chosen={restock}
          onPress={() => setRestock(true)}
        />
        <ChoiceRow
          label={t("order.noRestock")}
          chosen={!restock}
          onPress={() => setRestock(false)}
        />
      </ChoiceGroup>
    </DeedSheet>
  )
}

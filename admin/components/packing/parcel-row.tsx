import { canMove } from "@chat-orders/common/rules/order-moves"
import { isWhollyReturned } from "@chat-orders/common/rules/order-status"
import type { Order } from "@chat-orders/common/schemas/order"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { View } from "react-native"
import { Input, Labelled } from "@/components/ui/field"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { t } from "@/lib/i18n"
import type { Parcel } from "@/queries/packing"
import { takesTracking, type TrackingForm } from "./use-tracking-form"

function obstacleTo(order: Order): string {
  const { status } = order
  if (status === "shipped" || status === "cancelled")
    return t(`orders.held.${status}`)
  if (isWhollyReturned(order)) return t("orders.held.returned")
  if (order.lacks_address) return t("orders.noAddress")
  return t(order.waiting_notices ? "orders.held.slip" : "orders.held.unpaid")
}

function whyHeld({ order, failure }: Parcel): string | undefined {
  if (!canMove(order, "shipped")) return obstacleTo(order)
  return failure?.code === "stale_revision"
    ? t("orders.held.changed")
    : failure?.message
}

type TrackingInputProps = {
  order: Order
  label: string
  tracking: TrackingForm
}

function TrackingInput({
  order,
  label,
  tracking,
}: TrackingInputProps): ReactNode {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: tracking.form.control, name: order.id })
  return (
    <Input
      ref={(input) => {
        ref(input)
        tracking.keepInput(order, input)
      }}
      value={value ?? ""}
      error={fieldState.error?.message}
      kind="code"
      autoCapitalize="characters"
      label={label}
      placeholder={t("order.tracking")}
      // A field of one line would drop a pasted column's line breaks.
      multiline
      numberOfLines={1}
      // Enter moves on: phones read the first of these, the web the second.
      submitBehavior="submit"
      blurOnSubmit
      enterKeyHint="next"
      onSubmitEditing={() => tracking.focusAfter(order)}
      onChangeText={(text) => tracking.take(order, text)}
    />
  )
}

type ParcelRowProps = { parcel: Parcel; tracking: TrackingForm }

export function ParcelRow({ parcel, tracking }: ParcelRowProps): ReactNode {
  const navigation = useNavigation()
  const { order } = parcel
  const label = `#${order.number} ${order.customer.name} · ${order.delivery_method_name}`
  const held = whyHeld(parcel)
  return (
    <View className="gap-1">
      {takesTracking(order) ? (
        <TrackingInput {...{ order, label, tracking }} />
      ) : (
        <Labelled label={label}>
          {!held && <Text variant="caption">{t("orders.willHandOver")}</Text>}
        </Labelled>
      )}
      {held && (
        <Notice
          message={held}
          action={{
            label: t("orders.open"),
            onPress: () => navigation.navigate("Order", { id: order.id }),
          }}
        />
      )}
    </View>
  )
}

import { canMove } from "@chat-orders/common/rules/order-moves"
import type { Order } from "@chat-orders/common/schemas/order"
import { type StaticScreenProps } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { CustomerBand } from "@/components/order/customer-band"
import { EnterTransferSheet } from "@/components/order/enter-transfer-sheet"
import { InvoiceBand } from "@/components/order/invoice-band"
import { ItemsBand } from "@/components/order/items-band"
import {
  CancelSheet,
  DoubtfulPaymentSheet,
  RejectSheet,
  ShipSheet,
} from "@/components/order/move-sheets"
import { SummaryBand } from "@/components/order/summary-band"
import { TimelineBand } from "@/components/order/timeline-band"
import {
  PastTransfersBand,
  ReviewBand,
} from "@/components/order/transfer-bands"
import { StatusPill } from "@/components/orders/status-pill"
import { Button } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { StaleNotice, Unloaded } from "@/components/ui/states"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { useOrder } from "@/queries/orders"

const SHEETS = {
  confirm: DoubtfulPaymentSheet,
  reject: RejectSheet,
  ship: ShipSheet,
  cancel: CancelSheet,
  enterTransfer: EnterTransferSheet,
}

type SheetName = keyof typeof SHEETS

function OrderBands({ order }: { order: Order }): ReactNode {
  // A sheet keeps the order as it was when opened. If that has changed by the
  // time staff answer, its revision is stale and the server refuses the move.
  const [open, setOpen] = useState<{ name: SheetName; order: Order }>()
  const opener = (name: SheetName) => () => setOpen({ name, order })
  const OpenSheet = open && SHEETS[open.name]

  return (
    <>
      <SummaryBand order={order} onShip={opener("ship")} />
      <ReviewBand
        order={order}
        onDoubt={opener("confirm")}
        onReject={opener("reject")}
      />
      <InvoiceBand order={order} onEnterTransfer={opener("enterTransfer")} />
      <ItemsBand order={order} />
      <CustomerBand order={order} />
      <PastTransfersBand order={order} />
      <TimelineBand events={order.events} />
      {canMove(order, "cancelled") && (
        <View className="px-4">
          <Button
            look="danger"
            label={t("order.cancel")}
            onPress={opener("cancel")}
          />
        </View>
      )}
      {OpenSheet && (
        <OpenSheet order={open.order} onClose={() => setOpen(undefined)} />
      )}
    </>
  )
}

type OrderScreenProps = StaticScreenProps<{ id: string }>

export default function OrderScreen({ route }: OrderScreenProps): ReactNode {
  const { id } = route.params
  const { moment } = useDisplay()
  const query = useOrder(id)
  const order = query.data

  if (!order) {
    return (
      <Screen title={t("order.title")}>
        <Unloaded query={query} />
      </Screen>
    )
  }
  return (
    <Screen
      layout="bands"
      title={t("order.numbered", { number: String(order.number) })}
      subtitle={moment(order.created_at)}
      actions={<StatusPill status={order.status} />}
    >
      <StaleNotice query={query} className="mx-4 mt-4" />
      <OrderBands order={order} />
    </Screen>
  )
}

import { canMove } from "@chat-orders/common/rules/order-moves"
import type { OrderSummary } from "@chat-orders/common/schemas/order"
import { type StaticScreenProps } from "@react-navigation/native"
import { type ComponentProps, type ReactNode, useState } from "react"
import {
  type ActionProps,
  ActionSheet,
  MoreActions,
  MoreButton,
} from "@/components/order/actions"
import { CustomerBand } from "@/components/order/customer-band"
import { DeliveryBand } from "@/components/order/delivery-band"
import { InvoiceBand } from "@/components/order/invoice-band"
import { ItemsBand } from "@/components/order/items-band"
import { mainAction } from "@/components/order/main-action"
import { ReviewBand } from "@/components/order/review-band"
import { NextSteps, SummaryBand } from "@/components/order/summary-band"
import { TimelineBand } from "@/components/order/timeline-band"
import { TransfersBand } from "@/components/order/transfers-band"
import { Screen } from "@/components/ui/screen"
import { StaleNotice, Unloaded } from "@/components/ui/states"
import { t } from "@/lib/i18n"
import { useDisplay } from "@/providers/member"
import { useListed } from "@/queries/listed"
import { useOrder } from "@/queries/orders"

function OrderBands(props: ActionProps): ReactNode {
  const { order } = props
  // The invoice leads while the customer has to act, and the parcel after that.
  const invoiceLeads = mainAction(order) === "copyLink"
  const packing = !invoiceLeads && canMove(order, "shipped")
  const parcelLeads = packing || (!invoiceLeads && order.status === "shipped")
  const delivery = <DeliveryBand packing={packing} {...props} />
  return (
    <>
      <ReviewBand order={order} />
      {parcelLeads && delivery}
      <InvoiceBand {...props} />
      <ItemsBand order={order} />
      <CustomerBand order={order} />
      {!parcelLeads && delivery}
      <TransfersBand order={order} />
      <TimelineBand order={order} />
    </>
  )
}

type OpenAction = Omit<ComponentProps<typeof ActionSheet>, "onClose">

function OrderView({ id }: { id: string }): ReactNode {
  const { moment } = useDisplay()
  const query = useOrder(id)
  const listed = useListed<OrderSummary>("orders", id)
  const [more, setMore] = useState(false)
  const [open, setOpen] = useState<OpenAction>()
  const order = query.data
  const summary = order ?? listed.initialData()
  const acting: ActionProps | undefined = order && {
    order,
    onAction: (name) => {
      setMore(false)
      setOpen({ name, order })
    },
  }

  return (
    <Screen
      layout="bands"
      title={
        summary
          ? t("order.numbered", { number: String(summary.number) })
          : t("order.title")
      }
      subtitle={summary && moment(summary.created_at)}
      actions={
        acting && <MoreButton open={more} onPress={() => setMore(!more)} />
      }
      underTitle={acting && more && <MoreActions {...acting} />}
    >
      {acting && <StaleNotice query={query} className="mx-4 mt-4" />}
      {summary && (
        <SummaryBand order={summary}>
          {acting && <NextSteps {...acting} />}
        </SummaryBand>
      )}
      {acting ? <OrderBands {...acting} /> : <Unloaded query={query} />}
      {open && <ActionSheet {...open} onClose={() => setOpen(undefined)} />}
    </Screen>
  )
}

type OrderScreenProps = StaticScreenProps<{ id: string }>

/** The next waiting slip takes this screen over, and starts afresh at its top. */
export default function OrderScreen({ route }: OrderScreenProps): ReactNode {
  const { id } = route.params
  return <OrderView key={id} id={id} />
}

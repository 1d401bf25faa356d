import { canMove } from "@chat-orders/common/rules/order-moves"
import type { Order } from "@chat-orders/common/schemas/order"
import { type ReactNode, useState } from "react"
import { numbersOf } from "@/components/packing/numbers-of"
import { ParcelRow } from "@/components/packing/parcel-row"
import { useTrackingForm } from "@/components/packing/use-tracking-form"
import { Button } from "@/components/ui/button"
import { LeaveGuard } from "@/components/ui/leave-guard"
import { Notice, WriteNotice } from "@/components/ui/notice"
import { Redirect } from "@/components/ui/redirect"
import { Screen } from "@/components/ui/screen"
import { EmptyState, Unloaded } from "@/components/ui/states"
import { Text } from "@/components/ui/text"
import { useArmed } from "@/lib/armed"
import { t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"
import { showToast } from "@/lib/toast"
import { type Parcel, useParcels, useShipTogether } from "@/queries/packing"
import { usePacking } from "@/store/packing"

const canShip = ({ order }: Parcel): boolean => canMove(order, "shipped")

function ShipList({ orders }: { orders: Order[] }): ReactNode {
  const navigation = useStack()
  const [{ selection }, change] = usePacking()
  const [left, setLeft] = useState<Parcel[]>()
  const parcels = (left ?? orders.map((order) => ({ order }))).map(
    (parcel) => ({
      ...parcel,
      revision: selection[parcel.order.id] ?? parcel.order.revision,
    }),
  )
  const listed = parcels.map(({ order }) => order)
  const tracking = useTrackingForm(listed)
  const { isDirty } = tracking.form.formState
  const armed = useArmed(left ?? true)
  const count = parcels.filter(canShip).length

  function handleDone(held: Parcel[], sent: Parcel[]): void {
    const shipped = sent.length - held.length
    if (shipped > 0) showToast(t("orders.shipped", { count: shipped }))
    const kept = held
      .filter(canShip)
      .map(({ order, revision }) => [order.id, revision])
    change({ selection: Object.fromEntries(kept) })
    setLeft(held)
  }

  const ship = useShipTogether({ inline: true, onDone: handleDone })
  const handleShip = tracking.form.handleSubmit((numbers) =>
    ship.run(
      parcels.map((parcel) => ({
        ...parcel,
        tracking_no: numbers[parcel.order.id],
      })),
    ),
  )

  if (parcels.length === 0) return <Redirect tab="Orders" />
  return (
    <Screen
      title={t("orders.shipTogether")}
      subtitle={t("orders.count", { count: parcels.length })}
      underTitle={
        left && (
          <Notice
            kind="danger"
            className="mx-4 mb-3"
            message={t("orders.notShipped", { numbers: numbersOf(listed) })}
          />
        )
      }
      footer={
        <>
          <WriteNotice write={ship} onRetry={handleShip} />
          {count > 0 ? (
            <Button
              label={t("orders.shipCount", { count })}
              busy={ship.pending}
              disabled={!armed}
              onPress={handleShip}
            />
          ) : (
            <Button
              look="outlined"
              label={t("orders.backToPacking")}
              disabled={!armed}
              onPress={() => navigation.popTo("Packing")}
            />
          )}
        </>
      }
    >
      {!left && <Text variant="caption">{t("orders.trackingHelp")}</Text>}
      {parcels.map((parcel) => (
        <ParcelRow key={parcel.order.id} parcel={parcel} tracking={tracking} />
      ))}
      <LeaveGuard dirty={isDirty && count > 0} />
    </Screen>
  )
}

export default function ShipScreen(): ReactNode {
  const [{ selection }] = usePacking()
  const [ids] = useState(Object.keys(selection))
  const query = useParcels(ids)
  const orders = query.data?.filter(({ status }) => status !== "shipped")
  if (orders?.length) return <ShipList orders={orders} />
  return (
    <Screen title={t("orders.shipTogether")}>
      {orders ? (
        <EmptyState icon="cube-outline" title={t("orders.noneSelected")} />
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  )
}

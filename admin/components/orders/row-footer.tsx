import { canMove } from "@chat-orders/common/rules/order-moves"
import { cashToCollect } from "@chat-orders/common/rules/order-status"
import type { Order, OrderSummary } from "@chat-orders/common/schemas/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { DOUBLE_TAP_MS } from "@/lib/armed"
import { t } from "@/lib/i18n"
import { showToast } from "@/lib/toast"
import { useDisplay } from "@/providers/member"
import { useMoveOrder } from "@/queries/orders"

/** Shared by all rows, since a move can slide another row's button under the thumb. */
let restsUntil = 0

function rest(): void {
  restsUntil = Date.now() + DOUBLE_TAP_MS
}

function isResting(): boolean {
  return Date.now() < restsUntil
}

type RowFooterProps = { order: OrderSummary; onOpen: () => void }

function MoveButton({
  order,
  move,
  onOpen,
}: RowFooterProps & { move: "shipped" | "collected" }): ReactNode {
  const { money } = useDisplay()
  const number = String(order.number)
  const undo = useMoveOrder({
    onDone: () => showToast(t("order.done.payment_undone")),
  })

  function handleDone(moved: Order): void {
    rest()
    if (move === "shipped") {
      const done = t(
        order.pickup ? "order.done.handedOver" : "order.done.shipped",
      )
      return showToast(`#${number}: ${done}`, {
        label: t("orders.open"),
        onPress: onOpen,
      })
    }
    const amount = money(cashToCollect(order))
    showToast(t("orders.collectedOn", { amount, number }), {
      label: t("order.undo"),
      onPress: () =>
        undo.run({ order: moved, deed: { move: "payment_undone" } }),
    })
  }

  const write = useMoveOrder({ onDone: handleDone })

  function handlePress(): void {
    if (isResting()) return
    rest()
    write.run({ order, deed: { move } })
  }

  const ship = order.pickup ? "order.handedOver" : "order.ship"
  const label = t(move === "shipped" ? ship : "order.collect")
  return (
    <View className="border-t border-inset px-1">
      <Button
        compact
        look="plain"
        icon="checkmark-circle-outline"
        label={label}
        spokenLabel={`${label} #${number}`}
        busy={write.pending}
        onPress={handlePress}
        // Away from the buttons that float on the right, since shipping has no undo.
        className="self-start"
      />
    </View>
  )
}

/** Makes the order's next move in one tap, where that needs no look at the order. */
export function RowFooter(props: RowFooterProps): ReactNode {
  const { order } = props
  const move = (["shipped", "collected"] as const).find((each) =>
    canMove(order, each),
  )
  // Rows are recycled, and a write must not pass to the next order.
  return (
    move && <MoveButton key={`${order.id} ${move}`} move={move} {...props} />
  )
}

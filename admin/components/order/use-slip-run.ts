import type { Order } from "@chat-orders/common/schemas/order"
import { useEffect, useRef, useState } from "react"
import { t } from "@/lib/i18n"
import { useStack } from "@/lib/navigation"
import { showToast } from "@/lib/toast"
import { useDisplay } from "@/providers/member"
import { useMoveOrder } from "@/queries/orders"
import { useNextSlip } from "@/queries/waiting-slips"
import type { OnMoved } from "./use-move"

type SlipRun = {
  /** The next order with a waiting slip, while staff are deciding slips. */
  next: Order | undefined
  /** Puts that order in this one's place, so that Back still leads to the list. */
  show: (id: string) => void
  onDecided: OnMoved
}

/**
 * Slips in a row. Confirm leads straight to the next. After a rejection, or
 * with money still owed either way, staff stay to deal with the customer.
 */
export function useSlipRun(order: Order): SlipRun {
  const navigation = useStack()
  const { money } = useDisplay()
  const [decided, setDecided] = useState(false)
  const nextSlip = useNextSlip(order, decided || order.waiting_notices > 0)
  const onShow = useRef(false)

  useEffect(() => {
    onShow.current = true
    return () => {
      onShow.current = false
    }
  }, [])

  function show(id: string): void {
    if (navigation.isFocused()) navigation.setParams({ id })
  }

  // The toast outlives this order's bands, and so does this write.
  const undo = useMoveOrder({
    onDone: ({ id }) => {
      showToast(t("order.done.payment_undone"))
      show(id)
    },
  })

  async function leadOn(): Promise<void> {
    const id = await nextSlip.find()
    if (id && onShow.current) show(id)
  }

  const onDecided: OnMoved = (moved, { move, amount_minor }) => {
    setDecided(true)
    if (!amount_minor) return showToast(t(`order.done.${move}`))
    const accepted = {
      amount: money(amount_minor),
      number: String(moved.number),
    }
    showToast(t("order.acceptedOn", accepted), {
      label: t("order.undo"),
      onPress: () =>
        undo.run({ order: moved, deed: { move: "payment_undone" } }),
    })
    if (moved.waiting_notices === 0 && moved.balance_minor === 0) void leadOn()
  }

  return { next: nextSlip.ahead, show, onDecided }
}

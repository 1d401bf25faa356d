import type { Order } from "@chat-orders/common/schemas/order"
import { showProblem, showToast } from "@/lib/toast"
import { useOrderAction } from "@/queries/orders"
import type { Write } from "@/queries/write"
import type { CallFailure } from "@/services/failure"
import type { OrderAction } from "@/services/orders"

/** The order moved on meanwhile, so trying again is no use: staff must look at it. */
export function closeOnConflict(
  onClose?: () => void,
): (failure: CallFailure) => boolean {
  return (failure) => {
    if (failure.status !== 409) return false
    onClose?.()
    showProblem(failure.message)
    return true
  }
}

/** A status move against the revision of `order`, which is the one staff saw. */
export function useMove(
  order: Order,
  done: string,
  onClose?: () => void,
): Write<OrderAction> {
  const write = useOrderAction(order.id, {
    inline: true,
    onFailure: closeOnConflict(onClose),
    onDone: () => {
      onClose?.()
      showToast(done)
    },
  })
  return {
    ...write,
    run: (action) => write.run({ ...action, revision: order.revision }),
  }
}

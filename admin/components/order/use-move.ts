import type { Order } from "@chat-orders/common/schemas/order"
import { showProblem } from "@/lib/toast"
import { useMoveOrder } from "@/queries/orders"
import type { Write } from "@/queries/write"
import type { CallFailure } from "@/services/failure"
import type { StaffDeed } from "@/services/orders"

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

export type OnMoved = (moved: Order, deed: StaffDeed) => void

/** A move against the revision of `order`, which is the one staff saw. */
export function useMove(
  order: Order,
  onDone: OnMoved,
  onClose?: () => void,
): Write<StaffDeed> {
  const write = useMoveOrder({
    inline: true,
    onFailure: closeOnConflict(onClose),
    onDone: (moved, { deed }) => {
      onClose?.()
      onDone(moved, deed)
    },
  })
  return { ...write, run: (deed) => write.run({ order, deed }) }
}

import { canMove } from "@chat-orders/common/rules/order-moves"
import type { Order } from "@chat-orders/common/schemas/order"
import { t } from "@/lib/i18n"
import type { labelsFor } from "@/lib/printing/labels"
import { print } from "@/lib/printing/print"
import { showProblem } from "@/lib/toast"
import { useShop } from "@/providers/member"
import { useWrite, type Write, type WriteOptions } from "@/queries/write"
import { readParcels } from "@/services/packing"
import { usePacking } from "@/store/packing"
import { numbersOf } from "./numbers-of"

/** Prints orders as the server has them now, and answers with those that it printed. */
export function usePrinting(
  layOut: typeof labelsFor,
  options?: WriteOptions<Order[], string[]>,
): Write<string[]> {
  const shop = useShop()
  const [choices] = usePacking()

  async function send(ids: string[]): Promise<Order[]> {
    const orders = await readParcels(ids)
    const ready = orders.filter((order) => canMove(order, "shipped"))
    if (ready.length > 0) await print(layOut(ready, shop, choices))
    const numbers = numbersOf(orders.filter((order) => !ready.includes(order)))
    if (numbers) showProblem(t("orders.leftOut", { numbers }))
    return ready
  }

  return useWrite({ send, changes: [] }, options)
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { ordersApi } from "@/services/orders"
import { productsApi } from "@/services/products"
import type { EditableOrder } from "@/store/checkout"
import { transient } from "./paged"

/** Never from the cache: an edit that starts from an old revision is refused. */
export function useEditableOrder(id: string): UseQueryResult<EditableOrder> {
  return useQuery({
    queryKey: ["orders", "editable", id],
    queryFn: async () => {
      const order = await ordersApi.one(id)
      const ids = order.lines.map((line) => line.product_id)
      return { order, products: (await productsApi.byIds(ids)).items }
    },
    ...transient,
    gcTime: 0,
  })
}

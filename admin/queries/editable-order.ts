import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { customersApi } from "@/services/customers"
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
      const [customer, { items }] = await Promise.all([
        customersApi.one(order.customer_id),
        productsApi.byIds(order.lines.map((line) => line.product_id)),
      ])
      return { order, customer, products: items }
    },
    ...transient,
    gcTime: 0,
  })
}

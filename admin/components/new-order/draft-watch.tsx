import { limits } from "@chat-orders/common/rules/limits"
import type { UseQueryResult } from "@tanstack/react-query"
import { useEffect } from "react"
import { useCustomers } from "@/queries/customers"
import { useDeliveryMethods, usePaymentMethods } from "@/queries/methods"
import { useProductsByIds } from "@/queries/products"
import { productIdsOf, refreshProducts } from "@/store/cart"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { phoneOf, recognise } from "@/store/details"
import { methodOptions, refreshMethods } from "@/store/methods"

type Read<Data> = Pick<
  UseQueryResult<Data>,
  "data" | "status" | "fetchStatus" | "isPlaceholderData"
>

/** An answer with no newer one on its way. The cache may be older than the draft. */
function settled<Data>(query: Read<Data>): Data | undefined {
  const done = query.status === "success" && query.fetchStatus === "idle"
  return done && !query.isPlaceholderData ? query.data : undefined
}

/** Keeps the draft's prices, stock, methods and customer in step with the server. */
export function DraftWatch(): null {
  const { refresh } = useDraftHandle()
  const ids = useDraft(productIdsOf).slice(0, limits.pageSize)
  const phone = useDraft(phoneOf)
  const knownId = useDraft((draft) => draft.customer?.id)
  const products = settled(useProductsByIds(ids))
  const deliveries = settled(useDeliveryMethods())
  const payments = settled(usePaymentMethods())
  const holders = useCustomers({ phone: phone ?? "" }, phone !== null)
  const customer = settled(holders)?.[0]

  useEffect(() => {
    if (products) refresh((draft) => refreshProducts(draft, products))
  }, [products, refresh])

  useEffect(() => {
    if (!deliveries || !payments) return
    refresh((draft) =>
      refreshMethods(draft, methodOptions(deliveries, payments, draft.agreed)),
    )
  }, [deliveries, payments, refresh])

  useEffect(() => {
    if (customer) refresh((draft) => recognise(draft, customer))
  }, [customer, knownId, refresh])

  return null
}

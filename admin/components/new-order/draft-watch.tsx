import type { UseQueryResult } from "@tanstack/react-query"
import { useEffect, useMemo } from "react"
import { usePastesRead } from "@/queries/chat"
import { useDeliveryMethods, usePaymentMethods } from "@/queries/methods"
import { useOrderOverview } from "@/queries/orders"
import { usePhoneHolder } from "@/queries/phone-holder"
import { useProductsByIds } from "@/queries/products"
import { recognise } from "@/store/buyer"
import { productIdsOf, refreshProducts } from "@/store/cart"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { phoneOf } from "@/store/details"
import {
  type MethodOptions,
  methodOptions,
  preselect,
  refreshMethods,
} from "@/store/methods"

type Read = Pick<UseQueryResult, "status" | "fetchStatus" | "isPlaceholderData">

/** It has an answer, with no newer one on its way. The cache may be older than the draft. */
function isSettled(query: Read): boolean {
  const done = query.status === "success" && query.fetchStatus === "idle"
  return done && !query.isPlaceholderData
}

/** The methods that the draft may use. Null until both lists are at hand. */
export function useMethodOptions(): MethodOptions | null {
  const agreed = useDraft((draft) => draft.agreed)
  const deliveries = useDeliveryMethods().data
  const payments = usePaymentMethods().data
  return useMemo(
    () =>
      deliveries && payments
        ? methodOptions(deliveries, payments, agreed)
        : null,
    [deliveries, payments, agreed],
  )
}

/** Keeps the draft's methods current and preselected. False while more is to be heard. */
export function useMethodsWatch(): boolean {
  const { refresh } = useDraftHandle()
  const lists = [useDeliveryMethods(), usePaymentMethods()]
  const overview = useOrderOverview()
  const options = useMethodOptions()
  const current = lists.every(isSettled)
  const membersLast = overview.data?.last_choices
  const grounds = useDraft((draft) => [draft.heard, draft.customer])

  useEffect(() => {
    if (!options) return
    if (current) refresh((draft) => refreshMethods(draft, options))
    refresh((draft) => preselect(draft, options, membersLast))
  }, [options, current, membersLast, grounds, refresh])

  return ![...lists, overview].some((query) => query.isLoading)
}

/** Keeps the draft's reading, prices, stock, methods and customer in step with the server. */
export function DraftWatch(): null {
  const { id, refresh } = useDraftHandle()
  const ids = useDraft(productIdsOf)
  const phone = useDraft(phoneOf)
  // Once the server has answered, the draft catches up with what it missed.
  const frozen = useDraft((draft) => draft.unanswered)
  const stock = useProductsByIds(ids)
  const products = isSettled(stock) ? stock.data : undefined
  const lookup = usePhoneHolder(phone)
  const holder = isSettled(lookup) ? lookup.data : undefined
  usePastesRead(id)
  useMethodsWatch()

  useEffect(() => {
    if (products) refresh((draft) => refreshProducts(draft, products, ids))
  }, [products, ids, frozen, refresh])

  useEffect(() => {
    if (!phone || holder === undefined) return
    refresh((draft) => recognise(draft, phone, holder))
  }, [phone, holder, frozen, refresh])

  return null
}

import type { Order } from "@chat-orders/common/schemas/order"
import { useQueryClient } from "@tanstack/react-query"
import { useState } from "react"
import { t } from "@/lib/i18n"
import { showProblem, showToast } from "@/lib/toast"
import { useShop } from "@/providers/member"
import { useOnline } from "@/providers/online"
import { refreshTopics } from "@/providers/refresher"
import { useEditOrder, usePlaceOrder } from "@/queries/orders"
import { phoneHolderQuery } from "@/queries/phone-holder"
import type { Write } from "@/queries/write"
import type { CallFailure } from "@/services/failure"
import { recognise } from "@/store/buyer"
import { markShort } from "@/store/cart"
import { billOf, requestOf } from "@/store/checkout"
import { useDraft, useDraftHandle } from "@/store/current-draft"
import { phoneOf } from "@/store/details"
import { closeDraft } from "@/store/drafts"
import { firstOpenStep } from "@/store/progress"
import { useStepNavigation } from "./navigation"

/** After any other failure, an earlier try may still have placed the order. */
const REFUSALS = [400, 404, 409]

type Placing = Pick<Write<never>, "pending" | "failure"> & {
  submit: () => Promise<void>
}

/** Sends the draft, as a new order or an edit, and acts on the answer. */
export function usePlacing(): Placing {
  const { id, read, change } = useDraftHandle()
  const agreed = useDraft((draft) => draft.agreed)
  const { currency } = useShop()
  const online = useOnline()
  const client = useQueryClient()
  const [lookingUp, setLookingUp] = useState(false)
  const { returnTo, leaveForOrder, isOnShow } = useStepNavigation()

  function onDone(order: Order): void {
    closeDraft(id)
    if (isOnShow()) return leaveForOrder(order.id)
    // Staff who left a slow answer behind are busy with another chat by now.
    showToast(t("wizard.savedAs", { number: String(order.number) }))
  }

  function onFailure({ status, code, body }: CallFailure): boolean {
    if (!REFUSALS.includes(status)) return false
    void change((draft) => ({
      ...markShort(draft, body.lines ?? []),
      unanswered: false,
    }))
    void refreshTopics(client, ["settings", "products"])
    if (!isOnShow()) {
      showProblem(body.message)
      return true
    }
    if (code === "out_of_stock" || code === "unknown_product") {
      returnTo("products")
      return true
    }
    // The draft's own notice explains these, and offers the way on.
    return code === "stale_revision" || code === "move_not_allowed"
  }

  const place = usePlaceOrder({ inline: true, onDone, onFailure })
  const edit = useEditOrder({ inline: true, onDone, onFailure })
  const { pending, failure } = agreed ? edit : place

  /** A phone typed offline, or a moment ago, may be that of a customer whom staff have not seen. */
  async function findsCustomer(): Promise<boolean> {
    const draft = read()
    const phone = phoneOf(draft)
    const settled = draft.customer ?? phone === agreed?.customer.phone
    if (!online || !phone || settled || draft.unanswered) return false
    setLookingUp(true)
    // If it fails the order may still go, since it changes no record by itself.
    const holder = await client
      .fetchQuery({
        ...phoneHolderQuery(phone),
        networkMode: "always",
        staleTime: Infinity,
        retry: false,
      })
      .catch(() => null)
    setLookingUp(false)
    if (holder) await change((latest) => recognise(latest, phone, holder))
    return holder !== null
  }

  async function submit(): Promise<void> {
    if (await findsCustomer()) return returnTo("customer")
    const draft = read()
    const step = firstOpenStep(draft)
    const { totals, problem } = billOf(draft, currency)
    const body = requestOf(draft, totals)
    if (step !== "review") return returnTo(step)
    if (!body || problem || draft.closed) return
    // On the disk before it leaves, in case the app dies with the answer due.
    if (online) await change((latest) => ({ ...latest, unanswered: true }))
    if (!agreed) return place.run({ body, idempotencyKey: id })
    const { order_id, revision } = agreed
    edit.run({ id: order_id, body: { ...body, revision } })
  }

  return { submit, pending: pending || lookingUp, failure }
}

import { type Href, router } from "expo-router"
import type { Step } from "@/store/draft"

export function stepHref(step: Step, draft: string): Href {
  const pathname = step === "products" ? "/new-order" : `/new-order/${step}`
  return { pathname, params: { draft } }
}

/** Pops back to an earlier step, or opens it where a resumed draft skipped it. */
export function returnToStep(step: Step, draft: string): void {
  router.dismissTo(stepHref(step, draft))
}

export function leaveForOrders(): void {
  router.dismissTo("/")
}

/** The steps are gone from under Order detail, so that Back leads to Orders. */
export function leaveForOrder(id: string): void {
  leaveForOrders()
  router.push(`/orders/${id}`)
}

export function leaveForSettings(): void {
  router.dismissTo("/settings")
}

import { staffMoves } from "./order-support"
import { ok } from "./support/server"

export async function placePaid(shop, lines, changed?) {
  const order = await shop.place(lines, changed)
  await ok(shop.report(order))
  return staffMoves(shop, order, "confirm-payment")
}

/** What to place an order with, to make it cash on delivery or a pickup. */
export async function otherMethods({ owner }) {
  const cash = await ok(
    owner.post("/payment-methods", { kind: "cash_on_delivery", label: "Cash" }),
  )
  const pickup = await ok(
    owner.post("/delivery-methods", {
      name: "Counter",
      fee_minor: 0,
      pickup: true,
    }),
  )
  return {
    cash: { payment_method_id: cash.id },
    pickup: { delivery_method_id: pickup.id, address: null },
  }
}

export const NO_ADDRESS = { details_later: true, address: null }

/** Stands in for the print dialog. Returns a way to wait for the next printout. */
export async function watchPrinter(page) {
  await page.addInitScript(() => {
    window.print = () => (window.printed = true)
  })
  return async () => {
    await page.waitForFunction(() => window.printed && delete window.printed)
    const pdf = await page.pdf({ preferCSSPageSize: true })
    const boxes = pdf
      .toString("latin1")
      .matchAll(/MediaBox \[0 0 (\S+) (\S+)\]/g)
    return {
      pdf,
      /** Each page's size in millimetres. */
      pages: [...boxes].map(([, ...sides]) =>
        sides.map((side) => Math.round((side / 72) * 25.4)).join("×"),
      ),
      content: page.locator("#printout article"),
    }
  }
}

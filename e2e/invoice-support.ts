import { ok } from "./support/server"

/** An order of 340.00, by default paid by transfer with PromptPay. */
export async function invoiceFor(shop, kind = "bank_transfer", changed = {}) {
  const product = await shop.product(5, { variant: "Black / M" })
  const method = await ok(
    shop.owner.post("/payment-methods", {
      kind,
      label: "As agreed",
      ...(kind === "bank_transfer" && {
        bank_name: "Test Bank",
        account_name: "Test Shop Ltd",
        account_number: "123-4-56789-0",
        promptpay_id: "0812223333",
      }),
    }),
  )
  const terms = { payment_method_id: method.id, ...changed }
  const order = await shop.place([[product, 2]], terms)
  const path = `/orders/${order.id}`
  return {
    order,
    product,
    link: order.invoice_url,
    staff: (move, body = {}) => ok(shop.owner.post(`${path}/${move}`, body)),
    raiseTo490: () =>
      ok(
        shop.owner.put(path, {
          ...shop.request([[product, 3]], terms),
          revision: 1,
        }),
      ),
  }
}

export function heading(page, name) {
  return page.getByRole("heading", { name })
}

/** As when the customer comes back from another app. */
export function comeBack(page) {
  return page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  )
}

import { button, signInAs } from "./support/app"
import { client, form, ok } from "./support/server"

/** Two shirts of the three in stock: 340.00 with delivery. */
export async function orderShirts(shop, changed?) {
  const shirt = await shop.product(3, { variant: "Black / M" })
  return { shirt, order: await shop.place([[shirt, 2]], changed) }
}

export const open = (page, shop, order) =>
  signInAs(page, shop.email, `/orders/${order.id}`)

/** Dated a few hours before the order, unless `fields` says otherwise. */
export function customerReports(order, amount, fields = {}) {
  const paid_at = order.created_at.slice(0, 16)
  return ok(
    client().post(
      `/invoice/${order.invoice_token}/transfer-notice`,
      form({ amount, paid_at, ...fields }),
    ),
  )
}

export const staffMoves = (shop, order, move, body = {}) =>
  ok(shop.owner.post(`/orders/${order.id}/${move}`, body))

export const sheet = (page) => page.getByRole("dialog")

export async function chooseMore(page, action) {
  await button(page, "More").click()
  await button(page.getByRole("group", { name: "More" }), action).click()
}

/** The lines in which the open sheet says what it will do. */
export const effectsOn = (page) => async () =>
  (await page.getByTestId("effects").innerText())
    .split("\n")
    .filter((line) => /\w/.test(line))

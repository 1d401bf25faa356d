import { expect } from "@playwright/test"
import { button, shown, signInAs } from "./app"

export const DETAILS = [
  "สมหญิง รักดี 089-111-2233",
  "45/6 หมู่ 2 ต.สุเทพ อ.เมือง จ.เชียงใหม่ 50200",
].join("\n")

export const field = (page, name) =>
  page.getByRole("textbox", { name, exact: true })

export const row = (page, name) =>
  page.getByRole("group", { name, exact: true })

export const quantity = (page, name) => field(page, `Quantity: ${name}`)

export const choice = (page, name) => page.getByRole("radio", { name })

export const expectStep = (page, name) =>
  expect(
    page.getByRole("heading", { name, exact: true, level: 1 }),
  ).toBeVisible()

export const totalOf = (page, key) =>
  page.getByTestId(`${key}_minor`).filter({ visible: true })

export async function startOrder(page, email?) {
  if (email) await signInAs(page, email)
  await button(page, "New order").click()
  await expectStep(page, "Products")
}

export async function next(page, ...steps) {
  for (const step of steps) {
    await button(page, "Next").click()
    await expectStep(page, step)
  }
}

export function copyFromChat(page, text) {
  return page.evaluate((words) => navigator.clipboard.writeText(words), text)
}

export async function paste(page, text) {
  await copyFromChat(page, text)
  const read = page.waitForResponse("**/chat/read")
  await button(page, "Paste from chat").click()
  await read
  await expect(button(page, "Paste from chat")).toBeEnabled()
}

export const questions = (page) =>
  page.getByTestId("question").filter({ visible: true })

/** From Orders, which opens `step`. */
export async function pasteOrder(page, text, step) {
  await copyFromChat(page, text)
  await button(page, "Paste from chat").click()
  await expectStep(page, step)
}

/** Returns what tells the taps since, and the fields that were typed in. */
export async function watchEffort(page) {
  await page.evaluate(() => {
    const typed = new Set()
    let taps = 0
    addEventListener("pointerdown", () => taps++, true)
    addEventListener("input", ({ target }) => typed.add(target.ariaLabel), true)
    window.effort = () => ({ taps, typed: [...typed] })
  })
  return () => page.evaluate(() => window.effort())
}

/** Lets the next order or edit through to the server, and loses the answer. */
export function loseNextAnswer(page) {
  const isOrder = ({ pathname }) => pathname.startsWith("/orders")
  const lose = async (route) => {
    if (route.request().method() === "GET") return route.continue()
    await route.fetch()
    await route.abort()
    await page.unroute(isOrder, lose)
  }
  return page.route(isOrder, lose)
}

/** Keeps live updates away, so that only the server's refusal can tell. */
export function withoutLiveUpdates(page) {
  return page.routeWebSocket(/socket\.io/, () => {})
}

/** From step 1 to Review, with `qty` of the shop's Shirt for a new customer. */
export async function fillToReview(page, qty) {
  await quantity(page, "Shirt").fill(String(qty))
  await next(page, "Customer")
  await paste(page, DETAILS)
  await choice(page, "LINE").click()
  await next(page, "Delivery & payment", "Review")
}

export async function placeAndExpect(page, number) {
  await button(page, "Place order").click()
  await expect(button(page, "Copy link")).toBeVisible()
  await expect(shown(page, new RegExp(`#${number}$`)).first()).toBeVisible()
}

export async function ordersOf(shop) {
  const { body } = await shop.owner.get("/orders")
  return Promise.all(body.items.map(shop.order))
}

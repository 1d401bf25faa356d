import { expectAccessible } from "./support/access"
import {
  button,
  cutOff,
  shown,
  signInAs,
  storedBy,
  submitSignIn,
} from "./support/app"
import { client, ok, PASSWORD } from "./support/server"
import { expect, test } from "./support/test"

const endSessionsOf = (shop, { id }) =>
  ok(shop.owner.post(`/members/${id}/password`, { password: PASSWORD }))

test("Sign in shows each problem inline", async ({ page, shop }) => {
  await page.goto("/app")
  await button(page, "Sign in").click()
  await expect(shown(page, "Required")).toHaveCount(2)

  await submitSignIn(page, shop.email, "not the password")
  await expect(page.getByRole("alert")).toContainText(/password/i)
  await expectAccessible(page)

  await submitSignIn(page, "noshop@demo.test")
  await expect(shown(page, "No shop linked to this account")).toBeVisible()

  await submitSignIn(page, ` ${shop.email.toUpperCase()} `)
  await expect(shown(page, "No orders yet")).toBeVisible()
  await expect(page).toHaveURL(/\/app\/?$/)
})

test("a link to a screen leads to Sign in without a session", async ({
  page,
  shop,
}) => {
  const order = await shop.place([[await shop.product(1), 1]])
  await page.goto(`/app/orders/${order.id}`)
  await expect(button(page, "Sign in")).toBeVisible()
})

test("a 401 returns to Sign in, and the next member sees nothing cached", async ({
  page,
  shop,
}) => {
  await shop.place([[await shop.product(1), 1]])
  const { member } = await shop.hire()
  await signInAs(page, member.email)
  await expect.poll(() => storedBy(page)).toContain("Malee Test")

  await endSessionsOf(shop, member)
  await expect(page.getByText("Your session ended")).toBeVisible()
  await expect(page.getByLabel("Email")).toHaveValue(member.email)
  await expect
    .poll(() => storedBy(page))
    .not.toMatch(/Malee Test|session-token/)

  // With the list's answer held back, only a cache could fill the screen.
  await page.route("**/orders", () => {})
  await submitSignIn(page, "empty@demo.test")
  await expect(page.getByRole("progressbar")).toBeVisible()
  await expect(page.getByText("Malee Test")).toHaveCount(0)
})

test("drafts outlast an ended session, but leave with a removed member", async ({
  page,
  shop,
}) => {
  await shop.product(3)
  const { member } = await shop.hire()
  await signInAs(page, member.email, "/new-order")
  await button(page, "Add one: Shirt").click()
  await endSessionsOf(shop, member)
  await expect(page.getByText("your drafts are kept")).toBeVisible()
  await submitSignIn(page, member.email)
  await expect(page.getByRole("tablist")).toBeVisible()
  expect(await storedBy(page)).toContain("draft:")

  await ok(shop.owner.delete(`/members/${member.id}`))
  await expect(page.getByText("no longer a member")).toBeVisible()
  await expect.poll(() => storedBy(page)).not.toContain("draft:")
})

test("staff pick a language, and a sign-out made offline reaches the server after a restart", async ({
  page,
  shop,
}) => {
  const { member } = await shop.hire()
  await signInAs(page, member.email, "/settings")
  await expect(shown(page, `Test Shop · ${member.name}`)).toBeVisible()
  await page.getByRole("radio", { name: "ไทย" }).click()
  await expect(button(page, "ออกจากระบบ")).toBeVisible()
  const old = client(await page.evaluate(() => localStorage["session-token"]))
  const status = async () => (await old.get("/me")).status

  const reconnect = await cutOff(page)
  await button(page, "ออกจากระบบ").click()
  await expect(button(page, "เข้าสู่ระบบ")).toBeVisible()
  await page.reload()
  expect(await status()).toBe(200)
  await reconnect()
  await expect.poll(status).toBe(401)
  await expect.poll(() => storedBy(page)).not.toContain("session")
})

test("a cache left by another member is thrown away unread", async ({
  page,
  shop,
  device,
}) => {
  await shop.place([[await shop.product(1), 1]])
  const first = await device()
  await signInAs(first, shop.email)
  await expect.poll(() => storedBy(first)).toContain("Malee Test")
  const cache = await first.evaluate(() => localStorage["query-cache"])

  await signInAs(page, "empty@demo.test")
  await page.addInitScript(
    (left) => localStorage.setItem("query-cache", left),
    cache,
  )
  await cutOff(page)
  await page.reload()
  await expect(shown(page, "Connect to the internet")).toBeVisible()
  await expect(page.getByText("Malee Test")).toHaveCount(0)
})

test("offline after a restart, cached orders show and writes are refused, not queued", async ({
  page,
  shop,
}) => {
  const order = await shop.place([[await shop.product(1), 1]])
  await ok(shop.report(order))
  await signInAs(page, shop.email)
  await button(page, /^#1,/).click()
  await expect.poll(() => storedBy(page)).toContain(order.invoice_token)

  const reconnect = await cutOff(page)
  await page.goto("/app")
  await expect(shown(page, "Offline")).toBeVisible()
  await expectAccessible(page)
  await button(page, /^#1,.*Malee Test/).click()
  await button(page, "Confirm payment").click()
  await expect(shown(page, "Connect to the internet")).toBeVisible()

  await reconnect()
  await expect(shown(page, "Offline")).toBeHidden()
  expect((await shop.order(order)).status).toBe("payment_review")
  await button(page, "Confirm payment").click()
  await expect(button(page, "Mark shipped")).toBeVisible()
})

test("flight mode shows the banner, and changes missed meanwhile arrive after it", async ({
  page,
  context,
  shop,
}) => {
  await signInAs(page, shop.email)
  await expect(shown(page, "No orders yet")).toBeVisible()
  await context.setOffline(true)
  await expect(shown(page, "Offline")).toBeVisible()
  await shop.place([[await shop.product(1), 1]])
  await context.setOffline(false)
  await expect(button(page, /^#1,/)).toBeVisible()
  await expect(shown(page, "Offline")).toBeHidden()
})

test("a server error offers Retry, for a read and for a write", async ({
  page,
  shop,
}) => {
  const order = await shop.place([[await shop.product(1), 1]])
  await ok(shop.report(order))
  const fail = (route) => route.fulfill({ status: 502, body: "Bad gateway" })
  await page.routeWebSocket(/socket\.io/, () => {})

  await page.route("**/orders", fail)
  await signInAs(page, shop.email)
  await expect(shown(page, "Something went wrong")).toBeVisible()
  await page.unroute("**/orders")
  await button(page, "Retry").click()
  await button(page, /^#1,/).click()

  await page.route("**/confirm-payment", fail, { times: 1 })
  await button(page, "Confirm payment").click()
  await button(page, "Retry").click()
  await expect(button(page, "Mark shipped")).toBeVisible()
})

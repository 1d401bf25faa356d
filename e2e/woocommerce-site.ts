import { expect } from "@playwright/test"

const { WOOCOMMERCE_URL, WOOCOMMERCE_USER, WOOCOMMERCE_PASSWORD } = process.env

export const SITE = WOOCOMMERCE_URL?.replace(/\/$/, "")

const BUYER = {
  first_name: "Somchai",
  last_name: "Test",
  address_1: "99/1 Test Road",
  city: "Khlong Toei",
  state: "TH-10",
  postcode: "10110",
  country: "TH",
  phone: "0812345678",
}

/** A page with cookies of its own, which loads nothing from beyond the site. */
export async function visit(browser) {
  const context = await browser.newContext({
    baseURL: `${SITE}/`,
    viewport: { width: 1280, height: 900 },
  })
  await context.route(
    (url) => !url.href.startsWith(SITE),
    (route) => route.abort(),
  )
  return context.newPage()
}

async function answerOf(request) {
  const answer = await request
  expect(answer.ok(), await answer.text()).toBe(true)
  return answer.json()
}

/** The site's administrator: a wp-admin page, and the REST API. */
export async function administer(browser) {
  const page = await visit(browser)
  await page.request.post("wp-login.php", {
    form: { log: WOOCOMMERCE_USER, pwd: WOOCOMMERCE_PASSWORD },
    maxRedirects: 0,
  })
  const nonce = await page.request.get(
    "wp-admin/admin-ajax.php?action=rest-nonce",
    { failOnStatusCode: true },
  )
  const headers = { "x-wp-nonce": await nonce.text() }
  const rest = (method, route, data?) =>
    answerOf(
      page.request.fetch(`?rest_route=${route}`, { method, headers, data }),
    )
  return { page, rest }
}

/** A Thai shop that takes cash on delivery and transfers, with both checkouts. */
export async function furnish({ rest }) {
  await rest("PUT", "/wc/v3/settings/general/woocommerce_currency", {
    value: "THB",
  })
  for (const id of ["cod", "bacs"]) {
    await rest("PUT", `/wc/v3/payment_gateways/${id}`, { enabled: true })
  }
  const [existing] = await rest("GET", "/wp/v2/pages&slug=classic-checkout")
  const classic =
    existing ??
    (await rest("POST", "/wp/v2/pages", {
      title: "Classic checkout",
      content: "[woocommerce_checkout]",
      status: "publish",
    }))
  const [block] = await rest("GET", "/wp/v2/pages&slug=checkout")
  return { classic: classic.link, block: block.link }
}

/** As an owner does, in place of any copy that an earlier run left. */
export async function installPlugin({ page, rest }, buffer) {
  const route = "/wp/v2/plugins/chat-orders/chat-orders"
  if ((await rest("GET", "/wp/v2/plugins&search=Chat Orders")).length > 0) {
    await rest("PUT", route, { status: "inactive" })
    await rest("DELETE", route)
  }
  await page.goto("wp-admin/plugin-install.php?tab=upload")
  await page
    .locator("#pluginzip")
    .setInputFiles({ name: "plugin.zip", mimeType: "application/zip", buffer })
  await page.getByRole("button", { name: "Install Now" }).click()
  await page.getByRole("link", { name: "Activate Plugin" }).click()
}

/** A customer at a checkout that is filled in, one press from ordering. */
export async function atCheckout(
  browser,
  address,
  { id },
  quantity,
  method = "Cash on delivery",
) {
  const page = await visit(browser)
  const cart = "?rest_route=/wc/store/v1/cart"
  const { nonce } = (await page.request.get(cart)).headers()
  const post = (path, data) =>
    answerOf(page.request.post(cart + path, { headers: { nonce }, data }))
  await post("/add-item", { id, quantity })
  await post("/update-customer", {
    billing_address: { ...BUYER, email: "buyer@example.com" },
    shipping_address: BUYER,
  })
  await page.goto(address, { waitUntil: "networkidle" })
  await page.locator("label", { hasText: method }).click()
  return page
}

/** Resolves to the order's id, or to the refusal that the customer reads. */
export async function placeOrder(page) {
  await page.getByRole("button", { name: /place order|pay for order/i }).click()
  const thanks = page.getByText("Your order has been received")
  const refusal = page.locator(
    ".woocommerce-error, .wc-block-components-notice-banner.is-error",
  )
  await thanks.or(refusal).first().waitFor()
  const [, id] = /order-received[/=](\d+)/.exec(page.url()) ?? []
  return id ? { id } : { refusal: await refusal.first().innerText() }
}

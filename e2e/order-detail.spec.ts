import {
  chooseMore,
  customerReports,
  effectsOn,
  open,
  orderShirts,
  sheet,
} from "./order-support"
import { expectAccessible } from "./support/access"
import { button, clipboardOf, shown, signInAs } from "./support/app"
import { client, database, ok } from "./support/server"
import { slipPicture } from "./support/slip"
import { expect, test } from "./support/test"

test("acceptance 7, invoice link: Copy shows the toast and the link opens matching totals", async ({
  page,
  shop,
  device,
}) => {
  const { order } = await orderShirts(shop)
  await open(page, shop, order)
  await expect(button(page, "Copy link")).toBeInViewport({ ratio: 1 })
  await expect(page.getByTestId("total_minor")).toContainText("฿340.00")
  await expect(
    page.getByText("opens only on the server's computer"),
  ).toBeVisible()
  await expect(shown(page, "No email – share the link")).toBeVisible()
  await expectAccessible(page)

  await button(page, "Copy link").click()
  await expect(shown(page, "Link copied")).toBeVisible()
  const customer = await device()
  await customer.goto(await clipboardOf(page))
  for (const amount of ["฿300.00", "฿40.00", "฿340.00"]) {
    await expect(customer.getByText(amount).first()).toBeVisible()
  }
})

test("acceptance 8, email: order_placed is sent and the inbox holds one message", async ({
  page,
  shop,
}) => {
  const email = `buyer-${shop.id}@example.com`
  const customer = { name: "Malee", phone: "0812345678", email }
  const { order, shirt } = await orderShirts(shop, { customer })
  const received = async () => {
    const inbox = await ok(
      client().get("/demo/inbox", { accept: "application/json" }),
    )
    return inbox.items.filter(({ to }) => to.includes(email))
  }

  await open(page, shop, order)
  await expect(shown(page, "Order email sent")).toBeVisible()
  expect((await shop.order(order)).emails).toMatchObject([
    { kind: "order_placed", state: "sent" },
  ])
  expect(await received()).toHaveLength(1)

  const edit = { ...shop.request([[shirt, 3]], { customer }), revision: 1 }
  await ok(shop.owner.put(`/orders/${order.id}`, edit))
  await button(page, "Send new email").click()
  await expect.poll(received).toHaveLength(2)
  await expect(button(page, "Resend email")).toBeVisible()
})

test("acceptance 9, bank transfer: the slip shows in review, and Confirm lowers on-hand", async ({
  page,
  shop,
}) => {
  const { order, shirt } = await orderShirts(shop)
  await open(page, shop, order)
  await expect(shown(page, "Awaiting payment")).toBeVisible()
  await customerReports(order, "340", {
    slip: await slipPicture("seagreen"),
    paid_at: `${order.created_at.slice(0, 10)}T00:30`,
  })
  await expect(shown(page, "Payment review")).toBeVisible()
  await expect(page.getByText(/, 00:30$/).first()).toBeVisible()
  await expect(page.getByRole("img", { name: "Transfer slip" })).toBeVisible()
  await expectAccessible(page)

  await button(page, "Enlarge the slip").click()
  const slip = sheet(page).getByRole("img")
  await expect(slip).toHaveJSProperty("naturalWidth", 720)
  await button(page, "Zoom in").click()
  await expect(slip).toHaveJSProperty("width", 780)
  await expectAccessible(page)
  await button(page, "Close").click()

  await button(page, "Confirm payment").click()
  await expect(shown(page, "Paid")).toBeVisible()
  expect(await shop.stock(shirt)).toEqual([1, 0])
  await button(page, "More").click()
  await expect(
    page.getByRole("group", { name: "More" }).getByRole("button"),
  ).toContainText(["Undo payment", "Record refund", "Record return"])
  await expect(button(page, "Cancel order")).toBeHidden()
  await button(page, "More").click()
  await expect(button(page, "Copy address")).toBeInViewport()
  await expect(button(page, "Edit order")).toBeHidden()

  await button(page, "Mark shipped").click()
  await page.getByLabel("Tracking number").fill(" TH0123456789A ")
  await expectAccessible(page)
  await button(sheet(page), "Mark shipped").click()
  await expect(shown(page, "Marked as shipped")).toBeVisible()
  expect(await shop.order(order)).toMatchObject({
    status: "shipped",
    tracking_no: "TH0123456789A",
  })
  await expect(page.getByRole("listitem")).toHaveText([
    /Order placed/,
    /Transfer reported.*Customer/,
    /Transfer accepted฿340.00/,
    /Order shipped.*TH0123456789A/,
  ])
})

test("Copy message is in the shop's language, and the QR can be shared", async ({
  page,
  shop,
}) => {
  await ok(shop.owner.patch("/shop", { language: "th" }))
  await ok(
    shop.owner.patch(`/payment-methods/${shop.payment.id}`, {
      promptpay_id: "0812223333",
    }),
  )
  const { order } = await orderShirts(shop, {
    discount_minor: 4000,
    note: "Haggles",
  })
  await open(page, shop, order)

  await button(page, "Copy message").click()
  await expect(shown(page, "Message copied")).toBeVisible()
  expect((await clipboardOf(page)).split("\n").slice(2)).toEqual([
    "• Shirt (Black / M) × 2 = ฿300.00",
    "",
    "ค่าสินค้า ฿300.00",
    "ค่าจัดส่ง ฿40.00",
    "ส่วนลด −฿40.00",
    "ยอดรวม ฿300.00",
    "",
    "ตรวจสอบรายการและชำระเงินได้ที่",
    order.invoice_url,
  ])

  // Stands in for the system's share sheet.
  await page.evaluate(() =>
    Object.assign(navigator, {
      canShare: () => true,
      share: async ({ url, files }) => (window.shared = url ?? files[0].name),
    }),
  )
  const shared = () => page.evaluate(() => window.shared)
  await button(page, "Share").click()
  await expect.poll(shared).toBe(order.invoice_url)
  await button(page, "Share QR").click()
  await expect.poll(shared).toBe("promptpay-1.png")
})

test("staff enter a slip from the chat, then reject it with a reason", async ({
  page,
  shop,
}) => {
  const { order } = await orderShirts(shop)
  await open(page, shop, order)
  await button(page, "Enter a slip from chat").click()
  await expect(page.getByLabel("Amount")).toHaveValue("340.00")
  const chooser = page.waitForEvent("filechooser")
  await button(page, "Choose the slip").click()
  await (
    await chooser
  ).setFiles({
    name: "สลิป.png",
    mimeType: "image/png",
    buffer: await slipPicture("seagreen"),
  })
  await expect(button(page, "Remove the slip")).toBeVisible()

  const now = await page.getByLabel("Transfer time").inputValue()
  await page.getByLabel("Transfer time").fill("2099-01-01T10:00")
  await button(page, "Save transfer").click()
  await expect(page.getByRole("alert")).toContainText(/future/)
  await expectAccessible(page)
  await button(page, "Close").click()
  await button(page, "Keep editing").click()

  await page.getByLabel("Transfer time").fill(now)
  await button(page, "Save transfer").click()
  await expect(button(page, "Enlarge the slip")).toBeVisible()
  const [notice] = (await shop.order(order)).transfer_notices
  expect(Math.abs(Date.now() - Date.parse(notice.paid_at))).toBeLessThan(
    600_000,
  )

  await button(page, "Reject").click()
  await page.getByLabel("Reason").fill("Not in our account")
  await button(sheet(page), "Reject").click()
  await expect(shown(page, "Awaiting payment")).toBeVisible()
  await expect(shown(page, "Rejected: Not in our account")).toBeVisible()
})

test("Cancel asks first, then releases the stock", async ({ page, shop }) => {
  const { order, shirt } = await orderShirts(shop)
  await open(page, shop, order)
  await chooseMore(page, "Cancel order")
  await expect
    .poll(effectsOn(page))
    .toEqual(["Nothing will be owed", "2 items go back on sale"])
  await button(page, "Keep order").click()
  expect(await shop.stock(shirt)).toEqual([3, 2])

  await chooseMore(page, "Cancel order")
  await button(sheet(page), "Cancel order").click()
  await expect(shown(page, "Cancelled")).toBeVisible()
  expect(await shop.stock(shirt)).toEqual([3, 0])

  await button(page, "Back").click()
  await expect(button(page, /^#1,.*Cancelled/)).toBeVisible()
})

test("a time limit, a stray online payment and a retired method are shown", async ({
  page,
  shop,
}) => {
  await ok(shop.owner.patch("/shop", { unpaid_limit_minutes: 60 }))
  const { order } = await orderShirts(shop)
  await database().paymentAttempt.create({
    data: {
      order_id: order.id,
      order_revision: 1,
      provider_ref: "late-1",
      state: "captured",
      amount_minor: 34000,
      stray: true,
    },
  })
  await database().paymentMethod.update({
    where: { id: shop.payment.id },
    data: { active: false },
  })
  await open(page, shop, order)
  await expect(page.getByText(/฿340\.00 was paid online.*late-1/)).toBeVisible()
  await expect(page.getByRole("alert")).toContainText(
    "“Bank transfer” is no longer in use",
  )
  await expect(page.getByText("Cancels itself if not paid by")).toBeVisible()
})

test("an order shows what its row knew before the rest has come", async ({
  page,
  shop,
}) => {
  const { order } = await orderShirts(shop)
  await page.route(new RegExp(`/orders/(whole|${order.id})`), () => {})
  await signInAs(page, shop.email)
  await button(page, /^#1,/).click()
  await expect(page.getByRole("heading", { name: "Order #1" })).toBeVisible()
  await expect(page.getByRole("main")).toContainText(/Malee Test.*฿340.00/)
})

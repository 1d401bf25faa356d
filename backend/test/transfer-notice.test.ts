import sharp from "sharp"
import { afterEach, expect, onTestFinished, test, vi } from "vitest"
import { toWallClock } from "../src/lib/wall-clock"
import { expectBooksBalance } from "./support/books"
import { client, form, ok } from "./support/client"
import { customerOf, drawSlip, invoiced, invoicePath } from "./support/invoice"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()
afterEach(() => expectBooksBalance())

const SLIP_CODE = "004100060000010103014022000111222233344ABCD125102TH910417DF"
const SHORT_CHECKSUM =
  "0041000600000101030040220TEST00000000000000805102TH91044D0"

test("field case 3: a link opened three times and then paid sells the stock once", async () => {
  const { shop, product, order, customer, latest, staff } = await invoiced()
  for (let opened = 0; opened < 3; opened++) await customer.open()
  const sent = await customer.report({
    slip: await drawSlip(SLIP_CODE),
    note: "โอนแล้วค่ะ",
  })
  expect([sent.status, sent.headers.get("location")]).toEqual([
    303,
    invoicePath(order),
  ])
  const { status, transfer_notices, events } = await latest()
  expect(status).toBe("payment_review")
  expect(transfer_notices).toMatchObject([
    {
      amount_minor: 34000,
      amount_mismatch: false,
      note: "โอนแล้วค่ะ",
      reused_on: null,
    },
  ])
  expect(events.at(-1)).toMatchObject({
    kind: "transfer_reported",
    actor: "customer",
  })
  await staff("confirm-payment")
  expect(await shop.stock(product)).toEqual([3, 0])
})

test("field case 4: the order that holds the last units still takes payment", async () => {
  const { shop, product, place } = await invoiced()
  const customer = customerOf(await place(3))
  expect(await shop.stock(product)).toEqual([5, 5])
  expect((await customer.open("/promptpay.png")).status).toBe(200)
  expect((await customer.report({ amount: "490" })).status).toBe(303)
})

test("a double submit makes one notice, and a different one waits beside it", async () => {
  const { customer, latest } = await invoiced()
  const slip = await drawSlip(SLIP_CODE)
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() => customer.report({ slip })),
  )
  expect(answers.map((answer) => answer.status)).toEqual([303, 303, 303, 303])
  const other = await customer.report({ amount: "100" })
  expect(other.status).toBe(303)
  expect((await latest()).transfer_notices).toMatchObject([
    { amount_minor: 34000, state: "pending" },
    { amount_minor: 10000, state: "pending" },
  ])
})

test("a transfer from a page opened before an edit is taken, and flagged", async () => {
  const { customer, edit, latest } = await invoiced()
  await edit(3)
  expect((await customer.report({ amount: "340" })).status).toBe(303)
  expect((await latest()).transfer_notices[0].amount_mismatch).toBe(true)
})

test("amounts and times are read as people type them (field case 13)", async () => {
  const { customer, staff } = await invoiced()
  const typed = [
    ["1,290.50", "2027-01-06T00:30", 129050],
    ["฿340", "2570-01-06T00:30", 34000],
    ["๓๔๐ บาท", "๒๕๗๐-๐๑-๐๖ ๐๐:๓๐", 34000],
  ]
  vi.useFakeTimers({
    toFake: ["Date"],
    shouldAdvanceTime: true,
    now: Math.max(Date.now(), Date.parse("2027-01-06")),
  })
  onTestFinished(() => vi.useRealTimers())
  for (const [amount, paid_at] of typed) {
    expect((await customer.report({ amount, paid_at })).status).toBe(303)
    await staff("reject-payment")
  }
  const { transfer_notices } = await staff("cancel")
  expect(transfer_notices).toMatchObject(
    typed.map(([, , amount_minor]) => ({
      amount_minor,
      paid_at: "2027-01-05T17:30:00.000Z",
    })),
  )
})

test("field case 12: a refused form says why and keeps what was typed", async () => {
  const { customer, latest } = await invoiced()
  const inTwoDays = toWallClock(
    new Date(Date.now() + 48 * 3600_000),
    "Asia/Bangkok",
  )
  const huge = { width: 8000, height: 7000, channels: 3, background: "white" }
  const picture = await drawSlip(SLIP_CODE)
  const refusals = [
    [{ slip: Buffer.alloc(6 * 2 ** 20) }, 413, "larger than 5 MB"],
    [{ slip: Buffer.from("%PDF-1.7") }, 400, "Choose a JPEG or PNG"],
    [
      {
        slip: Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
      },
      400,
      "Choose a JPEG or PNG",
    ],
    [{ slip: picture.subarray(0, 500) }, 400, "Choose a JPEG or PNG"],
    [
      { slip: await sharp({ create: huge }).png().toBuffer() },
      400,
      "million pixels",
    ],
    [{ amount: "0", slip: picture }, 400, "Please choose your slip again"],
    [{ amount: "0" }, 400, "must be more than 0"],
    [{ amount: "1.290" }, 400, "decimals or thousands"],
    [{ paid_at: "yesterday" }, 400, "Enter a date and time"],
    [{ paid_at: inTwoDays }, 400, "in the future"],
    [{ note: "ก".repeat(501) }, 400, "at most 500"],
  ]
  for (const [fault, status, message] of refusals) {
    // The file comes first, as it does in the page's form.
    const typed = {
      slip: undefined,
      amount: "฿339",
      paid_at: "2568-01-06T09:15",
      note: "ฝากด้วยค่ะ",
      ...fault,
    }
    const { amount, paid_at, note } = typed
    const answer = await client().post(
      invoicePath(await latest(), "/transfer-notice"),
      form(typed),
    )
    expect([answer.status, answer.body]).toEqual([
      status,
      expect.stringContaining(message),
    ])
    for (const value of [amount, paid_at, note])
      expect(answer.body).toContain(`value="${value}"`)
  }
  expect((await latest()).transfer_notices).toEqual([])
  expect((await customer.report()).status).toBe(303)
})

test("field case 11: a slip is for its own shop's staff, and has lost its metadata", async () => {
  const { shop, order, customer, latest } = await invoiced()
  const slip = await sharp(await drawSlip(SLIP_CODE))
    .withExif({ IFD0: { Artist: "Malee" } })
    .jpeg()
    .toBuffer()
  await customer.report({ slip })
  const { slip_url } = (await latest()).transfer_notices[0]
  expect((await client().get(slip_url)).status).toBe(401)
  expect((await client(order.invoice_token).get(slip_url)).status).toBe(401)
  expect((await (await openShop()).owner.get(slip_url)).status).toBe(404)

  const { body, headers } = await (await shop.hire()).get(slip_url)
  expect(headers.get("cache-control")).toBe("no-store")
  const { format, width, exif } = await sharp(body).metadata()
  expect([format, width, exif]).toEqual(["jpeg", 1000, undefined])
})

test.each([
  ["compressed again", SLIP_CODE, true, 1],
  ["whose checksum lost its leading zero", SHORT_CHECKSUM, true, 1],
  ["with no bank's QR, sent byte for byte", "https://example.com", false, 1],
  ["that only shares an advert's QR", "https://example.com", true, null],
])("field case 15: a slip %s", async (_kind, code, recompress, reused_on) => {
  const { shop, customer, place } = await invoiced()
  const slip = await drawSlip(code)
  await customer.report({ slip })
  const second = await place()
  const again = recompress
    ? await sharp(slip).resize(720).jpeg({ quality: 55 }).toBuffer()
    : slip
  expect((await customerOf(second).report({ slip: again })).status).toBe(303)
  expect((await shop.order(second)).transfer_notices).toMatchObject([
    { reused_on },
  ])
  expect(await customerOf(second).read()).not.toMatch(/#1\b|already used/)
})

test("staff enter a slip that came by chat, under their own name", async () => {
  const { shop, order } = await invoiced()
  const staff = await shop.hire()
  const enter = (fields) =>
    staff.post(
      `/orders/${order.id}/transfer-notice`,
      form({ amount: "340", paid_at: "2025-01-06T10:00", ...fields }),
    )
  const refused = await enter({ amount: "x", paid_at: "2025-02-30T10:00" })
  expect(Object.keys(refused.body.fields).sort()).toEqual(["amount", "paid_at"])

  const entered = await enter({ slip: await drawSlip(SLIP_CODE) })
  expect([entered.status, entered.body.status]).toEqual([201, "payment_review"])
  expect(entered.body.events.at(-1).actor).toBe("member")
  await ok(staff.get(entered.body.transfer_notices[0].slip_url))
  expect((await enter({})).body.waiting_notices).toBe(2)
})

test("one link's posts are limited, and its neighbours on the network are not", async () => {
  const { customer, place } = await invoiced()
  for (let sent = 0; sent < 40; sent++) await customer.report({ amount: "0" })
  const limited = await customer.report({ note: "kept" })
  expect(limited.status).toBe(429)
  expect(limited.body).toMatch(/Too many attempts.*value="kept"/)
  expect((await customerOf(await place()).report()).status).toBe(303)
})

import { unzipSync } from "fflate"
import { afterAll, beforeEach, describe, expect, test } from "vitest"
import { settings } from "../src/lib/settings"
import { expectBooksBalance } from "./support/books"
import { form, ok } from "./support/client"
import { serve } from "./support/server"
import { openShop } from "./support/shop"
import { LINK, linkSite, siteItem, siteOrder } from "./support/website"

serve()
let shop, site
beforeEach(async () => {
  shop = await openShop()
  site = await linkSite(shop)
})
afterAll(() => expectBooksBalance())

const products = async () => (await ok(shop.owner.get("/products"))).items
const problems = async () =>
  (await site.status()).problems.map(({ id, problem }) => [id, problem])
const adjust = ({ id }, delta) =>
  ok(
    shop.owner.post(`/products/${id}/stock-adjustments`, {
      delta,
      reason: "Count",
    }),
  )

const EXPORT = `ID,Type,SKU,Name,Published,In stock?,Stock,Sale price,Regular price,Parent,Attribute 1 name,Attribute 1 value(s)
51,variable,,Linen shirt,1,1,,,,,Colour,"White, Blue"
52,variation,,Linen shirt - White,1,1,3,,490,id:51,Colour,White
53,variation,,Linen shirt - Blue,1,1,5,,490,id:51,Colour,Blue
54,simple,MUG,Mug,1,1,2,,120,,,`

const importExport = () =>
  ok(
    shop.owner.post(
      "/product-imports",
      form({ file: Buffer.from(EXPORT), apply: "true" }),
    ),
  )

function exported(name = "Linen shirt") {
  const shirt = { type: "variation", sku: "", name, price: "490.00" }
  return [
    siteItem({ ...shirt, id: "51", type: "variable", stock: null }),
    siteItem({ ...shirt, id: "52", attributes: ["White"], stock: 3 }),
    siteItem({ ...shirt, id: "53", attributes: ["Blue"], stock: 5 }),
    siteItem({ id: "54", sku: "MUG", name: "Mug", price: "120.00", stock: 2 }),
  ]
}

describe("linking", () => {
  test("the plugin comes as a zip that WordPress can install", async () => {
    const zip = await fetch(
      `${settings.publicUrl}/plugins/chat-orders-woocommerce.zip`,
    )
    expect(zip.headers.get("content-disposition")).toContain(
      "=chat-orders-woocommerce.zip",
    )
    const files = unzipSync(new Uint8Array(await zip.arrayBuffer()))
    expect(
      Buffer.from(files["chat-orders/chat-orders.php"]).toString(),
    ).toContain("Plugin Name:")
    expect(Object.keys(files)).toContain("chat-orders/includes/checkout.php")
  })

  test.each([
    [{ currency: "USD" }, "other_currency"],
    [{ manages_stock: false }, "stock_unmanaged"],
    [{ site: "https://staging.shop.example" }, "other_website"],
  ])("%o is refused", async (changed, code) => {
    expect(await site.call("link", { ...LINK, ...changed })).toMatchObject({
      status: 409,
      body: { code },
    })
  })

  test("a staging copy sells nothing, but the site may drop its www", async () => {
    const item = await site.add()
    const order = siteOrder([[item, 1]])
    const copy = order("processing", { site: "https://shop.example/staging" })
    expect((await site.call("order", copy)).body.code).toBe("other_website")
    expect(await site.counts(item)).toEqual([5, 0, 0])
    await site.report(order("processing", { site: "http://Shop.example/" }))
    expect(await site.counts(item)).toEqual([4, 0, 1])
  })

  test("after a move to another address, products and open orders are as before", async () => {
    const item = await site.add({ stock: 9 })
    const [paid, waiting] = [siteOrder([[item, 2]]), siteOrder([[item, 1]])]
    await site.report(paid("processing"))
    await site.report(waiting("on-hold"))
    await ok(shop.owner.delete("/website"))
    expect(await site.status()).toBeNull()
    expect((await site.call("poll", {})).body.code).toBe("not_linked")
    expect(await site.counts(item)).toEqual([6, 0, 0])

    const moved = { site: "https://new.example", age_seconds: 60 }
    await ok(site.call("link", { ...LINK, ...moved }))
    await site.send([{ ...item, stock: 6 }], moved)
    await site.report(paid("processing", moved))
    await site.report(waiting("on-hold", moved))
    expect(await products()).toHaveLength(1)
    expect(await site.counts(item)).toEqual([6, 1, 2])
  })
})

describe("matching", () => {
  test("products imported from an export are found, though renamed since", async () => {
    await importExport()
    const before = await products()
    const { stock } = await site.send(exported("Linen shirt 2027"))
    expect(stock).toEqual({ 52: 3, 53: 5, 54: 2 })
    expect((await products()).map(({ id }) => id)).toEqual(
      before.map(({ id }) => id),
    )
    expect((await products())[0]).toMatchObject({
      name: "Linen shirt 2027",
      variant: "White",
    })
    expect(await site.status()).toMatchObject({
      address: "shop.example",
      linked_count: 3,
      problem_count: 0,
    })
  })

  test("an export imported after the link adds nothing", async () => {
    await site.send(exported())
    expect((await products()).map(({ variant }) => variant)).toEqual([
      "White",
      "Blue",
      null,
    ])
    expect(await importExport()).toMatchObject({ created: 0 })
  })

  test("a product typed by hand is found by its code and name, or by its name alone", async () => {
    await shop.product(7, { sku: "tee-rm", name: "Tee - M, Red" })
    await shop.product(8, { sku: "SOAP", name: "สบู่ขมิ้น" })
    const tee = siteItem({
      sku: "TEE-RM",
      name: "Tee",
      attributes: ["Red", "M"],
    })
    const soap = siteItem({ sku: "", name: "สบู่ขมิ้น" })
    expect((await site.send([tee, soap])).stock).toEqual({
      [tee.id]: 7,
      [soap.id]: 8,
    })
    expect((await products()).map(({ sku }) => sku).sort()).toEqual([
      "SOAP",
      "TEE-RM",
    ])
  })

  test("a known code with another name waits for the owner", async () => {
    const mug = await shop.product(7, { sku: "A1", name: "Mug" })
    await shop.product(8, { sku: "A2", name: "Hat" })
    const [cup, fan] = [
      siteItem({ sku: "A1", name: "Cup", stock: 7 }),
      siteItem({ sku: "A2", name: "Fan" }),
    ]
    expect((await site.send([cup, fan])).stock).toEqual({})
    expect((await site.status()).problems[0]).toMatchObject({
      name: "Cup",
      problem: "unclear",
      candidates: [{ id: mug.id, name: "Mug" }],
    })

    const answer = (fanIs) =>
      shop.owner.post("/website/matches", {
        matches: [
          { id: cup.id, product_id: mug.id },
          { id: fan.id, product_id: fanIs },
        ],
      })
    expect((await answer(mug.id)).body.code).toBe("already_linked")
    await ok(answer(null))
    await ok(answer(null))
    expect(
      (await products()).map(({ name, available }) => [name, available]),
    ).toEqual([
      ["Cup", 7],
      ["Fan", 5],
      ["Hat", 8],
    ])
    expect(await problems()).toEqual([])
  })

  test("of two items alike, neither takes the product, whatever page or save brings it", async () => {
    await shop.product(7, { sku: "", name: "Scarf" })
    const [one, other] = [1, 2].map(() => siteItem({ sku: "", name: "Scarf" }))
    await site.send([one], { more: true })
    await site.send([other])
    await site.send([one])
    expect(await problems()).toEqual([
      [one.id, "unclear"],
      [other.id, "unclear"],
    ])
  })

  test("odd items are listed or left out, and hold up no other", async () => {
    const [unpriced, nameless, draft, long] = [
      siteItem({ price: "" }),
      siteItem({ name: " " }),
      siteItem({ published: false }),
      siteItem({
        name: `\0${"😀".repeat(200)}`,
        stock: -2,
        image_url: "javascript:x",
      }),
    ]
    await site.send([unpriced, nameless, draft, long])
    expect(await products()).toMatchObject([
      { name: "😀".repeat(127), available: 0, image_url: null },
    ])
    expect(await problems()).toEqual([
      [unpriced.id, "no_price"],
      [nameless.id, "no_name"],
    ])
    await site.send(
      [
        { ...unpriced, price: "9.50" },
        { ...draft, published: true },
      ],
      { removed: [nameless.id] },
    )
    expect(await site.status()).toMatchObject({
      linked_count: 3,
      problem_count: 0,
    })
  })
})

describe("each field has one home", () => {
  test("a save brings the name, price and picture, and never the stock", async () => {
    const item = await site.add()
    const image_url = "https://shop.example/mug.jpg"
    const { stock } = await site.send([
      { ...item, name: "Mug", price: "99.50", image_url, stock: 40 },
    ])
    expect(stock).toEqual({ [item.id]: 5 })
    expect(await site.product(item)).toMatchObject({
      name: "Mug",
      price_minor: 9950,
      image_url,
      available: 5,
    })
  })

  test("the site shows what chats have left, and nothing of a withdrawn product", async () => {
    const item = await site.add()
    const product = await site.product(item)
    await shop.place([[product, 2]])
    expect((await site.poll()).stock).toEqual({ [item.id]: 3 })
    await ok(shop.owner.patch(`/products/${product.id}`, { active: false }))
    expect((await site.poll()).stock).toEqual({ [item.id]: 0 })
  })

  test("counts that disagreed at the link are listed until the owner has checked", async () => {
    const [hat, mug] = [siteItem({ name: "Hat" }), siteItem({ name: "Mug" })]
    await shop.product(8, { sku: hat.sku, name: "Hat" })
    await shop.product(8, { sku: mug.sku, name: "Mug" })
    await site.send([hat, mug])
    await site.send([{ ...hat, stock: 8 }])
    await site.poll()
    expect((await site.status()).problems.map(({ reason }) => reason)).toEqual(
      Array(2).fill(expect.stringContaining("The website had 5")),
    )
    await adjust(await site.product(hat), -3)
    await ok(shop.owner.post("/website/dismissals", { items: [mug.id] }))
    await site.poll()
    expect(await problems()).toEqual([])
  })

  test("an item that nobody counts stays on sale, until the owner counts it", async () => {
    const item = await site.add({ stock: null })
    await ok(site.checkout(siteOrder([[item, 3]])("pending")))
    expect((await site.poll()).stock).toEqual({})
    expect(await problems()).toEqual([[item.id, "uncounted"]])

    await adjust(await site.product(item), 2)
    expect((await site.poll()).stock).toEqual({ [item.id]: 2 })
    expect(
      (await site.checkout(siteOrder([[item, 3]])("pending"))).status,
    ).toBe(409)
    expect(await problems()).toEqual([])
  })

  test("a trashed item leaves its product, still ships, and finds it again", async () => {
    const item = await site.add()
    const order = siteOrder([[item, 2]])
    await site.report(order("processing"))
    await site.send([], { removed: [item.id] })
    expect((await site.poll()).stock).toEqual({})
    await site.report(order("completed"))
    expect(await site.counts(item)).toEqual([3, 0, 0])
    expect((await site.send([item])).stock).toEqual({ [item.id]: 3 })
    expect(await products()).toHaveLength(1)
  })
})

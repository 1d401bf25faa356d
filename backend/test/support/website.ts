import { ok } from "./client"

export const SITE = "https://www.shop.example"

let lastId = 100
let clock = 1_800_000_000

/** A product as the plugin's `describe_item` sends it. */
export function siteItem(fields = {}) {
  const id = fields.id ?? String(++lastId)
  return {
    id,
    type: "simple",
    published: true,
    sku: `WEB-${id}`,
    name: `Item ${id}`,
    attributes: [],
    price: "150.00",
    image_url: "",
    stock: 5,
    in_stock: true,
    ...fields,
  }
}

/** Returns what makes each report of one order. A line is [item, qty, more?]. */
export function siteOrder(ordered, always = {}) {
  const id = String(++lastId)
  return (status, { lines = ordered, ...fields } = {}) => ({
    site: SITE,
    id,
    number: id,
    status,
    paid: ["processing", "completed"].includes(status),
    stock_reduced: ["on-hold", "processing", "completed", "refunded"].includes(
      status,
    ),
    as_of: ++clock,
    age_seconds: 0,
    hold_minutes: 60,
    lines: lines.map(([item, qty, more]) => ({
      id: item.id,
      qty,
      refunded: 0,
      restocked: 0,
      backorders: false,
      ...more,
    })),
    put_back: [],
    ...always,
    ...fields,
  })
}

export const LINK = { site: SITE, currency: "THB", manages_stock: true }

/** Links a site to the shop, and makes the plugin's calls. */
export async function linkSite(shop, caller?) {
  const key = caller ?? (await shop.storefront())
  const call = (path, body) =>
    key.post(`/storefront/website/${path}`, { site: SITE, ...body })
  await ok(call("link", LINK))
  const product = async ({ sku }) =>
    (await ok(shop.owner.get(`/products?q=${sku}`))).items.find(
      (found) => found.sku === sku,
    )
  return {
    key,
    call,
    product,
    send: (items, more?) => ok(call("items", { items, ...more })),
    async add(fields?) {
      const item = siteItem(fields)
      await this.send([item])
      return item
    },
    poll: () => ok(call("poll", {})),
    checkout: (report) => call("checkout", report),
    report: (report) => ok(call("order", report)),
    status: async () => (await ok(shop.owner.get("/website"))).website,
    /** [available, reserved, to ship] */
    async counts(item) {
      const { available, stock_reserved, to_ship } = await product(item)
      return [available, stock_reserved, to_ship]
    },
  }
}

import { LINK, linkSite, SITE, siteItem, siteOrder } from "../support/website"

const linked = (shop) => linkSite(shop, shop.as.storefront)

/** A link with an item of the same code as `product`, and a short sale. */
async function troubled(shop) {
  const site = await linked(shop)
  const product = await shop.newProduct()
  const item = await site.add({ sku: product.sku })
  const sale = siteOrder([
    [await site.add({ name: `${shop.mark} ${item.id}` }), 9],
  ])
  const report = sale("processing")
  await site.report(report)
  return { product, item, report }
}

async function status(shop) {
  await troubled(shop)
  return {}
}

const reporting = (status) => async (shop) => {
  const item = await (await linked(shop)).add({ stock: 900_000 })
  const put_back = [{ id: item.id, qty: 1 }]
  return { body: siteOrder([[item, 1]])(status, { put_back }) }
}

const sending = (body) => async (shop) => {
  await linked(shop)
  return { body: body?.() }
}

export default {
  "GET /plugins/chat-orders-woocommerce.zip": () => ({}),
  "GET /storefront/website": status,
  "POST /storefront/website/link": sending(() => LINK),
  "POST /storefront/website/items": sending(() => ({
    site: SITE,
    items: [siteItem({ attributes: ["Red"] })],
    removed: ["1"],
    more: false,
  })),
  "POST /storefront/website/poll": sending(() => ({ site: SITE })),
  "POST /storefront/website/checkout": reporting("pending"),
  "POST /storefront/website/order": reporting("processing"),
  "GET /website": status,
  "POST /website/matches": async (shop) => {
    const { item, product } = await troubled(shop)
    return { body: { matches: [{ id: item.id, product_id: product.id }] } }
  },
  "POST /website/dismissals": async (shop) => {
    const { item, report } = await troubled(shop)
    return { body: { items: [item.id], orders: [report.id] } }
  },
  "DELETE /website": sending(),
}

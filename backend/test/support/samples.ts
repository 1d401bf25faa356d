// A request that succeeds, for every route. Each file of ../samples maps its
// area's routes to functions of a furnished shop. One arranges whatever its
// request uses up, since it is called many times, and returns any of:
//   params  a value for each :name in the path
//   query   the query's fields
//   body    the fields, JSON or a form as the route reads; a Buffer is a file
//   caller  a client, where the owner or the storefront key will not do
import { randomUUID } from "node:crypto"
import sharp from "sharp"
import { afterAll } from "vitest"
import { routeTable } from "../../src/routes/table"
import { client, form, ok } from "./client"
import { mailServer } from "./mail-server"
import { startPaymentCompany } from "./payment-company"
import { serve } from "./server"
import { openShop } from "./shop"

const areas = import.meta.glob("../samples/*.ts", { eager: true })
export const samples = Object.assign(
  {},
  ...Object.values(areas).map((area) => area.default),
)

const nameOf = (route) => `${route.method.toUpperCase()} ${route.path}`
export const everyRoute = routeTable.map((route) => [nameOf(route), route])

/** A server on which every route can succeed: it has mail and a provider. */
export async function serveEveryRoute(environment = {}) {
  const company = await startPaymentCompany()
  afterAll(company.stop)
  serve({
    environment: {
      PAYMENT_PROVIDER: company.path,
      SMTP_URL: (await mailServer()).url,
      PUBLIC_URL: "https://orders.example.com",
      ...environment,
    },
  })
}

/** A shop with a product and an order, all named `mark`, for samples to read. */
export async function furnishedShop(mark) {
  const shop = await openShop({ name: mark })
  await ok(
    shop.owner.patch(`/payment-methods/${shop.payment.id}`, {
      promptpay_id: "0812223333",
    }),
  )
  const newProduct = () =>
    shop.product(900_000, { name: mark, sku: randomUUID() })
  const someProduct = await newProduct()
  const customer = { name: mark, phone: "0812345678" }
  const orderBody = (changed?) =>
    shop.request([[someProduct, 1]], { customer, ...changed })
  const newOrder = (changed?) =>
    ok(shop.owner.post("/orders", orderBody(changed)))
  const create = { width: 9, height: 9, channels: 3, background: "red" }
  const picture = await sharp({ create }).png().toBuffer()
  return {
    ...shop,
    mark,
    picture,
    newProduct,
    orderBody,
    newOrder,
    /** Shared by all samples, so leave these two as they are. */
    someProduct,
    someOrder: await newOrder(),
    /** The fields that report a transfer of an order's whole total. */
    transfer: {
      amount: "190",
      paid_at: "2025-01-06T10:00",
      slip: picture,
      note: mark,
    },
    as: {
      public: client(),
      member: shop.owner,
      owner: shop.owner,
      storefront: await shop.storefront(),
    },
  }
}

/** Arranges the route's sample in `shop`, and returns its request. */
export async function arrange(route, shop) {
  const name = nameOf(route)
  if (!samples[name]) {
    throw new Error(
      `${name} has no sample. Add a request that succeeds to its area's file in backend/test/samples:\n` +
        `  "${name}": async (shop) => ({ params, query, body }),`,
    )
  }
  return { caller: shop.as[route.access], ...(await samples[name](shop)) }
}

/** A path and query from values that are already escaped. */
export function addressOf(route, params, query) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => params[name])
  const fields = Object.entries(query).map((field) => field.join("="))
  return `${path}?${fields.join("&")}`
}

export function escaped(values = {}) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      encodeURIComponent(value),
    ]),
  )
}

function encoded(body, encoding) {
  if (!encoding || body?.constructor !== Object) return body
  return encoding === true ? new URLSearchParams(body) : form(body)
}

export function send(route, request) {
  const { caller, params, query, body, headers } = request
  return caller.call(
    route.method.toUpperCase(),
    request.address ?? addressOf(route, escaped(params), escaped(query)),
    encoded(body, route.action.contract.form),
    headers,
  )
}

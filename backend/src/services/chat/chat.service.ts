import type { ChatReading, Place } from "@chat-orders/common/schemas/chat"
import type { Customer } from "@chat-orders/common/schemas/customer"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type { Shop } from "@chat-orders/common/schemas/shop"
import type { Goods } from "../../chat/goods/read-goods"
import { completePlace } from "../../chat/places"
import { readChat } from "../../chat/read-chat"
import { findSavedAddress } from "../../chat/saved-address"
import { catalogueIndex } from "./catalogue-index.service"
import { listCustomers } from "../customers/customer.service"
import { readProducts } from "../catalogue/product.service"
import type { Caller } from "../accounts/session.service"

const SUGGESTED_PLACES = 30

/** A phone decides alone: one email may serve a household. */
async function findReturning(
  shop: Shop,
  { phone, email }: ChatReading["contact"],
): Promise<Customer | undefined> {
  if (!phone && !email) return undefined
  const query = phone ? { phone } : { email }
  const { items } = await listCustomers(shop, { ...query, limit: 2 })
  return items.length === 1 ? items[0] : undefined
}

/** Holds what was asked for against the stock of this moment. */
async function withinStock(
  shopId: string,
  { lines, choices }: Goods,
): Promise<Pick<ChatReading, "lines" | "shortages" | "choices" | "products">> {
  const ids = [
    ...lines.map((line) => line.product_id),
    ...choices.flatMap((choice) => choice.product_ids),
  ]
  const products = ids.length > 0 ? await readProducts(shopId, ids) : []
  const stock = new Map(products.map(({ id, available }) => [id, available]))
  const asked = lines.map(({ product_id, qty }) => ({
    product_id,
    wanted: qty,
    quotes: [],
    available: stock.get(product_id) ?? 0,
  }))
  return {
    lines: asked
      .filter(({ available }) => available > 0)
      .map(({ product_id, wanted, available }) => ({
        product_id,
        qty: Math.min(wanted, available),
        quotes: [],
      })),
    shortages: asked.filter(({ wanted, available }) => wanted > available),
    choices: choices.map((each) => ({ ...each, paste: 0, start: 0, end: 0 })),
    products,
  }
}

export async function readMessage(
  { shop, catalogue_version }: Caller,
  text: string,
): Promise<ChatReading> {
  const catalogue = await catalogueIndex(shop.id, catalogue_version)
  const { contact, address, goods } = await readChat(
    text,
    shop.country,
    catalogue,
  )
  const [customer, inStock] = await Promise.all([
    findReturning(shop, contact),
    withinStock(shop.id, goods),
  ])
  const address_id = customer && findSavedAddress(customer.addresses, address)
  const { truncated } = goods
  const marks = { unread: [], doubts: [], used: [], truncated }
  return { contact, address, customer, address_id, ...marks, ...inStock }
}

/** The gazetteer covers Thailand alone. */
export async function suggestPlaces(
  shop: Shop,
  query: string,
): Promise<Page<Place>> {
  const items =
    shop.country === "TH" ? await completePlace(query, SUGGESTED_PLACES) : []
  return { items, next_cursor: null }
}

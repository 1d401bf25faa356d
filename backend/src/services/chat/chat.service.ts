import type {
  ChatReading,
  chatRequestSchema,
  Place,
} from "@chat-orders/common/schemas/chat"
import type { Customer } from "@chat-orders/common/schemas/customer"
import type { Page } from "@chat-orders/common/schemas/envelope"
import type { Shop } from "@chat-orders/common/schemas/shop"
import type { z } from "zod"
import { completePlace } from "../../chat/places"
import { readChat, type Reading } from "../../chat/read-chat"
import { findSavedAddress } from "../../chat/saved-address"
import type { Caller } from "../accounts/session.service"
import { readProducts } from "../catalogue/product.service"
import { listCustomers } from "../customers/customer.service"
import { shopFactsOf } from "./shop-facts.service"

const SUGGESTED_PLACES = 40
const SHOWN_CANDIDATES = 8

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

function savedAddressOf(
  { addresses }: Customer,
  { address, wantsSameAddress }: Reading,
): string | undefined {
  const isUnstated = !address.line1 && !address.province
  return wantsSameAddress && isUnstated
    ? addresses.find((each) => !each.recipient_name)?.id
    : findSavedAddress(addresses, address)
}

/** Holds what was asked for against the stock of this moment. */
async function withinStock(
  shopId: string,
  reading: Reading,
): Promise<Pick<ChatReading, "lines" | "shortages" | "choices" | "products">> {
  const named = [
    ...reading.lines.map((line) => line.product_id),
    ...reading.doubts.flatMap((doubt) =>
      doubt.kind === "recap" ? doubt.product_id : [],
    ),
  ]
  const ids = [
    ...named,
    ...reading.choices.flatMap((choice) => choice.product_ids),
  ]
  const products = ids.length > 0 ? await readProducts(shopId, ids) : []
  const stock = new Map(products.map(({ id, available }) => [id, available]))
  const isSoldOut = (id: string): number => Number(!stock.get(id))
  const choices = reading.choices.map((choice) => ({
    ...choice,
    product_ids: choice.product_ids
      .toSorted((a, b) => isSoldOut(a) - isSoldOut(b))
      .slice(0, SHOWN_CANDIDATES),
  }))
  const shown = new Set([
    ...named,
    ...choices.flatMap((choice) => choice.product_ids),
  ])
  const asked = reading.lines.map(({ qty, ...line }) => ({
    ...line,
    wanted: qty,
    available: stock.get(line.product_id) ?? 0,
  }))
  return {
    lines: asked
      .filter(({ available }) => available > 0)
      .map(({ wanted, available, ...line }) => ({
        ...line,
        qty: Math.min(wanted, available),
      })),
    shortages: asked.filter(({ wanted, available }) => wanted > available),
    choices,
    products: products.filter(({ id }) => shown.has(id)),
  }
}

export async function readConversation(
  caller: Caller,
  { text, earlier, shop_names }: z.output<typeof chatRequestSchema>,
): Promise<ChatReading> {
  const reading = await readChat(
    [...earlier, text],
    await shopFactsOf(caller),
    shop_names,
  )
  const [customer, inStock] = await Promise.all([
    findReturning(caller.shop, reading.contact),
    withinStock(caller.shop.id, reading),
  ])
  const { wantsSameAddress, ...told } = reading
  const address_id = customer && savedAddressOf(customer, reading)
  return { ...told, ...inStock, customer, address_id }
}

/** The gazetteer covers Thailand alone. */
export async function suggestPlaces(
  shop: Pick<Shop, "country">,
  query: string,
): Promise<Page<Place>> {
  const items =
    shop.country === "TH" ? await completePlace(query, SUGGESTED_PLACES) : []
  return { items, next_cursor: null }
}

// Takes in the website's products, and links each to one of the shop's.
import { randomUUID } from "node:crypto"
import type {
  ItemsRequest,
  Matches,
  UnitsByItem,
} from "@chat-orders/common/schemas/website"
import { announce } from "../../../lib/changes"
import { db } from "../../../lib/database/connection"
import { select, sql } from "../../../lib/database/sql"
import { notFound } from "../../../lib/refusal"
import { readShop } from "../../accounts/shop.service"
import { BATCH, distrustStatistics } from "../../catalogue/import-writes"
import { touchCatalogue } from "../../catalogue/product.service"
import { stockToShow } from "./counts"
import {
  detailsOf,
  importKeyOf,
  isLinkedItem,
  isSellable,
  type Item,
  type LinkedItem,
} from "./item"
import { addProducts, saveItems, storedItems, type Turn } from "./item-store"
import { isLinked } from "./linked"
import { type Matchable, matchItems } from "./matching"
import { alreadyLinked, notLinked } from "./refusals"

/** Takes its turn with imports, and with all else that changes what is sold. */
export async function changeLink(
  shopId: string,
  change: (turn: Turn) => Promise<void>,
): Promise<void> {
  await db.$transaction(async (tx) => {
    const version = await touchCatalogue(tx, shopId)
    const where = { shop_id: shopId }
    if (!(await tx.website.findUnique({ where }))) throw notLinked()
    await change({ tx, shopId, version })
  })
  announce(shopId, "products", "settings")
}

function linkedTo(item: Item, product_id: string): LinkedItem {
  const counted_at = item.product_id === product_id ? item.counted_at : null
  const link = { product_id, counted_at, problem: null, candidates: [] }
  return { ...item, ...link, state: "linked" }
}

function apart(
  item: Item,
  problem: Item["problem"] = null,
  candidates: string[] = [],
): Item {
  return { ...item, state: "apart", problem, candidates }
}

/** Adds the new items. Returns the others, linked or set apart, to be saved. */
async function place(turn: Turn, items: Item[]): Promise<Item[]> {
  const { tx, shopId } = turn
  const products = await select<Matchable>(
    tx,
    sql`SELECT id, import_key, sku, name, variant FROM products p
        WHERE shop_id = ${shopId}::uuid AND NOT ${isLinked(sql`p.id`)}`,
  )
  const matches = matchItems(
    items.map((item) => ({ ...item, import_key: importKeyOf(item) })),
    products,
  )
  const added: LinkedItem[] = []
  const others = items.flatMap((item) => {
    const { product_id, candidates = [] } = matches.get(item.id) ?? {}
    if (product_id) return linkedTo(item, product_id)
    if (!item.name) return apart(item, "no_name")
    if (item.price_minor === null) return apart(item, "no_price")
    if (candidates.length > 0) return apart(item, "unclear", candidates)
    added.push(linkedTo(item, randomUUID()))
    return []
  })
  // A product's variants are listed in the order that they were added.
  added.sort((a, b) => Number(a.id) - Number(b.id))
  if (items.length > BATCH) await distrustStatistics(tx)
  await addProducts(turn, added)
  return others
}

/** The items as this request leaves them. One that is no longer sold is set apart. */
async function readRequest(
  turn: Turn,
  { items, removed }: ItemsRequest,
): Promise<Item[]> {
  const { tx, shopId: shop_id } = turn
  const { currency } = await readShop(shop_id, tx)
  const ids = [...items.map(({ id }) => id), ...removed]
  const rows = await storedItems(turn, ids)
  const stored = new Map(rows.map((item) => [item.id, item]))
  const changed = new Map(rows.map((item) => [item.id, apart(item)]))
  for (const sent of items.filter(isSellable)) {
    const before = stored.get(sent.id)
    const details = detailsOf(sent, currency)
    if (before && isLinkedItem(before)) {
      const { stock } = before.counted_at ? before : details
      changed.set(sent.id, { ...before, ...details, stock })
    } else if (sent.published) {
      const { product_id = null, counted_at = null } = before ?? {}
      const link = { product_id, counted_at, problem: null, candidates: [] }
      changed.set(sent.id, { shop_id, ...details, ...link, state: "waiting" })
    }
  }
  return [...changed.values()]
}

/** Unclear items take part too, so that none of two alike wins by coming later. */
async function placeWaiting(turn: Turn, changed: Item[]): Promise<Item[]> {
  const earlier = await select<Item>(
    turn.tx,
    sql`SELECT * FROM website_items WHERE shop_id = ${turn.shopId}::uuid
        AND (state = 'waiting' OR problem = 'unclear')
        AND id <> ALL(${changed.map(({ id }) => id)}::text[])`,
  )
  const waits = ({ state }: Item): boolean => state === "waiting"
  const open = [...changed.filter(waits), ...earlier]
  if (!open.some(waits)) return changed
  return [
    ...changed.filter((item) => !waits(item)),
    ...(await place(turn, open)),
  ]
}

/** A draft is left out until it is published. Answers with the stock to show. */
export async function receiveItems(
  shopId: string,
  request: ItemsRequest,
): Promise<UnitsByItem> {
  await changeLink(shopId, async (turn) => {
    const changed = await readRequest(turn, request)
    await saveItems(
      turn,
      request.more ? changed : await placeWaiting(turn, changed),
    )
  })
  const ids = request.items.map(({ id }) => id)
  return stockToShow(shopId, ids)
}

async function requireUnlinked(
  { tx, shopId }: Turn,
  ids: string[],
): Promise<void> {
  const products = await select<{ linked: boolean }>(
    tx,
    sql`SELECT ${isLinked(sql`p.id`)} AS linked FROM products p
        WHERE shop_id = ${shopId}::uuid AND id = ANY(${ids}::uuid[])`,
  )
  if (products.length < new Set(ids).size) throw notFound()
  const twice = products.length < ids.length
  if (twice || products.some(({ linked }) => linked)) throw alreadyLinked()
}

/** The owner says which product each unclear item is. A repeat changes nothing. */
export function settleMatches(
  shop_id: string,
  { matches }: Matches,
): Promise<void> {
  const chosen = new Map(matches.map((match) => [match.id, match.product_id]))
  return changeLink(shop_id, async (turn) => {
    const items = await storedItems(turn, [...chosen.keys()])
    if (items.length < chosen.size) throw notFound()
    const unclear = items.filter(({ problem }) => problem === "unclear")
    const products = unclear.flatMap(({ id }) => chosen.get(id) ?? [])
    await requireUnlinked(turn, products)
    const linked = unclear.map((item) =>
      linkedTo(item, chosen.get(item.id) ?? randomUUID()),
    )
    const isNew = ({ id }: Item): boolean => !chosen.get(id)
    await addProducts(turn, linked.filter(isNew))
    await saveItems(
      turn,
      linked.filter((item) => !isNew(item)),
    )
  })
}

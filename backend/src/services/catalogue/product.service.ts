import { isDeepStrictEqual } from "node:util"
import { z } from "zod"
import { limits } from "@chat-orders/common/rules/limits"
import { availableStock } from "@chat-orders/common/rules/stock"
import type { Page } from "@chat-orders/common/schemas/envelope"
import { textField } from "@chat-orders/common/schemas/fields"
import {
  distinctAliases,
  type NewProduct,
  type Product,
  type ProductPatch,
  type ProductQuery,
} from "@chat-orders/common/schemas/product"
import { announce } from "../../lib/changes"
import { db, type Tx } from "../../lib/database/connection"
import { matchingRows } from "../../lib/database/search"
import { allOf, prepared, select, sql } from "../../lib/database/sql"
import { readCursor, toPage } from "../../lib/paging"
import { badField, found } from "../../lib/refusal"
import type { Caller } from "../accounts/session.service"
import { moveStock } from "../stock/stock.service"
import { productSearch } from "./product-search"

type Row = Omit<Product, "available"> & { position: number }

const COLUMNS = sql`
  id, shop_id, position, sku, name, variant, price_minor, image_url,
  stock_on_hand, stock_reserved, stock_to_ship AS to_ship, aliases, active,
  iso(updated_at) AS updated_at`

/** What the chat reader's index is made of. */
const INDEXED = ["name", "variant", "sku", "aliases", "active"] as const
const SEARCHED = { name: "products", commonFrom: 200 }
const RECENT_PRODUCTS = 8
const RECENT_ORDERS = 20
const sortKey = z.tuple([textField(limits.productTextLength), z.int32()])

function toProduct({ position: _, ...row }: Row): Product {
  return { ...row, available: availableStock(row) }
}

/** By name; a product's variants stay in the order that they were added. */
export async function listProducts(
  shopId: string,
  { q, active, ids, cursor, limit }: ProductQuery,
): Promise<Page<Product>> {
  const after = readCursor(cursor, sortKey)
  const products = await matchingRows(SEARCHED, productSearch(q))
  const rows = await select<Row>(
    db,
    sql`
      SELECT ${COLUMNS} FROM ${products} p
      WHERE ${allOf([
        sql`shop_id = ${shopId}::uuid`,
        active !== undefined && sql`active = ${active}`,
        ids && sql`id = ANY(${ids}::uuid[])`,
        after && sql`(name, position) > (${after[0]}, ${after[1]})`,
      ])}
      ORDER BY name, position LIMIT ${limit + 1}`,
  )
  const page = toPage(rows, limit, (row) => [row.name, row.position])
  return { ...page, items: page.items.map(toProduct) }
}

/** Those of `ids` that are this shop's, in no particular order. */
export async function readProducts(
  shopId: string,
  ids: string[],
): Promise<Product[]> {
  const rows = await prepared<Row>(
    db,
    sql`SELECT ${COLUMNS} FROM products
        WHERE id = ANY(${ids}::uuid[]) AND shop_id = ${shopId}::uuid`,
  )
  return rows.map(toProduct)
}

export async function readProduct(
  shopId: string,
  id: string,
): Promise<Product> {
  return found((await readProducts(shopId, [id]))[0])
}

export async function listRecentProducts(shopId: string): Promise<Product[]> {
  const rows = await select<Row>(
    db,
    sql`
      SELECT ${COLUMNS} FROM products JOIN (
        SELECT l.product_id AS id, max(o.number) AS latest
        FROM order_lines l JOIN (
          SELECT id, number FROM orders WHERE shop_id = ${shopId}::uuid
          ORDER BY number DESC LIMIT ${RECENT_ORDERS}
        ) o ON o.id = l.order_id
        GROUP BY l.product_id
      ) ordered USING (id)
      WHERE active ORDER BY latest DESC, name, position LIMIT ${RECENT_PRODUCTS}`,
  )
  return rows.map(toProduct)
}

/**
 * Comes first in every transaction that changes what the shop sells. It tells
 * each server's chat reader to index again, and such writers take turns.
 */
export async function touchCatalogue(tx: Tx, shopId: string): Promise<void> {
  await tx.shop.update({
    where: { id: shopId },
    data: { catalogue_version: { increment: 1 } },
  })
}

export async function addProduct(
  caller: Caller,
  { stock_on_hand, ...fields }: NewProduct,
): Promise<Product> {
  const { shop_id } = caller
  const id = await db.$transaction(async (tx) => {
    await touchCatalogue(tx, shop_id)
    const { id } = await tx.product.create({ data: { ...fields, shop_id } })
    if (stock_on_hand > 0) {
      await moveStock(
        tx,
        [{ kind: "open", product_id: id, qty: stock_on_hand }],
        {
          member_id: caller.id,
        },
      )
    }
    return id
  })
  announce(shop_id, "products")
  return readProduct(shop_id, id)
}

export async function editProduct(
  shop_id: string,
  id: string,
  patch: ProductPatch,
): Promise<Product> {
  const before = await readProduct(shop_id, id)
  const renamed = INDEXED.some(
    (field) =>
      patch[field] !== undefined &&
      !isDeepStrictEqual(patch[field], before[field]),
  )
  await db.$transaction(async (tx) => {
    if (renamed) await touchCatalogue(tx, shop_id)
    await tx.product.updateMany({ where: { id, shop_id }, data: patch })
  })
  announce(shop_id, "products")
  return readProduct(shop_id, id)
}

/** Adding one that is already there changes nothing, so a retry is safe. */
export async function addAlias(
  shop_id: string,
  id: string,
  alias: string,
): Promise<Product> {
  await db.$transaction(async (tx) => {
    await touchCatalogue(tx, shop_id)
    const product = found(
      await tx.product.findFirst({ where: { id, shop_id } }),
    )
    const aliases = distinctAliases([...product.aliases, alias])
    if (aliases.length > limits.productAliases) {
      throw badField("alias", {
        en: `This product already has ${limits.productAliases} other names. The owner can remove some`,
        th: `สินค้านี้มีชื่อเรียกอื่นครบ ${limits.productAliases} ชื่อแล้ว เจ้าของร้านลบบางชื่อออกได้`,
      })
    }
    await tx.product.update({ where: { id }, data: { aliases } })
  })
  announce(shop_id, "products")
  return readProduct(shop_id, id)
}

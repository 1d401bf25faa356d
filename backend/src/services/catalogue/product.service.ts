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
  websiteFields,
} from "@chat-orders/common/schemas/product"
import { announce } from "../../lib/changes"
import { withoutClash } from "../../lib/clash"
import { db, type Tx } from "../../lib/database/connection"
import { matchingRows } from "../../lib/database/search"
import { allOf, prepared, select, sql } from "../../lib/database/sql"
import { readCursor, toPage } from "../../lib/paging"
import { badField, found, Refusal } from "../../lib/refusal"
import { sha256 } from "../../lib/secrets"
import type { Caller } from "../accounts/session.service"
import { lockProducts, moveStock } from "../stock/stock.service"
import { editedOnWebsite, isLinked } from "../storefront/website/linked"
import { productSearch } from "./product-search"

type Row = Omit<Product, "available"> & { position: number }

const COLUMNS = sql`
  id, shop_id, position, sku, name, variant, price_minor, image_url,
  stock_on_hand, stock_reserved, stock_to_ship AS to_ship, aliases, active,
  ${isLinked(sql`p.id`)} AS linked, iso(updated_at) AS updated_at`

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
  tx: Tx = db,
): Promise<Product[]> {
  const rows = await prepared<Row>(
    tx,
    sql`SELECT ${COLUMNS} FROM products p
        WHERE id = ANY(${ids}::uuid[]) AND shop_id = ${shopId}::uuid`,
  )
  return rows.map(toProduct)
}

export async function readProduct(
  shopId: string,
  id: string,
  tx: Tx = db,
): Promise<Product> {
  return found((await readProducts(shopId, [id], tx))[0])
}

export async function listRecentProducts(shopId: string): Promise<Product[]> {
  const rows = await select<Row>(
    db,
    sql`
      SELECT ${COLUMNS} FROM products p JOIN (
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
 * Comes first in every transaction that changes what the shop sells, so such
 * writers take turns. They write the version that it returns to the products
 * that they change, which tells each server's chat reader what to index again.
 */
export async function touchCatalogue(tx: Tx, shopId: string): Promise<number> {
  const shop = await tx.shop.update({
    where: { id: shopId },
    data: { catalogue_version: { increment: 1 } },
    select: { catalogue_version: true },
  })
  return shop.catalogue_version
}

type Idempotency = { idempotency_key: string; request_hash: string }

async function changeCatalogue<Result>(
  shopId: string,
  change: (tx: Tx, version: number) => Promise<Result>,
): Promise<Result> {
  const result = await db.$transaction(async (tx) =>
    change(tx, await touchCatalogue(tx, shopId)),
  )
  announce(shopId, "products")
  return result
}

/** The product's id for a repeat, as when the first reply was lost. */
async function addedEarlier(
  tx: Tx,
  shop_id: string,
  { idempotency_key, request_hash }: Idempotency,
): Promise<string | undefined> {
  const earlier = await tx.product.findFirst({
    where: { shop_id, idempotency_key },
  })
  if (!earlier || earlier.request_hash === request_hash) return earlier?.id
  throw new Refusal(409, "idempotency_key_reused", {
    en: `"${earlier.name}" was already added, without your latest changes. Edit it from Products`,
    th: `เพิ่ม "${earlier.name}" ไปแล้ว แต่ยังไม่มีส่วนที่เพิ่งแก้ โปรดแก้ไขจากหน้าสินค้า`,
  })
}

export function addProduct(
  { id: member_id, shop_id }: Caller,
  request: NewProduct,
  key?: string,
): Promise<Product & { repeated: boolean }> {
  const { stock_on_hand: qty, ...fields } = request
  const once = key
    ? { idempotency_key: key, request_hash: sha256(JSON.stringify(request)) }
    : undefined
  return changeCatalogue(shop_id, async (tx, catalogue_version) => {
    const earlier = once && (await addedEarlier(tx, shop_id, once))
    if (earlier) {
      return { ...(await readProduct(shop_id, earlier, tx)), repeated: true }
    }
    const { id } = await tx.product.create({
      data: { ...fields, ...once, shop_id, catalogue_version },
    })
    if (qty > 0) {
      await moveStock(tx, [{ kind: "open", product_id: id, qty }], {
        member_id,
      })
    }
    return { ...(await readProduct(shop_id, id, tx)), repeated: false }
  })
}

export function editProduct(
  shopId: string,
  id: string,
  patch: ProductPatch,
): Promise<Product> {
  return changeCatalogue(shopId, async (tx, catalogue_version) => {
    const before = await readProduct(shopId, id, tx)
    const wanted = withoutClash(before, patch)
    const changes = (field: keyof typeof wanted): boolean =>
      wanted[field] !== undefined &&
      !isDeepStrictEqual(wanted[field], before[field])
    if (before.linked && websiteFields.some(changes)) throw editedOnWebsite()
    const unpublished = changes("active") ? false : undefined
    await tx.product.update({
      where: { id },
      data: { ...wanted, unpublished, catalogue_version },
    })
    return readProduct(shopId, id, tx)
  })
}

/** Adding one that is already there changes nothing, so a retry is safe. */
export function addAlias(
  shopId: string,
  id: string,
  alias: string,
): Promise<Product> {
  return changeCatalogue(shopId, async (tx, catalogue_version) => {
    const product = await readProduct(shopId, id, tx)
    const aliases = distinctAliases([...product.aliases, alias])
    if (aliases.length > limits.productAliases) {
      throw badField("alias", {
        en: `This product already has ${limits.productAliases} other names. The owner can remove some`,
        th: `สินค้านี้มีชื่อเรียกอื่นครบ ${limits.productAliases} ชื่อแล้ว เจ้าของร้านลบบางชื่อออกได้`,
      })
    }
    await tx.product.update({
      where: { id },
      data: { aliases, catalogue_version },
    })
    return readProduct(shopId, id, tx)
  })
}

/** The ledger knows of every order, also one that has since dropped the line. */
export function deleteProduct(shopId: string, id: string): Promise<void> {
  return changeCatalogue(shopId, async (tx) => {
    await lockProducts(tx, shopId, [id])
    if ((await readProduct(shopId, id, tx)).linked) throw editedOnWebsite()
    const where = { product_id: id }
    const ordered =
      (await tx.stockMovement.findFirst({
        where: { ...where, kind: "reserve" },
      })) ?? (await tx.reservationLine.findFirst({ where }))
    if (ordered) {
      throw new Refusal(409, "in_use", {
        en: "This product has been ordered, so it can only be deactivated",
        th: "สินค้านี้เคยมีออเดอร์แล้ว จึงทำได้เพียงปิดการขาย",
      })
    }
    await tx.stockMovement.deleteMany({ where })
    await tx.product.delete({ where: { id } })
  })
}

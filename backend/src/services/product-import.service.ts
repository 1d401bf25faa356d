import { randomUUID } from "node:crypto"
import { DateTime } from "luxon"
import type {
  ImportOptions,
  ImportReport,
} from "@chat-orders/common/schemas/product-import"
import type { Language } from "@chat-orders/common/words/language"
import { type Catalogue, readCatalogue } from "../import/catalogue"
import {
  type FreshProduct,
  type Plan,
  planImport,
  type StoredProduct,
} from "../import/plan"
import type { Remark } from "../import/reasons"
import { announce } from "../lib/changes"
import { db, type Tx } from "../lib/database/connection"
import { select, type Sql, sql } from "../lib/database/sql"
import { Refusal } from "../lib/refusal"
import { touchCatalogue } from "./product.service"
import type { Caller } from "./session.service"
import { readShop } from "./shop.service"
import { asChanges, moveStock } from "./stock.service"

/** Rows for each statement, which bounds the memory on both of its ends. */
const BATCH = 5000

const DETAILS = sql`
  import_key, sku, name, variant, price_minor, image_url, active`

function* inBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += BATCH) {
    yield rows.slice(start, start + BATCH)
  }
}

function asRows(products: StoredProduct[]): Sql {
  return sql`json_populate_recordset(NULL::products, ${JSON.stringify(products)}::json)`
}

function storedProducts(tx: Tx, shopId: string): Promise<StoredProduct[]> {
  return select(
    tx,
    sql`SELECT id, ${DETAILS} FROM products WHERE shop_id = ${shopId}::uuid`,
  )
}

async function insertProducts(
  tx: Tx,
  caller: Caller,
  products: FreshProduct[],
): Promise<void> {
  for (const batch of inBatches(products)) {
    const rows = batch.map((product) => ({ id: randomUUID(), ...product }))
    await tx.$executeRaw`
      INSERT INTO products (shop_id, id, ${DETAILS})
      SELECT ${caller.shop_id}::uuid, id, ${DETAILS} FROM ${asRows(rows)}`
    const stocked = rows
      .map(({ id, opening_stock }) => ({ product_id: id, qty: opening_stock }))
      .filter(({ qty }) => qty > 0)
    await moveStock(tx, asChanges("open", stocked), { member_id: caller.id })
  }
}

/** Locks in id order, within each batch and from one batch to the next. */
async function updateProducts(
  tx: Tx,
  products: StoredProduct[],
): Promise<void> {
  const byId = products.toSorted((a, b) => (a.id < b.id ? -1 : 1))
  for (const batch of inBatches(byId)) {
    await tx.$executeRaw`
      SELECT FROM products WHERE id = ANY(${batch.map(({ id }) => id)}::uuid[])
      ORDER BY id FOR NO KEY UPDATE`
    await tx.$executeRaw`
      UPDATE products SET (${DETAILS}, updated_at) = (
        file.import_key, file.sku, file.name, file.variant, file.price_minor,
        file.image_url, file.active, now())
      FROM ${asRows(batch)} file WHERE products.id = file.id`
  }
}

async function applyCatalogue(
  caller: Caller,
  catalogue: Catalogue,
  openingStock: number,
): Promise<Plan> {
  const { shop_id, shop } = caller
  const plan = await db.$transaction(async (tx) => {
    // Imports take turns here, so each plans against what the last one made.
    await touchCatalogue(tx, shop_id)
    if ((await readShop(shop_id, tx)).currency !== shop.currency) {
      throw new Refusal(409, "currency_changed", {
        en: "The shop's currency has just changed. Check the prices and try again",
        th: "สกุลเงินของร้านเพิ่งเปลี่ยน โปรดตรวจราคาแล้วลองอีกครั้ง",
      })
    }
    const stored = await storedProducts(tx, shop_id)
    const plan = planImport(catalogue, stored, openingStock)
    await insertProducts(tx, caller, plan.created)
    // Last, since orders for these products wait from here to the commit.
    await updateProducts(tx, [...plan.updated, ...plan.rekeyed])
    return plan
  })
  announce(shop_id, "products")
  return plan
}

/** Says what a file would do to the shop's products; with `apply`, does it all. */
export async function importProducts(
  caller: Caller,
  file: Buffer,
  { apply, opening_stock }: ImportOptions,
  language: Language,
): Promise<ImportReport> {
  const { id, currency, time_zone } = caller.shop
  const now = DateTime.now().setZone(time_zone)
  const catalogue = await readCatalogue(file, { currency, now })
  const opening = opening_stock ?? 0
  const plan = apply
    ? await applyCatalogue(caller, catalogue, opening)
    : planImport(catalogue, await storedProducts(db, id), opening)
  const worded = (remarks: Remark[]): ImportReport["skipped"] =>
    remarks.map(({ row, reason }) => ({ row, reason: reason[language] }))
  return {
    created: plan.created.length,
    updated: plan.updated.length,
    unchanged: plan.unchanged,
    skipped: worded(plan.skipped),
    warnings: worded(plan.warnings),
    without_stock: plan.without_stock,
  }
}

// File → table → column mapping → listings → plan, which is shown or written.
import { DateTime } from "luxon"
import type {
  ColumnChoices,
  ImportOptions,
  ImportReport,
} from "@chat-orders/common/schemas/product-import"
import type { Language } from "@chat-orders/common/words/language"
import { announce } from "../../lib/changes"
import { db, type Tx } from "../../lib/database/connection"
import { log } from "../../lib/log"
import { Refusal } from "../../lib/refusal"
import type { Caller } from "../accounts/session.service"
import { readShop } from "../accounts/shop.service"
import { prepareCatalogue } from "../chat/catalogue-index.service"
import { countTooLow } from "../stock/count-words"
import { holdersOf } from "../stock/stock-ledger.service"
import { type Catalogue, readCatalogue } from "./import/catalogue"
import { settleChoices, titlesHash, toRemember } from "./import/columns/choices"
import { type Plan, planImport } from "./import/plan"
import { type Layout, layoutOf, reportOf } from "./import/report"
import { readTable } from "./import/table"
import { BATCH, storedProducts, writePlan } from "./import-writes"
import { touchCatalogue } from "./product.service"

/** Of the rows whose count is too low, this many name the orders concerned. */
const SHORT_ROWS_EXPLAINED = 50

type Reading = {
  catalogue: Catalogue
  layout: Layout
  /** The owner's choice of columns, to keep once the file is applied. */
  memory?: { titles_hash: string; choices: ColumnChoices }
}

async function readFile(
  { shop }: Caller,
  file: Buffer,
  { sheet, columns, skip_repeats }: ImportOptions,
): Promise<Reading> {
  const table = await readTable(file, sheet)
  const titles_hash = titlesHash(table)
  const earlier = titles_hash
    ? await db.importMapping.findFirst({
        where: { shop_id: shop.id, titles_hash },
      })
    : null
  const choices = settleChoices(
    table,
    columns ?? {},
    (earlier?.choices ?? {}) as ColumnChoices,
  )
  const catalogue = await readCatalogue(table, {
    choices,
    skip_repeats,
    currency: shop.currency,
    now: DateTime.now().setZone(shop.time_zone),
  })
  return {
    catalogue,
    layout: layoutOf(table, catalogue.mapping),
    memory:
      titles_hash && columns
        ? { titles_hash, choices: toRemember(choices) }
        : undefined,
  }
}

async function planFor(
  tx: Tx,
  shopId: string,
  { catalogue }: Reading,
  options: ImportOptions,
): Promise<Plan> {
  // Both write to products ahead of the rest, which would break the order of locks.
  const locked =
    options.apply && (options.set_stock || options.rename === "new")
  const products = await storedProducts(tx, shopId, locked)
  const plan = planImport(catalogue, products, options)
  for (const [index, { row, stored }] of plan.short.entries()) {
    const holders =
      index < SHORT_ROWS_EXPLAINED ? await holdersOf(tx, shopId, stored.id) : ""
    plan.skipped.push({ row, reason: countTooLow(stored, holders) })
  }
  return plan
}

async function apply(
  caller: Caller,
  reading: Reading,
  options: ImportOptions,
): Promise<Plan> {
  const { shop_id, shop } = caller
  const plan = await db.$transaction(async (tx) => {
    // Imports take turns here, so each plans against what the last one made.
    const version = await touchCatalogue(tx, shop_id)
    if ((await readShop(shop_id, tx)).currency !== shop.currency) {
      throw new Refusal(409, "currency_changed", {
        en: "The shop's currency has just changed. Check the prices and try again",
        th: "สกุลเงินของร้านเพิ่งเปลี่ยน โปรดตรวจราคาแล้วลองอีกครั้ง",
      })
    }
    const plan = await planFor(tx, shop_id, reading, options)
    const [question] = plan.questions
    if (question) {
      throw new Refusal(
        409,
        "open_question",
        {
          en: `Nothing was imported. ${question.message.en}`,
          th: `ยังไม่ได้นำเข้า ${question.message.th}`,
        },
        { field: question.kind === "rename" ? "rename" : "columns" },
      )
    }
    if (reading.memory) {
      const { titles_hash, choices } = reading.memory
      await tx.importMapping.upsert({
        where: { shop_id_titles_hash: { shop_id, titles_hash } },
        create: { shop_id, titles_hash, choices },
        update: { choices },
      })
    }
    await writePlan(tx, caller, plan, version)
    return plan
  })
  // Until the database gets round to it, each list would sort all the new rows.
  if (plan.created.length > BATCH) {
    await db.$executeRaw`ANALYZE products (shop_id, active)`
  }
  announce(shop_id, "products")
  prepareCatalogue(shop_id).catch((err: unknown) =>
    log.warn({ err }, "imported products were not indexed for chats"),
  )
  return plan
}

/** Says what a file would do to the shop's products; with `apply`, does it all. */
export async function importProducts(
  caller: Caller,
  file: Buffer,
  options: ImportOptions,
  language: Language,
): Promise<ImportReport> {
  const reading = await readFile(caller, file, options)
  const plan = options.apply
    ? await apply(caller, reading, options)
    : await db.$transaction((tx) =>
        planFor(tx, caller.shop_id, reading, options),
      )
  return reportOf(reading.layout, plan, language)
}

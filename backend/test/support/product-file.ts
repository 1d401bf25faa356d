import { DateTime } from "luxon"
import { expect } from "vitest"
import { readCatalogue } from "../../src/services/catalogue/import/catalogue"
import { settleChoices } from "../../src/services/catalogue/import/columns/choices"
import { planImport } from "../../src/services/catalogue/import/plan"
import { readTable } from "../../src/services/catalogue/import/table"

const now = DateTime.fromISO("2027-01-06T00:30", { zone: "Asia/Bangkok" })

/** What a file, or its lines, would do to an empty shop that opens at 9. */
export async function read(file, currency = "THB", columns = {}) {
  const bytes = Buffer.from(Array.isArray(file) ? file.join("\n") : file)
  const table = await readTable(bytes)
  const choices = settleChoices(table, columns, {})
  const catalogue = await readCatalogue(table, { currency, now, choices })
  const plan = planImport(catalogue, [], { opening_stock: 9 })
  const remarks = (list) =>
    list
      .toSorted((a, b) => a.row - b.row)
      .map(({ row, reason }) => `${row} ${reason.en}`)
  return {
    ...plan,
    products: plan.created.map((p) => [
      p.sku,
      p.name,
      p.variant,
      p.price_minor,
      p.stock,
    ]),
    prices: plan.created.map((p) => p.price_minor),
    asks: plan.questions.map(({ field, titles }) => `${field}: ${titles}`),
    skipped: remarks(plan.skipped),
    warnings: remarks(plan.warnings),
  }
}

export const like = (...patterns) =>
  patterns.map((p) => expect.stringMatching(p))

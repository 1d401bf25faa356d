// Decides what each column means, and asks where the titles leave a doubt.
import { currencies, type Currency } from "@chat-orders/common/rules/money"
import {
  type ImportField,
  importFields,
  repeatableFields,
} from "@chat-orders/common/schemas/product-import"
import { type Cell, saysNothing, textOf } from "../cells"
import { columnQuestion, type Question } from "../questions"
import { otherCurrency } from "../refusals"
import type { Column, Table } from "../table"
import type { Choices } from "./choices"
import { type Meaning, type Role, supportingRoles } from "./preset"
import { hasFigures, isCodes, isFlags, isNumeric, stated } from "./values"

export type Mapping = {
  /** Each role's columns, in the order that they are read. */
  columns: Map<Role, Column[]>
  /** Those with values and no role, of which the owner has said nothing. */
  spare: Column[]
  questions: Question[]
}

// prettier-ignore
const CURRENCY_WORDS: Partial<Record<Currency, RegExp>> = {
  THB: /฿|บาท/, USD: /US\$|ดอลลาร์/, EUR: /€|ยูโร/, CNY: /หยวน|RMB/, JPY: /เยน/, KRW: /₩|วอน/,
}
// prettier-ignore
const PRICES: Meaning[] = ["price", "list_price", "variant_price", "maybe_price"]
/** Numbers that measure a product, and so are neither its price nor its stock. */
const MEASURE =
  /น้ำหนัก|กรัม|กว้าง|ยาว|สูง|^อก|รอบอก|เอว|สะโพก|weight|width|length|height|gram/i

function isForeign({ title }: Column, currency: Currency): boolean {
  const named = currencies.filter(
    (code) =>
      new RegExp(`\\b${code}\\b`).test(title) ||
      CURRENCY_WORDS[code]?.test(title),
  )
  const dollars = currency === "THB" && title.includes("$")
  return (dollars || named.length > 0) && !named.includes(currency)
}

class Mapper {
  readonly columns = new Map<Role, Column[]>()
  readonly questions: Question[] = []

  constructor(
    readonly table: Table,
    private readonly choices: Choices,
  ) {
    for (const column of table.columns) {
      const field = choices.get(column)
      if (field) this.give(field, [column])
    }
  }

  /** The columns whose titles mean any of these, the preferred first. */
  titled(...meanings: (Meaning | undefined)[]): Column[] {
    return this.table.columns
      .filter(({ meaning }) => meanings.includes(meaning))
      .sort((a, b) => a.rank - b.rank)
  }

  /** Those that are still open to a guess. */
  free(columns: Column[]): Column[] {
    const taken = [...this.columns.values()].flat()
    return columns.filter(
      (column) => !this.choices.has(column) && !taken.includes(column),
    )
  }

  give(role: Role, columns: Column[]): void {
    if (columns.length === 0) return
    this.columns.set(role, [...(this.columns.get(role) ?? []), ...columns])
  }

  /** Gives a field the one `likely` column, unless another one says otherwise. */
  decide(field: ImportField, likely: Column[], possible: Column[] = []): void {
    if (this.columns.has(field)) return
    const rivals = this.free([...new Set([...likely, ...possible])])
    const [first] = rivals
    if (!first) return
    const agree = this.table.rows.every(({ cells }) =>
      rivals.every(
        ({ index }) => (cells[index] ?? "") === (cells[first.index] ?? ""),
      ),
    )
    if (agree && likely.includes(first)) this.give(field, [first])
    else this.questions.push(columnQuestion(field, rivals))
  }

  /** Gives a field the filled column with the most preferred title. */
  prefer(field: ImportField): void {
    const skus = field === "name" ? this.columns.get("sku") : []
    const titled = this.titled(field).filter(
      (column) => column.values.length > 0 && !skus?.includes(column),
    )
    this.decide(
      field,
      titled.filter(({ rank }) => rank === titled[0]?.rank),
    )
  }

  /** An empty column is no rival, but shows as what it is where none other is. */
  nameEmptyColumns(): void {
    for (const field of importFields) {
      if (this.columns.has(field) || repeatableFields.includes(field)) continue
      if (this.questions.some((question) => question.field === field)) continue
      const empty = this.titled(field).filter(
        ({ values }) => values.length === 0,
      )
      if (field !== "name") this.give(field, this.free(empty).slice(0, 1))
    }
  }

  /** Numbers under a title that says nothing to us. A platform's are its own. */
  unknownNumbers(): Column[] {
    const { source, stockByWarehouse } = this.table.header.preset
    const translated = this.titled("name").length === 0
    if (source !== "sheet" && !stockByWarehouse && !translated) return []
    return this.titled(undefined).filter(
      (column) => isNumeric(column) && !MEASURE.test(column.title),
    )
  }
}

function mapPrices(mapper: Mapper, currency: Currency): void {
  const { row, preset } = mapper.table.header
  const usable = (meaning: Meaning): Column[] =>
    mapper
      .titled(meaning)
      .filter(
        (column) => stated(column).length > 0 && !isForeign(column, currency),
      )
  const bySize = usable("variant_price")
  const [selling, list, sale] = [
    [...usable("price"), ...bySize],
    usable("list_price"),
    usable("sale_price"),
  ]
  const doubtful = usable("maybe_price").filter(hasFigures)

  const prices = [...selling, ...list, ...sale, ...doubtful]
  const allBySize = bySize.length > 1 && bySize.length === prices.length
  if (allBySize && !mapper.columns.has("price")) {
    mapper.give("variant_price", mapper.free(bySize))
  }
  if (mapper.columns.has("variant_price")) return

  // Beside a full price, a sheet may give a selling price only where it is lower.
  const filled = (cells: Cell[], columns: Column[]): boolean =>
    columns.some(({ index }) => !saysNothing(textOf(cells[index])))
  const gaps = mapper.table.rows.some(
    ({ cells }) => filled(cells, list) && !filled(cells, selling),
  )
  const reduced = preset.source === "sheet" && gaps && sale.length === 0
  mapper.decide("sale_price", reduced ? selling : sale)
  const likely = selling.length > 0 && !reduced ? selling : list
  if (likely.length + doubtful.length + sale.length > 0) {
    // ขาย may be units sold, but not straight after ทุน.
    const afterCost = doubtful.filter(({ index }) =>
      mapper.titled("cost").some((cost) => cost.index === index - 1),
    )
    return mapper.decide("price", [...likely, ...afterCost], doubtful)
  }
  const [foreign] = mapper.free(
    mapper.titled(...PRICES).filter((column) => isForeign(column, currency)),
  )
  if (foreign && !mapper.columns.has("price"))
    throw otherCurrency(row, foreign.title, currency)
  mapper.decide("price", [], mapper.unknownNumbers())
}

function mapStock(mapper: Mapper): void {
  const counted = (...meanings: Meaning[]): Column[] =>
    mapper.titled(...meanings).filter(hasFigures)
  const worded = mapper
    .titled("stock_left", "stock", "maybe_stock")
    .filter((column) => !hasFigures(column) && stated(column).length > 0)
  mapper.give("in_stock", mapper.free(worded.filter(isFlags)).slice(0, 1))

  // With no price beside them, the numbers under S, M and L may be prices.
  const sizes = mapper.titled("variant_stock")
  const priced = mapper.titled(...PRICES).length > 0
  if (sizes.length > 1 && priced && !mapper.columns.has("stock")) {
    mapper.give("variant_stock", mapper.free(sizes.filter(isNumeric)))
  }
  if (mapper.columns.has("variant_stock")) return

  const [left, plain, doubtful] = [
    counted("stock_left"),
    counted("stock"),
    counted("maybe_stock"),
  ]
  const unknown = mapper.unknownNumbers()
  if (left.length > 0) {
    mapper.decide(
      "stock",
      left,
      doubtful.filter(({ title }) => /เหลือ|on hand/i.test(title)),
    )
  } else if (plain.length > 0 && counted("stock_flow").length === 0) {
    mapper.decide("stock", plain, doubtful)
  } else if (mapper.table.header.preset.stockByWarehouse) {
    mapper.decide("stock", unknown)
  } else
    mapper.decide("stock", [], [...plain, ...doubtful, ...worded, ...unknown])
}

/** Of columns that come once for each store, those of the store that is read. */
function ofOneStore(columns: Column[], mapper: Mapper): Column[] {
  const storeOf = (column?: Column): string | undefined =>
    column?.title.match(/\[.*\]/)?.[0]
  const [read] =
    mapper.columns.get("stock") ?? mapper.columns.get("price") ?? []
  return columns.filter((column) =>
    [undefined, storeOf(read)].includes(storeOf(column)),
  )
}

/** Colour before size, and Option 1 before Option 2, wherever they stand. */
function inReadingOrder(a: Column, b: Column): number {
  const numberIn = ({ title }: Column): number => Number(/\d+/.exec(title) ?? 0)
  return a.rank - b.rank || numberIn(a) - numberIn(b) || a.index - b.index
}

export function mapColumns(
  table: Table,
  choices: Choices,
  currency: Currency,
): Mapping {
  const mapper = new Mapper(table, choices)
  // "Item" may head the codes, and "Description" the names.
  const [item, description] = mapper.titled("name")
  if (item && description && isCodes(item) && !mapper.titled("sku")[0]) {
    mapper.decide("sku", [item])
  }
  for (const field of [
    "sku",
    "name",
    "aliases",
    "sale_starts",
    "sale_ends",
  ] as const) {
    mapper.prefer(field)
  }
  if (table.header.preset.source === "sheet") {
    mapper.decide("sku", [], mapper.titled(undefined).filter(isCodes))
  }
  mapPrices(mapper, currency)
  mapStock(mapper)
  mapper.nameEmptyColumns()
  for (const field of repeatableFields) {
    if (field === "variant_stock" || field === "variant_price") continue
    const titled = mapper.free(mapper.titled(field))
    mapper.give(field, field === "active" ? ofOneStore(titled, mapper) : titled)
    mapper.columns.get(field)?.sort(inReadingOrder)
  }
  for (const role of supportingRoles) {
    mapper.give(
      role,
      mapper
        .titled(role)
        .filter((column) => !choices.get(column))
        .slice(0, 1),
    )
  }
  const spare = mapper
    .free(table.columns)
    .filter((column) => stated(column).length > 0)
  return { columns: mapper.columns, spare, questions: mapper.questions }
}

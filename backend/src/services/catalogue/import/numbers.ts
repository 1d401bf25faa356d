import { limits } from "@chat-orders/common/rules/limits"
import {
  type Currency,
  type DecimalMark,
  parseAmount,
  plainAmount,
} from "@chat-orders/common/rules/money"
import { toAsciiDigits } from "@chat-orders/common/rules/text"
import type { Wording } from "@chat-orders/common/words/language"
import { type Cell, codeOf, saysNothing } from "./cells"
import { skipReasons, warningReasons } from "./reasons"
import type { Entry } from "./table"

export type Price = { minor: number } | { problem: Wording }

/** A null count means that the file gives none, which is not zero. */
export type Stock =
  { count: number | null; warning?: Wording } | { problem: Wording }

export const NO_COUNT: Stock = { count: null }

/** What the other cells of a column show about how it writes numbers. */
type Style = { marks: Set<DecimalMark>; threeDecimals: boolean }

/** "1,290" or "1.290": on its own, either thousands or three decimals. */
const UNCLEAR = /^[1-9]\d{0,2}([.,])\d{3}$/
const COUNT_UNIT =
  / ?(pcs?\.?|pieces?|units?|ea\.?|ชิ้น|ตัว|อัน|ใบ|คู่|ชุด|กล่อง|ขวด|ถุง|ซอง|ห่อ|แพ็[คก]|เล่ม|ผืน|เส้น|หน่วย)$/i
const NEGATIVE = /^[-−]\s*\d[\d., ]*$|^\(\d[\d., ]*\)$|^\d[\d., ]*-$/
const SOLD_OUT = /^(หมด|สินค้าหมด|out of stock|sold out)$/i

function numeralOf(cell: Cell | undefined): string {
  return toAsciiDigits(codeOf(cell).normalize("NFKC"))
}

function figureIn(text: string): string {
  return /\d(?:[\d.,]*\d)?/.exec(text)?.[0] ?? ""
}

function styleOf(cells: (Cell | undefined)[]): Style {
  const style: Style = { marks: new Set(), threeDecimals: false }
  for (const cell of cells) {
    if (typeof cell !== "string" || !/[.,]/.test(cell)) continue
    const figure = figureIn(numeralOf(cell))
    const [, mark, decimals] = /([.,])(\d+)$/.exec(figure) ?? []
    if (!mark || !decimals || UNCLEAR.test(figure)) continue
    // A mark that comes twice, as in 1.290.000, groups thousands.
    const groups = figure.indexOf(mark) !== figure.lastIndexOf(mark)
    style.marks.add((mark === ".") === groups ? "," : ".")
    style.threeDecimals ||= !groups && decimals.length === 3
  }
  return style
}

/** The decimal mark to read a cell with, if it needs telling and can be told. */
function markFor(
  cell: Cell | undefined,
  text: string,
  { marks, threeDecimals }: Style,
): DecimalMark | "unclear" | undefined {
  if (typeof cell === "number") return "."
  const [, written] = UNCLEAR.exec(figureIn(text)) ?? []
  const [mark] = marks
  if (!written || !mark) return undefined
  // One stray "12,5" must not turn every "1,290" into 1.29.
  const suspect = written === mark && !threeDecimals
  return marks.size > 1 || suspect ? "unclear" : mark
}

export type NumberReader = {
  /** Undefined for a cell that gives no price. */
  price: (cell: Cell | undefined) => Price | undefined
  stock: (cell: Cell | undefined) => Stock
}

function readPrice(
  cell: Cell | undefined,
  style: Style,
  currency: Currency,
): Price | undefined {
  const text = numeralOf(cell)
  if (saysNothing(text)) return undefined
  const mark = markFor(cell, text, style)
  const amount =
    mark === "unclear" ? undefined : parseAmount(text, currency, mark)
  if (amount && "minor" in amount) return amount
  return {
    problem:
      !amount || amount.problem === "ambiguous"
        ? skipReasons.unclearPrice(text)
        : skipReasons.badPrice(text, amount.problem),
  }
}

function readStock(cell: Cell | undefined, style: Style): Stock {
  const typed = numeralOf(cell)
  if (saysNothing(typed)) return NO_COUNT
  if (SOLD_OUT.test(typed)) return { count: 0 }
  const text = typed.replace(COUNT_UNIT, "")
  if (NEGATIVE.test(text)) {
    return { count: 0, warning: warningReasons.negativeCount(typed) }
  }
  // With no hint, "1,200" is thousands and "1.200" is left to the owner.
  const mark =
    markFor(cell, text, style) ??
    (UNCLEAR.exec(text)?.[1] === "." ? "unclear" : undefined)
  // A count reads like an amount in a currency that has no decimals.
  const amount = mark === "unclear" ? undefined : parseAmount(text, "JPY", mark)
  return amount && "minor" in amount && amount.minor <= limits.stock
    ? { count: amount.minor }
    : { problem: skipReasons.badCount(typed) }
}

/** Reads prices and counts the way that their columns write them. */
export function numberReader(
  entries: Entry[],
  currency: Currency,
): NumberReader {
  const prices = styleOf(
    entries.flatMap(({ cells }) => [cells.price, cells.salePrice]),
  )
  prices.threeDecimals ||= plainAmount(1, currency) === "0.001"
  const own = styleOf(entries.map(({ cells }) => cells.stock))
  const counts = own.marks.size ? own : { ...own, marks: prices.marks }
  return {
    price: (cell) => readPrice(cell, prices, currency),
    stock: (cell) => readStock(cell, counts),
  }
}

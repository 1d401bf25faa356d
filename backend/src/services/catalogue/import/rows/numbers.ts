import { limits } from "@chat-orders/common/rules/limits"
import {
  type Currency,
  type DecimalMark,
  parseAmount,
  plainAmount,
} from "@chat-orders/common/rules/money"
import { toAsciiDigits } from "@chat-orders/common/rules/text"
import type { Wording } from "@chat-orders/common/words/language"
import { type Cell, codeOf, isBlank, isSoldOut, saysNothing } from "../cells"
import type { Preset } from "../columns/preset"
import { skipReasons, warningReasons } from "../reasons"
import type { Entry } from "./entries"

export type Price = { minor: number } | { problem: Wording }

/** A null count means that the file gives none, which is not zero. */
export type Stock =
  { count: number | null; warning?: Wording } | { problem: Wording }

export const NO_COUNT: Stock = { count: null }

export function addStock(a: Stock, b: Stock): Stock {
  if ("problem" in a || ("count" in b && b.count === null)) return a
  if ("problem" in b || a.count === null) return b
  const count = a.count + (b.count ?? 0)
  return count > limits.stock
    ? { problem: skipReasons.badCount(String(count)) }
    : { count, warning: a.warning ?? b.warning }
}

/** What the other cells of a column show about how it writes numbers. */
type Style = { marks: Set<DecimalMark>; threeDecimals: boolean }

const LONGEST_NUMERAL = 100
/** "1,290" or "1.290": on its own, either thousands or three decimals. */
const UNCLEAR = /^[1-9]\d{0,2}([.,])\d{3}$/
/** Whatever goods are counted in: ชิ้น, กระปุก, pcs. */
const UNIT = /(?<=\d) ?[\p{L}\p{M}]+\.?$/u
/** "เหลือ 15", "4 ขวด (ใกล้หมด)". */
const REMARK = /^(คง)?เหลือ ?|^มี ?| ?\((?!โหล|doz)\D*\)$/g
/** These multiply the number, or show that it is no count. */
const NOT_A_UNIT =
  /โหล|กุรุส|ร้อย|พัน|หมื่น|แสน|ครึ่ง|กว่า|วัน|เดือน|บาท|doz|day|week|baht|\d ?[km]$/i
/** These may hold several of what is sold. */
const BULK_UNIT = /ลัง|กระสอบ|carton|case|crate/i
/** "ตัวละ 120", "120 บาท/ชิ้น". */
const PER_UNIT = /^[ก-๎]+ละ ?| ?(\/|ต่อ|per ) ?[\p{L}\p{M}]+\.?$| each$/u
const NOT_A_PIECE = /โหล|ลัง|doz/i
const NEGATIVE = /^[-−]\s*\d[\d., ]*$|^\(\d[\d., ]*\)$|^\d[\d., ]*-$/

function numeralOf(cell: Cell | undefined): string {
  const text = codeOf(cell).slice(0, LONGEST_NUMERAL)
  if (/^[\d.]*$/.test(text)) return text
  // Full-width digits become plain, but ำ must stay one letter.
  return toAsciiDigits(text.replace(/[^ก-๎]+/g, (run) => run.normalize("NFKC")))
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
    mark === "unclear"
      ? undefined
      : parseAmount(
          NOT_A_PIECE.test(text) ? text : text.replace(PER_UNIT, ""),
          currency,
          mark,
        )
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
  if (/^\d{1,9}$/.test(typed)) return { count: Number(typed) }
  // A spreadsheet's accounting format shows 0 so.
  if (/^[-–—]$/.test(typed))
    return { count: 0, warning: warningReasons.dashCount }
  if (saysNothing(typed)) return NO_COUNT
  if (isSoldOut(typed)) return { count: 0 }
  if (!/\d/.test(typed)) {
    return { count: null, warning: warningReasons.noCount(typed) }
  }
  const bare = typed.replace(REMARK, "")
  const text = NOT_A_UNIT.test(bare) ? bare : bare.replace(UNIT, "")
  if (NEGATIVE.test(text)) {
    return { count: 0, warning: warningReasons.negativeCount(typed) }
  }
  // With no hint, "1,200" is thousands and "1.200" is left to the owner.
  const mark =
    markFor(cell, text, style) ??
    (UNCLEAR.exec(text)?.[1] === "." ? "unclear" : undefined)
  // A count reads like an amount in a currency that has no decimals.
  const amount = mark === "unclear" ? undefined : parseAmount(text, "JPY", mark)
  if (!amount || "problem" in amount || amount.minor > limits.stock) {
    return { problem: skipReasons.badCount(typed) }
  }
  const count = amount.minor
  return BULK_UNIT.test(typed)
    ? { count, warning: warningReasons.bulkUnit(typed, count) }
    : { count }
}

/** Where every count is like 12.000, that mark is the decimal one. */
function threeDecimalStyle(cells: (Cell | undefined)[]): Style | undefined {
  const counts = cells.filter((cell) => !isBlank(cell)).map(numeralOf)
  const mark = ([".", ","] as const).find((mark) =>
    counts.every((count) => count.at(-4) === mark),
  )
  return mark && { marks: new Set([mark]), threeDecimals: true }
}

/** Reads prices and counts the way that their columns write them. */
export function numberReader(
  entries: Entry[],
  currency: Currency,
  { countDecimals }: Preset,
): NumberReader {
  const prices = styleOf(
    entries.flatMap(({ price, sale_price }) => [price, sale_price]),
  )
  prices.threeDecimals ||= plainAmount(1, currency) === "0.001"
  const stocks = entries.map(({ stock }) => stock)
  const own = (countDecimals && threeDecimalStyle(stocks)) ?? styleOf(stocks)
  const counts = own.marks.size ? own : { ...own, marks: prices.marks }
  return {
    price: (cell) => readPrice(cell, prices, currency),
    stock: (cell) => readStock(cell, counts),
  }
}

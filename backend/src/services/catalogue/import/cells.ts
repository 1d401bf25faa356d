import { stripInvisible } from "@chat-orders/common/rules/text"

/** Only workbooks hold numbers, which need no guess about the decimal mark. */
export type Cell = string | number

export function isBlank(cell: Cell | undefined): boolean {
  return cell === undefined || (typeof cell === "string" && !cell.trim())
}

/** A cell as one tidy line of text. */
export function textOf(cell: Cell | undefined): string {
  if (cell === undefined || cell === "") return ""
  // Spreadsheets keep 15 digits; the rest is binary noise, as in 19.989999….
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)))
  return (
    stripInvisible(cell)
      .normalize("NFC")
      .replace(/\s+/g, " ")
      .trim()
      // Exporters put an apostrophe before what a spreadsheet would calculate.
      .replace(/^'(?=[=+@-])/, "")
  )
}

/** Undoes the two ways of keeping a code's leading zeros: '007 and ="007". */
export function codeOf(cell: Cell | undefined): string {
  return textOf(cell).replace(/^'|^="(.*)"$/, "$1")
}

/** What people type in a cell to say that there is nothing to put in it. */
export function saysNothing(text: string): boolean {
  return /^([-–—]*|n\/a)$/i.test(text)
}

/** Text as it is compared, so that case and width make no difference. */
export function folded(text: string): string {
  return text.normalize("NFKC").toLowerCase()
}

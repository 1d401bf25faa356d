import { stringify } from "csv-stringify/sync"

/** A number as it is to be written. Every other cell is text. */
export type Figure = { figure: string }
export type Cell = string | Figure | null | undefined

/** Excel would drop the zeros of 007, round a long code and make a date of 17/4. */
const NUMBER_LIKE = /^\d[\d/.eE]*$/

/** Rows that Excel opens as written: in UTF-8, and with no text run as a formula. */
export function csvRows(rows: Cell[][], { first = false } = {}): string {
  return stringify(rows, {
    bom: first,
    record_delimiter: "windows",
    quoted_string: true,
    escape_formulas: true,
    cast: {
      // A tab at its end keeps a cell text, and does not show.
      string: (text) => (NUMBER_LIKE.test(text) ? `${text}\t` : text),
      object: ({ figure }) => ({
        value: String(figure),
        escape_formulas: false,
      }),
    },
  })
}
